import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeShiftDecision } from '@/domain/catalog/show-on-map';
import { toCivilDate } from '@/domain/time/time-zone';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useViewpoint } from '@/hooks/useViewpoint';

import { AppText } from '../AppText';
import { NowButton } from './NowButton';

/** Says why Show on map moved the time and to when, with the way back. */
export function TimeShiftNote({ decision }: { decision: TimeShiftDecision }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatter();
  const { timeZone } = useViewpoint();
  const { status, reason, instantMs } = decision;
  const cause = status === 'staysLow' || status === 'lostInDaylight' ? status : reason;
  const moment = status === 'bestDarkMoment' ? 'atBestDarkMoment' : 'atTransit';
  const causeText = t(`skyMap.selection.causes.${cause}`);
  useAnnouncement(causeText);

  return (
    <View className="mx-4 flex-row items-center gap-3 border-b border-border py-2">
      <View role="alert" aria-live="polite" className="flex-1">
        <AppText variant="subhead">{causeText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`skyMap.selection.${moment}`, {
            weekday: formatWeekday(toCivilDate(instantMs, timeZone)),
            time: formatTime(instantMs, timeZone),
          })}
        </AppText>
      </View>
      <NowButton />
    </View>
  );
}
