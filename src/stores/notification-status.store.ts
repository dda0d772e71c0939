import type { NotificationPermission } from '@/domain/notifications/notification-permission';
import type { PrayerName } from '@/domain/prayer/prayer-settings';

import { createStoreHook } from './create-store-hook';

interface NotificationStatusStore {
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
  /** The prayer that the user tried to turn on without the permission. */
  blockedPrayer: PrayerName | null;
  hasSchedulingFailed: boolean;
  setPermission: (permission: NotificationPermission) => void;
  setBlockedPrayer: (blockedPrayer: PrayerName | null) => void;
  setSchedulingFailed: (hasSchedulingFailed: boolean) => void;
}

export const useNotificationStatusStore = createStoreHook<NotificationStatusStore>((set) => ({
  permission: null,
  blockedPrayer: null,
  hasSchedulingFailed: false,
  setPermission: (permission) => set({ permission }),
  setBlockedPrayer: (blockedPrayer) => set({ blockedPrayer }),
  setSchedulingFailed: (hasSchedulingFailed) => set({ hasSchedulingFailed }),
}));

export function resetNotificationStatus(): void {
  useNotificationStatusStore.setState(useNotificationStatusStore.getInitialState());
}
