import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapCompass } from '@/hooks/sky-map/useMapCompass';

import { RoundButton } from '../RoundButton';
import { LayersSheet } from './LayersSheet';
import { SearchSheet } from './SearchSheet';

/** Search, layers and compass mode, for the parent to lay out in a row or a column. */
export function MapButtons({ compass }: { compass: MapCompass }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'search' | 'layers' | null>(null);
  const isCompassOn = compass.mode === 'on';
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RoundButton
        icon="magnify"
        size={48}
        label={t('skyMap.search.title')}
        onPress={() => setOpenSheet('search')}
      />
      <RoundButton
        icon="layers-outline"
        size={48}
        label={t('skyMap.layers.title')}
        onPress={() => setOpenSheet('layers')}
      />
      <RoundButton
        icon={isCompassOn ? 'navigation-variant' : 'navigation-variant-outline'}
        size={48}
        surface={isCompassOn ? 'selected' : 'panel'}
        label={t(isCompassOn ? 'skyMap.compass.turnOff' : 'skyMap.compass.turnOn')}
        onPress={() => compass.setMode(isCompassOn ? 'off' : 'on')}
      />
      {openSheet === 'search' && <SearchSheet onClose={closeSheet} />}
      {openSheet === 'layers' && <LayersSheet onClose={closeSheet} />}
    </>
  );
}
