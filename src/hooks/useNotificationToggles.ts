import { useCallback } from 'react';

import { togglePrayerNotification } from '@/actions/notification-toggles';
import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { useNotificationStatusStore } from '@/stores/notification-status.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { useNotificationIssue } from './useNotificationIssue';
import { useServices } from './useServices';

export interface NotificationToggles {
  notify: Record<PrayerName, boolean>;
  /** Only the system settings can allow notifications. */
  isDenied: boolean;
  /**
   * Denied, and `NotificationNotice` says so. For a user who has asked for no notification it stays
   * false until the first tap, which shows the notice.
   */
  isDisabled: boolean;
  toggleNotification: (name: PrayerName) => void;
}

export function useNotificationToggles(): NotificationToggles {
  const services = useServices();
  const notify = usePrayerSettingsStore((store) => store.settings.notify);
  const isDenied = useNotificationStatusStore((status) => status.permission === 'denied');
  const issue = useNotificationIssue();
  const toggleNotification = useCallback(
    (name: PrayerName) => void togglePrayerNotification(services, name),
    [services],
  );

  return { notify, isDenied, isDisabled: isDenied && issue === 'permission', toggleNotification };
}
