import { useCallback } from 'react';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { useOpenSkyObject } from '../useOpenSkyObject';

/** Returns a stable function that opens an object's details at the map's displayed time. */
export function useOpenMapObject(): (object: SkyObject) => void {
  const openSkyObject = useOpenSkyObject();
  return useCallback(
    (object) => openSkyObject(object, useSkyMapStore.getState().fixedInstantMs ?? undefined),
    [openSkyObject],
  );
}
