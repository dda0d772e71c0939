import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAllData } from '@/actions/delete-all-data';
import { useServices } from '@/hooks/useServices';

import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    void deleteAllData(services);
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('settings.deleteData.title')}
        isDestructive
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteData.confirmTitle')}
          message={t('settings.deleteData.confirmMessage')}
          confirmLabel={t('settings.deleteData.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
