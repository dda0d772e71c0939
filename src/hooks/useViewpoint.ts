import { useMemo } from 'react';

import type { Observer } from '@/domain/astronomy/observer';
import type { Place } from '@/domain/places/place';
import { toObserver } from '@/domain/places/place';
import { isValidTimeZone } from '@/domain/time/time-zone';

import { useActivePlace } from './useActivePlace';
import { useServices } from './useServices';

export interface Viewpoint {
  place: Place | null;
  observer: Observer;
  timeZone: string;
}

const PLACEHOLDER_OBSERVER: Observer = { latitudeDeg: 0, longitudeDeg: 0, elevationM: 0 };

/** Returns where the sky is seen from: the active place, or else 0°, 0° on the phone's clock. */
export function useViewpoint(): Viewpoint {
  const place = useActivePlace();
  const { systemLocale } = useServices();

  return useMemo(() => {
    if (place) return { place, observer: toObserver(place), timeZone: place.timeZone };
    const { timeZone } = systemLocale.getSystemLocale();
    return {
      place,
      observer: PLACEHOLDER_OBSERVER,
      timeZone: timeZone && isValidTimeZone(timeZone) ? timeZone : 'UTC',
    };
  }, [place, systemLocale]);
}
