import { useFeedStore } from '@/stores/feed.store';
import { useFeedRefreshStore } from '@/stores/feed-refresh.store';
import { waitForWrites } from '@/stores/persistence/validating-storage';
import { usePreferencesStore } from '@/stores/preferences.store';

import { SAMPLE_FEED } from '../../dev/scenario/sample-feed';
import { createFeedUpdate } from '../../tests/feed-rows';
import { startApp } from '../../tests/start-app';
import { deleteAllData } from './delete-all-data';
import { initializeApp } from './initialize-app';
import { refreshFeed, refreshStaleFeed } from './refresh-feed';

const listCachedRegions = () => useFeedStore.getState().declarations.map(({ region }) => region);

async function startWithFetchedFeed() {
  const services = await startApp({ server: 'samples', now: '2027-02-07T18:00Z' });
  await refreshFeed(services);
  await waitForWrites();
  return { services, fetchFeed: jest.spyOn(services.feedClient, 'fetchFeed') };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('refreshFeed', () => {
  it('stores the rows and the time of the fetch across a restart', async () => {
    const { services } = await startWithFetchedFeed();

    await initializeApp(services);

    expect(useFeedStore.getState()).toMatchObject({
      declarations: SAMPLE_FEED.declarations,
      reports: SAMPLE_FEED.reports,
      lastFeedFetch: new Date('2027-02-07T18:00Z'),
    });
  });

  it("sends the server's generatedAt back as the cursor", async () => {
    const { services, fetchFeed } = await startWithFetchedFeed();

    await refreshFeed(services);

    expect(fetchFeed.mock.calls).toEqual([[SAMPLE_FEED.generatedAt]]);
  });

  it('merges an update into the cache', async () => {
    const { services, fetchFeed } = await startWithFetchedFeed();
    fetchFeed.mockResolvedValue(createFeedUpdate({ deletedIds: ['eg-1448-09'] }));

    await refreshFeed(services);

    expect(listCachedRegions()).toEqual(['SA', 'MA']);
  });

  it('replaces the cache when the server is behind the cursor', async () => {
    const { services, fetchFeed } = await startWithFetchedFeed();
    fetchFeed.mockImplementation((since) =>
      Promise.resolve(
        createFeedUpdate({
          declarations: since ? [] : SAMPLE_FEED.declarations.slice(0, 1),
          generatedAt: '2027-02-01T00:00:00.000Z',
        }),
      ),
    );

    await refreshFeed(services);

    expect(listCachedRegions()).toEqual(['SA']);
  });

  it('restores a row that was damaged in storage', async () => {
    const { services, fetchFeed } = await startWithFetchedFeed();
    fetchFeed.mockImplementation((since) =>
      Promise.resolve(since ? createFeedUpdate() : SAMPLE_FEED),
    );
    const storedText = await services.storage.getItem('samt.feed');
    await services.storage.setItem('samt.feed', storedText.replace('2027-02-09', 'damaged'));
    await initializeApp(services);
    expect(listCachedRegions()).toEqual(['SA', 'MA']);

    await refreshFeed(services);

    expect(listCachedRegions()).toEqual(['SA', 'EG', 'MA']);
  });

  it.each(['offline', 'error', 'timeout'])(
    'keeps the cache when the server is "%s"',
    async (server) => {
      const services = await startApp({ server, feedAgeDays: 2 });
      const cache = useFeedStore.getState();

      await Promise.all([refreshFeed(services), jest.runAllTimersAsync()]);

      expect(useFeedStore.getState()).toBe(cache);
      expect(useFeedRefreshStore.getState().refreshStatus).toBe('failed');
    },
  );

  it('sends one request for overlapping calls', async () => {
    const { services, fetchFeed } = await startWithFetchedFeed();

    await Promise.all([refreshFeed(services), refreshFeed(services)]);

    expect(fetchFeed).toHaveBeenCalledTimes(1);
  });

  it('sends nothing before Onboarding is complete', async () => {
    const services = await startApp({ server: 'samples', places: undefined });
    const fetchFeed = jest.spyOn(services.feedClient, 'fetchFeed');

    await refreshFeed(services);

    expect(fetchFeed).not.toHaveBeenCalled();
  });
});

describe('a request in flight during the deletion of all data', () => {
  it('writes nothing back', async () => {
    const services = await startApp({ server: 'delayed' });
    const refresh = refreshFeed(services);

    await deleteAllData(services);
    await Promise.all([refresh, jest.runAllTimersAsync()]);
    await waitForWrites();

    expect(listCachedRegions()).toEqual([]);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('is repeated when Onboarding has been completed again', async () => {
    const services = await startApp({ server: 'delayed' });
    const fetchFeed = jest.spyOn(services.feedClient, 'fetchFeed');
    const refresh = refreshFeed(services);

    await deleteAllData(services);
    usePreferencesStore.getState().completeOnboarding();
    await Promise.all([refresh, jest.runAllTimersAsync()]);

    expect(fetchFeed).toHaveBeenCalledTimes(2);
    expect(listCachedRegions()).toEqual(['SA', 'EG', 'MA']);
  });
});

describe('refreshStaleFeed, after a fetch at 18:00', () => {
  it.each([
    ['18:04', 0],
    ['18:05', 1],
    ['09:00', 1],
  ])('sends at %s %i requests', async (time, expectedCount) => {
    const { services, fetchFeed } = await startWithFetchedFeed();
    services.clock.setNow(`2027-02-07T${time}Z`);

    await refreshStaleFeed(services);

    expect(fetchFeed).toHaveBeenCalledTimes(expectedCount);
  });
});
