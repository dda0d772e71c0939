import { expect, openApp, restartApp, test } from './support/app';

const NEW_INSTALL = { places: undefined };

test('acceptance check 1: a new install reaches six prayer times in airplane mode', async ({
  page,
}) => {
  await openApp(page, '/', { ...NEW_INSTALL, now: '2027-02-20T10:00+03:00', server: 'offline' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('button', { name: 'Enter coordinates' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.getByRole('textbox', { name: 'Latitude' }).pressSequentially('24.7');
  await page.getByRole('textbox', { name: 'Longitude' }).pressSequentially('46.7');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox', { name: 'City or country' }).fill('Riyadh');
  await page.getByRole('radio', { name: 'Asia/Riyadh' }).click();
  await page.getByRole('button', { name: 'Save place' }).click();
  await expect(page.getByRole('radio', { name: 'Umm al-Qura' })).toBeChecked();
  await page.getByRole('button', { name: 'Start using Samt' }).click();

  await expect(page.getByTestId(/^prayer-time-/)).toHaveText([
    /05:0\d/,
    /06:2\d/,
    /12:0\d/,
    /15:2\d/,
    /17:5[0-2]/,
    /19:5[0-2]/,
  ]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('acceptance check 9: a denied permission is explained and the manual form opens', async ({
  page,
}) => {
  await openApp(page, '/', { ...NEW_INSTALL, location: 'denied' });
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Use device location' }).click();

  await expect(page.getByRole('alert')).toContainText('Location permission is off');
  await expect(page.getByRole('textbox', { name: 'Latitude' })).toBeVisible();
});

test('a right-to-left language reloads once and resumes at the place step', async ({ page }) => {
  await openApp(page, '/', NEW_INSTALL);
  let reloadCount = 0;
  page.on('load', () => reloadCount++);
  await page.getByRole('radio', { name: 'العربية' }).click();

  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'متابعة' }).click(),
  ]);

  await expect(page.getByRole('heading', { name: 'أين أنت؟' })).toBeVisible();
  const backButtonBox = await page.getByRole('button', { name: 'رجوع' }).boundingBox();
  expect(backButtonBox?.x).toBeGreaterThan(300);
  expect(reloadCount).toBe(1);
});

test('Onboarding does not return after a restart', async ({ page }) => {
  await openApp(page, '/', { ...NEW_INSTALL, location: 'cairo' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use device location' }).click();
  await page.getByRole('button', { name: 'Start using Samt' }).click();
  await page.getByTestId('prayer-time-fajr').waitFor();

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Cairo, change place' })).toBeVisible();
});
