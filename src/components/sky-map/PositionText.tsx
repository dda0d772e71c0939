import { useTranslation } from 'react-i18next';

import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { applyRefraction } from '@/domain/astronomy/refraction';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { isAboveHorizon } from '@/domain/catalog/sky-object-position';
import { OVERHEAD_ALTITUDE_DEG } from '@/domain/sky-map/framing';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';

interface PositionTextProps {
  object: SkyObject;
  position: HorizontalCoordinates;
}

/** Says where to look. */
export function PositionText({ object, position }: PositionTextProps) {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDegrees } = useFormatter();
  const { altitudeDeg, azimuthDeg } = position;

  function describePosition(): string {
    if (!isAboveHorizon(object, altitudeDeg)) return t('common.belowHorizon');
    const altitude = formatDegrees(Math.max(0, applyRefraction(altitudeDeg)));
    if (altitudeDeg >= OVERHEAD_ALTITUDE_DEG) return t('skyMap.position.overhead', { altitude });
    const direction = formatCompassPoint(azimuthDeg, 'long');
    return t('skyMap.position.direction', { altitude, direction });
  }

  return (
    <AppText variant="subhead" color="textSecondary">
      {describePosition()}
    </AppText>
  );
}
