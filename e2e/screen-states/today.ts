import type { ScreenState } from '../support/screen-state';

const path = '/';

export const screenStates: ScreenState[] = [
  {
    name: 'today',
    path,
    scenario: {
      now: '2027-01-18T17:04+03:00',
      notify: ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'],
    },
  },
  {
    name: 'today-morning',
    path,
    scenario: { now: '2027-06-18T08:40+03:00', places: ['kaaba'], deviceTimeZone: 'Europe/London' },
  },
  { name: 'today-night', path, scenario: { now: '2027-01-18T19:30+03:00' } },
  { name: 'today-crescent', path, scenario: { now: '2027-02-07T20:00+03:00', feedAgeDays: 0 } },
  {
    name: 'today-official',
    path,
    scenario: { now: '2027-02-10T13:00+02:00', places: ['cairo'], feedAgeDays: 0 },
  },
  {
    name: 'today-adjusted',
    path,
    scenario: { now: '2027-06-21T21:50+01:00', places: ['london'], method: 'MWL' },
  },
  {
    name: 'today-polar-day',
    path,
    scenario: { now: '2027-06-21T10:00+02:00', places: ['tromso'] },
  },
  {
    name: 'today-polar-night',
    path,
    scenario: { now: '2026-12-21T09:00+01:00', places: ['tromso'] },
  },
  {
    name: 'today-method-offer',
    path: '/places',
    scenario: {
      now: '2027-01-18T10:00+02:00',
      places: ['riyadh', 'cairo'],
      deviceTimeZone: 'Africa/Cairo',
    },
    prepareState: async (page, t) => {
      await page.getByRole('radio', { checked: false }).click();
      await page.getByRole('button', { name: t('common.back') }).click();
      await page.getByRole('button', { name: t('today.methodOffer.adopt') }).waitFor();
    },
  },
  {
    name: 'today-notifications-denied',
    path,
    scenario: { notificationPermission: 'willDeny' },
    prepareState: async (page) => {
      await page.getByRole('switch').first().click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'today-no-place', path, scenario: { places: [] } },
];
