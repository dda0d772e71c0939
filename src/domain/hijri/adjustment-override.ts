import type { CivilDate } from '../time/civil-date';
import type { HijriCalendar } from './hijri-calendar';
import { toHijriDate } from './hijri-calendar';

/**
 * Returns why the user's adjustment does not decide the Hijri date of `date`: its month is
 * `official`, or is `limited` by the declared start of another month. Null when it does decide.
 */
export function findAdjustmentOverride(
  date: CivilDate,
  calendar: HijriCalendar,
): 'official' | 'limited' | null {
  const hijriDate = toHijriDate(date, calendar);
  if (hijriDate.isOfficial) return 'official';
  const computedDate = toHijriDate(date, { ...calendar, declaredStarts: [] });
  return hijriDate.day === computedDate.day ? null : 'limited';
}
