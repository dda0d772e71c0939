import type { PlannedNotification } from '@/domain/notifications/notification-plan';
import {
  chooseTriggerMs,
  listEnabledPrayers,
  planNotifications,
} from '@/domain/notifications/notification-plan';
import type { Place } from '@/domain/places/place';
import { formatNotificationText } from '@/i18n/notification-text';
import type { Services } from '@/services/services';
import { useNotificationStatusStore } from '@/stores/notification-status.store';
import { selectActivePlace, usePlacesStore } from '@/stores/places.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { applyNotificationPermission, registerNotificationChannel } from './notification-toggles';

type Operation = () => Promise<void>;

let operationQueue = Promise.resolve();
let latestRunId = 0;

/** Serializes changes to the system's schedule. */
function enqueueOperation(operation: Operation): Promise<void> {
  const result = operationQueue.then(operation);
  // The caller receives the rejection; the queue continues.
  operationQueue = result.catch(() => undefined);
  return result;
}

/** Runs every operation in order, also after a rejection. Resolves to whether all succeeded. */
async function runOperations(operations: Operation[]): Promise<boolean> {
  let isSuccessful = true;
  for (const operation of operations) {
    try {
      await operation();
    } catch {
      isSuccessful = false;
    }
  }
  return isSuccessful;
}

function interleaveOperations(first: Operation[], second: Operation[]): Operation[] {
  const pairs = first.flatMap((operation, index) => [operation, ...second.slice(index, index + 1)]);
  return [...pairs, ...second.slice(first.length)];
}

async function submitEntry(
  { clock, notifications }: Services,
  entry: PlannedNotification,
  place: Place,
  isPending: boolean,
): Promise<void> {
  const instantMs = chooseTriggerMs(entry.instantMs, clock.getNowMs(), isPending);
  if (instantMs === null) return;
  await notifications.scheduleNotification({
    id: entry.id,
    instantMs,
    ...formatNotificationText(entry, place),
  });
}

/** Returns the operations that turn the system's schedule into the current plan. */
async function listScheduleOperations(services: Services): Promise<Operation[]> {
  const { clock, notifications } = services;
  const pendingIds = await notifications.listPendingIds();
  // Read after pendingIds, so that an entry delivered meanwhile cannot appear both missing and upcoming.
  const nowMs = clock.getNowMs();
  const place = selectActivePlace(usePlacesStore.getState());
  const createCancellation = (id: string) => () => notifications.cancelNotification(id);
  if (!place) return pendingIds.map(createCancellation);

  const plan = planNotifications(place, usePrayerSettingsStore.getState().settings, nowMs);
  // Pending entries are submitted again: Android still lists the alarms that a force stop removed,
  // and an alarm set before the exact-alarm permission was granted stays inexact.
  const submissions = plan
    .filter((entry) => entry.instantMs > nowMs)
    .map((entry) => () => submitEntry(services, entry, place, pendingIds.includes(entry.id)));
  const staleIds = pendingIds.filter((id) => !plan.some((entry) => entry.id === id)).sort();

  // Alternating keeps the schedule filled if the app is killed midway, and below the limit of iOS.
  return interleaveOperations(submissions, staleIds.map(createCancellation));
}

async function synchronizeSchedule(services: Services): Promise<boolean> {
  applyNotificationPermission(await services.notifications.getPermission());
  const { notify } = usePrayerSettingsStore.getState().settings;
  if (listEnabledPrayers(notify).length > 0) await registerNotificationChannel(services);
  return runOperations(await listScheduleOperations(services));
}

/**
 * Makes the system's schedule match the active place, the settings and the language, and stores
 * whether that failed. Of the calls that wait for a run in progress, only the last one runs.
 */
export function rescheduleNotifications(services: Services): Promise<void> {
  const runId = ++latestRunId;
  return enqueueOperation(async () => {
    if (runId !== latestRunId) return;
    const isSuccessful = await synchronizeSchedule(services).catch(() => false);
    useNotificationStatusStore.getState().setSchedulingFailed(!isSuccessful);
  });
}

/** Removes every notification after any run in progress. Rejects when the system fails to. */
export function removeAllNotifications({ notifications }: Services): Promise<void> {
  return enqueueOperation(notifications.removeAllNotifications);
}
