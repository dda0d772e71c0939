import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { formatSkyObjectId } from '@/domain/catalog/sky-object';

/**
 * Returns a stable function that opens an object's details, at `instantMs` or else at the present.
 * Unlike `push`, `navigate` opens one screen for a double tap.
 */
export function useOpenSkyObject(): (object: SkyObject, instantMs?: number) => void {
  const router = useRouter();

  return useCallback(
    (object, instantMs) => {
      if (object.kind === 'mansion') {
        router.navigate(`/mansions/${object.index}`);
        return;
      }
      const query = instantMs === undefined ? '' : `?at=${Math.round(instantMs)}`;
      router.navigate(`/objects/${formatSkyObjectId(object)}${query}`);
    },
    [router],
  );
}
