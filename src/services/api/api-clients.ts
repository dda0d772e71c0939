import type { CityClient } from './city-client';
import { createCityClient } from './city-client';
import type { DiagnosticsClient } from './diagnostics-client';
import { createDiagnosticsClient } from './diagnostics-client';
import type { FeedClient } from './feed-client';
import { createFeedClient } from './feed-client';
import { createHttpClient } from './http-client';

export interface ApiClients {
  cityClient: CityClient;
  diagnosticsClient: DiagnosticsClient;
  feedClient: FeedClient;
}

export function createApiClients(apiUrl: string | undefined): ApiClients {
  const httpClient = createHttpClient(apiUrl);
  return {
    cityClient: createCityClient(httpClient),
    diagnosticsClient: createDiagnosticsClient(httpClient),
    feedClient: createFeedClient(httpClient),
  };
}
