import type { CityClient } from './city-client';
import { createCityClient } from './city-client';
import { createHttpClient } from './http-client';

export interface ApiClients {
  cityClient: CityClient;
}

export function createApiClients(apiUrl: string | undefined): ApiClients {
  const httpClient = createHttpClient(apiUrl);
  return { cityClient: createCityClient(httpClient) };
}
