import { useMemo } from 'react';

import type { Favorite } from '@/domain/catalog/favorite';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { parseSkyObjectId } from '@/domain/catalog/sky-object';
import { useFavoritesStore } from '@/stores/favorites.store';

export interface FavoriteObject {
  favorite: Favorite;
  object: SkyObject;
}

/** Returns the favourites, newest first. One whose id names no bundled object is left out. */
export function useFavoriteObjects(): FavoriteObject[] {
  const favorites = useFavoritesStore((store) => store.favorites);

  return useMemo(
    () =>
      favorites
        .flatMap((favorite) => {
          const object = parseSkyObjectId(favorite.objectId);
          return object ? [{ favorite, object }] : [];
        })
        .sort((a, b) => b.favorite.addedAt.getTime() - a.favorite.addedAt.getTime()),
    [favorites],
  );
}
