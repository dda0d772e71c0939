import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/app';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

async function deleteActivePlace(page: Page, name: string) {
  await pressButton(page, `${name}, change place`);
  await pressButton(page, `Options for ${name}`);
  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
}

test('acceptance check 10: deleting the active place activates the remaining one', async ({
  page,
}) => {
  await openApp(page, '/', { places: ['riyadh', 'cairo'] });

  await deleteActivePlace(page, 'Riyadh');

  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect(page.getByRole('radio', { name: 'Cairo' })).toBeChecked();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Cairo, change place' })).toBeVisible();
});

test('deleting the last place leaves Today asking for one', async ({ page }) => {
  await openApp(page, '/');

  await deleteActivePlace(page, 'Riyadh');
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Add a place' })).toBeVisible();
});

test('refreshing a Casablanca fix in Riyadh changes its coordinates, zone, region and times', async ({
  page,
}) => {
  await openApp(page, '/', {
    places: ['casablanca'],
    placeSource: 'gps',
    location: 'riyadh',
    method: 'MWL',
    now: '2027-02-20T10:00+03:00',
  });
  await expect(page.getByTestId('prayer-time-maghrib')).toHaveText(/18:(18|19|20)/);
  await pressButton(page, 'Casablanca, change place');
  await pressButton(page, 'Options for Casablanca');

  await pressButton(page, 'Update to my current location');

  await expect(page.getByRole('radio')).toHaveText(/Riyadh.*24\.70°\sN, 46\.70°\sE/);
  await pressButton(page, 'Edit');
  await expect(page.getByRole('button', { name: 'Time zone: Asia/Riyadh' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'dates: Saudi Arabia' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('prayer-time-maghrib')).toHaveText(/17:5[0-2]/);
});

test('a city chosen from the no-place state fills the screen that asked for it', async ({
  page,
}) => {
  await openApp(page, '/qibla', { places: [] });
  await pressButton(page, 'Choose a city');

  await page.getByRole('searchbox').pressSequentially('london');
  await page.getByRole('button', { name: 'London' }).click();
  await pressButton(page, 'Save place');

  await expect(page.getByText(/^119(\.0)?°/).first()).toBeVisible();
});

test('refreshing a Casablanca fix in Riyadh moves the notifications there', async ({ page }) => {
  const getScheduleText = () =>
    page.evaluate(() => JSON.stringify(window.standIns.notifications.getPendingRequests()));
  await openApp(page, '/places', {
    places: ['casablanca'],
    placeSource: 'gps',
    location: 'riyadh',
    notify: ['dhuhr'],
  });
  await expect.poll(getScheduleText).toContain('Casablanca');

  await pressButton(page, 'Options for Casablanca');
  await pressButton(page, 'Update to my current location');

  await expect.poll(getScheduleText).not.toContain('Casablanca');
  expect(await getScheduleText()).toContain('Riyadh');
});
