import { CalculationMethod, Coordinates, Madhab, PrayerTimes } from 'adhan';
import fc from 'fast-check';

import { addDays, fromEpochDay, parseIsoDate } from '../time/civil-date';
import { toCivilDateTime } from '../time/time-zone';
import { MS_PER_MINUTE } from '../time/units';
import {
  ASR_SCHOOLS,
  DEFAULT_PRAYER_SETTINGS,
  HIGH_LATITUDE_RULES,
  mapPrayers,
  METHOD_IDS,
  PRAYER_NAMES,
} from './prayer-settings';
import { calculatePrayerDay, calculatePrayerDays } from './prayer-times';

const createPlace = (lat, lon, timeZone) => ({ lat, lon, elevationM: 0, timeZone });

const CAIRO = createPlace(30.0444, 31.2357, 'Africa/Cairo');
const CASABLANCA = createPlace(33.5731, -7.5898, 'Africa/Casablanca');
const CHATHAM = createPlace(-43.815, -176.709, 'Pacific/Chatham');
const ISTANBUL = createPlace(41.0082, 28.9784, 'Europe/Istanbul');
const KIRITIMATI = createPlace(1.87, -157.43, 'Pacific/Kiritimati');
const LONDON = createPlace(51.5, -0.1, 'Europe/London');
const OSLO = createPlace(59.91, 10.75, 'Europe/Oslo');
const REYKJAVIK = createPlace(64.15, -21.94, 'Atlantic/Reykjavik');
const RIYADH = createPlace(24.7, 46.7, 'Asia/Riyadh');
const SYDNEY = createPlace(-33.87, 151.21, 'Australia/Sydney');
const TEHRAN = createPlace(35.6892, 51.389, 'Asia/Tehran');

const calculateDay = (place, isoDate, settings = {}) =>
  calculatePrayerDay(place, parseIsoDate(isoDate), { ...DEFAULT_PRAYER_SETTINGS, ...settings });

const listAdjustedNames = (day) => PRAYER_NAMES.filter((name) => day.isAdjusted[name]);

const calculateShiftsMinutes = (before, after) =>
  mapPrayers((name) => (after.timesMs[name] - before.timesMs[name]) / MS_PER_MINUTE);

function expectWithinMinute(actualMs, expected) {
  expect(Math.abs(actualMs - new Date(expected).getTime()) / MS_PER_MINUTE).toBeLessThanOrEqual(1);
}

const placeArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lon: fc.integer({ min: -180, max: 180 }),
  elevationM: fc.integer({ min: -500, max: 9000 }),
  timeZone: fc.constantFrom('UTC', 'Africa/Cairo', 'Pacific/Apia', 'America/Anchorage'),
});
const dateArbitrary = fc.integer({ min: -16_000, max: 57_000 }).map(fromEpochDay);
const settingsArbitrary = fc.record({
  method: fc.constantFrom(...METHOD_IDS),
  asrSchool: fc.constantFrom(...ASR_SCHOOLS),
  highLatRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
  offsets: fc.constant(DEFAULT_PRAYER_SETTINGS.offsets),
});

