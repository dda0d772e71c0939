import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { retryFailedWrites } from '@/stores/persistence/all-stores';
import { useStorageStatusStore } from '@/stores/storage-status.store';

import { FloatingNotice } from './FloatingNotice';

/** Reports a failed write above any screen. Once closed, it returns with the next failure. */
export function UnsavedDataNotice() {
  const { t } = useTranslation();
  const unsavedKeys = useStorageStatusStore((status) => status.unsavedKeys);
  const [dismissedKeys, setDismissedKeys] = useState<string[] | null>(null);
  if (unsavedKeys.length === 0 || unsavedKeys === dismissedKeys) return null;

  return (
    <FloatingNotice
      icon="content-save-alert-outline"
      title={t('storage.writeFailed.title')}
      message={t('storage.writeFailed.message')}
      actions={[
        { label: t('common.retry'), onPress: retryFailedWrites },
        { label: t('common.close'), onPress: () => setDismissedKeys(unsavedKeys) },
      ]}
    />
  );
}
