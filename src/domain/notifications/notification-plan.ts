import type { PrayerName, PrayerSettings } from '../prayer/prayer-settings';
import { PRAYER_NAMES } from '../prayer/prayer-settings';
import type { PrayerPlace } from '../prayer/prayer-times';
import { listUpcomingTimes } from '../prayer/upcoming-prayers';
import { MS_PER_MINUTE } from '../time/units';

/** Six times a day and the reminder make 43 entries; iOS keeps 64. */
const SCHEDULE_DAY_COUNT = 7;

/** How long an entry stays in the plan after its instant, while the system may still deliver it. */
const DELIVERY_GRACE_MS = MS_PER_MINUTE;

/** A trigger closer than this can expire on its way to the system, which then discards it. */
const SAFETY_MARGIN_MS = 5000;

export interface PlannedNotification {
  /** Equal for the same kind and instant. Identifiers sort chronologically. */
  id: string;
  /** The `reminder` follows the last time and asks the user to open the app. */
  kind: PrayerName | 'reminder';
  instantMs: number;
}

function createEntry(kind: PlannedNotification['kind'], instantMs: number): PlannedNotification {
  return { id: `${instantMs}-${kind}`, kind, instantMs };
}

export function listEnabledPrayers(notify: PrayerSettings['notify']): PrayerName[] {
  return PRAYER_NAMES.filter((name) => notify[name]);
}

/**
 * Returns, in ascending order: any enabled time that is being delivered at `nowMs`, the next seven
 * occurrences of each enabled time, and the reminder.
 */
export function planNotifications(
  place: PrayerPlace,
  settings: PrayerSettings,
  nowMs: number,
): PlannedNotification[] {
  const enabledNames = listEnabledPrayers(settings.notify);
  if (enabledNames.length === 0) return [];

  const times = listUpcomingTimes(
    place,
    nowMs - DELIVERY_GRACE_MS,
    SCHEDULE_DAY_COUNT + 1,
    settings,
  );
  const entries = enabledNames
    .flatMap((name) => {
      const occurrences = times.filter((time) => time.name === name);
      const isFirstDue = occurrences[0]!.instantMs <= nowMs;
      return isFirstDue ? occurrences : occurrences.slice(0, SCHEDULE_DAY_COUNT);
    })
    .sort((a, b) => a.instantMs - b.instantMs)
    .map(({ name, instantMs }) => createEntry(name, instantMs));

  return [...entries, createEntry('reminder', entries.at(-1)!.instantMs + MS_PER_MINUTE)];
}

/**
 * Returns the instant to submit for an upcoming entry, or null to leave it as it is. Within the
 * safety margin, replacing a pending entry could lose it or deliver it twice, and a new entry is
 * deferred to the end of the margin.
 */
export function chooseTriggerMs(
  instantMs: number,
  nowMs: number,
  isPending: boolean,
): number | null {
  const earliestTriggerMs = nowMs + SAFETY_MARGIN_MS;
  if (instantMs >= earliestTriggerMs) return instantMs;
  return isPending ? null : earliestTriggerMs;
}
