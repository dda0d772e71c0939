import type { Services } from '@/services/services';
import { useDeletionStatusStore } from '@/stores/deletion-status.store';
import { resetNotificationStatus } from '@/stores/notification-status.store';
import { clearStores } from '@/stores/persistence/all-stores';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { applyPreferredLanguage } from './language';
import { removeAllNotifications } from './reschedule-notifications';

/** Returns the app to a new install's state, and stores whether any part of that failed. */
export async function deleteAllData(services: Services): Promise<void> {
  const { setDeletionFailed } = useDeletionStatusStore.getState();
  setDeletionFailed(false);
  resetNotificationStatus();
  useSkyMapStore.getState().resetSkyMap();

  const results = await Promise.allSettled([
    clearStores(services.storage),
    removeAllNotifications(services),
  ]);
  if (results.some((result) => result.status === 'rejected')) {
    setDeletionFailed(true);
    return;
  }
  // Only after success: a change of direction reloads the app, which would hide the failure.
  await applyPreferredLanguage(services);
}
