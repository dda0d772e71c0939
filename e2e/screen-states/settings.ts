import type { ScreenState } from '../support/screen-state';

const NOTIFICATIONS_PATH = '/settings/notifications';

export const screenStates: ScreenState[] = [
  {
    name: 'settings',
    path: '/settings',
    scenario: { notify: ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'], feedAgeDays: 0.07 },
  },
  {
    name: 'settings-feed-outdated',
    path: '/settings',
    scenario: { feedAgeDays: 9, notify: ['fajr'], notificationPermission: 'denied' },
    prepareState: (page, t) =>
      page.getByRole('button', { name: t('settings.refreshFeed') }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-delete-confirmation',
    path: '/settings',
    prepareState: (page, t) =>
      page.getByRole('button', { name: t('settings.deleteData.title') }).click(),
  },
  {
    name: 'settings-delete-failed',
    resetsPreferences: true,
    path: '/settings',
    prepareState: async (page, t) => {
      await page.evaluate(() => {
        window.standIns.storage.removeItem = (key) =>
          Promise.reject(new Error(`Could not remove key "${key}"`));
      });
      await page.getByRole('button', { name: t('settings.deleteData.title') }).click();
      await page
        .getByRole('alertdialog')
        .getByRole('button', { name: t('settings.deleteData.confirm') })
        .click();
    },
  },
  { name: 'settings-language', path: '/settings/language' },
  { name: 'settings-method', path: '/settings/method' },
  { name: 'settings-asr-school', path: '/settings/asr-school' },
  {
    name: 'settings-high-latitude',
    path: '/settings/high-latitude',
    scenario: { places: ['london'], now: '2027-06-21T12:00+01:00', method: 'MWL' },
  },
  {
    name: 'settings-offsets',
    path: '/settings/offsets',
    prepareState: (page, t) =>
      page
        .getByRole('button', { name: t('common.increase').replace('{{label}}', t('prayers.fajr')) })
        .click(),
  },
  { name: 'settings-hijri-date', path: '/settings/hijri-date' },
  {
    name: 'settings-hijri-official',
    path: '/settings/hijri-date',
    scenario: { places: ['cairo'], now: '2027-02-12T12:00+02:00', feedAgeDays: 0 },
  },
  { name: 'notifications', path: NOTIFICATIONS_PATH, scenario: { notify: ['fajr', 'maghrib'] } },
  {
    name: 'notifications-denied',
    path: NOTIFICATIONS_PATH,
    scenario: { notificationPermission: 'denied' },
  },
  {
    name: 'notifications-exact-alarm',
    path: NOTIFICATIONS_PATH,
    scenario: { notify: ['fajr'], operatingSystem: 'android' },
  },
  { name: 'notifications-no-place', path: NOTIFICATIONS_PATH, scenario: { places: [] } },
  {
    name: 'notifications-failed',
    path: NOTIFICATIONS_PATH,
    prepareState: async (page) => {
      await page.evaluate(() => window.standIns.notifications.setSchedulingFailure(true));
      await page.getByRole('switch').first().click();
    },
  },
  { name: 'about', path: '/settings/about' },
  { name: 'licenses', path: '/settings/licenses' },
  {
    name: 'license-text',
    path: '/settings/licenses',
    prepareState: (page) => page.getByRole('button', { name: 'd3-celestial' }).click(),
  },
];
