import type { Language } from '../language';

export interface City {
  names: Record<Language, string>;
  countryCode: string;
  lat: number;
  lon: number;
  elevationM: number | null;
  timeZone: string;
  /** Display names and other spellings, normalised by `createSearchText`. */
  searchText: string;
}

/** Returns the bundled cities in the order in which equal search matches are listed. */
export function loadCities(): readonly City[] {
  return require('@assets/data/cities.json') as City[];
}
