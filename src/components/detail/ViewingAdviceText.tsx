import { useTranslation } from 'react-i18next';

import type { ViewingAdvice, ViewingOpportunity } from '@/domain/catalog/viewing-outlook';
import { OVERHEAD_ALTITUDE_DEG } from '@/domain/sky-map/framing';
import { useFormatter } from '@/hooks/useFormatter';
import { useViewpoint } from '@/hooks/useViewpoint';

import { AppText } from '../AppText';

const FIST_WIDTH_DEG = 10;

/** Says in plain words when and where to look. */
export function ViewingAdviceText({ advice }: { advice: ViewingAdvice }) {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDegrees, formatTime } = useFormatter();
  const { timeZone } = useViewpoint();

  function describeOpportunity({ status, moment, hint }: ViewingOpportunity): string {
    const isOverhead = status !== 'low' && moment.altitudeDeg >= OVERHEAD_ALTITUDE_DEG;
    const sentences: string[] = [
      t(isOverhead ? `tonight.advice.${status}Overhead` : `tonight.advice.${status}`, {
        time: formatTime(moment.instantMs, timeZone),
        direction: formatCompassPoint(moment.azimuthDeg, 'long'),
        altitude: formatSmallAngle(moment.altitudeDeg),
      }),
    ];
    if (hint?.type === 'needsOpticalAid') sentences.push(t('tonight.hints.needsOpticalAid'));
    else if (hint)
      sentences.push(
        t(`tonight.hints.${hint.type}`, { separation: formatSmallAngle(hint.separationDeg) }),
      );
    else if (!isOverhead)
      sentences.push(t('tonight.hints.angleScale', { angle: formatDegrees(FIST_WIDTH_DEG) }));
    return sentences.join(' ');
  }

  function formatSmallAngle(angleDeg: number): string {
    return formatDegrees(angleDeg, angleDeg < 1 ? 1 : 0);
  }

  function describeAdvice(): string {
    if ('moment' in advice) return describeOpportunity(advice);
    if (advice.status !== 'highestInDaylight') return t(`tonight.advice.${advice.status}`);
    return t('tonight.advice.highestInDaylight', {
      time: formatTime(advice.transit.instantMs, timeZone),
    });
  }

  return <AppText variant="story">{describeAdvice()}</AppText>;
}
