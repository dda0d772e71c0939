import type { AxiosInstance } from 'axios';

import type { components } from './schema';

export type CitySearchResult = components['schemas']['City'];

export interface CityClient {
  /** Sends `query` and nothing else. Rejects on any failure. */
  searchCities: (query: string) => Promise<CitySearchResult[]>;
}

export function createCityClient(httpClient: AxiosInstance): CityClient {
  return {
    searchCities: async (query) =>
      (await httpClient.get<CitySearchResult[]>('/cities', { params: { q: query } })).data,
  };
}
