import type { z } from 'zod';
import { createStore } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';
import { persist } from 'zustand/middleware';

import type { StoreHook } from '../create-store-hook';
import { bindStore } from '../create-store-hook';
import type { KeyValueStorage } from './key-value-storage';
import { createValidatingStorage, STORAGE_VERSION } from './validating-storage';

export interface Persistence {
  storageKey: string;
  /** Loads the stored state. Resolves to false when it could not be read. */
  hydrateState: (storage: KeyValueStorage) => Promise<boolean>;
  saveState: () => void;
  resetState: () => void;
}

type SetState<State> = (update: Partial<State> | ((state: State) => Partial<State>)) => void;

interface PersistedStoreOptions<State, Mutators> {
  storageKey: string;
  /** Validates the stored state on load. */
  schema: z.ZodType<State>;
  initialState: State;
  createMutators: (set: SetState<State>) => Mutators;
}

/** A store has no storage until `hydrateState` supplies one. */
const DETACHED_STORAGE: PersistStorage<unknown> = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

export function createPersistedStore<State extends object, Mutators>({
  storageKey,
  schema,
  initialState,
  createMutators,
}: PersistedStoreOptions<State, Mutators>): StoreHook<State & Mutators> & Persistence {
  const store = createStore<State & Mutators>()(
    persist((set) => ({ ...initialState, ...createMutators(set as SetState<State>) }), {
      name: storageKey,
      version: STORAGE_VERSION,
      skipHydration: true,
      storage: DETACHED_STORAGE,
      merge: (storedState, currentState) => ({
        ...currentState,
        ...initialState,
        ...(storedState as State | undefined),
      }),
    }),
  );

  const persistence: Persistence = {
    storageKey,
    hydrateState: async (storage) => {
      store.persist.setOptions({ storage: createValidatingStorage(storage, schema) });
      await store.persist.rehydrate();
      return store.persist.hasHydrated();
    },
    saveState: () => store.setState({}),
    resetState: () => store.setState(store.getInitialState()),
  };
  return Object.assign(bindStore(store), persistence);
}
