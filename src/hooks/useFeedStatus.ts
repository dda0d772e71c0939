import { useTranslation } from 'react-i18next';

import { refreshFeed } from '@/actions/refresh-feed';
import { countDaysBetween } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';
import { MS_PER_DAY } from '@/domain/time/units';
import { useFeedStore } from '@/stores/feed.store';
import { useFeedRefreshStore } from '@/stores/feed-refresh.store';

import { useFormatter } from './useFormatter';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useViewpoint } from './useViewpoint';

interface FeedStatus {
  /** The age of the cache, whether it may be outdated, and whether the latest refresh failed. */
  statusText: string;
  isOutdated: boolean;
  isRefreshing: boolean;
  refreshFeed: () => void;
}

const OUTDATED_AGE_MS = 7 * MS_PER_DAY;

export function useFeedStatus(): FeedStatus {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const services = useServices();
  const { timeZone } = useViewpoint();
  const nowMs = useNow();
  const lastFetchMs = useFeedStore((feed) => feed.lastFeedFetch?.getTime() ?? null);
  const refreshStatus = useFeedRefreshStore((store) => store.refreshStatus);
  const isOutdated = lastFetchMs !== null && nowMs - lastFetchMs > OUTDATED_AGE_MS;

  function describeAge(): string {
    if (lastFetchMs === null) return t('feed.status.never');

    const dayCount = countDaysBetween(
      toCivilDate(lastFetchMs, timeZone),
      toCivilDate(nowMs, timeZone),
    );
    const time = formatTime(lastFetchMs, timeZone);
    if (dayCount <= 0) return t('feed.status.today', { time });
    if (dayCount === 1) return t('feed.status.yesterday', { time });

    const status = t('feed.status.daysAgo', { count: dayCount });
    return isOutdated ? t('feed.status.outdated', { status }) : status;
  }

  const ageText = describeAge();
  return {
    statusText:
      refreshStatus === 'failed' ? t('feed.status.refreshFailed', { status: ageText }) : ageText,
    isOutdated,
    isRefreshing: refreshStatus === 'pending',
    refreshFeed: () => void refreshFeed(services),
  };
}
