import { createContext, use, useCallback, useEffect, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

type Cleanup = () => void;
type Effect = () => Cleanup | undefined;

/**
 * Whether the enclosing screen is active. It is a store, so that a change renders nothing by
 * itself. Components outside any screen are always active.
 */
export const ScreenActivityContext = createContext<StoreApi<boolean>>(createStore(() => true));

function runWhileActive(activity: StoreApi<boolean>, effect: Effect): Cleanup {
  let cleanup = activity.getState() ? effect() : undefined;
  const unsubscribe = activity.subscribe((isActive) => {
    cleanup?.();
    cleanup = isActive ? effect() : undefined;
  });
  return () => {
    unsubscribe();
    cleanup?.();
  };
}

/**
 * Runs the memoised `effect` while the screen is active. Unlike expo-router's `useFocusEffect`, it
 * does not render its component a second time after mounting.
 */
export function useActiveEffect(effect: Effect): void {
  const activity = use(ScreenActivityContext);
  useEffect(() => runWhileActive(activity, effect), [activity, effect]);
}

/**
 * `useSyncExternalStore` that unsubscribes while the screen is inactive, and then catches up. A
 * component that renders in between for another reason reads the current snapshot.
 */
export function useActiveSnapshot<Snapshot>(
  subscribe: (listener: () => void) => Cleanup,
  getSnapshot: () => Snapshot,
): Snapshot {
  const activity = use(ScreenActivityContext);
  const subscribeWhileActive = useCallback(
    (listener: () => void) =>
      runWhileActive(activity, () => {
        listener();
        return subscribe(listener);
      }),
    [activity, subscribe],
  );
  return useSyncExternalStore(subscribeWhileActive, getSnapshot);
}
