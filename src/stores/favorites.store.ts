import { z } from 'zod';

import type { Favorite } from '@/domain/catalog/favorite';
import { favoriteSchema } from '@/domain/catalog/favorite';

import { createPersistedStore } from './persistence/create-persisted-store';
import { createRowsSchema } from './persistence/rows-schema';

interface FavoritesState {
  /** Oldest first, one row an object. */
  favorites: Favorite[];
}

interface FavoritesMutators {
  addFavorite: (favorite: Omit<Favorite, 'id'>) => void;
  removeFavorite: (objectId: string) => void;
}

function excludeObject(favorites: Favorite[], objectId: string): Favorite[] {
  return favorites.filter((favorite) => favorite.objectId !== objectId);
}

export const useFavoritesStore = createPersistedStore<FavoritesState, FavoritesMutators>({
  storageKey: 'samt.favorites',
  schema: z.object({ favorites: createRowsSchema(favoriteSchema) }),
  initialState: { favorites: [] },
  createMutators: (set) => ({
    addFavorite: (favorite) =>
      set(({ favorites }) => ({
        favorites: [
          ...excludeObject(favorites, favorite.objectId),
          { ...favorite, id: favorite.objectId },
        ],
      })),
    removeFavorite: (objectId) =>
      set(({ favorites }) => ({ favorites: excludeObject(favorites, objectId) })),
  }),
});
