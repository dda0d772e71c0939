import type { NotificationPermission } from '@/domain/notifications/notification-permission';
import { listEnabledPrayers } from '@/domain/notifications/notification-plan';
import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { useNotificationStatusStore } from '@/stores/notification-status.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useStorageStatusStore } from '@/stores/storage-status.store';

export function registerNotificationChannel({ notifications }: Services): Promise<void> {
  return notifications.registerChannel(i18n.t('notifications.channelName'));
}

/** Stores `permission`. Once it is granted, turns on the prayer that was blocked without it. */
export function applyNotificationPermission(permission: NotificationPermission): void {
  const { blockedPrayer, setBlockedPrayer, setPermission } = useNotificationStatusStore.getState();
  setPermission(permission);
  if (permission === 'granted' && blockedPrayer) {
    setBlockedPrayer(null);
    usePrayerSettingsStore.getState().setNotification(blockedPrayer, true);
  }
}

async function enableAfterPrompt(services: Services, name: PrayerName): Promise<void> {
  const { dataGeneration } = useStorageStatusStore.getState();
  await registerNotificationChannel(services);
  const permission = await services.notifications.requestPermission();
  if (useStorageStatusStore.getState().dataGeneration !== dataGeneration) return;

  useNotificationStatusStore.getState().setBlockedPrayer(name);
  applyNotificationPermission(permission);
}

/** Turns a prayer's notification on or off. Turning it on asks for the permission if necessary. */
export async function togglePrayerNotification(
  services: Services,
  name: PrayerName,
): Promise<void> {
  const { settings, setNotification } = usePrayerSettingsStore.getState();
  const { permission, setSchedulingFailed } = useNotificationStatusStore.getState();
  const isEnabling = !settings.notify[name];

  if (isEnabling && permission !== 'granted') {
    await enableAfterPrompt(services, name).catch(() => setSchedulingFailed(true));
  } else {
    setNotification(name, isEnabling);
  }
}

export function disableAllNotifications(): void {
  const { settings, setNotification } = usePrayerSettingsStore.getState();
  useNotificationStatusStore.getState().setBlockedPrayer(null);
  for (const name of listEnabledPrayers(settings.notify)) setNotification(name, false);
}

export async function openExactAlarmSettings({ systemSettings }: Services): Promise<void> {
  await systemSettings.openExactAlarmSettings();
  usePreferencesStore.getState().recordExactAlarmPrompt();
}
