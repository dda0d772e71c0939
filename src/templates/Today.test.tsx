import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { PRAYER_NAMES } from '@/domain/prayer/prayer-settings';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { getSamplePlace } from '../../dev/scenario/sample-places';
import { addActivePlace } from '../../tests/add-active-place';
import { renderApp } from '../../tests/render-app';

function getPrayerTime(name: PrayerName) {
  return screen.getByTestId(`prayer-time-${name}`);
}

function advanceMinutes(minuteCount: number) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * 60_000));
}

describe('countdown', () => {
  it('ticks every minute', async () => {
    await renderApp('/', { now: '2027-02-20T17:27+03:00' });
    expect(screen.getByRole('timer', { name: 'Maghrib in 24 min' })).toBeOnTheScreen();

    await advanceMinutes(1);

    expect(screen.getByRole('timer', { name: 'Maghrib in 23 min' })).toBeOnTheScreen();
  });

  it('moves to the following prayer at the displayed minute', async () => {
    await renderApp('/', { now: '2027-02-20T17:50+03:00' });

    await advanceMinutes(1);

    expect(screen.getByRole('timer', { name: 'Isha in 2 h' })).toBeOnTheScreen();
  });

  it('shows tomorrow’s Fajr after Isha, on the night that the clocks change', async () => {
    await renderApp('/', { places: ['cairo'], now: '2027-04-29T22:00+02:00' });

    expect(getPrayerTime('fajr')).toHaveTextContent(/^04:[34]\d$/);
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: /^Fajr in 5 h/ })).toBeOnTheScreen();
  });

  it.each([
    ['17:50', 'دقيقة'],
    ['17:49', 'دقيقتين'],
    ['17:46', '٥ دقائق'],
    ['15:40', 'ساعتين و١١ دقيقة'],
  ])('uses the Arabic plural form for the time left at %s', async (time, expectedDuration) => {
    await renderApp('/', { language: 'ar', now: `2027-02-20T${time}+03:00` });

    expect(screen.getByRole('timer', { name: `المغرب بعد ${expectedDuration}` })).toBeOnTheScreen();
  });
});

describe('time zones', () => {
  it('rolls over in Cairo on the day that has no midnight', async () => {
    await renderApp('/', { places: ['cairo'], now: '2027-04-29T23:59+02:00' });
    expect(getPrayerTime('dhuhr')).toHaveTextContent('11:52');

    await advanceMinutes(1);

    expect(screen.getByText('Friday 30 April 2027')).toBeOnTheScreen();
    expect(getPrayerTime('dhuhr')).toHaveTextContent('12:52');
  });

  it('shows current times on return to the foreground after 40 days', async () => {
    const { appState, clock } = await renderApp('/', { now: '2027-01-11T12:00+03:00' });

    clock.setNow('2027-02-20T12:00+03:00');
    await act(() => Promise.resolve(appState.emitForeground()));

    expect(getPrayerTime('maghrib')).toHaveTextContent('17:51');
  });

  it('applies no summer time in Tehran', async () => {
    await renderApp('/', { places: ['tehran'], now: '2027-06-21T09:00+03:30' });

    expect(getPrayerTime('dhuhr')).toHaveTextContent('12:06');
  });

  it('names Casablanca’s clock on a phone whose outdated rules give UTC+1', async () => {
    await renderApp('/', {
      places: ['casablanca'],
      method: 'MWL',
      now: '2027-01-15T12:00Z',
      deviceTimeZone: 'Africa/Algiers',
    });

    expect(getPrayerTime('maghrib')).toHaveTextContent('17:45');
    expect(screen.getByText('Casablanca time (UTC), not your phone’s')).toBeOnTheScreen();
  });

  it('names no clock when the phone has the same offset', async () => {
    await renderApp('/', { deviceTimeZone: 'Europe/Istanbul' });

    expect(screen.queryByText(/not your phone’s/)).toBeNull();
  });

  it('lists the local date’s times beside the date line', async () => {
    await renderApp('/', { method: 'MWL', now: '2024-01-06T13:00+13:45' });

    await addActivePlace({ lat: -43.815, lon: -176.709, timeZone: 'Pacific/Chatham' });

    expect(screen.getByText('Saturday 6 January 2024')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: /^Dhuhr in 3[78] min$/ })).toBeOnTheScreen();
  });
});

