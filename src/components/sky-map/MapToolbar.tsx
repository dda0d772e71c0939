import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapCompass } from '@/hooks/sky-map/useMapCompass';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { StatusChip } from '../StatusChip';
import { MapButtons } from './MapButtons';

/** The status chips and the map's buttons, above the time panel. */
export const MapToolbar = memo(function MapToolbar({ compass }: { compass: MapCompass }) {
  const { t } = useTranslation();
  const isLive = useSkyMapStore((store) => store.fixedInstantMs === null);
  const { status, isApproximate } = compass.heading;

  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1 flex-row flex-wrap gap-x-1.5 gap-y-1 ps-1">
        <StatusChip label={t('skyMap.time.live')} status={isLive ? 'on' : 'off'} />
        {isApproximate ? (
          <StatusChip label={t('qibla.status.approximate')} status="warning" />
        ) : (
          <StatusChip
            label={t('skyMap.compass.chip')}
            status={status === 'active' ? 'on' : 'off'}
          />
        )}
      </View>
      <MapButtons compass={compass} />
    </View>
  );
});
