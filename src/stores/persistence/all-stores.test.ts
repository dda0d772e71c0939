import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSamplePlace } from '../../../dev/scenario/sample-places';
import { createStorageStandIn } from '../../../dev/stand-ins/storage';
import storedValues from '../../../tests/fixtures/storage-version-1.json';
import { useFavoritesStore } from '../favorites.store';
import { useFeedStore } from '../feed.store';
import { selectActivePlace, usePlacesStore } from '../places.store';
import { usePrayerSettingsStore } from '../prayer-settings.store';
import { usePreferencesStore } from '../preferences.store';
import { useStorageStatusStore } from '../storage-status.store';
import { clearStores, hydrateStores, retryFailedWrites } from './all-stores';
import { waitForWrites } from './validating-storage';

const PLACES_KEY = 'samt.places';
const [RIYADH, FES, AT_SEA] = storedValues[PLACES_KEY].state.places;

let storage;

const storeState = (key, state) => AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));
const getPlaceNames = () => usePlacesStore.getState().places.map((place) => place.name);

async function addCairo() {
  usePlacesStore.getState().addPlace(getSamplePlace('cairo'), new Date('2027-03-01'));
  await waitForWrites();
}

beforeEach(async () => {
  storage = createStorageStandIn({ storage: 'working' });
  useStorageStatusStore.setState({ unsavedKeys: [] });
  for (const [key, value] of Object.entries(storedValues)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
});

describe('data stored in format version 1', () => {
  const stores = [
    usePreferencesStore,
    usePlacesStore,
    usePrayerSettingsStore,
    useFavoritesStore,
    useFeedStore,
  ];

  it.each(stores.map((store) => [store.storageKey, store]))(
    'loads every field of %s',
    async (key, store) => {
      await hydrateStores(storage);

      expect(JSON.parse(JSON.stringify(store.getState()))).toEqual(storedValues[key].state);
    },
  );
});

describe('invalid data', () => {
  it('keeps the valid rows around an invalid one', async () => {
    await storeState(PLACES_KEY, { places: [RIYADH, { ...FES, lat: 134 }, null, AT_SEA] });

    await hydrateStores(storage);

    expect(getPlaceNames()).toEqual([RIYADH.name, AT_SEA.name]);
  });

  it('activates the oldest place when the active row is invalid', async () => {
    await storeState(PLACES_KEY, {
      places: [RIYADH, { ...FES, timeZone: 'Mars/Olympus' }, AT_SEA],
    });

    await hydrateStores(storage);

    expect(selectActivePlace(usePlacesStore.getState()).name).toBe(RIYADH.name);
  });

  it('keeps the other preferences when one is invalid', async () => {
    await storeState('samt.preferences', {
      ...storedValues['samt.preferences'].state,
      redMode: 'yes',
    });

    await hydrateStores(storage);

    expect(usePreferencesStore.getState()).toMatchObject({ language: 'ar', redMode: false });
  });

  it('reports an unknown prayer method instead of using the default', async () => {
    const { settings } = storedValues['samt.prayerSettings'].state;
    await storeState('samt.prayerSettings', { settings: { ...settings, method: 'Atlantis' } });

    expect(await hydrateStores(storage)).toEqual(['samt.prayerSettings']);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"state":{"pla'],
  ['a newer format version', JSON.stringify({ version: 2, state: { places: [RIYADH] } })],
])('a value with %s', (_description, text) => {
  beforeEach(() => AsyncStorage.setItem(PLACES_KEY, text));

  it('is reported as unreadable', async () => {
    expect(await hydrateStores(storage)).toEqual([PLACES_KEY]);
  });

  it('is not overwritten', async () => {
    await hydrateStores(storage);

    await addCairo();

    expect(await AsyncStorage.getItem(PLACES_KEY)).toBe(text);
  });
});

describe('a failed read', () => {
  it('loses nothing once a retry succeeds', async () => {
    storage.setMode('unreadable');
    await hydrateStores(storage);
    usePlacesStore.resetState();
    await waitForWrites();

    storage.setMode('working');
    await hydrateStores(storage);

    expect(getPlaceNames()).toEqual([RIYADH.name, FES.name, AT_SEA.name]);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await hydrateStores(storage);
    storage.setMode('unwritable');
    await addCairo();
  });

  it('is reported', () => {
    expect(useStorageStatusStore.getState().unsavedKeys).toEqual([PLACES_KEY]);
  });

  it('is not reported again when another key is saved', async () => {
    const { unsavedKeys } = useStorageStatusStore.getState();
    storage.setMode('working');

    usePreferencesStore.getState().setRedMode(true);
    await waitForWrites();

    expect(useStorageStatusStore.getState().unsavedKeys).toBe(unsavedKeys);
  });

  it('is no longer reported after the stores are cleared', async () => {
    await clearStores(storage);

    expect(useStorageStatusStore.getState().unsavedKeys).toEqual([]);
  });

  it('is saved by a retry', async () => {
    storage.setMode('working');

    retryFailedWrites();
    await waitForWrites();

    expect(await AsyncStorage.getItem(PLACES_KEY)).toContain('Cairo');
  });
});

describe('clearStores', () => {
  beforeEach(async () => {
    await hydrateStores(storage);
    await clearStores(storage);
  });

  it('leaves no stored key', async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('leaves no place in memory', () => {
    expect(getPlaceNames()).toEqual([]);
  });
});
