import { expect, openApp, restartApp, test } from './support/app';

test('a star added to Favorites is there after a restart', async ({ page }) => {
  await openApp(page, '/heritage');
  await page.getByRole('tab', { name: 'Star Names' }).click();
  await page.getByRole('button', { name: /^Achernar/ }).click();
  await page.getByRole('button', { name: 'Add to Favorites' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Favorites', exact: true }).click();
  await expect(page).toHaveURL(/\/favorites/);

  await restartApp(page);

  await expect(page.getByRole('button', { name: /^Achernar/ })).toBeVisible();
});

test('a removed favourite stays removed after a restart', async ({ page }) => {
  await openApp(page, '/heritage', { favorites: ['mansion-3', 'planet-mars'] });
  await page.getByRole('button', { name: 'Favorites' }).click();
  await page.getByRole('button', { name: 'Remove Mars from Favorites' }).click();

  await restartApp(page);

  await expect(page.getByText('al-Thurayyā')).toBeVisible();
  await expect(page.getByText('Mars')).toHaveCount(0);
});

test('empty Favorites leads to the Sky Map', async ({ page }) => {
  await openApp(page, '/heritage');
  await page.getByRole('button', { name: 'Favorites' }).click();

  await page.getByRole('button', { name: 'Explore the sky' }).click();

  await expect(page.getByRole('tab', { name: 'Sky Map', selected: true })).toBeVisible();
});
