import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '@/domain/notifications/notification-permission';

export interface NotificationRequest {
  id: string;
  instantMs: number;
  title: string;
  body: string;
}

/** Local notifications only: the app never requests a push token. */
export interface NotificationsService {
  /** Creates or renames Android's notification channel. Call it before prompting or scheduling. */
  registerChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same `id`. `instantMs` must be in the future. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  removeAllNotifications: () => Promise<void>;
}

const CHANNEL_ID = 'prayer-times';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function registerChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    showBadge: false,
  });
}

/** Android lets the user block a channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android 13 reports the status `denied` before its first prompt. With `granted` set, the
  // permission is held but notifications are disabled, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function scheduleNotification({
  id,
  instantMs,
  title,
  body,
}: NotificationRequest): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS holds back lower interruption levels during a Focus and for its scheduled summary.
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: instantMs,
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceNotifications(): NotificationsService {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    registerChannel,
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      resolvePermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    listPendingIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    removeAllNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
