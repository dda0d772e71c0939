/** A month index counts Hijri months from Muharram of year 1, whose index is 0. */

const MONTHS_PER_YEAR = 12;
export const SHORT_MONTH_DAYS = 29;
export const LONG_MONTH_DAYS = 30;

/** `month` is 1 for Muharram through 12 for Dhu al-Hijja. */
export interface HijriMonth {
  year: number;
  month: number;
}

export function toMonthIndex(year: number, month: number): number {
  return (year - 1) * MONTHS_PER_YEAR + month - 1;
}

export function fromMonthIndex(monthIndex: number): HijriMonth {
  const elapsedYears = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return { year: elapsedYears + 1, month: monthIndex - elapsedYears * MONTHS_PER_YEAR + 1 };
}
