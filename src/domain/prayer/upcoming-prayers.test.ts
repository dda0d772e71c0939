import fc from 'fast-check';

import { formatIsoDate } from '../time/civil-date';
import {
  DEFAULT_PRAYER_SETTINGS,
  HIGH_LATITUDE_RULES,
  mapPrayers,
  METHOD_IDS,
} from './prayer-settings';
import { calculatePrayerDay } from './prayer-times';
import { findNextPrayer, listUpcomingTimes } from './upcoming-prayers';

const CAIRO = { lat: 30.0444, lon: 31.2357, elevationM: 0, timeZone: 'Africa/Cairo' };
const KASHGAR = { lat: 39.47, lon: 75.99, elevationM: 0, timeZone: 'Asia/Shanghai' };

function describeNextPrayer(place, now) {
  const { name, date } = findNextPrayer(place, new Date(now).getTime(), DEFAULT_PRAYER_SETTINGS);
  return `${name} ${formatIsoDate(date)}`;
}

describe('findNextPrayer', () => {
  it('skips sunrise', () => {
    expect(describeNextPrayer(CAIRO, '2027-04-30T05:30+03:00')).toBe('dhuhr 2027-04-30');
  });

  it("returns tomorrow's Fajr after Isha, across a clock change", () => {
    const nextPrayer = findNextPrayer(
      CAIRO,
      Date.parse('2027-04-29T23:30+02:00'),
      DEFAULT_PRAYER_SETTINGS,
    );
    expect(nextPrayer).toMatchObject({
      name: 'fajr',
      instantMs: Date.parse('2027-04-30T04:47+03:00'),
    });
  });

  it('advances at the minute of a prayer', () => {
    expect(describeNextPrayer(CAIRO, '2027-04-30T12:52:59+03:00')).toBe('dhuhr 2027-04-30');
    expect(describeNextPrayer(CAIRO, '2027-04-30T12:53:00+03:00')).toBe('asr 2027-04-30');
  });

  it("returns yesterday's Isha when it falls after midnight", () => {
    expect(describeNextPrayer(KASHGAR, '2027-06-22T00:05+08:00')).toBe('isha 2027-06-21');
  });
});

describe('listUpcomingTimes', () => {
  it('covers seven consecutive dates across a clock change', () => {
    const times = listUpcomingTimes(
      CAIRO,
      Date.parse('2027-04-27T13:00+02:00'),
      7,
      DEFAULT_PRAYER_SETTINGS,
    );
    expect(times.filter(({ name }) => name === 'dhuhr').map(({ date }) => date.day)).toEqual([
      28, 29, 30, 1, 2, 3, 4,
    ]);
  });

  it('lists 42 ascending future times that equal the displayed ones, for any input', () => {
    const placeArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
      elevationM: fc.integer({ min: -500, max: 9000 }),
      timeZone: fc.constantFrom('UTC', 'Europe/London', 'Africa/Cairo', 'Pacific/Kiritimati'),
    });
    const nowArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) });
    const settingsArbitrary = fc.record({
      method: fc.constantFrom(...METHOD_IDS),
      asrSchool: fc.constant('shafi'),
      highLatRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
      offsets: fc.record(mapPrayers(() => fc.integer({ min: -60, max: 60 }))),
    });

    fc.assert(
      fc.property(placeArbitrary, nowArbitrary, settingsArbitrary, (place, nowMs, settings) => {
        const times = listUpcomingTimes(place, nowMs, 7, settings);
        const displayedMs = times.map(
          ({ name, date }) => calculatePrayerDay(place, date, settings).timesMs[name],
        );
        expect(times).toHaveLength(42);
        expect(times[0].instantMs).toBeGreaterThan(nowMs);
        expect(times.map(({ instantMs }) => instantMs)).toEqual(displayedMs.sort((a, b) => a - b));
      }),
    );
  });
});
