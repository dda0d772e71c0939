import type { RequestHandler } from 'express';

import { cityQuerySchema } from '../api/schemas.js';
import type { Database } from '../db/database.js';
import { parseRequest } from '../http/parse-request.js';
import { createCitySearch } from './city-search.js';

/** The URL holds the search text, and "Delete all my data" cannot clear a phone's HTTP cache. */
const CACHE_CONTROL = 'no-store';

export function createCitiesHandler(database: Database): RequestHandler {
  const searchCities = createCitySearch(database);

  return async (request, response) => {
    const { q } = parseRequest(cityQuerySchema, request.query);
    const matches = await searchCities(q);
    response.set('Cache-Control', CACHE_CONTROL).json(matches);
  };
}
