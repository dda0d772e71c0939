import * as Notifications from 'expo-notifications';

export interface NotificationsService {
  cancelAllNotifications: () => Promise<void>;
}

export function createDeviceNotifications(): NotificationsService {
  return { cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync() };
}
