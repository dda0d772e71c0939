import { memo } from 'react';

import type { StarFilter } from '@/hooks/useStarNames';
import { useStarNames } from '@/hooks/useStarNames';

import { SearchResultList } from '../SearchResultList';
import { StarNamesEmptyState } from './StarNamesEmptyState';
import { StarRow } from './StarRow';

interface StarResultsProps {
  query: string;
  filter: StarFilter;
  onChangeQuery: (query: string) => void;
  onChangeFilter: (filter: StarFilter) => void;
}

/** Memoised, so that a typed letter is shown before the rows follow. */
export const StarResults = memo(function StarResults({
  query,
  filter,
  onChangeQuery,
  onChangeFilter,
}: StarResultsProps) {
  const { stars, favoriteHips, emptyReason } = useStarNames(query, filter);

  if (emptyReason) {
    return (
      <StarNamesEmptyState
        reason={emptyReason}
        onClearQuery={() => onChangeQuery('')}
        onClearFilter={() => onChangeFilter('all')}
      />
    );
  }

  return (
    <SearchResultList
      searchKey={`${filter} ${query}`}
      testID="star-list"
      data={stars}
      renderItem={({ item: star }) => (
        <StarRow star={star} isFavorite={favoriteHips.has(star.hip)} />
      )}
    />
  );
});
