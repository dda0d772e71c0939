import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/AppProviders';

import type { ScenarioInput } from '../dev/scenario/scenario';
import { startApp } from './start-app';

/** Renders the app's routes at `path`, under fake timers. Returns the stand-in services. */
export async function renderApp(path: string, overrides: ScenarioInput = {}) {
  jest.useFakeTimers();
  const services = await startApp(overrides);
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}
