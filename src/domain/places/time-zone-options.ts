import type { Language } from '../language';
import type { SearchIndex } from '../search/search-index';
import { createSearchIndex } from '../search/search-index';
import { listCountryCodes, listCountryTimeZones } from '../time/time-zone';
import type { City } from './load-cities';
import { loadCities } from './load-cities';
import { getRegionName } from './regions';

export interface TimeZoneOption {
  timeZone: string;
  /** The region in which the zone is mainly used; null for UTC. */
  countryCode: string | null;
  cities: City[];
}

/** Shared zones that IANA's zone.tab assigns to another region than the first one that uses them. */
const PRIMARY_COUNTRY_CODES: Record<string, string> = {
  'Asia/Bangkok': 'TH',
  'Asia/Kuching': 'MY',
  'Europe/Simferopol': 'UA',
};

/** Lists every zone in use. Those of the bundled cities come first, in the cities' order. */
function listTimeZoneOptions(): TimeZoneOption[] {
  const options = new Map<string, TimeZoneOption>();
  const ensureOption = (timeZone: string, countryCode: string | null) => {
    const option = options.get(timeZone) ?? {
      timeZone,
      countryCode: PRIMARY_COUNTRY_CODES[timeZone] ?? countryCode,
      cities: [],
    };
    options.set(timeZone, option);
    return option;
  };

  for (const city of loadCities()) ensureOption(city.timeZone, city.countryCode).cities.push(city);
  for (const countryCode of listCountryCodes()) {
    for (const timeZone of listCountryTimeZones(countryCode)) ensureOption(timeZone, countryCode);
  }
  ensureOption('UTC', null);
  return Array.from(options.values());
}

/** Indexes each zone by its IANA name, its region's name in `language`, and its bundled cities. */
export function createTimeZoneSearchIndex(language: Language): SearchIndex<TimeZoneOption> {
  return createSearchIndex(listTimeZoneOptions(), {
    getNames: ({ timeZone, countryCode }) => [
      timeZone,
      timeZone.slice(timeZone.lastIndexOf('/') + 1),
      ...(countryCode === null ? [] : [getRegionName(countryCode, language)]),
    ],
    getSearchText: ({ cities }) => cities.map((city) => city.searchText).join(''),
  });
}
