import { DEFAULT_PRAYER_SETTINGS } from '@/domain/prayer/prayer-settings';
import { getFormatter } from '@/i18n/i18n';
import { useDeletionStatusStore } from '@/stores/deletion-status.store';
import { useFavoritesStore } from '@/stores/favorites.store';
import { useFeedStore } from '@/stores/feed.store';
import { waitForWrites } from '@/stores/persistence/validating-storage';
import { usePlacesStore } from '@/stores/places.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { startApp } from '../../tests/start-app';
import { suspendCall } from '../../tests/suspend-call';
import { deleteAllData } from './delete-all-data';
import { changeLanguage } from './language';
import { togglePrayerNotification } from './notification-toggles';
import { rescheduleNotifications } from './reschedule-notifications';

async function startAppWithData(overrides = {}) {
  const services = await startApp({
    notify: ['fajr'],
    feedAgeDays: 1,
    redMode: true,
    diagnostics: true,
    ...overrides,
  });
  await rescheduleNotifications(services);
  return services;
}

async function listStoredKeys(services) {
  await waitForWrites();
  return services.storage.getAllKeys();
}

it('removes every stored key, including one that no store owns', async () => {
  const services = await startAppWithData();
  await services.storage.setItem('samt.directionReload', 'rtl');

  await deleteAllData(services);

  expect(await listStoredKeys(services)).toEqual([]);
});

it('resets the state in memory', async () => {
  const services = await startAppWithData();
  useFavoritesStore
    .getState()
    .addFavorite({ objectId: 'planet-mars', objectKind: 'planet', addedAt: new Date(0) });
  useSkyMapStore.getState().setFixedInstant(0);

  await deleteAllData(services);

  expect(usePlacesStore.getState().places).toEqual([]);
  expect(useFavoritesStore.getState().favorites).toEqual([]);
  expect(useFeedStore.getState()).toMatchObject({ declarations: [], lastFeedFetch: null });
  expect(usePrayerSettingsStore.getState().settings).toEqual(DEFAULT_PRAYER_SETTINGS);
  expect(usePreferencesStore.getState()).toMatchObject({
    onboarded: false,
    redMode: false,
    diagnostics: false,
  });
  expect(useSkyMapStore.getState().fixedInstantMs).toBeNull();
});

it("returns to the system's language", async () => {
  const services = await startAppWithData();
  await changeLanguage(services, 'fr');

  await deleteAllData(services);

  expect(getFormatter().locale.language).toBe('en');
});

it('leaves no notification from a reschedule in flight', async () => {
  const services = await startAppWithData();
  const suspension = suspendCall(services.notifications, 'scheduleNotification', 3);
  const run = rescheduleNotifications(services);
  const resumeCall = await suspension;

  const deletion = deleteAllData(services);
  await waitForWrites();
  resumeCall();
  await Promise.all([run, deletion]);

  expect(services.notifications.getPendingRequests()).toEqual([]);
});

it('lets no permission request in flight write anything back', async () => {
  const services = await startAppWithData({ notificationPermission: 'willGrant' });
  const suspension = suspendCall(services.notifications, 'requestPermission');
  const toggle = togglePrayerNotification(services, 'isha');
  const resumeCall = await suspension;

  await deleteAllData(services);
  resumeCall();
  await toggle;

  expect(await listStoredKeys(services)).toEqual([]);
});

it('still cancels the notifications when a key cannot be removed', async () => {
  const services = await startAppWithData();
  jest.spyOn(services.storage, 'removeItem').mockRejectedValueOnce(new Error('Rejected'));

  await deleteAllData(services);

  expect(services.notifications.getPendingRequests()).toEqual([]);
});

it.each([
  ['storage', 'removeItem'],
  ['notifications', 'removeAllNotifications'],
])('reports a failure when %s.%s rejects', async (serviceName, methodName) => {
  const services = await startAppWithData();
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('Rejected'));

  await deleteAllData(services);

  expect(useDeletionStatusStore.getState().hasDeletionFailed).toBe(true);
});
