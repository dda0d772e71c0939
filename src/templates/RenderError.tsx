import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '@/actions/diagnostics';
import { AppearanceScope } from '@/components/AppearanceScope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';

export function RenderError({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => {
    void reportError(services, error);
  }, [services, error]);

  return (
    <AppearanceScope className="flex-1">
      <Screen>
        <EmptyState
          illustration="weather-cloudy-alert"
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </AppearanceScope>
  );
}
