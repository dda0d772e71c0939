import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { applyRefraction } from '@/domain/astronomy/refraction';
import type { CatalogObject } from '@/domain/catalog/sky-object';
import { isBody } from '@/domain/catalog/sky-object';
import type { ObjectDetails } from '@/domain/catalog/sky-object-details';
import { getScript } from '@/domain/language';
import { useActivePlace } from '@/hooks/useActivePlace';
import { useFormatter } from '@/hooks/useFormatter';

import type { Metric } from '../MetricRow';
import { MetricRow } from '../MetricRow';

function MoonPhaseMetric({ instantMs }: { instantMs: number }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { name, illuminatedFraction } = computeMoonPhase(instantMs);
  const suffix = t('objectDetail.illuminated', { percent: formatPercent(illuminatedFraction) });
  return (
    <MetricRow
      metrics={[{ label: t('objectDetail.phase'), value: t(`moonPhases.${name}`), suffix }]}
    />
  );
}

interface ObjectMetricsProps {
  object: CatalogObject;
  details: ObjectDetails;
  instantMs: number;
}

/** How bright the object is and, when there is a place, where it stands. */
export function ObjectMetrics({
  object,
  details: { magnitude, position, isUp },
  instantMs,
}: ObjectMetricsProps) {
  const { t } = useTranslation();
  const { locale, formatAzimuth, formatCompassPoint, formatDegrees, formatNumber } = useFormatter();
  const hasPlace = useActivePlace() !== null;

  const metrics: Metric[] = [];
  if (magnitude !== null) {
    metrics.push({
      label: t('detail.magnitude'),
      value: formatNumber(magnitude, object.kind === 'star' ? 2 : 1),
    });
  }
  if (hasPlace) {
    const { altitudeDeg, azimuthDeg } = position;
    // Only Latin script abbreviates a compass point enough to fit beside the figure.
    const compassPointField = getScript(locale.language) === 'latin' ? 'suffix' : 'caption';
    metrics.push(
      {
        label: t('objectDetail.altitude'),
        value: formatDegrees(isUp ? applyRefraction(altitudeDeg) : altitudeDeg, 1),
      },
      {
        label: t('objectDetail.azimuth'),
        value: formatAzimuth(azimuthDeg),
        [compassPointField]: formatCompassPoint(azimuthDeg, 'short'),
      },
    );
  }
  if (metrics.length === 0) return null;

  return (
    <View className="mt-4 gap-3 border-t border-border pt-4">
      <MetricRow metrics={metrics} />
      {isBody(object, 'moon') && <MoonPhaseMetric instantMs={instantMs} />}
    </View>
  );
}
