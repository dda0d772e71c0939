import { useTranslation } from 'react-i18next';

import type {
  CrescentEvening,
  EvaluatedEvening,
  NotPossibleEvening,
} from '@/domain/crescent/evening';
import {
  getDisplayedMoonsetMs,
  isMoonUpAtSunset,
  roundToMinuteMs,
} from '@/domain/crescent/evening-summary';
import { getVerdict } from '@/domain/crescent/verdict';
import type { CivilDate } from '@/domain/time/civil-date';
import { countDaysBetween } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';

import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

interface EveningText {
  title: string;
  /** The reason, or what to do. */
  message: string;
  /** Replaces `message` on a card, which has less room and no diagram. */
  shortMessage?: string;
}

/** Returns the verdict on `evening`, the evening of `date`, in plain words. */
export function useEveningText(
  evening: CrescentEvening,
  date: CivilDate,
  timeZone: string,
): EveningText {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const nowMs = useNow();

  function describeEvaluated(evaluated: EvaluatedEvening): EveningText {
    const verdict = getVerdict(evaluated);
    const title = t(`crescent.verdict.${verdict}.title`);
    const message = t(`crescent.verdict.${verdict}.message`);
    if (verdict === 'not_visible') return { title, message };

    const moonsetMs = getDisplayedMoonsetMs(evaluated.sunsetMs, evaluated.lagMinutes);
    if (nowMs >= moonsetMs) {
      return {
        title,
        message: t('crescent.moonHasSet', { time: formatTime(moonsetMs, timeZone) }),
      };
    }
    const time = formatTime(roundToMinuteMs(evaluated.atBestTime.instantMs), timeZone);
    return { title, message, shortMessage: t('crescent.card.look', { time }) };
  }

  function describeNotPossible({ reasons }: NotPossibleEvening): EveningText {
    const isTonight = countDaysBetween(toCivilDate(nowMs, timeZone), date) === 0;
    const shortMessage = t(`crescent.notPossible.${reasons[reasons.length - 1]!}`);
    return {
      title: t(`crescent.notPossible.${isTonight ? 'tonight' : 'otherEvening'}`),
      message: reasons.length > 1 ? t('crescent.notPossible.both') : shortMessage,
      shortMessage,
    };
  }

  switch (evening.status) {
    case 'evaluated':
      return describeEvaluated(evening);
    case 'not_possible':
      return describeNotPossible(evening);
    case 'mid_month':
      return { title: t(`moonPhases.${evening.phase.name}`), message: t('crescent.midMonth') };
    case 'no_sunset':
      return {
        title: t('crescent.noSunset.title'),
        message: t(`crescent.noSunset.${evening.isSunUp ? 'above' : 'below'}`),
      };
    case 'no_moonset':
      return {
        title: t('crescent.noMoonset.title'),
        message: t(`crescent.noMoonset.${isMoonUpAtSunset(evening) ? 'above' : 'below'}`),
      };
  }
}
