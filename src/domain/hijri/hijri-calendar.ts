/**
 * The Hijri date that the user sees. Dates are derived from month starts, and every month has 29
 * or 30 days, so that neither a declaration nor an adjustment can repeat or skip a day.
 */
import type { Declaration } from '../feed/feed-rows';
import type { CivilDate } from '../time/civil-date';
import { addDays, toEpochDay } from '../time/civil-date';
import { findMonthIndex, getComputedMonthStart } from './computed-calendar';
import type { HijriMonth } from './month-index';
import { fromMonthIndex } from './month-index';
import type { AnnouncedStart, RegionStarts } from './region-declarations';
import { clampMonthStart, selectRegionStarts } from './region-declarations';

export interface HijriDate extends HijriMonth {
  day: number;
  /** Whether the region's authority declared the start of this month. */
  isOfficial: boolean;
}

export interface HijriCalendar extends RegionStarts {
  hijriAdjustDays: number;
}

interface HijriCalendarOptions {
  /** The declarations of all regions. */
  declarations: readonly Declaration[];
  countryCode: string | null;
  /** Days added to the computed date, as far as the declared starts allow. */
  hijriAdjustDays: number;
}

const BANNER_DAYS_BEFORE_START = 3;
const BANNER_DAYS_AFTER_START = 2;
const CRESCENT_PERIOD_FIRST_DAY = 28;

export function createHijriCalendar({
  declarations,
  countryCode,
  hijriAdjustDays,
}: HijriCalendarOptions): HijriCalendar {
  return { ...selectRegionStarts(declarations, countryCode), hijriAdjustDays };
}

/** A declared month is zero months from its own anchor, so the clamp returns its declared start. */
function getMonthStart(monthIndex: number, calendar: HijriCalendar): number {
  return calendar.declaredStarts.reduce(
    (epochDay, anchor) => clampMonthStart(monthIndex, epochDay, anchor),
    getComputedMonthStart(monthIndex) - calendar.hijriAdjustDays,
  );
}

/** Returns the Hijri date of the daytime of `date`. */
export function toHijriDate(date: CivilDate, calendar: HijriCalendar): HijriDate {
  const epochDay = toEpochDay(date);
  const monthIndex = findMonthIndex(epochDay, (index) => getMonthStart(index, calendar));
  return {
    ...fromMonthIndex(monthIndex),
    day: epochDay - getMonthStart(monthIndex, calendar) + 1,
    isOfficial: calendar.declaredStarts.some((start) => start.monthIndex === monthIndex),
  };
}

/** Returns the Hijri date whose night begins at Maghrib on `date`. */
export function getHijriNight(date: CivilDate, calendar: HijriCalendar): HijriDate {
  return toHijriDate(addDays(date, 1), calendar);
}

/** Returns the declared or expected month start to announce on `date`. */
export function findBannerDeclaration(
  date: CivilDate,
  calendar: HijriCalendar,
): Declaration | null {
  const epochDay = toEpochDay(date);
  const isInBannerPeriod = (start: AnnouncedStart) =>
    epochDay >= start.epochDay - BANNER_DAYS_BEFORE_START &&
    epochDay <= start.epochDay + BANNER_DAYS_AFTER_START;
  const start =
    calendar.declaredStarts.find(isInBannerPeriod) ??
    calendar.expectedStarts.find(isInBannerPeriod);
  return start?.declaration ?? null;
}

/** True from the 28th of a month to the 1st of the next. */
export function isCrescentPeriod(hijriDate: HijriDate): boolean {
  return hijriDate.day >= CRESCENT_PERIOD_FIRST_DAY || hijriDate.day === 1;
}
