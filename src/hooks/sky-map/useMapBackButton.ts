import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useActiveEffect } from '@/stores/screen-activity';
import { selectChosenInstantMs, useSkyMapStore } from '@/stores/sky-map.store';

import type { MapCamera } from './useMapCamera';

/** Android's back button first undoes Show on map or a zoom, and only then leaves the tab. */
export function useMapBackButton({ isAdjusted, showWholeSky }: MapCamera): void {
  useActiveEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const store = useSkyMapStore.getState();
        if (!store.selection && !isAdjusted) return false;
        store.setFixedInstant(selectChosenInstantMs(store));
        store.clearSelection();
        showWholeSky();
        return true;
      });
      return () => subscription.remove();
    }, [isAdjusted, showWholeSky]),
  );
}
