import { useMemo } from 'react';

import type { NamedStar } from '@/domain/catalog/load-named-stars';
import { loadNamedStars } from '@/domain/catalog/load-named-stars';
import { createIsUpPredicate } from '@/domain/catalog/sky-object-position';
import { normalizeSearchText } from '@/domain/search/normalize-search-text';
import { searchEntries } from '@/domain/search/search-index';
import { createStarSearchIndex } from '@/domain/search/sky-search';
import { sortByName } from '@/domain/search/sort-by-name';
import { loadStarText } from '@/i18n/load-heritage-texts';

import { useFavoriteObjects } from './useFavoriteObjects';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';
import { useViewpoint } from './useViewpoint';

export type StarFilter = 'all' | 'upNow' | 'favorites';
export type EmptyReason = 'noPlace' | 'noFavorites' | 'noResults' | 'noneUp' | 'notInFavorites';

interface StarNames {
  stars: readonly NamedStar[];
  favoriteHips: ReadonlySet<number>;
  /** Null unless `stars` is empty. */
  emptyReason: EmptyReason | null;
}

/** Returns the best matches first, or every star in alphabetical order for a blank `query`. */
function useMatchingStars(query: string): readonly NamedStar[] {
  const language = useLanguage();
  const { sortedStars, searchIndex } = useMemo(() => {
    const stars = loadNamedStars();
    const getText = (star: NamedStar) => loadStarText(star.hip, language)!;
    return {
      sortedStars: sortByName(stars, (star) => getText(star).name, language),
      searchIndex: createStarSearchIndex(stars, (star) => [
        getText(star).name,
        getText(star).meaning,
      ]),
    };
  }, [language]);

  return useMemo(
    () => (normalizeSearchText(query) === '' ? sortedStars : searchEntries(searchIndex, query)),
    [query, searchIndex, sortedStars],
  );
}

/** Returns the named stars that match both `query` and `filter`. */
export function useStarNames(query: string, filter: StarFilter): StarNames {
  const matches = useMatchingStars(query);
  const nowMs = useNow();
  const { place, observer } = useViewpoint();
  const favoriteHips = new Set(
    useFavoriteObjects().flatMap(({ object }) => (object.kind === 'star' ? [object.hip] : [])),
  );

  function filterMatches(): { stars: readonly NamedStar[]; reasonIfEmpty: EmptyReason } {
    if (filter === 'upNow' && !place) return { stars: [], reasonIfEmpty: 'noPlace' };
    if (filter === 'favorites' && favoriteHips.size === 0)
      return { stars: [], reasonIfEmpty: 'noFavorites' };
    if (filter === 'all' || matches.length === 0)
      return { stars: matches, reasonIfEmpty: 'noResults' };
    if (filter === 'favorites') {
      return {
        stars: matches.filter(({ hip }) => favoriteHips.has(hip)),
        reasonIfEmpty: 'notInFavorites',
      };
    }
    const isUp = createIsUpPredicate(nowMs, observer);
    return {
      stars: matches.filter(({ hip }) => isUp({ kind: 'star', hip })),
      reasonIfEmpty: 'noneUp',
    };
  }

  const { stars, reasonIfEmpty } = filterMatches();
  return { stars, favoriteHips, emptyReason: stars.length === 0 ? reasonIfEmpty : null };
}
