import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { MapLayer } from '@/stores/preferences.store';
import { MAP_LAYERS, usePreferencesStore } from '@/stores/preferences.store';

import type { IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';

const LAYER_ICONS: Record<MapLayer, IconName> = {
  constellationLines: 'vector-polyline',
  names: 'label-outline',
  mansions: 'moon-waning-crescent',
  milkyWay: 'blur',
};

export function LayersSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const mapLayers = usePreferencesStore((preferences) => preferences.mapLayers);
  const setMapLayer = usePreferencesStore((preferences) => preferences.setMapLayer);

  return (
    <Sheet title={t('skyMap.layers.title')} onClose={onClose}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pb-3">
        {MAP_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            icon={LAYER_ICONS[layer]}
            title={t(`skyMap.layers.${layer}`)}
            isOn={mapLayers[layer]}
            onChange={(isVisible) => setMapLayer(layer, isVisible)}
            className="px-5"
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
