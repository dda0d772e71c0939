import { useMemo, useRef, useState } from 'react';

import type { OnlineSearchResult } from '@/actions/search-cities';
import { searchCitiesOnline } from '@/actions/search-cities';
import {
  createCityDraft,
  createCitySearchIndex,
  mergeCityDrafts,
  searchCities,
} from '@/domain/places/cities';
import { loadCities } from '@/domain/places/load-cities';

import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

const MAX_BUNDLED_MATCH_COUNT = 8;

type OnlineSearch = OnlineSearchResult | { status: 'idle' | 'pending' };

/**
 * Filters the bundled cities by `query`; a blank query lists those in the device's time zone.
 * Only `submitSearch` reaches the server.
 */
export function useCitySearch() {
  const services = useServices();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [onlineSearch, setOnlineSearch] = useState<OnlineSearch>({ status: 'idle' });
  const currentRequestId = useRef(0);

  const index = useMemo(() => createCitySearchIndex(loadCities()), []);
  const localCities = useMemo(() => {
    const { timeZone } = services.systemLocale.getSystemLocale();
    return loadCities()
      .filter((city) => city.timeZone === timeZone)
      .slice(0, MAX_BUNDLED_MATCH_COUNT);
  }, [services]);

  const isQueryBlank = query.trim() === '';
  const cities = isQueryBlank ? localCities : searchCities(index, query, MAX_BUNDLED_MATCH_COUNT);
  const bundledDrafts = cities.map((city) => createCityDraft(city, language));
  const drafts =
    onlineSearch.status === 'found'
      ? mergeCityDrafts(bundledDrafts, onlineSearch.drafts)
      : bundledDrafts;

  function changeQuery(nextQuery: string) {
    currentRequestId.current++;
    setQuery(nextQuery);
    setOnlineSearch({ status: 'idle' });
  }

  async function submitSearch() {
    const requestId = ++currentRequestId.current;
    setOnlineSearch({ status: 'pending' });
    const result = await searchCitiesOnline(services, query);
    if (requestId === currentRequestId.current) setOnlineSearch(result);
  }

  return {
    query,
    isQueryBlank,
    drafts,
    onlineStatus: onlineSearch.status,
    changeQuery,
    submitSearch,
  };
}
