import { ExpoRoot } from 'expo-router';

import { AppearanceScope } from '@/components/AppearanceScope';
import { AppProviders } from '@/components/AppProviders';
import { useStartup } from '@/hooks/useStartup';
import type { Services } from '@/services/services';
import { StorageError } from '@/templates/StorageError';

const routeContext = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  const { status, retryRead, discardData } = useStartup(services);
  if (status === 'loading') return null;

  return (
    <AppProviders services={services}>
      {status === 'ready' ? (
        <ExpoRoot context={routeContext} />
      ) : (
        <AppearanceScope className="flex-1">
          <StorageError onRetry={retryRead} onDiscard={discardData} />
        </AppearanceScope>
      )}
    </AppProviders>
  );
}
