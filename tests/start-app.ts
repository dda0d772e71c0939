import { initializeApp } from '@/actions/initialize-app';
import { useStorageStatusStore } from '@/stores/storage-status.store';

import type { ScenarioInput } from '../dev/scenario/scenario';
import { parseScenario, TEST_SCENARIO } from '../dev/scenario/scenario';
import { seedStorage } from '../dev/scenario/seed-storage';
import { createStandInServices } from '../dev/stand-ins/stand-in-services';

/** Seeds storage and initialises the app without rendering it. Returns the stand-in services. */
export async function startApp(overrides: ScenarioInput = {}, reloadApp = jest.fn()) {
  const scenario = parseScenario({ ...TEST_SCENARIO, ...overrides });
  await seedStorage(scenario);
  useStorageStatusStore.setState({ unsavedKeys: [] });

  const services = createStandInServices(scenario, reloadApp);
  await initializeApp(services);
  return services;
}
