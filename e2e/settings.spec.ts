import { expect, openApp, restartApp, test } from './support/app';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function readTimeMinutes(page, prayerName) {
  const [hour, minute] = (await page.getByTestId(`prayer-time-${prayerName}`).innerText()).split(
    ':',
  );
  return Number(hour) * 60 + Number(minute);
}

async function readPrayerTimes(page) {
  return {
    fajr: await readTimeMinutes(page, 'fajr'),
    dhuhr: await readTimeMinutes(page, 'dhuhr'),
    isha: await readTimeMinutes(page, 'isha'),
  };
}

async function returnToToday(page) {
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByTestId('prayer-time-fajr')).toBeVisible();
}

test('acceptance check 2: switching Cairo from Egypt to MWL changes Fajr and Isha, not Dhuhr', async ({
  page,
}) => {
  await openApp(page, '/', { places: ['cairo'], method: 'Egypt', now: '2027-01-18T10:00+02:00' });
  const egyptTimes = await readPrayerTimes(page);

  await clickButton(page, 'Settings');
  await clickButton(page, 'Method');
  await page.getByRole('radio', { name: 'Muslim World League' }).click();
  await returnToToday(page);

  const leagueTimes = await readPrayerTimes(page);
  expect(leagueTimes.fajr).toBeGreaterThan(egyptTimes.fajr);
  expect(leagueTimes.isha).toBeLessThan(egyptTimes.isha);
  expect(Math.abs(leagueTimes.dhuhr - egyptTimes.dhuhr)).toBeLessThanOrEqual(1);
});

test('acceptance check 3: a Fajr offset of +3 shows Fajr three minutes later', async ({ page }) => {
  await openApp(page, '/', { now: '2027-02-20T03:00+03:00' });
  await expect(page.getByTestId('prayer-time-fajr')).toHaveText('05:05');

  await clickButton(page, 'Settings');
  await clickButton(page, 'Minute offsets');
  for (let clickCount = 0; clickCount < 3; clickCount++) await clickButton(page, 'Increase: Fajr');
  await returnToToday(page);

  await expect(page.getByTestId('prayer-time-fajr')).toHaveText('05:08');
});

test('a setting survives a restart', async ({ page }) => {
  await openApp(page, '/settings');
  await clickButton(page, 'Asr school');

  await page.getByRole('radio', { name: 'Hanafi' }).click();
  await restartApp(page);

  await expect(page.getByRole('radio', { name: 'Hanafi' })).toBeChecked();
});

test('deleting all data returns to Onboarding with no stored key and no notification', async ({
  page,
}) => {
  const countNotifications = () =>
    page.evaluate(() => window.standIns.notifications.getPendingRequests().length);
  await openApp(page, '/', { places: ['riyadh', 'cairo'], notify: ['fajr'], server: 'samples' });
  await expect.poll(countNotifications).toBe(8);

  await clickButton(page, 'Settings');
  await clickButton(page, 'Delete all my data');
  await clickButton(page, 'Delete everything');

  await expect(page).toHaveURL(/onboarding/);
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  expect(await countNotifications()).toBe(0);
  expect(await page.evaluate(() => window.standIns.storage.getAllKeys())).toEqual([]);
});
