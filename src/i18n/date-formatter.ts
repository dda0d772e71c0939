import type { TFunction } from 'i18next';

import type { CivilDate } from '@/domain/time/civil-date';
import { getWeekdayIndex } from '@/domain/time/civil-date';
import { toCivilDateTime } from '@/domain/time/time-zone';
import { MINUTES_PER_HOUR } from '@/domain/time/units';

import type { Locale } from './locale';

type MonthNumber = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;
type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

interface DateFormat {
  /** `short` abbreviates the month and weekday in the languages that do so. Default: `long`. */
  width?: 'long' | 'short';
  hasWeekday?: boolean;
  hasYear?: boolean;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function createDateFormatter(locale: Locale, t: TFunction) {
  /** Formats the minute that contains `instantMs`, as a clock in `timeZone` shows it. */
  function formatTime(instantMs: number, timeZone: string): string {
    const { hour, minute } = toCivilDateTime(instantMs, timeZone);
    if (locale.uses24HourClock) {
      return t('calendar.time.hour24', { hour: padNumber(hour), minute: padNumber(minute) });
    }
    return t(hour < 12 ? 'calendar.time.am' : 'calendar.time.pm', {
      hour: hour % 12 || 12,
      minute: padNumber(minute),
    });
  }

  function formatMonth(month: number, width: 'long' | 'short' | 'narrow'): string {
    return t(`calendar.months.${width}.${month as MonthNumber}`);
  }

  function formatHijriMonth(month: number): string {
    return t(`calendar.hijriMonths.${month as MonthNumber}`);
  }

  /** French writes the first day of a month as an ordinal. */
  function formatDay(day: number): string {
    return day === 1 ? t('calendar.date.firstDay') : String(day);
  }

  function formatDate(
    date: CivilDate,
    { width = 'long', hasWeekday, hasYear }: DateFormat = {},
  ): string {
    const parts = {
      day: formatDay(date.day),
      month: formatMonth(date.month, width),
      year: date.year,
    };
    const dateText = t(hasYear ? 'calendar.date.withYear' : 'calendar.date.withoutYear', parts);
    if (!hasWeekday) return dateText;
    return t('calendar.date.withWeekday', { weekday: formatWeekday(date, width), date: dateText });
  }

  function formatWeekday(date: CivilDate, width: 'long' | 'short' = 'long'): string {
    return t(`calendar.weekdays.${width}.${getWeekdayIndex(date) as WeekdayIndex}`);
  }

  function formatHijriDate(
    { year, month, day }: { year: number; month: number; day: number },
    { hasYear }: Pick<DateFormat, 'hasYear'> = {},
  ): string {
    const parts = { day: formatDay(day), month: formatHijriMonth(month), year };
    return t(hasYear ? 'calendar.date.withYear' : 'calendar.date.withoutYear', parts);
  }

  /** Formats a whole, non-negative number of minutes, such as "2 h 24 min". */
  function formatDuration(durationMinutes: number): string {
    const hourCount = Math.floor(durationMinutes / MINUTES_PER_HOUR);
    const minuteCount = durationMinutes % MINUTES_PER_HOUR;
    const hours = t('units.hours', { count: hourCount });
    const minutes = t('units.minutes', { count: minuteCount });
    if (hourCount === 0) return minutes;
    return minuteCount === 0 ? hours : t('units.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatTime,
    formatMonth,
    formatHijriMonth,
    formatDate,
    formatWeekday,
    formatHijriDate,
    formatDuration,
  };
}
