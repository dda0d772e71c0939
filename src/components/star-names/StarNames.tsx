import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { StarFilter } from '@/hooks/useStarNames';

import { FilterChip } from '../FilterChip';
import { SearchField } from '../SearchField';
import { StarResults } from './StarResults';

const FILTERS = [
  { value: 'all', labelKey: 'starNames.all' },
  { value: 'upNow', labelKey: 'common.upNow' },
  { value: 'favorites', labelKey: 'favorites.title' },
] as const;

export function StarNames() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StarFilter>('all');
  const deferredQuery = useDeferredValue(query);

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
      <StarResults
        query={deferredQuery}
        filter={filter}
        onChangeQuery={setQuery}
        onChangeFilter={setFilter}
      />
    </>
  );
}
