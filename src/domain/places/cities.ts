import type { Language } from '../language';
import type { SearchIndex } from '../search/search-index';
import { createSearchIndex } from '../search/search-index';
import type { City } from './load-cities';
import type { PlaceDraft } from './place';

export function createCitySearchIndex(cities: readonly City[]): SearchIndex<City> {
  return createSearchIndex(cities, { getSearchText: (city) => city.searchText });
}

export function createCityDraft(city: City, language: Language): PlaceDraft {
  return {
    name: city.names[language],
    lat: city.lat,
    lon: city.lon,
    elevationM: city.elevationM ?? 0,
    timeZone: city.timeZone,
    countryCode: city.countryCode,
    source: 'search',
  };
}
