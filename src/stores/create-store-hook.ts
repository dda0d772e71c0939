import type { StateCreator, StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { useActiveSnapshot } from './screen-activity';

export type StoreHook<State> = StoreApi<State> &
  (<Selection>(selector: (state: State) => Selection) => Selection);

/** Returns a hook with the methods of `store`. A change renders only the active screen. */
export function bindStore<State>(store: StoreApi<State>): StoreHook<State> {
  function useSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useActiveSnapshot(store.subscribe, () => selector(store.getState()));
  }
  return Object.assign(useSelection, store);
}

/** Replaces zustand's `create`, whose hook also renders the screens that are out of focus. */
export function createStoreHook<State>(initializer: StateCreator<State>): StoreHook<State> {
  return bindStore(createStore(initializer));
}
