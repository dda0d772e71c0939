import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

interface StorageErrorProps {
  onRetry: () => void;
  onDiscard: () => void;
}

/** Shown in place of the router when stored data cannot be read. */
export function StorageError({ onRetry, onDiscard }: StorageErrorProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <SafeAreaProvider>
      <Screen>
        <EmptyState
          illustration="database-alert-outline"
          title={t('storage.readFailed.title')}
          message={t('storage.readFailed.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <Button
            variant="secondary"
            label={t('storage.readFailed.discard')}
            onPress={() => setIsConfirming(true)}
          />
        </EmptyState>
        {isConfirming && (
          <ConfirmDialog
            title={t('storage.readFailed.confirmTitle')}
            message={t('storage.readFailed.confirmMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={() => {
              setIsConfirming(false);
              onDiscard();
            }}
            onCancel={() => setIsConfirming(false)}
          />
        )}
      </Screen>
    </SafeAreaProvider>
  );
}
