import type { Services } from '@/services/services';
import { hydrateStores } from '@/stores/persistence/all-stores';
import { waitForWrites } from '@/stores/persistence/validating-storage';
import { usePreferencesStore } from '@/stores/preferences.store';

import { applyPreferredLanguage, displayLanguage, getPreferredLanguage } from './language';

export type InitializationResult = 'ready' | 'unreadable';

/** Loads the stores, then applies the language and direction. No route renders before `ready`. */
export async function initializeApp(services: Services): Promise<InitializationResult> {
  const unreadableKeys = await hydrateStores(services.storage);
  if (unreadableKeys.length > 0) {
    displayLanguage(services, getPreferredLanguage(services));
    return 'unreadable';
  }
  await applyPreferredLanguage(services);
  return 'ready';
}

/**
 * Removes the values that cannot be read and keeps the rest. Onboarding then runs again, so that
 * a default never replaces the user's prayer method unnoticed.
 */
export async function discardUnreadableData(services: Services): Promise<InitializationResult> {
  const unreadableKeys = await hydrateStores(services.storage);
  usePreferencesStore.getState().restartOnboarding();
  await waitForWrites();
  await Promise.allSettled(unreadableKeys.map((key) => services.storage.removeItem(key)));
  return initializeApp(services);
}
