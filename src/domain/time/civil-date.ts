import { MS_PER_DAY } from './units';

/** A Gregorian calendar date with no time zone. `month` is 1..12. */
export interface CivilDate {
  year: number;
  month: number;
  day: number;
}

/** A wall-clock reading with no time zone. `hour` is 0..23. */
export interface CivilDateTime extends CivilDate {
  hour: number;
  minute: number;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CivilDate): number {
  return Date.UTC(date.year, date.month - 1, date.day) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CivilDate {
  const date = new Date(epochDay * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function addDays(date: CivilDate, dayCount: number): CivilDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CivilDate, endDate: CivilDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: CivilDate): number {
  return new Date(toEpochDay(date) * MS_PER_DAY).getUTCDay();
}

export function formatIsoDate(date: CivilDate): string {
  return new Date(toEpochDay(date) * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Parses `YYYY-MM-DD`. Returns null for any other text and for a date that does not exist. */
export function parseIsoDate(text: string): CivilDate | null {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  if (!match) return null;
  const date = { year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) };
  return formatIsoDate(date) === text ? date : null;
}
