import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import type { MapSelection } from '@/stores/sky-map.store';
import { selectChosenInstantMs, useSkyMapStore } from '@/stores/sky-map.store';

import { useViewpoint } from '../useViewpoint';
import { useSelectObject } from './useSelectObject';

/** Returns the selection, whose decision is made again when the active place changes. */
export function useMapSelection(): MapSelection | null {
  const selection = useSkyMapStore((store) => store.selection);
  const { observer } = useViewpoint();
  const selectObject = useSelectObject();

  useEffect(() => {
    if (selection && !shallow(selection.observer, observer)) {
      selectObject(selection.object, selectChosenInstantMs(useSkyMapStore.getState()));
    }
  }, [observer, selection, selectObject]);

  return selection;
}
