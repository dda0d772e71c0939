/** Values that the screens derive from a `CrescentEvening`. */
import type { Observer } from '../astronomy/observer';
import type { CivilDate } from '../time/civil-date';
import { countDaysBetween } from '../time/civil-date';
import { MS_PER_MINUTE } from '../time/units';
import type { ConjunctionEvening, CrescentEvening } from './evening';
import { findFirstCrescentDate } from './evening';
import type { CrescentGeometry } from './geometry';
import { getVerdict } from './verdict';

export function roundToMinuteMs(instantMs: number): number {
  return Math.round(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Rounds sunset and lag separately, so that the displayed sunset, lag and moonset add up. */
export function getDisplayedMoonsetMs(sunsetMs: number, lagMinutes: number): number {
  return roundToMinuteMs(sunsetMs) + Math.round(lagMinutes) * MS_PER_MINUTE;
}

export function isNearConjunction(evening: CrescentEvening): evening is ConjunctionEvening {
  return 'atSunset' in evening;
}

/** Returns the geometry at the best time, or at sunset when the evening has no best time. */
export function getPrimaryGeometry(evening: ConjunctionEvening): CrescentGeometry {
  return evening.status === 'evaluated' ? evening.atBestTime : evening.atSunset;
}

export function isMoonUpAtSunset({ atSunset }: ConjunctionEvening): boolean {
  return atSunset.topocentric.arcOfVisionDeg > 0;
}

/** True when a young Moon is up after sunset and the criteria do not rule out a sighting. */
export function hasCrescent(evening: CrescentEvening): boolean {
  if (evening.status === 'no_moonset') return isMoonUpAtSunset(evening);
  return evening.status === 'evaluated' && getVerdict(evening) !== 'not_visible';
}

/** Returns the first-crescent evening that is still ahead of `date`, the date of `evening`. */
export function findUpcomingCrescentDate(
  evening: CrescentEvening,
  date: CivilDate,
  observer: Observer,
  timeZone: string,
): CivilDate | null {
  if (evening.status === 'mid_month') return evening.nextCrescentDate;
  if (evening.status === 'no_sunset' || hasCrescent(evening)) return null;

  const firstDate = findFirstCrescentDate(evening.conjunctionMs, observer, timeZone);
  return countDaysBetween(date, firstDate) > 0 ? firstDate : null;
}
