import type { RequestHandler } from 'express';

import { cityQuerySchema } from '../api/schemas.js';
import type { Database } from '../db/database.js';
import { parseRequest } from '../http/parse-request.js';
import { createCitySearch } from './city-search.js';

/** Private, so that no shared cache stores the search text. */
const CACHE_CONTROL = 'private, max-age=3600';

export function createCitiesHandler(database: Database): RequestHandler {
  const searchCities = createCitySearch(database);

  return async (request, response) => {
    const { q } = parseRequest(cityQuerySchema, request.query);
    const matches = await searchCities(q);
    response.set('Cache-Control', CACHE_CONTROL).json(matches);
  };
}
