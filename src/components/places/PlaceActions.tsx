import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { refreshGpsPlace } from '@/actions/places';
import { Button } from '@/components/Button';
import { InlineNotice } from '@/components/InlineNotice';
import type { Place } from '@/domain/places/place';
import { useServices } from '@/hooks/useServices';
import type { LocationFix, LocationResult } from '@/services/location.service';

import { DeviceLocationButton } from './DeviceLocationButton';
import { LocationFailureNotice } from './LocationFailureNotice';

interface PlaceActionsProps {
  place: Place;
  onEdit: () => void;
  onDelete: () => void;
}

export function PlaceActions({ place, onEdit, onDelete }: PlaceActionsProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [refreshStatus, setRefreshStatus] = useState<LocationResult['status'] | null>(null);

  function applyFix(fix: LocationFix) {
    refreshGpsPlace(services, place, fix);
    setRefreshStatus('located');
  }

  return (
    <View className="gap-2.5 px-3 pb-3">
      {refreshStatus === 'located' && (
        <InlineNotice tone="info" icon="check-circle-outline" title={t('places.refreshed')} />
      )}
      {refreshStatus !== null && refreshStatus !== 'located' && (
        <LocationFailureNotice failure={refreshStatus} />
      )}
      {place.source === 'gps' && (
        <DeviceLocationButton
          variant="secondary"
          label={t('places.refresh')}
          onFix={applyFix}
          onFailure={setRefreshStatus}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('places.edit')}
          onPress={onEdit}
          className="min-w-32 grow"
        />
        <Button
          variant="secondary"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={onDelete}
          className="min-w-32 grow"
        />
      </View>
    </View>
  );
}
