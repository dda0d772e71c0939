import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConjunctionEvening } from '@/domain/crescent/evening';
import {
  getDisplayedMoonsetMs,
  getPrimaryGeometry,
  roundToMinuteMs,
} from '@/domain/crescent/evening-summary';
import { useFormatter } from '@/hooks/useFormatter';

import { MetricRow } from '../MetricRow';
import { ConjunctionRow } from './ConjunctionRow';
import { GeometryTable } from './GeometryTable';

export function EveningFigures({
  evening,
  timeZone,
}: {
  evening: ConjunctionEvening;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { formatDegrees, formatNumber, formatTime } = useFormatter();
  const { ageHours, geocentric } = getPrimaryGeometry(evening);
  const caption = t(
    evening.status === 'evaluated' ? 'crescent.figures.atBestTime' : 'crescent.figures.atSunset',
  );
  const lagMinutes = evening.status === 'no_moonset' ? null : evening.lagMinutes;
  const [moonset, lag] =
    lagMinutes === null
      ? [t('crescent.figures.none'), t('crescent.figures.none')]
      : [
          formatTime(getDisplayedMoonsetMs(evening.sunsetMs, lagMinutes), timeZone),
          t('crescent.figures.minutes', { value: formatNumber(Math.round(lagMinutes)) }),
        ];

  return (
    <View className="gap-4">
      <MetricRow
        metrics={[
          {
            label: t('crescent.figures.sunset'),
            value: formatTime(roundToMinuteMs(evening.sunsetMs), timeZone),
          },
          { label: t('crescent.figures.moonset'), value: moonset },
          { label: t('crescent.figures.lag'), value: lag },
        ]}
      />
      <MetricRow
        metrics={[
          {
            label: t('crescent.figures.age'),
            value: t('crescent.figures.hours', { value: formatNumber(ageHours, 1) }),
            caption,
          },
          {
            label: t('crescent.figures.elongation'),
            value: formatDegrees(geocentric.elongationDeg, 1),
            caption,
          },
          {
            label: t('crescent.figures.arcOfVision'),
            value: formatDegrees(geocentric.arcOfVisionDeg, 1),
            caption,
          },
        ]}
      />
      <View className="mt-1">
        <ConjunctionRow conjunctionMs={evening.conjunctionMs} timeZone={timeZone} />
        <GeometryTable evening={evening} timeZone={timeZone} />
      </View>
    </View>
  );
}
