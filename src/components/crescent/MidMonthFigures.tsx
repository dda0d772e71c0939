import { useTranslation } from 'react-i18next';

import type { MidMonthEvening } from '@/domain/crescent/evening';
import { roundToMinuteMs } from '@/domain/crescent/evening-summary';
import { useFormatter } from '@/hooks/useFormatter';

import { MetricRow } from '../MetricRow';
import { ConjunctionRow } from './ConjunctionRow';

export function MidMonthFigures({
  evening,
  timeZone,
}: {
  evening: MidMonthEvening;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatter();

  return (
    <>
      <MetricRow
        metrics={[
          {
            label: t('crescent.figures.sunset'),
            value: formatTime(roundToMinuteMs(evening.sunsetMs), timeZone),
          },
          {
            label: t('crescent.figures.illumination'),
            value: formatPercent(evening.phase.illuminatedFraction),
            caption: t('crescent.figures.atSunset'),
          },
        ]}
      />
      <ConjunctionRow conjunctionMs={evening.nextConjunctionMs} timeZone={timeZone} />
    </>
  );
}
