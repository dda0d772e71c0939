import { useRouter } from 'expo-router';

import { decideShowOnMap } from '@/domain/catalog/show-on-map';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { useServices } from './useServices';
import { useViewpoint } from './useViewpoint';

/**
 * Returns a function that selects `object` on the Sky Map tab and closes the screens above the
 * tabs. It looks for a time to see the object from `instantMs` on, by default from the present.
 */
export function useShowOnMap(): (object: SkyObject, instantMs?: number) => void {
  const router = useRouter();
  const { clock } = useServices();
  const { observer } = useViewpoint();
  const selectObject = useSkyMapStore((store) => store.selectObject);

  return (object, instantMs) => {
    const decision = decideShowOnMap(object, instantMs ?? clock.getNowMs(), observer);
    selectObject({ object, decision, requestedInstantMs: instantMs ?? null });
    if (router.canDismiss()) router.dismissTo('/sky-map');
    else router.navigate('/sky-map');
  };
}
