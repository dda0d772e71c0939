import { MINUTES_PER_HOUR } from '@/domain/time/units';

/** Returns "UTC+3", "UTC−3:30" or "UTC". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hourCount = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minuteCount = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  const minutesText = minuteCount === 0 ? '' : `:${String(minuteCount).padStart(2, '0')}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hourCount}${minutesText}`;
}
