import { getSamplePlace } from '../scenario/sample-places';
import type { Scenario } from '../scenario/scenario';
import { getStartMs } from '../scenario/scenario';
import { createApiStandIns } from './api-clients';
import { createAppStateStandIn } from './app-state';
import { createClockStandIn } from './clock';
import { createDirectionStandIn } from './direction';
import { createHapticsStandIn } from './haptics';
import { createLocationStandIn } from './location';
import { createMonitoringStandIn } from './monitoring';
import { createNotificationsStandIn } from './notifications';
import { createSensorsStandIn } from './sensors';
import { createStorageStandIn } from './storage';
import { createSystemSettingsStandIn } from './system-settings';

/** Returns the services of the phone that `scenario` describes, each with its controls for tests. */
export function createStandInServices(scenario: Scenario, reloadApp: () => void) {
  const timeZone =
    scenario.deviceTimeZone ?? getSamplePlace(scenario.places?.[0] ?? 'riyadh').timeZone;
  const systemLocale = {
    languageCodes: [scenario.language],
    regionCode: scenario.region,
    uses24HourClock: scenario.hourCycle === '24',
    timeZone,
  };

  return {
    ...createApiStandIns(scenario),
    appInfo: {
      appVersion: '1.0.0',
      platform: scenario.operatingSystem,
      osVersion: scenario.operatingSystem === 'ios' ? '26.0' : '36',
    },
    appState: createAppStateStandIn(),
    clock: createClockStandIn(getStartMs(scenario), timeZone),
    direction: createDirectionStandIn(reloadApp),
    haptics: createHapticsStandIn(),
    location: createLocationStandIn(scenario),
    monitoring: createMonitoringStandIn(),
    notifications: createNotificationsStandIn(scenario),
    sensors: createSensorsStandIn(scenario),
    storage: createStorageStandIn(scenario),
    systemLocale: { getSystemLocale: () => systemLocale },
    systemSettings: createSystemSettingsStandIn(),
  };
}

export type StandInServices = ReturnType<typeof createStandInServices>;
