import type { AccuracyCheck } from './check';
import { HIJRI_CHECKS } from './hijri-checks';
import { QIBLA_CHECK } from './qibla-check';
import { SOLAR_EVENT_CHECK } from './solar-event-check';
import { TIMETABLE_CHECKS } from './timetable-checks';

export const PRAYER_CHECKS: AccuracyCheck[] = [
  SOLAR_EVENT_CHECK,
  ...TIMETABLE_CHECKS,
  ...HIJRI_CHECKS,
  QIBLA_CHECK,
];
