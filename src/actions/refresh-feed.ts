import { applyFeedUpdate, NO_FEED_ROWS } from '@/domain/feed/feed-merge';
import { MS_PER_MINUTE } from '@/domain/time/units';
import type { Services } from '@/services/services';
import type { FeedCache } from '@/stores/feed.store';
import { useFeedStore } from '@/stores/feed.store';
import { useFeedRefreshStore } from '@/stores/feed-refresh.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useStorageStatusStore } from '@/stores/storage-status.store';

import { reportDuration } from './diagnostics';

/** Short, because people reopen the app all evening while they wait for an announcement. */
const MIN_REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;

async function fetchCache(services: Services, cursor: string | null): Promise<FeedCache> {
  const update = await services.feedClient.fetchFeed(cursor);
  // A server restored from a backup is behind the cursor, and has no record of the rows it lost.
  if (cursor !== null && Date.parse(update.generatedAt) < Date.parse(cursor)) {
    return fetchCache(services, null);
  }

  const cachedRows = cursor === null ? NO_FEED_ROWS : useFeedStore.getState();
  return {
    ...applyFeedUpdate(cachedRows, update),
    cursor: update.generatedAt,
    lastFeedFetch: new Date(services.clock.getNowMs()),
  };
}

/** Brings the cache up to date, one request at a time. A failure keeps the cache and never rejects. */
export async function refreshFeed(services: Services): Promise<void> {
  const { refreshStatus, setRefreshStatus } = useFeedRefreshStore.getState();
  if (refreshStatus === 'pending' || !usePreferencesStore.getState().onboarded) return;

  const { dataGeneration } = useStorageStatusStore.getState();
  const startMs = services.clock.getNowMs();
  setRefreshStatus('pending');
  const cache = await fetchCache(services, useFeedStore.getState().cursor).catch(() => null);

  if (useStorageStatusStore.getState().dataGeneration !== dataGeneration) {
    // The response belongs to deleted data. If Onboarding has been completed again, start over.
    setRefreshStatus('idle');
    await refreshFeed(services);
  } else if (cache) {
    useFeedStore.getState().replaceCache(cache);
    setRefreshStatus('idle');
    await reportDuration(services, 'feedRefresh', services.clock.getNowMs() - startMs);
  } else {
    setRefreshStatus('failed');
  }
}

/** Refreshes the feed unless it was fetched in the last few minutes. */
export async function refreshStaleFeed(services: Services): Promise<void> {
  const lastFetchMs = useFeedStore.getState().lastFeedFetch?.getTime() ?? -Infinity;
  // The difference is negative after the phone's clock has been set back.
  const cacheAgeMs = Math.abs(services.clock.getNowMs() - lastFetchMs);
  if (cacheAgeMs >= MIN_REFRESH_INTERVAL_MS) await refreshFeed(services);
}
