import { useMemo } from 'react';

import type { CrescentEvening } from '@/domain/crescent/evening';
import { evaluateCrescentEvening } from '@/domain/crescent/evening';
import type { Place } from '@/domain/places/place';
import { toObserver } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civil-date';

export function useCrescentEvening({ year, month, day }: CivilDate, place: Place): CrescentEvening {
  return useMemo(
    () => evaluateCrescentEvening({ year, month, day }, toObserver(place), place.timeZone),
    [year, month, day, place],
  );
}
