import { useCallback } from 'react';

import { decideShowOnMap } from '@/domain/catalog/show-on-map';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { useServices } from '../useServices';
import { useViewpoint } from '../useViewpoint';

/**
 * Returns a function that selects `object` on the map. It looks for a time to see the object from
 * `requestedInstantMs` on, or from the present when that is null.
 */
export function useSelectObject(): (object: SkyObject, requestedInstantMs: number | null) => void {
  const { clock } = useServices();
  const { observer } = useViewpoint();

  return useCallback(
    (object, requestedInstantMs) => {
      const decision = decideShowOnMap(object, requestedInstantMs ?? clock.getNowMs(), observer);
      useSkyMapStore.getState().selectObject({ object, decision, requestedInstantMs, observer });
    },
    [clock, observer],
  );
}
