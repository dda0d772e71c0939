import type { z } from 'zod';
import type { StoreApi, UseBoundStore } from 'zustand';
import { create } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';
import { persist } from 'zustand/middleware';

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
}: PersistedStoreOptions<State, Mutators>): UseBoundStore<StoreApi<State & Mutators>> &
  Persistence {
  const useStore = create<State & Mutators>()(
    persist((set) => ({ ...initialState, ...createMutators(set as SetState<State>) }), {
      name: storageKey,
      version: STORAGE_VERSION,
      skipHydration: true,
      storage: DETACHED_STORAGE,
      merge: (storedState, store) => ({
        ...store,
        ...initialState,
        ...(storedState as State | undefined),
      }),
    }),
  );

  const persistence: Persistence = {
    storageKey,
    hydrateState: async (storage) => {
      useStore.persist.setOptions({ storage: createValidatingStorage(storage, schema) });
      await useStore.persist.rehydrate();
      return useStore.persist.hasHydrated();
    },
    saveState: () => useStore.setState({}),
    resetState: () => useStore.setState(useStore.getInitialState()),
  };
  return Object.assign(useStore, persistence);
}
