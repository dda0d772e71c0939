import { z } from 'zod';

import type { Place, PlaceDraft } from '@/domain/places/place';
import { placeSchema } from '@/domain/places/place';

import { createPersistedStore } from './persistence/create-persisted-store';
import { createRowsSchema } from './persistence/rows-schema';

interface PlacesState {
  /** Oldest first. Exactly one is active unless the list is empty. */
  places: Place[];
}

interface PlacesMutators {
  /** Appends a place and makes it the active one. */
  addPlace: (draft: PlaceDraft, createdAt: Date) => void;
  updatePlace: (id: string, draft: PlaceDraft) => void;
  removePlace: (id: string) => void;
  activatePlace: (id: string) => void;
}

function setActivePlace(places: Place[], id: string): Place[] {
  if (!places.some((place) => place.id === id)) return places;
  return places.map((place) => ({ ...place, isActive: place.id === id }));
}

/** Keeps the first active place active, or activates the oldest when none is. */
function ensureActivePlace(places: Place[]): Place[] {
  const activePlace = places.find((place) => place.isActive) ?? places[0];
  return activePlace ? setActivePlace(places, activePlace.id) : places;
}

function createPlaceId(places: Place[], createdAt: Date): string {
  const usedIds = new Set(places.map((place) => place.id));
  let serialNumber = createdAt.getTime();
  while (usedIds.has(serialNumber.toString(36))) serialNumber++;
  return serialNumber.toString(36);
}

export const usePlacesStore = createPersistedStore<PlacesState, PlacesMutators>({
  storageKey: 'samt.places',
  schema: z.object({ places: createRowsSchema(placeSchema).transform(ensureActivePlace) }),
  initialState: { places: [] },
  createMutators: (set) => ({
    addPlace: (draft, createdAt) =>
      set(({ places }) => {
        const place = { ...draft, id: createPlaceId(places, createdAt), isActive: true, createdAt };
        return { places: setActivePlace([...places, place], place.id) };
      }),
    updatePlace: (id, draft) =>
      set(({ places }) => ({
        places: places.map((place) => (place.id === id ? { ...place, ...draft } : place)),
      })),
    removePlace: (id) =>
      set(({ places }) => ({
        places: ensureActivePlace(places.filter((place) => place.id !== id)),
      })),
    activatePlace: (id) => set(({ places }) => ({ places: setActivePlace(places, id) })),
  }),
});

export function selectActivePlace({ places }: PlacesState): Place | null {
  return places.find((place) => place.isActive) ?? null;
}
