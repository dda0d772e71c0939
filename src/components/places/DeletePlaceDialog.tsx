import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Place } from '@/domain/places/place';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlacesStore } from '@/stores/places.store';

export function DeletePlaceDialog({ place, onClose }: { place: Place; onClose: () => void }) {
  const { t } = useTranslation();
  const { isolateValue } = useFormatter();
  const oldestOtherPlace = usePlacesStore(({ places }) => places.find(({ id }) => id !== place.id));
  const removePlace = usePlacesStore((store) => store.removePlace);

  function describeConsequence(): string {
    if (!oldestOtherPlace) return t('places.delete.last');
    if (!place.isActive) return t('places.delete.inactive');
    return t('places.delete.active', { name: isolateValue(oldestOtherPlace.name) });
  }

  return (
    <ConfirmDialog
      title={t('places.delete.title', { name: isolateValue(place.name) })}
      message={describeConsequence()}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        removePlace(place.id);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
