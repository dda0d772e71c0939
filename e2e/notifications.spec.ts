import { expect, openApp, test } from './support/app';

const NOW = '2027-02-20T03:00+03:00';

const getBell = (page, prayerName) =>
  page.getByRole('switch', { name: `${prayerName} notification` });
const getPendingRequests = (page) =>
  page.evaluate(() => window.standIns.notifications.getPendingRequests());

test('a bell on Today schedules seven days and a reminder, from the displayed minute', async ({
  page,
}) => {
  await openApp(page, '/', { now: NOW, notificationPermission: 'willGrant' });
  const displayedTime = await page.getByTestId('prayer-time-dhuhr').innerText();

  await getBell(page, 'Dhuhr').click();

  await expect.poll(() => getPendingRequests(page)).toHaveLength(8);
  const [firstRequest] = await getPendingRequests(page);
  expect(firstRequest.instantMs).toBe(Date.parse(`2027-02-20T${displayedTime}+03:00`));
});

test('turning the last bell off cancels everything', async ({ page }) => {
  await openApp(page, '/', { now: NOW, notify: ['dhuhr'] });
  await expect.poll(() => getPendingRequests(page)).toHaveLength(8);

  await getBell(page, 'Dhuhr').click();

  await expect.poll(() => getPendingRequests(page)).toEqual([]);
});

test('a refused permission disables the bells until it is granted in the system settings', async ({
  page,
}) => {
  await openApp(page, '/', { now: NOW, notificationPermission: 'willDeny' });
  await getBell(page, 'Fajr').click();
  await expect(page.getByText('Notifications are blocked')).toBeInViewport();
  await expect(getBell(page, 'Isha')).toBeDisabled();

  await page.evaluate(() => {
    window.standIns.notifications.setPermission('granted');
    window.standIns.appState.emitForeground();
  });

  await expect(getBell(page, 'Fajr')).toBeChecked();
  await expect(getBell(page, 'Isha')).toBeEnabled();
});

test('the first bell on Android brings the link to the exact-alarm page into view', async ({
  page,
}) => {
  await openApp(page, '/', { now: NOW, operatingSystem: 'android' });

  await getBell(page, 'Fajr').click();

  await expect(page.getByRole('button', { name: 'Open Alarms & reminders' })).toBeInViewport();
});
