import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FavoriteRow } from '@/components/favorites/FavoriteRow';
import { FavoriteSectionHeader } from '@/components/favorites/FavoriteSectionHeader';
import { RemovalNotice } from '@/components/favorites/RemovalNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { FavoriteObject } from '@/hooks/useFavoriteObjects';
import { useFavoriteSections } from '@/hooks/useFavoriteSections';
import { useFavoritesStore } from '@/stores/favorites.store';

export function Favorites() {
  const { t } = useTranslation();
  const router = useRouter();
  const sections = useFavoriteSections();
  const addFavorite = useFavoritesStore((store) => store.addFavorite);
  const removeFavorite = useFavoritesStore((store) => store.removeFavorite);
  // Every removal can be undone: a double tap also removes the row that moves up.
  const [removedEntries, setRemovedEntries] = useState<FavoriteObject[]>([]);
  const [lastRemovedEntry] = removedEntries;

  function removeEntry(entry: FavoriteObject) {
    removeFavorite(entry.favorite.objectId);
    setRemovedEntries([entry, ...removedEntries]);
  }

  function restoreEntry(entry: FavoriteObject) {
    addFavorite(entry.favorite);
    setRemovedEntries(removedEntries.slice(1));
  }

  return (
    <Screen>
      <StackHeader title={t('favorites.title')} />
      {sections.length === 0 ? (
        <EmptyState
          illustration="star-outline"
          title={t('favorites.empty.title')}
          message={t('favorites.empty.message')}
        >
          <Button
            label={t('favorites.empty.action')}
            onPress={() => router.dismissTo('/sky-map')}
          />
        </EmptyState>
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={({ favorite }) => favorite.objectId}
          renderSectionHeader={({ section }) => <FavoriteSectionHeader sectionKey={section.key} />}
          renderItem={({ item }) => <FavoriteRow entry={item} onRemove={() => removeEntry(item)} />}
          stickySectionHeadersEnabled={false}
          showsVerticalScrollIndicator={false}
        />
      )}
      {lastRemovedEntry && (
        <RemovalNotice
          object={lastRemovedEntry.object}
          onUndo={() => restoreEntry(lastRemovedEntry)}
        />
      )}
    </Screen>
  );
}
