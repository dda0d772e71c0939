import { act, renderHook } from '@testing-library/react-native';

import { useFeedStore } from '@/stores/feed.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { startApp } from '../../tests/start-app';
import { useServerSync } from './useServerSync';
import { ServicesContext } from './useServices';

const CONTEXT = { appVersion: '1.0.0', platform: 'ios', osVersion: '26.0' };

const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));
const getLastFeedFetch = () => useFeedStore.getState().lastFeedFetch;

async function launchApp(scenario = {}) {
  jest.useFakeTimers();
  const services = await startApp({ server: 'samples', now: '2027-02-07T18:00Z', ...scenario });
  renderHook(useServerSync, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushPromises();
  return services;
}

describe('the feed', () => {
  it('is fetched on launch', async () => {
    await launchApp();

    expect(getLastFeedFetch()).toEqual(new Date('2027-02-07T18:00Z'));
  });

  it('is fetched on return to the foreground', async () => {
    const { appState, clock } = await launchApp();

    clock.setNow('2027-02-07T19:00Z');
    appState.emitForeground();
    await flushPromises();

    expect(getLastFeedFetch()).toEqual(new Date('2027-02-07T19:00Z'));
  });

  it('is first fetched when Onboarding completes', async () => {
    await launchApp({ places: undefined });
    expect(getLastFeedFetch()).toBeNull();

    act(() => usePreferencesStore.getState().completeOnboarding());
    await flushPromises();

    expect(getLastFeedFetch()).not.toBeNull();
  });
});

describe('diagnostics', () => {
  it('are not sent by default', async () => {
    const { diagnosticsClient, monitoring } = await launchApp();

    await monitoring.emitUncaughtError(new Error('failed'));

    expect(diagnosticsClient.getSentDiagnostics()).toEqual([]);
  });

  it('hold the durations of the launch and the refresh', async () => {
    const { diagnosticsClient } = await launchApp({ diagnostics: true, server: 'delayed' });

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(diagnosticsClient.getSentDiagnostics()).toEqual([
      { kind: 'duration', ...CONTEXT, name: 'launch', durationMs: 0 },
      { kind: 'duration', ...CONTEXT, name: 'feedRefresh', durationMs: 5000 },
    ]);
  });

  it('hold the type and frames of an uncaught error', async () => {
    const { diagnosticsClient, monitoring } = await launchApp({ server: 'offline' });
    act(() => usePreferencesStore.getState().setDiagnostics(true));
    const error = Object.assign(new TypeError('Riyadh'), {
      stack: 'TypeError: Riyadh\n    at getZone (address at index.android.bundle:1:902)',
    });

    await monitoring.emitUncaughtError(error);

    expect(diagnosticsClient.getSentDiagnostics()).toEqual([
      { kind: 'error', ...CONTEXT, errorType: 'TypeError', stackFrames: ['getZone@1:902'] },
    ]);
  });

  it('stop when they are turned off during a refresh', async () => {
    const { diagnosticsClient } = await launchApp({ diagnostics: true, server: 'delayed' });

    act(() => usePreferencesStore.getState().setDiagnostics(false));
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(diagnosticsClient.getSentDiagnostics()).toMatchObject([{ name: 'launch' }]);
  });
});
