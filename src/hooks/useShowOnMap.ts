import { useRouter } from 'expo-router';

import type { SkyObject } from '@/domain/catalog/sky-object';

import { useSelectObject } from './sky-map/useSelectObject';

/**
 * Returns a function that selects `object` on the Sky Map tab and closes the screens above the
 * tabs. It looks for a time to see the object from `instantMs` on, by default from the present.
 */
export function useShowOnMap(): (object: SkyObject, instantMs?: number) => void {
  const router = useRouter();
  const selectObject = useSelectObject();

  return (object, instantMs) => {
    selectObject(object, instantMs ?? null);
    if (router.canDismiss()) router.dismissTo('/sky-map');
    else router.navigate('/sky-map');
  };
}
