import { useTranslation } from 'react-i18next';

import { deleteAllData } from '@/actions/delete-all-data';
import { useServices } from '@/hooks/useServices';
import { useDeletionStatusStore } from '@/stores/deletion-status.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { FloatingNotice } from '../FloatingNotice';

/** Reports a failed "Delete all my data" above Onboarding, because Settings has closed by then. */
export function DeletionFailedNotice() {
  const { t } = useTranslation();
  const services = useServices();
  const hasDeletionFailed = useDeletionStatusStore((status) => status.hasDeletionFailed);
  const setDeletionFailed = useDeletionStatusStore((status) => status.setDeletionFailed);
  const isOnboarded = usePreferencesStore((preferences) => preferences.onboarded);
  // After Onboarding, a retry would delete the new data without confirmation.
  if (!hasDeletionFailed || isOnboarded) return null;

  return (
    <FloatingNotice
      icon="delete-alert-outline"
      title={t('settings.deleteData.failedTitle')}
      message={t('settings.deleteData.failedMessage')}
      actions={[
        { label: t('common.retry'), onPress: () => void deleteAllData(services) },
        { label: t('common.close'), onPress: () => setDeletionFailed(false) },
      ]}
    />
  );
}
