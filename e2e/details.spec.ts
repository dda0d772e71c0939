import { expect, openApp, restartApp, test } from './support/app';

test('a star opens from its mansion, and Back returns to the mansion', async ({ page }) => {
  await openApp(page, '/mansions/3');

  await page.getByRole('button', { name: /^Next/ }).click();
  await page.getByRole('button', { name: /^Aldebaran, magnitude/ }).click();
  await expect(page.getByText('Orange-red star in Taurus')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'al-Dabarān' })).toBeVisible();
});

test('Next opens the following mansion at its chart', async ({ page }) => {
  await openApp(page, '/mansions/3');

  await page.getByRole('button', { name: /^Next/ }).click();

  await expect(page.getByRole('img', { name: /^Star chart of al-Dabarān/ })).toBeInViewport({
    ratio: 1,
  });
});

test('the star button of a mansion keeps its state after a restart', async ({ page }) => {
  await openApp(page, '/mansions/3');

  await page.getByRole('button', { name: 'Add to Favorites' }).click();
  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Remove from Favorites' })).toBeVisible();
});

test('Show on map keeps the time that Object Detail displays', async ({ page }) => {
  await openApp(page, `/objects/planet-saturn?at=${Date.parse('2027-10-18T22:07+03:00')}`);

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page).toHaveURL(/\/sky-map/);
  await expect(page.getByText('22:07', { exact: true }).filter({ visible: true })).toBeVisible();
});
