import type { LocationResult } from '@/services/location.service';

import { getSamplePlace } from '../scenario/sample-places';
import type { Scenario } from '../scenario/scenario';

export function createLocationStandIn(scenario: Scenario) {
  let location = scenario.location;

  return {
    getCurrentFix: (): Promise<LocationResult> => {
      if (location === 'pending') return new Promise(() => undefined);
      if (location === 'denied' || location === 'disabled' || location === 'timeout') {
        return Promise.resolve({ status: location });
      }
      const { lat, lon, elevationM } = getSamplePlace(location);
      return Promise.resolve({ status: 'located', fix: { lat, lon, elevationM } });
    },
    setLocation: (nextLocation: Scenario['location']) => {
      location = nextLocation;
    },
  };
}