describe('methods', () => {
  it.each([
    ['MWL', 'fajr', '2027-02-20T05:46Z', CASABLANCA],
    ['MWL', 'maghrib', '2027-02-20T18:19Z', CASABLANCA],
    ['Morocco', 'fajr', '2027-02-20T05:41Z', CASABLANCA],
    ['Morocco', 'maghrib', '2027-02-20T18:23Z', CASABLANCA],
    ['Turkey', 'maghrib', '2027-02-20T18:50+03:00', ISTANBUL],
    ['UmmAlQura', 'fajr', '2027-02-20T05:05+03:00', RIYADH],
    ['UmmAlQura', 'maghrib', '2027-02-20T17:51+03:00', RIYADH],
    ['UmmAlQura', 'isha', '2027-02-20T19:51+03:00', RIYADH],
    ['Tehran', 'maghrib', '2027-06-05T19:38+03:30', TEHRAN],
    ['MWL', 'maghrib', '2027-06-05T19:17+03:30', TEHRAN],
  ])('%s puts %s at %s', (method, name, expected, place) => {
    expectWithinMinute(
      calculateDay(place, expected.slice(0, 10), { method }).timesMs[name],
      expected,
    );
  });

  it.each([
    ['MWL', 'shafi', 'MuslimWorldLeague', CAIRO],
    ['ISNA', 'shafi', 'NorthAmerica', ISTANBUL],
    ['Karachi', 'hanafi', 'Karachi', RIYADH],
    ['Kuwait', 'shafi', 'Kuwait', RIYADH],
    ['Singapore', 'shafi', 'Singapore', RIYADH],
    ['Tehran', 'shafi', 'Tehran', TEHRAN],
    ['MoonsightingCommittee', 'hanafi', 'MoonsightingCommittee', LONDON],
    ['MoonsightingCommittee', 'shafi', 'MoonsightingCommittee', SYDNEY],
  ])('%s with the %s Asr agrees with adhan for a year', (method, asrSchool, peerMethod, place) => {
    const peerParameters = CalculationMethod[peerMethod]();
    peerParameters.madhab = asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
    const settings = { ...DEFAULT_PRAYER_SETTINGS, method, asrSchool };

    for (const { date, timesMs } of calculatePrayerDays(
      place,
      parseIsoDate('2028-01-01'),
      366,
      settings,
    )) {
      const peerDate = new Date(date.year, date.month - 1, date.day, 12);
      const expected = new PrayerTimes(
        new Coordinates(place.lat, place.lon),
        peerDate,
        peerParameters,
      );
      for (const name of PRAYER_NAMES) expectWithinMinute(timesMs[name], expected[name]);
    }
  });

  it.each([
    ['UmmAlQura', '2027-02-07', 90],
    ['UmmAlQura', '2027-02-08', 120],
    ['UmmAlQura', '2027-03-08', 120],
    ['UmmAlQura', '2027-03-09', 90],
    ['Qatar', '2027-02-20', 90],
  ])(
    '%s on %s, around Ramadan 1448, has Isha %d minutes after Maghrib',
    (method, isoDate, expectedMinutes) => {
      const { timesMs } = calculateDay(RIYADH, isoDate, { method });
      expect((timesMs.isha - timesMs.maghrib) / MS_PER_MINUTE).toBe(expectedMinutes);
    },
  );

  it('changes Fajr and Isha from Egypt to MWL, and Dhuhr by at most a minute', () => {
    const shiftsMinutes = calculateShiftsMinutes(
      calculateDay(CAIRO, '2027-04-30', { method: 'Egypt' }),
      calculateDay(CAIRO, '2027-04-30', { method: 'MWL' }),
    );
    expect(shiftsMinutes).toMatchObject({ fajr: 8, dhuhr: 1, isha: -3 });
  });

  it('applies elevation only where the authority does', () => {
    const listShiftedNames = (method) => {
      const shiftsMinutes = calculateShiftsMinutes(
        calculateDay(CASABLANCA, '2027-02-20', { method }),
        calculateDay({ ...CASABLANCA, elevationM: 1600 }, '2027-02-20', { method }),
      );
      return PRAYER_NAMES.filter((name) => shiftsMinutes[name] !== 0);
    };
    const entries = METHOD_IDS.map((method) => [method, listShiftedNames(method)]);
    expect(Object.fromEntries(entries.filter(([, names]) => names.length > 0))).toEqual({
      Morocco: ['sunrise', 'maghrib'],
      Tunisia: ['fajr', 'sunrise', 'maghrib', 'isha'],
      Jordan: ['sunrise', 'maghrib'],
    });
  });

  it('treats a place below sea level as being at sea level', () => {
    expect(
      calculateDay({ ...CAIRO, elevationM: -400 }, '2027-02-20', { method: 'Jordan' }),
    ).toEqual(calculateDay(CAIRO, '2027-02-20', { method: 'Jordan' }));
  });
});

describe('offsets', () => {
  it.each(PRAYER_NAMES)('move %s and no other time', (name) => {
    const offsets = { ...DEFAULT_PRAYER_SETTINGS.offsets, [name]: 3 };
    const shiftsMinutes = calculateShiftsMinutes(
      calculateDay(RIYADH, '2027-02-20', { method: 'UmmAlQura' }),
      calculateDay(RIYADH, '2027-02-20', { method: 'UmmAlQura', offsets }),
    );
    expect(shiftsMinutes).toEqual(offsets);
  });
});

describe('time zones', () => {
  it.each([
    ["before Egypt's summer time", CAIRO, 'Egypt', 'dhuhr', '2027-04-29T11:52'],
    ["in Egypt's summer time", CAIRO, 'Egypt', 'dhuhr', '2027-04-30T12:52'],
    ['after Iran abolished summer time', TEHRAN, 'Tehran', 'dhuhr', '2027-06-21T12:06'],
    ['after Morocco moved to UTC+0', CASABLANCA, 'MWL', 'maghrib', '2027-01-15T17:45'],
    ['on the Chatham Islands', CHATHAM, 'MWL', 'dhuhr', '2024-01-06T13:38'],
    ['on Kiritimati', KIRITIMATI, 'MWL', 'dhuhr', '2027-03-21T12:38'],
  ])('give the local date and time %s', (_description, place, method, name, expectedWallClock) => {
    const instantMs = calculateDay(place, expectedWallClock.slice(0, 10), { method }).timesMs[name];
    const { year, month, day, hour, minute } = toCivilDateTime(instantMs, place.timeZone);
    expectWithinMinute(Date.UTC(year, month - 1, day, hour, minute), `${expectedWallClock}Z`);
  });
});

