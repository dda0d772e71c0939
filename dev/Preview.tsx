import { use, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { App } from '@/App';
import { useDirection, useLanguage } from '@/hooks/useLanguage';
import type { Services } from '@/services/services';

import { parseScenario, SCENARIO_PARAMETER_NAMES } from './scenario/scenario';
import { seedStorage } from './scenario/seed-storage';
import type { StandInServices } from './stand-ins/stand-in-services';
import { createStandInServices } from './stand-ins/stand-in-services';

declare global {
  interface Window {
    /** Set by public/index.html. Skia must not be imported before it resolves. */
    canvasKitPromise: Promise<void>;
    /** Lets end-to-end tests and the browser console drive the stand-ins. */
    standIns: StandInServices;
  }
}

const SESSION_KEY = 'scenario';

/** Moves the scenario parameters out of the URL, so that a reload restarts the app with its data. */
function takeScenarioParameters(): URLSearchParams {
  const url = new URL(location.href);
  const entries = [...url.searchParams].filter(([name]) => SCENARIO_PARAMETER_NAMES.includes(name));
  for (const [name] of entries) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return new URLSearchParams(entries);
}

export async function createPreviewServices(apiUrl: string): Promise<Services> {
  const newParameters = takeScenarioParameters();
  const isNewScenario = newParameters.size > 0;
  if (isNewScenario) sessionStorage.setItem(SESSION_KEY, newParameters.toString());

  const parameters = new URLSearchParams(sessionStorage.getItem(SESSION_KEY) ?? '');
  const scenario = parseScenario({ apiUrl, ...Object.fromEntries(parameters) });
  if (isNewScenario) await seedStorage(scenario);

  await window.canvasKitPromise;
  window.standIns = createStandInServices(scenario, () => location.reload());
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) window.standIns.appState.emitForeground();
  });
  return window.standIns;
}

/** The app in a browser, which takes its layout direction from the `dir` attribute. */
export function Preview({ servicesPromise }: { servicesPromise: Promise<Services> }) {
  const services = use(servicesPromise);
  const lang = useLanguage();
  const dir = useDirection();

  // Modals render outside the root element.
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir, lang });
  }, [dir, lang]);

  return (
    <View style={{ flex: 1 }} {...{ dir }}>
      <App services={services} />
    </View>
  );
}
