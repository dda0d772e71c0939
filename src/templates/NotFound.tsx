import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { usePreferencesStore } from '@/stores/preferences.store';

/** Shown for an unknown route, and by a detail screen for an unknown identifier. */
export function NotFound() {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnboarded = usePreferencesStore((preferences) => preferences.onboarded);

  return (
    <Screen>
      <EmptyState
        illustration="telescope"
        title={t('errors.notFound.title')}
        message={t('errors.notFound.message')}
      >
        <Button
          label={t('errors.notFound.action')}
          onPress={() => router.dismissTo(isOnboarded ? '/' : '/onboarding')}
        />
      </EmptyState>
    </Screen>
  );
}
