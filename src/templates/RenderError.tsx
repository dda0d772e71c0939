import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function RenderError({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        illustration="weather-cloudy-alert"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