describe('high latitudes', () => {
  it.each([
    ['middle', '2027-06-21T01:02+01:00', '2027-06-22T01:02+01:00'],
    ['seventh', '2027-06-21T03:40+01:00', '2027-06-21T22:24+01:00'],
    ['angle', '2027-06-21T02:30+01:00', '2027-06-21T23:27+01:00'],
  ])(
    'replace an undefined Fajr and Isha by the %s rule',
    (highLatRule, expectedFajr, expectedIsha) => {
      const day = calculateDay(LONDON, '2027-06-21', { highLatRule });
      expectWithinMinute(day.timesMs.fajr, expectedFajr);
      expectWithinMinute(day.timesMs.isha, expectedIsha);
      expect(listAdjustedNames(day)).toEqual(['fajr', 'isha']);
      expect(day.isPolarEstimate).toBe(false);
    },
  );

  it("keep London's Fajr free of jumps under the default rule", () => {
    const days = calculatePrayerDays(
      LONDON,
      parseIsoDate('2027-01-01'),
      365,
      DEFAULT_PRAYER_SETTINGS,
    );
    const stepsMinutes = days
      .slice(1)
      .map((day, index) => Math.abs(calculateShiftsMinutes(days[index], day).fajr - 1440));
    expect(Math.max(...stepsMinutes)).toBeLessThanOrEqual(4);
  });

  it.each(HIGH_LATITUDE_RULES)('leave Istanbul unadjusted under the %s rule', (highLatRule) => {
    expect(listAdjustedNames(calculateDay(ISTANBUL, '2027-06-21', { highLatRule }))).toEqual([]);
  });

  it.each(HIGH_LATITUDE_RULES)(
    'ignore the %s rule for the Moonsighting Committee',
    (highLatRule) => {
      const day = calculateDay(OSLO, '2027-06-21', {
        method: 'MoonsightingCommittee',
        highLatRule,
      });
      expectWithinMinute(day.timesMs.fajr, '2027-06-21T03:09+02:00');
      expect(listAdjustedNames(day)).toEqual(['fajr', 'isha']);
    },
  );

  it('limit an Isha interval to half the night', () => {
    const day = calculateDay(REYKJAVIK, '2027-06-21', { method: 'UmmAlQura' });
    expectWithinMinute(day.timesMs.isha, '2027-06-22T01:30Z');
    expect(day.isAdjusted.isha).toBe(true);
  });

  it("estimate Tehran's Maghrib when its angle is not reached", () => {
    const day = calculateDay(REYKJAVIK, '2027-06-21', { method: 'Tehran' });
    expectWithinMinute(day.timesMs.maghrib, '2027-06-22T00:17Z');
    expect(day.isAdjusted.maghrib).toBe(true);
  });

  it.each([
    [
      'the midnight sun',
      createPlace(66.7222, 17.7189, 'Europe/Stockholm'),
      'dhuhr',
      '2020-06-21T12:52+02:00',
    ],
    [
      'a day without a noon shadow',
      createPlace(69.6492, 18.9553, 'Europe/Oslo'),
      'asr',
      '2026-01-18T12:34+01:00',
    ],
    ['the North Pole', createPlace(90, 0, 'UTC'), 'maghrib', '2027-06-21T23:03Z'],
  ])('label all six times as estimates for %s', (_description, place, name, expected) => {
    const day = calculateDay(place, expected.slice(0, 10));
    expectWithinMinute(day.timesMs[name], expected);
    expect(Object.values(day.timesMs).every(Number.isFinite)).toBe(true);
    expect(listAdjustedNames(day)).toEqual(PRAYER_NAMES);
    expect(day.isPolarEstimate).toBe(true);
  });
});

describe('calculatePrayerDays', () => {
  it('returns six ordered whole minutes for any place, date and method', () => {
    fc.assert(
      fc.property(placeArbitrary, dateArbitrary, settingsArbitrary, (place, date, settings) => {
        const { timesMs } = calculatePrayerDay(place, date, settings);
        const minutes = PRAYER_NAMES.map((name) => timesMs[name] / MS_PER_MINUTE);
        expect(minutes.every(Number.isInteger)).toBe(true);
        expect(minutes).toEqual([...new Set(minutes)].sort((a, b) => a - b));
      }),
      { numRuns: 3000 },
    );
  });

  it('gives a day the same times in a range as alone', () => {
    fc.assert(
      fc.property(
        placeArbitrary,
        dateArbitrary,
        settingsArbitrary,
        (place, startDate, settings) => {
          const expected = Array.from({ length: 10 }, (_, index) =>
            calculatePrayerDay(place, addDays(startDate, index), settings),
          );
          expect(calculatePrayerDays(place, startDate, 10, settings)).toEqual(expected);
        },
      ),
    );
  });

  it.each([0, 1.5, NaN])('rejects a dayCount of %d', (dayCount) => {
    expect(() =>
      calculatePrayerDays(CAIRO, parseIsoDate('2027-01-01'), dayCount, DEFAULT_PRAYER_SETTINGS),
    ).toThrow(`dayCount must be a positive integer, received ${dayCount}`);
  });
});
