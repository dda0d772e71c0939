import type { CivilDate } from '../time/civil-date';
import { addDays } from '../time/civil-date';
import { toCivilDate } from '../time/time-zone';
import type { PrayerName } from './prayer-settings';
import { PRAYER_NAMES } from './prayer-settings';
import type { CalculationSettings, PrayerPlace } from './prayer-times';
import { calculatePrayerDays } from './prayer-times';

export interface PrayerTime {
  name: PrayerName;
  /** The date that lists this time. An Isha after midnight belongs to the previous date. */
  date: CivilDate;
  instantMs: number;
  isAdjusted: boolean;
}

/** A time can fall on an adjacent date, so any of yesterday's, today's and tomorrow's can be past. */
const MARGIN_DAY_COUNT = 3;

/** Returns the next `dayCount` occurrences of each of the six times after `nowMs`, ascending. */
export function listUpcomingTimes(
  place: PrayerPlace,
  nowMs: number,
  dayCount: number,
  settings: CalculationSettings,
): PrayerTime[] {
  const yesterday = addDays(toCivilDate(nowMs, place.timeZone), -1);
  const days = calculatePrayerDays(place, yesterday, dayCount + MARGIN_DAY_COUNT, settings);
  return PRAYER_NAMES.flatMap((name) =>
    days
      .filter((day) => day.timesMs[name] > nowMs)
      .slice(0, dayCount)
      .map((day) => ({
        name,
        date: day.date,
        instantMs: day.timesMs[name],
        isAdjusted: day.isAdjusted[name],
      })),
  ).sort((a, b) => a.instantMs - b.instantMs);
}

/** Returns the first of the five prayers after `nowMs`. Sunrise is not a prayer. */
export function findNextPrayer(
  place: PrayerPlace,
  nowMs: number,
  settings: CalculationSettings,
): PrayerTime {
  return listUpcomingTimes(place, nowMs, 1, settings).find(({ name }) => name !== 'sunrise')!;
}
