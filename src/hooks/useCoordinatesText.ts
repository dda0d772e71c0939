import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/places/locality';
import { getHemisphere } from '@/domain/places/parse-coordinate';

import { useFormatter } from './useFormatter';

/** Formats coordinates for display, as in "24.71° N, 46.68° E". */
export function useCoordinatesText({ lat, lon }: Coordinates): string {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatter();

  return t('places.coordinates', {
    lat: formatDegrees(Math.abs(lat), 2),
    latHemisphere: t(`compassPoints.short.${getHemisphere('lat', lat)}`),
    lon: formatDegrees(Math.abs(lon), 2),
    lonHemisphere: t(`compassPoints.short.${getHemisphere('lon', lon)}`),
  });
}
