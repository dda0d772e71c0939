import { countDaysBetween } from '../time/civil-date';
import { toCivilDate } from '../time/time-zone';
import type { PrayerName } from './prayer-settings';
import { PRAYER_NAMES } from './prayer-settings';
import type { PrayerDay } from './prayer-times';
import type { PrayerTime } from './upcoming-prayers';

export interface TimetableRow {
  name: PrayerName;
  instantMs: number;
  isAdjusted: boolean;
  status: 'past' | 'next' | 'upcoming';
  /** Set when `instantMs` does not fall on the timetable's own date. */
  adjacentDay: 'yesterday' | 'tomorrow' | null;
}

function getAdjacentDay(dayCount: number): TimetableRow['adjacentDay'] {
  if (dayCount === 0) return null;
  return dayCount > 0 ? 'tomorrow' : 'yesterday';
}

/**
 * Returns the six rows of `day`. The row of `nextPrayer` holds the instant that the countdown
 * targets, even when another date lists it: tomorrow's Fajr, or yesterday's Isha after midnight.
 */
export function listTimetableRows(
  day: PrayerDay,
  nextPrayer: PrayerTime,
  nowMs: number,
  timeZone: string,
): TimetableRow[] {
  return PRAYER_NAMES.map((name) => {
    const isNext = name === nextPrayer.name;
    const instantMs = isNext ? nextPrayer.instantMs : day.timesMs[name];
    const statusByTime = instantMs <= nowMs ? 'past' : 'upcoming';
    return {
      name,
      instantMs,
      isAdjusted: isNext ? nextPrayer.isAdjusted : day.isAdjusted[name],
      status: isNext ? 'next' : statusByTime,
      adjacentDay: getAdjacentDay(countDaysBetween(day.date, toCivilDate(instantMs, timeZone))),
    };
  });
}
