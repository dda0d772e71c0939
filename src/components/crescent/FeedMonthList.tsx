import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedMonth } from '@/domain/feed/feed-months';
import { fromMonthIndex } from '@/domain/hijri/month-index';
import type { CivilDate } from '@/domain/time/civil-date';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { FeedRowItem } from './FeedRowItem';
import { StepButtons } from './StepButtons';

interface FeedMonthListProps {
  months: FeedMonth[];
  initialMonth: FeedMonth;
  today: CivilDate;
  timeZone: string;
}

/** The rows of one Hijri month at a time, so that an old report is never taken for tonight's. */
export function FeedMonthList({ months, initialMonth, today, timeZone }: FeedMonthListProps) {
  const { t } = useTranslation();
  const { formatHijriMonth } = useFormatter();
  const [selectedMonthIndex, setSelectedMonthIndex] = useState(initialMonth.monthIndex);
  const feedMonth =
    months.find(({ monthIndex }) => monthIndex === selectedMonthIndex) ?? initialMonth;
  const listIndex = months.indexOf(feedMonth);
  const { year, month } = fromMonthIndex(feedMonth.monthIndex);

  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2">
        <AppText
          role="heading"
          weight="medium"
          color="textSecondary"
          aria-live="polite"
          className="flex-1"
        >
          {t('feed.month', { month: formatHijriMonth(month), year })}
        </AppText>
        {months.length > 1 && (
          <StepButtons
            previousLabel={t('feed.previousMonth')}
            nextLabel={t('feed.nextMonth')}
            hasPrevious={listIndex > 0}
            hasNext={listIndex < months.length - 1}
            onStep={(step) => setSelectedMonthIndex(months[listIndex + step]!.monthIndex)}
          />
        )}
      </View>
      <View role="list">
        {feedMonth.rows.map((row) => (
          <FeedRowItem key={row.id} row={row} today={today} timeZone={timeZone} />
        ))}
      </View>
    </View>
  );
}
