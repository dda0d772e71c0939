import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapStyle } from '@/components/sky-map/rendering/map-style';
import { createMapStyle } from '@/components/sky-map/rendering/map-style';
import { getSkyProgram } from '@/components/sky-map/rendering/sky-shader';
import type { StyledScene } from '@/components/sky-map/rendering/styled-scene';
import { styleScene } from '@/components/sky-map/rendering/styled-scene';
import { calculateQibla } from '@/domain/qibla/qibla';
import { computeSkyScene } from '@/domain/sky-map/sky-scene';
import { getSkyObjectName } from '@/i18n/sky-object-name';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { useLanguage } from '../useLanguage';
import { useTheme } from '../useTheme';
import { useViewpoint } from '../useViewpoint';
import { useMapTime } from './useMapTime';
import { useParagraphBuilder } from './useParagraphBuilder';

/** Larger labels would leave room for almost none. */
const MAX_LABEL_SCALE = 1.35;

/** Returns what the map draws: `scene` follows the displayed time, and `style` does not. */
export function useSkyScene(): { scene: StyledScene; style: MapStyle } {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();
  const { place, observer } = useViewpoint();
  const { instantMs } = useMapTime();
  const paragraphBuilder = useParagraphBuilder();
  const fontScale = Math.min(MAX_LABEL_SCALE, useWindowDimensions().fontScale);
  const layers = usePreferencesStore((preferences) => preferences.mapLayers);
  const selectedObject = useSkyMapStore((store) => store.selection?.object ?? null);
  const content = useMemo(() => ({ layers, selectedObject }), [layers, selectedObject]);

  const fontlessStyle = useMemo(() => {
    const qibla = place && calculateQibla(observer);
    const qiblaBearingDeg = qibla?.kind === 'bearing' ? qibla.bearingDeg : null;
    return createMapStyle({
      content,
      theme,
      qiblaBearingDeg,
      paragraphBuilder: null,
      skyProgram: getSkyProgram(),
      t,
      getObjectName: getSkyObjectName,
      language,
      fontScale,
    });
  }, [content, fontScale, language, observer, place, t, theme]);

  // The labels keep their identity when the fonts load, so they are built and serialised only once.
  const style = useMemo(
    () => ({ ...fontlessStyle, paragraphBuilder }),
    [fontlessStyle, paragraphBuilder],
  );

  const scene = useMemo(
    () => styleScene(computeSkyScene(instantMs, observer, content), theme),
    [content, instantMs, observer, theme],
  );

  return { scene, style };
}
