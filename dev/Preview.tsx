import { use, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { App } from '@/App';
import { getDirection } from '@/domain/language';
import { useCurrentFormatter } from '@/hooks/useFormatter';
import { useCurrentDirection } from '@/hooks/useLanguage';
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

/** A reload restarts the app with what it stored, so only a newly opened URL starts a scenario. */
function hasNewScenario(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const parameters = new URLSearchParams(location.search);
  return (
    navigation?.type !== 'reload' && SCENARIO_PARAMETER_NAMES.some((name) => parameters.has(name))
  );
}

export async function createPreviewServices(apiUrl: string): Promise<Services> {
  const isNewScenario = hasNewScenario();
  if (isNewScenario) sessionStorage.setItem(SESSION_KEY, location.search);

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

/** Modals render outside the root element, so the document needs both attributes too. */
function DocumentLocale() {
  const lang = useCurrentFormatter().locale.language;
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir: getDirection(lang), lang });
  }, [lang]);
  return null;
}

/** The app in a browser, which takes its layout direction from the `dir` attribute. */
export function Preview({ servicesPromise }: { servicesPromise: Promise<Services> }) {
  const services = use(servicesPromise);
  // Not the whole locale: each render of a view with `dir` renders every view inside it.
  const dir = useCurrentDirection();

  return (
    <View style={{ flex: 1 }} {...{ dir }}>
      <DocumentLocale />
      <App services={services} />
    </View>
  );
}
