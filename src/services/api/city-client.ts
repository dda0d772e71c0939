import { z } from 'zod';

import type { HttpClient } from './http-client';
import type { components, operations } from './schema';

export type CitySearchResult = components['schemas']['City'];

export interface CityClient {
  /** Sends `query` and nothing else. Rejects on any failure. */
  searchCities: (query: string) => Promise<CitySearchResult[]>;
}

/** The server refuses a longer query, and no city has such a name. */
const MAX_QUERY_LENGTH = 100;

const citiesSchema = z.array(
  z.object({
    name: z.string(),
    country: z.string(),
    lat: z.number(),
    lon: z.number(),
    timeZone: z.string(),
    elevationM: z.number(),
  }),
);

export function createCityClient({ sendRequest }: HttpClient): CityClient {
  return {
    searchCities: async (query) => {
      if (query.length > MAX_QUERY_LENGTH) return [];
      const params: operations['searchCities']['parameters']['query'] = { q: query };
      return citiesSchema.decode(await sendRequest<CitySearchResult[]>({ url: '/cities', params }));
    },
  };
}
