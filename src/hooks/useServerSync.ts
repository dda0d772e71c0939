import { useEffect } from 'react';

import { reportDuration, reportError } from '@/actions/diagnostics';
import { refreshFeed, refreshStaleFeed } from '@/actions/refresh-feed';
import { usePreferencesStore } from '@/stores/preferences.store';

import { useServices } from './useServices';

/** Refreshes the feed on launch and on return to the foreground, and sends the diagnostics. */
export function useServerSync(): void {
  const services = useServices();
  const isOnboarded = usePreferencesStore((preferences) => preferences.onboarded);
  const areDiagnosticsOn = usePreferencesStore((preferences) => preferences.diagnostics);

  useEffect(() => {
    if (!isOnboarded) return;
    void refreshFeed(services);
    return services.appState.subscribeToForeground(() => void refreshStaleFeed(services));
  }, [services, isOnboarded]);

  useEffect(() => {
    const durationMs = services.monitoring.takeLaunchDurationMs();
    if (durationMs !== null) void reportDuration(services, 'launch', durationMs);
  }, [services]);

  useEffect(() => {
    if (!areDiagnosticsOn) return;
    return services.monitoring.subscribeToUncaughtErrors((error) => reportError(services, error));
  }, [services, areDiagnosticsOn]);
}
