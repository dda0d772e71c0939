import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';

import type { StarFilter } from '@/hooks/useStarNames';
import { useStarNames } from '@/hooks/useStarNames';

import { FilterChip } from '../FilterChip';
import { SearchField } from '../SearchField';
import { StarNamesEmptyState } from './StarNamesEmptyState';
import { StarRow } from './StarRow';

const FILTERS = [
  { value: 'all', labelKey: 'starNames.all' },
  { value: 'upNow', labelKey: 'common.upNow' },
  { value: 'favorites', labelKey: 'favorites.title' },
] as const;

/** In screen heights. The default of 21 would mount most of the 251 rows. */
const RENDER_WINDOW_SIZE = 7;

export function StarNames() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StarFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const { stars, favoriteHips, emptyReason } = useStarNames(deferredQuery, filter);

  return (
    <>
      <SearchField
        placeholder={t('starNames.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-5 mt-4"
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('starNames.filterLabel')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="mt-2 shrink-0 grow-0"
        contentContainerClassName="grow gap-2 px-5"
      >
        {FILTERS.map(({ value, labelKey }) => (
          <FilterChip
            key={value}
            label={t(labelKey)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ScrollView>
      {emptyReason ? (
        <StarNamesEmptyState
          reason={emptyReason}
          onClearQuery={() => setQuery('')}
          onClearFilter={() => setFilter('all')}
        />
      ) : (
        <FlatList
          // A new list starts at the top and renders one screen of rows, not its whole window.
          key={`${filter} ${deferredQuery}`}
          testID="star-list"
          data={stars}
          keyExtractor={({ hip }) => String(hip)}
          renderItem={({ item: star }) => (
            <StarRow star={star} isFavorite={favoriteHips.has(star.hip)} />
          )}
          windowSize={RENDER_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        />
      )}
    </>
  );
}
