import { listEnabledPrayers } from '@/domain/notifications/notification-plan';
import { needsExactAlarmPermission } from '@/services/system-settings.service';
import { useNotificationStatusStore } from '@/stores/notification-status.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { useServices } from './useServices';

export type NotificationIssue = 'permission' | 'scheduling' | 'exactAlarm';

/** Returns what keeps the notifications that the user asked for from arriving on time, if anything. */
export function useNotificationIssue(): NotificationIssue | null {
  const { appInfo } = useServices();
  const isPermissionMissing = useNotificationStatusStore(
    ({ permission }) => permission !== null && permission !== 'granted',
  );
  const hasBlockedPrayer = useNotificationStatusStore((status) => status.blockedPrayer !== null);
  const hasSchedulingFailed = useNotificationStatusStore((status) => status.hasSchedulingFailed);
  const hasEnabledPrayer = usePrayerSettingsStore(
    ({ settings }) => listEnabledPrayers(settings.notify).length > 0,
  );
  const hasSeenExactAlarmPrompt = usePreferencesStore(
    (preferences) => preferences.hasSeenExactAlarmPrompt,
  );

  if (isPermissionMissing && (hasEnabledPrayer || hasBlockedPrayer)) return 'permission';
  if (hasSchedulingFailed) return 'scheduling';
  if (hasEnabledPrayer && !hasSeenExactAlarmPrompt && needsExactAlarmPermission(appInfo))
    return 'exactAlarm';
  return null;
}
