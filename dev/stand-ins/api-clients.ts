import type { FeedUpdate } from '@/domain/feed/feed-merge';
import { NO_FEED_ROWS } from '@/domain/feed/feed-merge';
import type { ApiClients } from '@/services/api/api-clients';
import { createApiClients } from '@/services/api/api-clients';
import type { Diagnostic } from '@/services/api/diagnostics-client';
import { REQUEST_TIMEOUT_MS } from '@/services/api/http-client';

import { SAMPLE_FEED } from '../scenario/sample-feed';
import type { Scenario } from '../scenario/scenario';

type ServerBehavior = Exclude<Scenario['server'], 'real'>;

const RESPONSE_DELAY_MS = 5000;

const EMPTY_FEED: FeedUpdate = {
  ...NO_FEED_ROWS,
  deletedIds: [],
  generatedAt: '1970-01-01T00:00:00.000Z',
};

const SAMPLE_CITIES = [
  {
    name: 'AlUla',
    country: 'SA',
    lat: 26.6085,
    lon: 37.9232,
    timeZone: 'Asia/Riyadh',
    elevationM: 692,
  },
];

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function simulateResponse<Body>(behavior: ServerBehavior, body: Body): Promise<Body> {
  switch (behavior) {
    case 'samples':
    case 'empty':
      return body;
    case 'delayed':
      await waitForDelay(RESPONSE_DELAY_MS);
      return body;
    case 'timeout':
      await waitForDelay(REQUEST_TIMEOUT_MS);
      throw new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`);
    case 'error':
      throw new Error('Request failed with status code 500');
    case 'offline':
      throw new Error('Network Error');
  }
}

function createSimulatedClients(behavior: ServerBehavior): ApiClients {
  const isEmpty = behavior === 'empty';
  return {
    cityClient: { searchCities: () => simulateResponse(behavior, isEmpty ? [] : SAMPLE_CITIES) },
    diagnosticsClient: { sendDiagnostic: () => simulateResponse(behavior, undefined) },
    feedClient: { fetchFeed: () => simulateResponse(behavior, isEmpty ? EMPTY_FEED : SAMPLE_FEED) },
  };
}

export function createApiStandIns({ server, apiUrl }: Scenario) {
  const clients = server === 'real' ? createApiClients(apiUrl) : createSimulatedClients(server);
  const sentDiagnostics: Diagnostic[] = [];

  return {
    ...clients,
    diagnosticsClient: {
      sendDiagnostic: (diagnostic: Diagnostic) => {
        sentDiagnostics.push(diagnostic);
        return clients.diagnosticsClient.sendDiagnostic(diagnostic);
      },
      getSentDiagnostics: () => sentDiagnostics,
    },
  };
}
