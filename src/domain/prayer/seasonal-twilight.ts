/**
 * The Moonsighting Committee's twilight durations, fitted to observations by latitude and season
 * (Khalid Shaukat, "Fajr and Isha", moonsighting.com). Isha uses the general shafaq.
 */
import type { CivilDate } from '../time/civil-date';
import { countDaysBetween } from '../time/civil-date';

export type TwilightName = 'fajr' | 'isha';

const EQUATOR_DURATION_MINUTES = 75;

/** The fit ends at this latitude. */
export const SEASONAL_LIMIT_LATITUDE_DEG = 55;

/** Minutes added at the limit latitude, by days since the winter solstice. */
const SEASON_KNOTS = [
  { dayCount: 0, fajr: 28.65, isha: 25.6 },
  { dayCount: 91, fajr: 19.44, isha: 2.05 },
  { dayCount: 137, fajr: 32.74, isha: -9.21 },
  { dayCount: 183, fajr: 48.1, isha: 6.14 },
  { dayCount: 229, fajr: 32.74, isha: -9.21 },
  { dayCount: 275, fajr: 19.44, isha: 2.05 },
  { dayCount: 366, fajr: 28.65, isha: 25.6 },
];

function countDaysSinceWinterSolstice(date: CivilDate, latitudeDeg: number): number {
  const month = latitudeDeg >= 0 ? 12 : 6;
  const day = 21;
  const hasPassed = date.month > month || (date.month === month && date.day >= day);
  return countDaysBetween({ year: hasPassed ? date.year : date.year - 1, month, day }, date);
}

/** Returns the longest time from Fajr to sunrise, or from sunset to Isha. */
export function calculateSeasonalTwilightMinutes(
  name: TwilightName,
  date: CivilDate,
  latitudeDeg: number,
): number {
  const dayCount = countDaysSinceWinterSolstice(date, latitudeDeg);
  const endIndex = SEASON_KNOTS.findIndex((knot) => knot.dayCount > dayCount);
  const start = SEASON_KNOTS[endIndex - 1]!;
  const end = SEASON_KNOTS[endIndex]!;
  const fraction = (dayCount - start.dayCount) / (end.dayCount - start.dayCount);
  const addedMinutes = start[name] + fraction * (end[name] - start[name]);
  return (
    EQUATOR_DURATION_MINUTES + (addedMinutes * Math.abs(latitudeDeg)) / SEASONAL_LIMIT_LATITUDE_DEG
  );
}
