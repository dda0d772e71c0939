import { summarizeError } from '@/domain/diagnostics/error-summary';
import type { Diagnostic } from '@/services/api/diagnostics-client';
import type { Services } from '@/services/services';
import { usePreferencesStore } from '@/stores/preferences.store';

type DurationName = 'launch' | 'feedRefresh';

/** Lists the fields, so that one added to `AppInfo` is not sent unnoticed. */
function getContext({ appInfo: { appVersion, platform, osVersion } }: Services) {
  return { appVersion, platform, osVersion };
}

/** Sends `diagnostic` only with the user's consent. One that cannot be delivered is dropped. */
async function submitDiagnostic(services: Services, diagnostic: Diagnostic): Promise<void> {
  const { diagnostics, onboarded } = usePreferencesStore.getState();
  if (!diagnostics || !onboarded) return;
  await services.diagnosticsClient.sendDiagnostic(diagnostic).catch(() => undefined);
}

export function reportError(services: Services, error: unknown): Promise<void> {
  return submitDiagnostic(services, {
    kind: 'error',
    ...getContext(services),
    ...summarizeError(error),
  });
}

export function reportDuration(
  services: Services,
  name: DurationName,
  durationMs: number,
): Promise<void> {
  return submitDiagnostic(services, {
    kind: 'duration',
    ...getContext(services),
    name,
    durationMs: Math.round(durationMs),
  });
}
