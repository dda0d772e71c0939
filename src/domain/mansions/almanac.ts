import { addDays, type CivilDate, countDaysBetween } from '@/domain/time/civil-date';

import { getMansion, loadMansions } from './load-mansions';
import { shiftMansionIndex } from './sectors';

/** Both dates are inside the span. */
export interface DateSpan {
  startDate: CivilDate;
  endDate: CivilDate;
}

/**
 * The days from the dawn rising of mansion `index` to the eve of the next mansion's. The almanac's
 * dates are fixed in the Gregorian calendar, so the leap day lengthens the period that holds it.
 */
export interface AlmanacPeriod extends DateSpan {
  index: number;
}

/** Returns the latest rising of mansion `index` on or before `date`. */
function findLatestRisingDate(index: number, date: CivilDate): CivilDate {
  const { month, day } = getMansion(index).almanacRising;
  const hasRisenThisYear = month < date.month || (month === date.month && day <= date.day);
  return { year: hasRisenThisYear ? date.year : date.year - 1, month, day };
}

/** Returns the first date on or after `date` on which the period of mansion `index` ends. */
function findPeriodEndDate(index: number, date: CivilDate): CivilDate {
  const latestRisingDate = findLatestRisingDate(shiftMansionIndex(index, 1), date);
  return addDays({ ...latestRisingDate, year: latestRisingDate.year + 1 }, -1);
}

/** Returns the first (`step` -1) or last (`step` 1) mansion of the season of mansion `index`. */
function findSeasonBoundaryIndex(index: number, step: -1 | 1): number {
  const adjacentIndex = shiftMansionIndex(index, step);
  const isSameSeason = getMansion(adjacentIndex).season.id === getMansion(index).season.id;
  return isSameSeason ? findSeasonBoundaryIndex(adjacentIndex, step) : index;
}

/** Returns the period of mansion `index` that contains `date`, or else the next one. */
export function findMansionAlmanacPeriod(index: number, date: CivilDate): AlmanacPeriod {
  const endDate = findPeriodEndDate(index, date);
  return { index, startDate: findLatestRisingDate(index, endDate), endDate };
}

/** Returns the period that contains `date`. The 28 periods cover the year. */
export function findAlmanacPeriod(date: CivilDate): AlmanacPeriod {
  return loadMansions()
    .map(({ index }) => findMansionAlmanacPeriod(index, date))
    .find(({ startDate }) => countDaysBetween(startDate, date) >= 0)!;
}

/** Returns the folk season of mansion `index` that contains `date`, or else the next one. */
export function findSeasonSpan(index: number, date: CivilDate): DateSpan {
  const endDate = findPeriodEndDate(findSeasonBoundaryIndex(index, 1), date);
  return { startDate: findLatestRisingDate(findSeasonBoundaryIndex(index, -1), endDate), endDate };
}

/** Returns the share of its year that has passed when `date` begins, in [0, 1). */
export function getYearFraction(date: CivilDate): number {
  const yearStartDate = { year: date.year, month: 1, day: 1 };
  const dayCount = countDaysBetween(yearStartDate, { ...yearStartDate, year: date.year + 1 });
  return countDaysBetween(yearStartDate, date) / dayCount;
}
