import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';

/** Shorter distances show tenths of a kilometre. */
const MIN_WHOLE_DISTANCE_KM = 10;

function CenteredMetric({ value, label }: { value: string; label: string }) {
  return (
    <View accessible className="flex-1 px-2">
      <AppText variant="title" weight="regular" align="center">
        {value}
      </AppText>
      <AppText variant="subhead" color="textTertiary" align="center">
        {label}
      </AppText>
    </View>
  );
}

interface QiblaMetricsProps {
  placeName: string;
  bearingDeg: number;
  distanceKm: number;
}

export function QiblaMetrics({ placeName, bearingDeg, distanceKm }: QiblaMetricsProps) {
  const { t } = useTranslation();
  const { formatAzimuth, formatNumber, isolateValue } = useFormatter();
  const distance = formatNumber(distanceKm, distanceKm < MIN_WHOLE_DISTANCE_KM ? 1 : 0);

  return (
    <View className="flex-row">
      <CenteredMetric value={formatAzimuth(bearingDeg, 1)} label={t('qibla.bearing')} />
      <View className="w-px bg-border" />
      <CenteredMetric
        value={t('units.kilometers', { value: distance })}
        label={t('qibla.distance', { place: isolateValue(placeName) })}
      />
    </View>
  );
}
