import type { Language } from '../language';
import { NAME_DELIMITER, normalizeSearchText } from '../search/normalize-search-text';
import type { SearchIndex } from '../search/search-index';
import { createSearchIndex, searchEntries } from '../search/search-index';
import type { City } from './load-cities';
import { calculateSeparationKm } from './locality';
import type { PlaceDraft } from './place';

/** Both lists come from GeoNames, so two rows for one city have the same coordinates. */
const SAME_CITY_RADIUS_KM = 0.1;

export function createCitySearchIndex(cities: readonly City[]): SearchIndex<City> {
  return createSearchIndex(cities, { getSearchText: (city) => city.searchText });
}

/**
 * Returns the best matches in which `query` starts a word, with or without a joined article as in
 * "AlKhobar". A match inside a word is mostly one in a spelling that the list does not show.
 */
export function searchCities(index: SearchIndex<City>, query: string, maxCount: number): City[] {
  const [firstWord = ''] = normalizeSearchText(query).split(' ');
  const wordStarts = [firstWord, firstWord.replace(/^[ae]l(?=...)/, '')].flatMap((word) => [
    NAME_DELIMITER + word,
    ` ${word}`,
  ]);
  return searchEntries(index, query)
    .slice(0, maxCount)
    .filter((city) => wordStarts.some((wordStart) => city.searchText.includes(wordStart)));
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

/** Lists the bundled matches, whose names are translated, then the server's other cities. */
export function mergeCityDrafts(
  bundledDrafts: PlaceDraft[],
  onlineDrafts: PlaceDraft[],
): PlaceDraft[] {
  const otherDrafts = onlineDrafts.filter((onlineDraft) =>
    bundledDrafts.every((draft) => calculateSeparationKm(draft, onlineDraft) > SAME_CITY_RADIUS_KM),
  );
  return [...bundledDrafts, ...otherDrafts];
}
