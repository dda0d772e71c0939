import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { isBody } from '@/domain/catalog/sky-object';
import type { PassEvent } from '@/domain/catalog/sky-object-pass';
import { isDayWithoutMoonrise } from '@/domain/catalog/sky-object-pass';
import type { ViewingOutlook } from '@/domain/catalog/viewing-outlook';
import { roundToMinuteMs } from '@/domain/crescent/evening-summary';
import { countDaysBetween } from '@/domain/time/civil-date';
import { getDayInterval, toCivilDate } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';
import { useViewpoint } from '@/hooks/useViewpoint';

import { AppText } from '../AppText';
import type { Metric } from '../MetricRow';
import { MetricRow } from '../MetricRow';

const NO_VALUE = '—';

/** A metric on one line, under a hairline. */
function InlineMetric({ label, value, caption = '' }: Metric) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-baseline gap-x-2 border-t border-border pt-3"
    >
      <AppText variant="subhead" color="textTertiary" className="shrink grow">
        {label}
      </AppText>
      <AppText weight="medium">{value}</AppText>
      {caption.split('\n').map((line) => (
        <AppText key={line} variant="caption" color="textSecondary">
          {line}
        </AppText>
      ))}
    </View>
  );
}

interface PassMetricsProps {
  object: SkyObject;
  outlook: ViewingOutlook;
}

/** The times of rise, transit and set, and the best dark hour. */
export function PassMetrics({
  object,
  outlook: { present, pass, bestDarkMoment, advice },
}: PassMetricsProps) {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDate, formatDegrees, formatTime, formatWeekday } =
    useFormatter();
  const { observer, timeZone } = useViewpoint();
  const date = toCivilDate(present.instantMs, timeZone);
  const hasNoMoonrise =
    isBody(object, 'moon') &&
    pass.status === 'crossesHorizon' &&
    isDayWithoutMoonrise(getDayInterval(date, timeZone), observer);

  function createMetric(label: string, event: PassEvent, position: string): Metric {
    const eventDate = toCivilDate(event.instantMs, timeZone);
    const captionLines = [position];
    if (countDaysBetween(date, eventDate) !== 0)
      captionLines.push(t('tonight.onWeekday', { weekday: formatWeekday(eventDate) }));
    else if (event.sunAltitudeDeg > 0 && !isBody(object, 'sun'))
      captionLines.push(t('tonight.inDaylight'));
    return {
      label,
      value: formatTime(event.instantMs, timeZone),
      caption: captionLines.join('\n'),
    };
  }

  function createAltitudeMetric(label: string, event: PassEvent): Metric {
    const position =
      event.altitudeDeg > 0
        ? t('tonight.altitude', { altitude: formatDegrees(event.altitudeDeg) })
        : t('common.belowHorizon');
    return createMetric(label, event, position);
  }

  function createHorizonMetric(
    label: string,
    event: PassEvent | null,
    fallbackCaption: string,
  ): Metric {
    if (!event) return { label, value: NO_VALUE, caption: fallbackCaption };
    // Rounded as on Today and Crescent, so that all three show the same sunrise and sunset.
    const roundedEvent = { ...event, instantMs: roundToMinuteMs(event.instantMs) };
    return createMetric(label, roundedEvent, formatCompassPoint(event.azimuthDeg, 'short'));
  }

  const transitMetric = createAltitudeMetric(t('tonight.transit'), pass.transit);
  const metrics =
    pass.status === 'crossesHorizon'
      ? [
          createHorizonMetric(t('tonight.rises'), pass.rise, t('tonight.alreadyUp')),
          transitMetric,
          createHorizonMetric(t('tonight.sets'), pass.set, t('tonight.staysUp')),
        ]
      : [
          {
            label: t(object.kind === 'planet' ? 'tonight.onThisDay' : 'tonight.fromThisPlace'),
            value: t(`tonight.${pass.status}`),
          },
          transitMetric,
        ];

  return (
    <View className="mt-3 gap-3">
      <MetricRow metrics={metrics} />
      {bestDarkMoment && advice.status !== 'highestInDaylight' && (
        <InlineMetric {...createAltitudeMetric(t('tonight.bestDarkHour'), bestDarkMoment)} />
      )}
      {hasNoMoonrise && (
        <AppText variant="subhead" color="textSecondary">
          {t('tonight.noMoonrise', { date: formatDate(date, { hasWeekday: true }) })}
        </AppText>
      )}
    </View>
  );
}
