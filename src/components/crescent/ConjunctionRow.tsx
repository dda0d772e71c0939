import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { roundToMinuteMs } from '@/domain/crescent/evening-summary';
import { toCivilDate } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';

export function ConjunctionRow({
  conjunctionMs,
  timeZone,
}: {
  conjunctionMs: number;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const minuteMs = roundToMinuteMs(conjunctionMs);

  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-3 border-y border-border py-3.5"
    >
      <AppText variant="subhead" color="textTertiary" className="shrink">
        {t('crescent.figures.conjunction')}
      </AppText>
      <AppText variant="subhead" className="shrink">
        {t('crescent.figures.dateAndTime', {
          date: formatDate(toCivilDate(minuteMs, timeZone), { width: 'short', hasWeekday: true }),
          time: formatTime(minuteMs, timeZone),
        })}
      </AppText>
    </View>
  );
}
