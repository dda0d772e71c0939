import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { calculateObjectPosition, isAboveHorizon } from '@/domain/catalog/sky-object-position';

import type { FavoriteObject } from './useFavoriteObjects';
import { useFavoriteObjects } from './useFavoriteObjects';
import { useNow } from './useNow';
import { useViewpoint } from './useViewpoint';

export interface FavoriteEntry extends FavoriteObject {
  /** Present while the object's centre is above the horizon. */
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
    const section = isAboveHorizon(entry.object, position.altitudeDeg) ? upSection : belowSection;
    section.data.push(position.altitudeDeg > 0 ? { ...entry, position } : entry);
  }
  return [upSection, belowSection].filter((section) => section.data.length > 0);
}
