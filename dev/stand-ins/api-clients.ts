import type { ApiClients } from '@/services/api/api-clients';
import { createApiClients } from '@/services/api/api-clients';

import type { Scenario } from '../scenario/scenario';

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

export function createApiStandIns(scenario: Scenario): ApiClients {
  if (scenario.server === 'real') return createApiClients(scenario.apiUrl);
  return {
    cityClient: {
      searchCities: () =>
        scenario.server === 'samples'
          ? Promise.resolve(SAMPLE_CITIES)
          : Promise.reject(new Error('Network Error')),
    },
  };
}
