import { addDays } from '@/domain/time/civil-date';
import { toCivilDate, toCivilDateTime, toInstantMs } from '@/domain/time/time-zone';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/units';

export const TIME_UNITS = ['minute', 'hour', 'day'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

/** The first and the last minute that the map can show. */
export interface TimeLimits {
  minMs: number;
  maxMs: number;
}

const LIMIT_YEARS = 100;

/** The limits are whole days, so that they can be stated as dates. */
export function getTimeLimits(nowMs: number, timeZone: string): TimeLimits {
  const today = toCivilDate(nowMs, timeZone);
  const firstMinute = { ...today, year: today.year - LIMIT_YEARS, hour: 0, minute: 0 };
  const lastMinute = { ...today, year: today.year + LIMIT_YEARS, hour: 23, minute: 59 };
  return { minMs: toInstantMs(firstMinute, timeZone), maxMs: toInstantMs(lastMinute, timeZone) };
}

export function clampInstant(instantMs: number, { minMs, maxMs }: TimeLimits): number {
  return Math.min(maxMs, Math.max(minMs, instantMs));
}

/** Days are whole calendar days: they keep the time on the clock when the clocks change. */
export function shiftInstant(
  instantMs: number,
  unit: TimeUnit,
  amount: number,
  timeZone: string,
): number {
  if (unit !== 'day') {
    return instantMs + Math.round(amount * (unit === 'hour' ? MS_PER_HOUR : MS_PER_MINUTE));
  }
  const dateTime = toCivilDateTime(instantMs, timeZone);
  return toInstantMs({ ...dateTime, ...addDays(dateTime, amount) }, timeZone);
}
