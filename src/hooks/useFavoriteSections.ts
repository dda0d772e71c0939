import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { calculateObjectPosition } from '@/domain/catalog/sky-object-position';

import type { FavoriteObject } from './useFavoriteObjects';
import { useFavoriteObjects } from './useFavoriteObjects';
import { useNow } from './useNow';
import { useViewpoint } from './useViewpoint';

export interface FavoriteEntry extends FavoriteObject {
  /** Present while the object is above the horizon. */
  position?: HorizontalCoordinates;
}

export interface FavoriteSection {
  key: 'upNow' | 'belowHorizon' | 'noPlace';
  data: FavoriteEntry[];
}

/** Returns the favourites that are up, then those that are not. No section is empty. */
export function useFavoriteSections(): FavoriteSection[] {
  const favoriteObjects = useFavoriteObjects();
  const nowMs = useNow();
  const { place, observer } = useViewpoint();
  if (favoriteObjects.length === 0) return [];
  if (!place) return [{ key: 'noPlace', data: favoriteObjects }];

  const upSection: FavoriteSection = { key: 'upNow', data: [] };
  const belowSection: FavoriteSection = { key: 'belowHorizon', data: [] };
  for (const entry of favoriteObjects) {
    const position = calculateObjectPosition(entry.object, nowMs, observer);
    if (position.altitudeDeg > 0) upSection.data.push({ ...entry, position });
    else belowSection.data.push(entry);
  }
  return [upSection, belowSection].filter((section) => section.data.length > 0);
}
