import { and, desc, eq, gte, lt, min, sql } from 'drizzle-orm';

import { type City, MAX_CITY_RESULTS } from '../api/schemas.js';
import type { Database } from '../db/database.js';
import { cities, cityNames } from '../db/schema.js';
import { normalizeSearchText } from './normalize-search-text.js';
import { selectSpelling } from './spellings.js';

const MAX_CODE_POINT = '\u{10ffff}';

/** Matches by key range instead of LIKE, so that no character of the query is a wildcard. */
function prepareSearchQuery(database: Database) {
  const queryKey = sql.placeholder('queryKey');
  // An exact match sorts before every longer key, so it is the smallest key of its city.
  const smallestKey = min(cityNames.searchKey);

  const matches = database
    .select({
      cityId: cityNames.cityId,
      population: cityNames.population,
      matchedKey: smallestKey.as('matched_key'),
    })
    .from(cityNames)
    .where(
      and(gte(cityNames.searchKey, queryKey), lt(cityNames.searchKey, sql.placeholder('endKey'))),
    )
    .groupBy(cityNames.cityId, cityNames.population)
    .orderBy(desc(eq(smallestKey, queryKey)), desc(cityNames.population), cityNames.cityId)
    .limit(MAX_CITY_RESULTS)
    .as('matches');

  const { name, country, lat, lon, timeZone, elevationM } = cities;
  return database
    .select({ name, country, lat, lon, timeZone, elevationM, spellings: cityNames.spellings })
    .from(matches)
    .innerJoin(cities, eq(cities.id, matches.cityId))
    .innerJoin(
      cityNames,
      and(eq(cityNames.searchKey, matches.matchedKey), eq(cityNames.cityId, matches.cityId)),
    )
    .orderBy(desc(eq(matches.matchedKey, queryKey)), desc(matches.population), matches.cityId)
    .prepare('search_cities');
}

export function createCitySearch(database: Database) {
  const searchQuery = prepareSearchQuery(database);

  return async function searchCities(query: string): Promise<City[]> {
    const queryKey = normalizeSearchText(query);
    if (queryKey === '') return [];

    const rows = await searchQuery.execute({ queryKey, endKey: queryKey + MAX_CODE_POINT });
    return rows.map(({ spellings, ...city }) => ({
      ...city,
      name: selectSpelling(spellings, query) ?? city.name,
    }));
  };
}
