import { z } from 'zod';

import { normalizeNumericText } from '@/domain/places/numeric-text';
import { addDays } from '@/domain/time/civil-date';
import { toCivilDateTime, toInstantMs } from '@/domain/time/time-zone';

import type { TimeLimits } from './map-time';

export type DateTimeFieldName = 'day' | 'month' | 'year' | 'hour' | 'minute';

export interface DateTimeFields extends Record<DateTimeFieldName, string> {
  /** Null on a 24-hour clock. */
  period: 'am' | 'pm' | null;
}

/** The message of every issue that the schema reports. */
export type DateTimeError = DateTimeFieldName | 'missingDay' | 'beyondLimit';

function createIntegerSchema(error: DateTimeError, min: number, max: number) {
  return z
    .string()
    .transform(normalizeNumericText)
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, error)
    .transform(Number);
}

/** An hour that only a 24-hour clock has is taken as typed, whatever the period. */
function toHourOfDay(hour: number, period: DateTimeFields['period']): number {
  if (period === null || hour === 0 || hour > 12) return hour;
  return (hour % 12) + (period === 'pm' ? 12 : 0);
}

/** Returns the schema that turns the fields, in any of the app's digits, into an instant. */
export function createDateTimeSchema(limits: TimeLimits, timeZone: string) {
  return z
    .object({
      day: createIntegerSchema('day', 1, 31),
      month: createIntegerSchema('month', 1, 12),
      year: createIntegerSchema('year', 1000, 9999),
      hour: createIntegerSchema('hour', 0, 23),
      minute: createIntegerSchema('minute', 0, 59),
      period: z.enum(['am', 'pm']).nullable(),
    })
    .transform(({ hour, minute, period, ...date }, context) => {
      const reportError = (fieldName: DateTimeFieldName, message: DateTimeError) => {
        context.addIssue({ code: 'custom', path: [fieldName], message });
        return z.NEVER;
      };

      // Date arithmetic carries a day that the month lacks into the next month.
      if (addDays(date, 0).month !== date.month) return reportError('day', 'missingDay');
      const instantMs = toInstantMs({ ...date, hour: toHourOfDay(hour, period), minute }, timeZone);
      const isWithinLimits = instantMs >= limits.minMs && instantMs <= limits.maxMs;
      return isWithinLimits ? { instantMs } : reportError('year', 'beyondLimit');
    });
}

export function toDateTimeFields(
  instantMs: number,
  timeZone: string,
  uses24HourClock: boolean,
  localizeDigits: (text: string) => string,
): DateTimeFields {
  const { year, month, day, hour, minute } = toCivilDateTime(instantMs, timeZone);
  const formatField = (value: number, digitCount = 1) =>
    localizeDigits(String(value).padStart(digitCount, '0'));
  const period = hour < 12 ? 'am' : 'pm';

  return {
    day: formatField(day),
    month: formatField(month),
    year: formatField(year),
    hour: uses24HourClock ? formatField(hour, 2) : formatField(hour % 12 || 12),
    minute: formatField(minute, 2),
    period: uses24HourClock ? null : period,
  };
}
