import { useFavoritesStore } from '../favorites.store';
import { useFeedStore } from '../feed.store';
import { usePlacesStore } from '../places.store';
import { usePrayerSettingsStore } from '../prayer-settings.store';
import { usePreferencesStore } from '../preferences.store';
import { useStorageStatusStore } from '../storage-status.store';
import type { Persistence } from './create-persisted-store';
import type { KeyValueStorage } from './key-value-storage';
import { waitForWrites } from './validating-storage';

const PERSISTED_STORES: Persistence[] = [
  usePreferencesStore,
  usePlacesStore,
  usePrayerSettingsStore,
  useFavoritesStore,
  useFeedStore,
];

/** Loads every store, and resolves to the keys that could not be read. */
export async function hydrateStores(storage: KeyValueStorage): Promise<string[]> {
  const results = await Promise.all(PERSISTED_STORES.map((store) => store.hydrateState(storage)));
  return PERSISTED_STORES.filter((_, index) => !results[index]).map((store) => store.storageKey);
}

export function retryFailedWrites(): void {
  const { unsavedKeys } = useStorageStatusStore.getState();
  for (const store of PERSISTED_STORES) {
    if (unsavedKeys.includes(store.storageKey)) store.saveState();
  }
}

/** Resets every persisted store in memory, then removes every key. Rejects when a removal fails. */
export async function clearStores(storage: KeyValueStorage): Promise<void> {
  const { startDataGeneration, recordWriteResult } = useStorageStatusStore.getState();
  startDataGeneration();
  for (const store of PERSISTED_STORES) store.resetState();
  await waitForWrites();

  const keys = await storage.getAllKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
  // A missing key loads as the initial state, so a failed write of that state has lost nothing.
  for (const store of PERSISTED_STORES) recordWriteResult(store.storageKey, true);
}
