import { useTranslation } from 'react-i18next';

import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { applyRefraction } from '@/domain/astronomy/refraction';
import { OVERHEAD_ALTITUDE_DEG } from '@/domain/sky-map/framing';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';

/** Says where to look. */
export function PositionText({ position }: { position: HorizontalCoordinates }) {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDegrees } = useFormatter();
  const { altitudeDeg, azimuthDeg } = position;

  function describePosition(): string {
    if (altitudeDeg <= 0) return t('common.belowHorizon');
    const altitude = formatDegrees(applyRefraction(altitudeDeg));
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
