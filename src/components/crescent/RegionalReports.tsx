import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findNearestFeedMonth, groupFeedByMonth } from '@/domain/feed/feed-months';
import type { Place } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civil-date';
import { useFeedStore } from '@/stores/feed.store';

import { InlineNotice } from '../InlineNotice';
import { FeedHeader } from './FeedHeader';
import { FeedMonthList } from './FeedMonthList';

interface RegionalReportsProps {
  /** The list opens on the month whose start is nearest to this evening. */
  date: CivilDate;
  today: CivilDate;
  place: Place;
}

export function RegionalReports({
  date,
  today,
  place: { countryCode, timeZone },
}: RegionalReportsProps) {
  const { t } = useTranslation();
  const declarations = useFeedStore((feed) => feed.declarations);
  const reports = useFeedStore((feed) => feed.reports);
  const emptyState = useFeedStore((feed) => (feed.lastFeedFetch ? 'empty' : 'neverFetched'));
  const months = useMemo(
    () => groupFeedByMonth({ declarations, reports }, countryCode),
    [declarations, reports, countryCode],
  );
  const nearestMonth = findNearestFeedMonth(months, date);

  return (
    <View className="gap-1 pt-2">
      <FeedHeader />
      {nearestMonth ? (
        <FeedMonthList
          key={nearestMonth.monthIndex}
          months={months}
          initialMonth={nearestMonth}
          today={today}
          timeZone={timeZone}
        />
      ) : (
        <InlineNotice
          tone="info"
          icon={emptyState === 'empty' ? 'calendar-blank-outline' : 'cloud-download-outline'}
          title={t(`feed.${emptyState}.title`)}
          message={t(`feed.${emptyState}.message`)}
          className="mt-3"
        />
      )}
    </View>
  );
}
