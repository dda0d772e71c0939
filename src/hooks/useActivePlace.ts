import type { Place } from '@/domain/places/place';
import { selectActivePlace, usePlacesStore } from '@/stores/places.store';

export function useActivePlace(): Place | null {
  return usePlacesStore(selectActivePlace);
}
