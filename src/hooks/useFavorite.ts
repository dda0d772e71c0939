import type { SkyObject } from '@/domain/catalog/sky-object';
import { formatSkyObjectId } from '@/domain/catalog/sky-object';
import { useFavoritesStore } from '@/stores/favorites.store';

import { useServices } from './useServices';

export function useFavorite(object: SkyObject): {
  isFavorite: boolean;
  toggleFavorite: () => void;
} {
  const { clock } = useServices();
  const objectId = formatSkyObjectId(object);
  const isFavorite = useFavoritesStore((store) =>
    store.favorites.some((favorite) => favorite.objectId === objectId),
  );

  function toggleFavorite() {
    const { addFavorite, removeFavorite } = useFavoritesStore.getState();
    if (isFavorite) removeFavorite(objectId);
    else addFavorite({ objectId, objectKind: object.kind, addedAt: new Date(clock.getNowMs()) });
  }

  return { isFavorite, toggleFavorite };
}