describe('Hijri date', () => {
  it.each([
    ['en', '16 Jumādā II 1447'],
    ['ar', '١٦ جمادى الآخرة ١٤٤٧'],
    ['fr', '16 joumada II 1447'],
    ['he', '16 בג׳ומאדא ב׳ 1447'],
    ['tr', '16 Cemaziyelahir 1447'],
    ['fa', '۱۶ جمادی‌الثانی ۱۴۴۷'],
  ] as const)('is the same day in %s', async (language, expectedDate) => {
    await renderApp('/', { language, now: '2025-12-07T12:00+03:00' });

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  it.each(['/crescent', '/settings/hijri-date'])('is the same day on %s', async (path) => {
    await renderApp(path, { now: '2025-12-07T12:00+03:00' });

    expect(screen.getByText(/16 Jumādā II 1447/)).toBeOnTheScreen();
  });

  it('follows the Umm al-Qura table where the tabular calendar differs', async () => {
    await renderApp('/', { now: '2024-12-02T12:00+03:00' });

    expect(screen.getByText('1 Jumādā II 1446')).toBeOnTheScreen();
  });

  it('names no night before Maghrib', async () => {
    await renderApp('/', { now: '2027-02-07T17:30+03:00' });

    expect(screen.queryByText(/The night of/)).toBeNull();
  });

  it('names the night that has begun after Maghrib', async () => {
    await renderApp('/', { now: '2027-02-07T20:00+03:00' });

    expect(screen.getByText('The night of 1 Ramadan 1448 has begun')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-04', false],
    ['2027-02-05', true],
    ['2027-02-08', true],
    ['2027-02-09', false],
  ])('limits the crescent card to the 28th through the 1st: %s', async (date, isCardExpected) => {
    await renderApp('/', { now: `${date}T12:00+03:00` });

    expect(screen.queryByText('This evening’s crescent') !== null).toBe(isCardExpected);
  });

  it('announces the region’s declaration in a banner', async () => {
    await renderApp('/', { places: ['cairo'], feedAgeDays: 0, now: '2027-02-07T12:00+02:00' });

    expect(screen.getByText('Declared for Egypt')).toBeOnTheScreen();
  });

  it('has no official badge without a declaration', async () => {
    await renderApp('/', { places: ['cairo'], now: '2027-02-20T12:00+02:00' });

    expect(screen.getByText('13 Ramadan 1448')).toBeOnTheScreen();
    expect(screen.queryByText('Official')).toBeNull();
  });
});

describe('high latitudes', () => {
  it('marks only Fajr and Isha as adjusted in a London summer', async () => {
    await renderApp('/', { places: ['london'], method: 'MWL', now: '2027-06-21T12:00Z' });

    expect(screen.getAllByText('Adjusted')).toHaveLength(2);
  });

  it('explains tomorrow’s adjusted Fajr when none of today’s times is adjusted', async () => {
    await renderApp('/', { places: ['london'], method: 'MWL', now: '2027-05-06T23:30+01:00' });

    expect(screen.getAllByText('Adjusted')).toHaveLength(1);
    expect(screen.getByText(/high-latitude rule/)).toBeOnTheScreen();
  });

  it('shows six labelled estimates under the midnight sun', async () => {
    await renderApp('/', { method: 'MWL', now: '2020-06-21T10:00Z' });

    await addActivePlace({ lat: 66.7222, lon: 17.7189, timeZone: 'Europe/Stockholm' });

    for (const name of PRAYER_NAMES) expect(getPrayerTime(name)).toHaveTextContent(/^\d\d:\d\d$/);
    expect(screen.getByText('Today’s times are estimates')).toBeOnTheScreen();
  });

  it('keeps Asr on the same day in an Arctic winter', async () => {
    await renderApp('/', { places: ['tromso'], now: '2026-01-18T10:00+01:00' });

    expect(getPrayerTime('asr')).toHaveTextContent('12:34');
    expect(screen.getAllByText('Adjusted')).toHaveLength(6);
  });
});

describe('method offer', () => {
  const getSettings = () => usePrayerSettingsStore.getState().settings;

  beforeEach(async () => {
    await renderApp('/');
    act(() => {
      usePrayerSettingsStore.getState().setOffset('fajr', 3);
      usePrayerSettingsStore.getState().setHijriAdjustment(1);
    });
    await addActivePlace(getSamplePlace('cairo'));
  });

  it('names the method and what it clears', () => {
    expect(screen.getByText(/^Suggested here: Egypt/)).toBeOnTheScreen();
    expect(screen.getByText(/clears your minute offsets and Hijri adjustment/)).toBeOnTheScreen();
  });

  it('switches in one tap', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Switch method' }));
    await advanceMinutes(0);

    expect(getSettings()).toMatchObject({
      method: 'Egypt',
      offsets: { fajr: 0 },
      hijriAdjustDays: 0,
    });
    expect(screen.queryByText(/^Suggested here/)).toBeNull();
  });

  it('changes nothing when declined', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Keep current method' }));
    await advanceMinutes(0);

    expect(getSettings()).toMatchObject({
      method: 'UmmAlQura',
      offsets: { fajr: 3 },
      hijriAdjustDays: 1,
    });
    expect(screen.queryByText(/^Suggested here/)).toBeNull();
  });

  it('names a change of Asr school', async () => {
    await addActivePlace({ lat: 24.86, lon: 67.01, timeZone: 'Asia/Karachi', countryCode: 'PK' });

    expect(screen.getByText(/The Asr school becomes Hanafi/)).toBeOnTheScreen();
  });
});

test.each([
  ['MA', '18:19'],
  ['EG', '١٨:١٩'],
])('Arabic on a phone of region %s shows Maghrib as %s', async (region, expectedTime) => {
  await renderApp('/', {
    language: 'ar',
    region,
    places: ['casablanca'],
    method: 'MWL',
    now: '2027-02-20T12:00Z',
  });

  expect(getPrayerTime('maghrib')).toHaveTextContent(expectedTime);
});

test.each([
  ['17:49', 'above'],
  ['17:51', 'below'],
])(
  'at %s, with Maghrib at 17:51, the Sun is described as %s the horizon',
  async (time, expectedSide) => {
    await renderApp('/', { now: `2027-02-20T${time}+03:00` });

    expect(screen.getByLabelText(new RegExp(`${expectedSide} the horizon`))).toBeOnTheScreen();
  },
);

test('a bell turns its prayer’s notification on', async () => {
  await renderApp('/');

  fireEvent.press(screen.getByRole('switch', { name: 'Dhuhr notification' }));
  await advanceMinutes(0);

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Dhuhr notification');
});

test.each([
  ['Riyadh, change place', '/places'],
  ['10 Sha‘bān 1448', '/crescent'],
])('the button "%s" opens %s', async (name, expectedPathname) => {
  await renderApp('/');

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceMinutes(0);

  expect(screen).toHavePathname(expectedPathname);
});

test('asks for a place when there is none', async () => {
  await renderApp('/', { places: [] });

  expect(screen.getByRole('heading', { name: 'Add a place' })).toBeOnTheScreen();
});
