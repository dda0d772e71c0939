const DAY_MS = 86_400_000;
/** 1 Muharram 1 AH, in the proleptic Gregorian calendar. */
const HIJRI_EPOCH_MS = Date.UTC(622, 6, 19);
/** The tabular calendar has 10,631 days in 360 months. */
const MEAN_MONTH_DAYS = 10_631 / 360;

const dayOfMonthFormat = new Intl.DateTimeFormat('en', {
  calendar: 'islamic-civil',
  timeZone: 'UTC',
  day: 'numeric',
});

export interface HijriMonth {
  hijriYear: number;
  hijriMonth: number;
}

/** Counts months from Muharram 1 AH. */
export function getMonthIndex({ hijriYear, hijriMonth }: HijriMonth): number {
  return (hijriYear - 1) * 12 + hijriMonth - 1;
}

export function countDaysBetween(startIsoDate: string, endIsoDate: string): number {
  return (Date.parse(endIsoDate) - Date.parse(startIsoDate)) / DAY_MS;
}

/** `Intl` converts only from Gregorian dates, so this steps back from the middle of the month. */
export function getTabularMonthStart(month: HijriMonth): string {
  const midMonthMs =
    HIJRI_EPOCH_MS + Math.round((getMonthIndex(month) + 0.5) * MEAN_MONTH_DAYS) * DAY_MS;
  const dayOfMonth = Number(dayOfMonthFormat.format(midMonthMs));
  return new Date(midMonthMs - (dayOfMonth - 1) * DAY_MS).toISOString().slice(0, 10);
}
