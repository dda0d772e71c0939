import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { useSkySearch } from '@/hooks/sky-map/useSkySearch';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { SearchResultList } from '../SearchResultList';
import { SkyObjectRow } from '../SkyObjectRow';
import { PositionText } from './PositionText';

interface SearchResultsProps {
  query: string;
  onSelect: (object: SkyObject) => void;
}

/** With an empty query, this list is the map's equivalent for screen readers. */
export const SearchResults = memo(function SearchResults({ query, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const { objects, getPosition } = useSkySearch(query);

  if (objects.length === 0) {
    return (
      <EmptyState
        illustration="magnify"
        title={t('skyMap.search.noResults.title')}
        message={t('skyMap.search.noResults.message')}
      />
    );
  }

  return (
    <SearchResultList
      searchKey={query}
      testID="sky-search-results"
      data={objects}
      ListHeaderComponent={
        query === '' ? (
          <AppText
            role="heading"
            variant="subhead"
            color="textSecondary"
            className="px-5 pb-1 pt-2"
          >
            {t('skyMap.search.aboveHorizon')}
          </AppText>
        ) : null
      }
      renderItem={({ item }) => (
        <SkyObjectRow object={item} onPress={() => onSelect(item)}>
          <PositionText object={item} position={getPosition(item)} />
        </SkyObjectRow>
      )}
    />
  );
});
