import { expect, openApp, restartApp, test } from './support/app';

test('a failed read offers a retry that opens the saved place', async ({ page }) => {
  await openApp(page, '/', { storage: 'unreadable' });
  await expect(page.getByText('Your saved data did not open')).toBeVisible();

  await page.evaluate(() => window.standIns.storage.setMode('working'));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Riyadh, change place' })).toBeVisible();
});

test('a failed write is reported, and its retry saves the change', async ({ page }) => {
  await openApp(page, '/settings', { storage: 'unwritable' });
  const redModeSwitch = page.getByRole('switch', { name: 'Night red mode' });
  const notice = page.getByText('Your last change is not saved');
  await redModeSwitch.click();
  await expect(notice).toBeVisible();

  await page.evaluate(() => window.standIns.storage.setMode('working'));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(notice).toBeHidden();
  await restartApp(page);

  await expect(redModeSwitch).toBeChecked();
});

test('Onboarding never flashes before Today', async ({ page }) => {
  await page.addInitScript(() => {
    window.renderedText = '';
    new MutationObserver(() => {
      window.renderedText += document.getElementById('root')?.textContent ?? '';
    }).observe(document, { childList: true, subtree: true });
  });

  await openApp(page, '/');

  const renderedText = await page.evaluate(() => window.renderedText);
  expect(renderedText).toContain('Maghrib');
  expect(renderedText).not.toContain('Choose your language');
});
