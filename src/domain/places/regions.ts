import type { Language } from '../language';
import type { SearchIndex } from '../search/search-index';
import { createSearchIndex } from '../search/search-index';
import { loadRegionNames } from './load-region-names';

/** Returns the name of an ISO 3166-1 region, or `countryCode` itself when it is unknown. */
export function getRegionName(countryCode: string, language: Language): string {
  return loadRegionNames(language)[countryCode] ?? countryCode;
}

/** Indexes the region codes, in the alphabetical order of their names in `language`. */
export function createRegionSearchIndex(language: Language): SearchIndex<string> {
  return createSearchIndex(Object.keys(loadRegionNames(language)), {
    getNames: (countryCode) => [
      getRegionName(countryCode, language),
      getRegionName(countryCode, 'en'),
      countryCode,
    ],
  });
}

export function isKnownRegion(countryCode: string): boolean {
  return countryCode in loadRegionNames('en');
}
