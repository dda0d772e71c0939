/**
 * The Hijri calendar before declarations and the user's adjustment: the Umm al-Qura table, and the
 * tabular calendar outside its years. The two join without a gap. Days are epoch days.
 */
import ummAlQura from '@assets/data/umm-al-qura.json';

import { fromMonthIndex, toMonthIndex } from './month-index';

const RAMADAN = 9;

/** 1 Muharram 1 AH in the civil reckoning: Friday 16 July 622 in the Julian calendar. */
const TABULAR_EPOCH_DAY = -492_148;

/** The tabular calendar has 10,631 days in each cycle of 360 months. */
const MEAN_MONTH_DAYS = 10_631 / 360;

const FIRST_TABLE_MONTH_INDEX = toMonthIndex(ummAlQura.firstYear, 1);

/** Reingold and Dershowitz, Calendrical Calculations, 4th edition, chapter 7. */
function calculateTabularMonthStart(monthIndex: number): number {
  const { year, month } = fromMonthIndex(monthIndex);
  const leapDayCount = Math.floor((3 + 11 * year) / 30);
  return TABULAR_EPOCH_DAY + 354 * (year - 1) + leapDayCount + Math.ceil(29.5 * (month - 1));
}

export function getComputedMonthStart(monthIndex: number): number {
  return (
    ummAlQura.monthStartEpochDays[monthIndex - FIRST_TABLE_MONTH_INDEX] ??
    calculateTabularMonthStart(monthIndex)
  );
}

/** Returns the index of the month that contains `epochDay` when months start on `getMonthStart`. */
export function findMonthIndex(
  epochDay: number,
  getMonthStart: (monthIndex: number) => number,
): number {
  let monthIndex = Math.floor((epochDay - TABULAR_EPOCH_DAY) / MEAN_MONTH_DAYS);
  while (getMonthStart(monthIndex) > epochDay) monthIndex--;
  while (getMonthStart(monthIndex + 1) <= epochDay) monthIndex++;
  return monthIndex;
}

export function isComputedRamadan(epochDay: number): boolean {
  return fromMonthIndex(findMonthIndex(epochDay, getComputedMonthStart)).month === RAMADAN;
}
