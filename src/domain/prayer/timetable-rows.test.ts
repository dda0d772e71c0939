import { toCivilDate } from '../time/time-zone';
import { DEFAULT_PRAYER_SETTINGS } from './prayer-settings';
import type { PrayerPlace } from './prayer-times';
import { calculatePrayerDay } from './prayer-times';
import { listTimetableRows } from './timetable-rows';
import { findNextPrayer } from './upcoming-prayers';

const CAIRO = { lat: 30.0444, lon: 31.2357, elevationM: 0, timeZone: 'Africa/Cairo' };
const PARIS = { lat: 48.85, lon: 2.35, elevationM: 0, timeZone: 'Europe/Paris' };

function listRowsAt(place: PrayerPlace, isoInstant: string) {
  const nowMs = Date.parse(isoInstant);
  const day = calculatePrayerDay(
    place,
    toCivilDate(nowMs, place.timeZone),
    DEFAULT_PRAYER_SETTINGS,
  );
  return listTimetableRows(
    day,
    findNextPrayer(place, nowMs, DEFAULT_PRAYER_SETTINGS),
    nowMs,
    place.timeZone,
  );
}

describe('listTimetableRows', () => {
  it('marks Dhuhr as next, and sunrise as upcoming, after Fajr', () => {
    const statuses = listRowsAt(CAIRO, '2027-01-18T06:00+02:00').map((row) => row.status);

    expect(statuses).toEqual(['past', 'upcoming', 'next', 'upcoming', 'upcoming', 'upcoming']);
  });

  it('lists tomorrow’s Fajr after Isha', () => {
    const [fajr] = listRowsAt(CAIRO, '2027-01-18T21:00+02:00');

    expect(fajr).toMatchObject({ name: 'fajr', status: 'next', adjacentDay: 'tomorrow' });
    expect(toCivilDate(fajr!.instantMs, CAIRO.timeZone).day).toBe(19);
  });

  it('marks an Isha that falls after midnight as tomorrow’s', () => {
    expect(listRowsAt(PARIS, '2027-06-21T12:00+02:00').at(-1)).toMatchObject({
      status: 'upcoming',
      adjacentDay: 'tomorrow',
    });
  });

  it('lists yesterday’s Isha after midnight until it has begun', () => {
    const isha = listRowsAt(PARIS, '2027-06-22T00:01+02:00').at(-1)!;

    expect(isha).toMatchObject({ status: 'next', adjacentDay: null });
    expect(isha.instantMs).toBeLessThan(Date.parse('2027-06-22T01:00+02:00'));
  });
});
