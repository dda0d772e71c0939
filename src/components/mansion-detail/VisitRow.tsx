import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Luminary } from '@/domain/astronomy/longitudes';
import type { MoonPhase } from '@/domain/astronomy/moon-phase';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import {
  calculateVisitPhase,
  countMinutesUntil,
  findFollowingVisit,
  findMansionVisit,
} from '@/domain/mansions/visits';
import { countDaysBetween } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';
import { MS_PER_DAY } from '@/domain/time/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useViewpoint } from '@/hooks/useViewpoint';

import { AppText } from '../AppText';
import { CenteredSvg } from '../graphics/CenteredSvg';
import { Drawing } from '../graphics/Drawing';
import { MoonMark } from '../graphics/MoonMark';
import { SunMark } from '../graphics/SunMark';

/** Includes the glow, which reaches into the row's margins. */
const ICON_SIZE = 60;
const NO_BREAK_SPACE = '\u00A0';

function LuminaryIcon({ moonPhase }: { moonPhase: MoonPhase | null }) {
  const mark = { x: 0, y: 0, radius: ICON_SIZE / 4 };
  return (
    <View className="-m-3">
      <Drawing width={ICON_SIZE} height={ICON_SIZE} label={null}>
        <CenteredSvg size={ICON_SIZE} radius={ICON_SIZE / 2}>
          {moonPhase ? <MoonMark {...mark} phase={moonPhase} /> : <SunMark {...mark} />}
        </CenteredSvg>
      </Drawing>
    </View>
  );
}

interface VisitRowProps {
  body: Luminary;
  index: number;
  nowMs: number;
}

/** The dates of the current or next visit of the Moon or the Sun to mansion `index`. */
export function VisitRow({ body, index, nowMs }: VisitRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatPercent, formatTime } = useFormatter();
  const { timeZone } = useViewpoint();
  const visit = findMansionVisit(body, index, nowMs);
  const isCurrent = visit.startMs <= nowMs;

  function formatDay(instantMs: number, hasYear = false): string {
    const text = formatDate(toCivilDate(instantMs, timeZone), { width: 'short', hasYear });
    return text.replace(/ /g, NO_BREAK_SPACE);
  }

  function formatRange(): string {
    if (body === 'sun')
      return t('detail.range', {
        start: formatDay(visit.startMs),
        end: formatDay(visit.endMs, true),
      });
    const [start, end] = [visit.startMs, visit.endMs].map((instantMs) =>
      t('detail.dateTime', { date: formatDay(instantMs), time: formatTime(instantMs, timeZone) }),
    );
    return t('detail.range', { start, end });
  }

  function formatTimeUntil(instantMs: number): string {
    const dayCount = countDaysBetween(
      toCivilDate(nowMs, timeZone),
      toCivilDate(instantMs, timeZone),
    );
    if (dayCount > 0 && instantMs - nowMs >= MS_PER_DAY)
      return t('units.days', { count: dayCount });
    return formatDuration(countMinutesUntil(instantMs, nowMs));
  }

  function describeNextEvent(): string {
    if (!isCurrent)
      return t('mansionDetail.visit.startsIn', { duration: formatTimeUntil(visit.startMs) });
    if (body === 'sun')
      return t('mansionDetail.visit.endsIn', { duration: formatTimeUntil(visit.endMs) });
    return t('mansionDetail.visit.returns', {
      date: formatDay(findFollowingVisit(body, visit).startMs),
    });
  }

  function getMoonPhase(): MoonPhase | null {
    if (body === 'sun') return null;
    return isCurrent ? computeMoonPhase(nowMs) : calculateVisitPhase(visit);
  }

  const moonPhase = getMoonPhase();
  return (
    <View accessible className="flex-row items-center gap-3.5 py-3">
      <LuminaryIcon moonPhase={moonPhase} />
      <View className="flex-1">
        <AppText variant="subhead" color="textTertiary">
          {t(`mansionDetail.visit.${body}.${isCurrent ? 'current' : 'next'}`)}
        </AppText>
        <AppText weight="medium">{formatRange()}</AppText>
        <View className="mt-0.5 flex-row flex-wrap justify-between gap-x-3">
          {moonPhase && (
            <AppText variant="caption" color="textSecondary" className="shrink">
              {t('mansions.moonPhase', {
                phase: t(`moonPhases.${moonPhase.name}`),
                percent: formatPercent(moonPhase.illuminatedFraction),
              })}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" className="shrink">
            {describeNextEvent()}
          </AppText>
        </View>
      </View>
    </View>
  );
}
