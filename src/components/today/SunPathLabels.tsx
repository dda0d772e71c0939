import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { mapPrayers } from '@/domain/prayer/prayer-settings';
import type { Point } from '@/domain/sky-map/plane';
import { getDistance } from '@/domain/sky-map/plane';

import { DrawingLabel } from '../graphics/DrawingLabel';
import { estimateTextSize } from '../graphics/estimate-text-size';
import type { SunPathGeometry } from './sun-path-geometry';
import { layOutSunPathLabels } from './sun-path-labels';

/** Within this distance of the Sun, white text has too little contrast. */
const GLARE_RADIUS = 56;

interface SunPathLabelsProps {
  geometry: SunPathGeometry;
  sun: Point;
  nextPrayerName: PrayerName;
}

export function SunPathLabels({ geometry, sun, nextPrayerName }: SunPathLabelsProps) {
  const { t } = useTranslation();
  const labels = useMemo(() => {
    const labelWidths = mapPrayers(
      (name) => estimateTextSize(t(`prayers.${name}`), 'caption').width,
    );
    return layOutSunPathLabels(geometry, labelWidths);
  }, [geometry, t]);

  return labels.map(({ name, position }) => {
    const isInSky = position.y < geometry.horizonY;
    if (isInSky && getDistance(position, sun) < GLARE_RADIUS) return null;

    const isNext = name === nextPrayerName;
    const groundColor = isNext ? 'accent' : 'textSecondary';
    return (
      <DrawingLabel
        key={name}
        {...position}
        weight={isNext ? 'semibold' : 'medium'}
        color={isInSky ? 'textPrimary' : groundColor}
      >
        {t(`prayers.${name}`)}
      </DrawingLabel>
    );
  });
}
