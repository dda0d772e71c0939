import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseSkyObjectId } from '@/domain/catalog/sky-object';
import { suggestMethod } from '@/domain/prayer/method-suggestion';
import { useFavoritesStore } from '@/stores/favorites.store';
import { hydrateStores } from '@/stores/persistence/all-stores';
import { waitForWrites } from '@/stores/persistence/validating-storage';
import { usePlacesStore } from '@/stores/places.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { seedFeedCache } from './sample-feed';
import { getSamplePlace } from './sample-places';
import type { Scenario } from './scenario';
import { getStartMs } from './scenario';

function seedPlaces({ places = [], placeSource, language }: Scenario, createdAt: Date): void {
  const { addPlace, activatePlace } = usePlacesStore.getState();
  for (const id of places) {
    addPlace({ ...getSamplePlace(id, language === 'ar'), source: placeSource }, createdAt);
  }
  const [firstPlace] = usePlacesStore.getState().places;
  if (firstPlace) activatePlace(firstPlace.id);
}

function seedPrayerSettings({ method, notify }: Scenario): void {
  const { setMethod, setNotification } = usePrayerSettingsStore.getState();
  const countryCode = usePlacesStore.getState().places[0]?.countryCode ?? null;
  setMethod(method ?? suggestMethod(countryCode).method, countryCode);
  for (const name of notify) setNotification(name, true);
}

function seedFavorites({ favorites }: Scenario, addedAt: Date): void {
  for (const objectId of favorites) {
    const object = parseSkyObjectId(objectId);
    if (!object) throw new Error(`favorites must hold sky object ids, received "${objectId}"`);
    useFavoritesStore.getState().addFavorite({ objectId, objectKind: object.kind, addedAt });
  }
}

/** Replaces the stored data with the scenario's, written by the app's own stores. */
export async function seedStorage(scenario: Scenario): Promise<void> {
  await waitForWrites();
  await AsyncStorage.clear();
  await hydrateStores(AsyncStorage);

  const preferences = usePreferencesStore.getState();
  preferences.setRedMode(scenario.redMode);
  preferences.setDiagnostics(scenario.diagnostics);

  if (scenario.places) {
    const startDate = new Date(getStartMs(scenario));
    preferences.setLanguage(scenario.language);
    preferences.completeOnboarding();
    seedPlaces(scenario, startDate);
    seedPrayerSettings(scenario);
    seedFavorites(scenario, startDate);
    seedFeedCache(scenario);
  }
  await waitForWrites();
}
