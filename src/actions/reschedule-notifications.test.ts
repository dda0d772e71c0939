import {
  resetNotificationStatus,
  useNotificationStatusStore,
} from '@/stores/notification-status.store';
import { usePlacesStore } from '@/stores/places.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { startApp } from '../../tests/start-app';
import { suspendCall } from '../../tests/suspend-call';
import { changeLanguage } from './language';
import { rescheduleNotifications } from './reschedule-notifications';

const ALL_PRAYERS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];
const FAJR_MS = Date.parse('2027-02-20T05:05+03:00');

/** Starts in Riyadh before dawn on 2027-02-20, with the schedule built. */
async function startScheduledApp(overrides = {}) {
  resetNotificationStatus();
  const services = await startApp({
    places: ['riyadh', 'casablanca'],
    now: '2027-02-20T03:00+03:00',
    notify: ['fajr'],
    ...overrides,
  });
  await rescheduleNotifications(services);
  return services;
}

function activateCasablanca() {
  const { places, activatePlace } = usePlacesStore.getState();
  activatePlace(places[1].id);
}

const getPendingRequests = (services) => services.notifications.getPendingRequests();
const countRequests = (services, placeName) =>
  getPendingRequests(services).filter(({ body }) => body.includes(placeName)).length;
const hasSchedulingFailed = () => useNotificationStatusStore.getState().hasSchedulingFailed;

beforeEach(() => jest.useFakeTimers());

describe('schedule', () => {
  it('holds seven triggers and one reminder for one prayer', async () => {
    const services = await startScheduledApp({ notify: ['dhuhr'] });

    expect(getPendingRequests(services).map(({ title }) => title)).toEqual([
      ...Array(7).fill(expect.stringMatching(/^Dhuhr/)),
      'Open Samt to keep your notifications',
    ]);
  });

  it('triggers at the displayed minute and names the place', async () => {
    const services = await startScheduledApp();

    expect(getPendingRequests(services)[0]).toMatchObject({
      instantMs: FAJR_MS,
      title: 'Fajr – 05:05',
      body: 'It is time to pray in Riyadh.',
    });
  });

  it('does not call sunrise a time to pray', async () => {
    const services = await startScheduledApp({ notify: ['sunrise'] });

    expect(getPendingRequests(services)[0].body).toBe('It is sunrise in Riyadh.');
  });

  it('moves the trigger with a minute offset', async () => {
    const services = await startScheduledApp();

    usePrayerSettingsStore.getState().setOffset('fajr', 3);
    await rescheduleNotifications(services);

    expect(getPendingRequests(services)[0]).toMatchObject({
      instantMs: Date.parse('2027-02-20T05:08+03:00'),
      title: 'Fajr – 05:08',
    });
  });

  it('follows the interface language', async () => {
    const services = await startScheduledApp();

    await changeLanguage(services, 'ar');
    await rescheduleNotifications(services);

    expect(getPendingRequests(services)[0].title).toBe('الفجر – ٠٥:٠٥');
    expect(services.notifications.getChannelName()).toBe('مواقيت الصلاة');
  });

  it('keeps no trigger of the previous place', async () => {
    const services = await startScheduledApp({ notify: ALL_PRAYERS });

    activateCasablanca();
    await rescheduleNotifications(services);

    expect(countRequests(services, 'Casablanca')).toBe(42);
    expect(getPendingRequests(services)).toHaveLength(43);
  });

  it('is emptied when the last place is deleted', async () => {
    const services = await startScheduledApp({ places: ['riyadh'] });
    const { places, removePlace } = usePlacesStore.getState();

    removePlace(places[0].id);
    await rescheduleNotifications(services);

    expect(getPendingRequests(services)).toEqual([]);
  });

  it('is rebuilt after the system lost it, without duplicates on a second run', async () => {
    const services = await startScheduledApp();
    const expectedRequests = getPendingRequests(services);

    await services.notifications.removeAllNotifications();
    await rescheduleNotifications(services);
    await rescheduleNotifications(services);

    expect(getPendingRequests(services)).toEqual(expectedRequests);
  });

  it('submits pending entries again, so that Android sets them as exact alarms', async () => {
    const services = await startScheduledApp();
    const scheduleSpy = jest.spyOn(services.notifications, 'scheduleNotification');

    await rescheduleNotifications(services);

    expect(scheduleSpy).toHaveBeenCalledTimes(8);
  });

  it('submits only future triggers after 40 days without a run', async () => {
    const services = await startScheduledApp();
    const scheduleSpy = jest.spyOn(services.notifications, 'scheduleNotification');

    services.clock.setNow('2027-04-01T12:00+03:00');
    await rescheduleNotifications(services);

    const submittedRequests = scheduleSpy.mock.calls.flat();
    expect(
      submittedRequests.filter(({ instantMs }) => instantMs > services.clock.getNowMs()),
    ).toHaveLength(8);
    expect(getPendingRequests(services)).toEqual(submittedRequests);
    expect(submittedRequests).toHaveLength(8);
  });
});

describe('a run at the time of a prayer', () => {
  /** Runs at `offsetMs` from Fajr, and returns the triggers submitted for that Fajr. */
  async function rescheduleAtOffset(services, offsetMs) {
    const scheduleSpy = jest.spyOn(services.notifications, 'scheduleNotification').mockClear();
    services.clock.setNow(new Date(FAJR_MS + offsetMs).toISOString());
    await rescheduleNotifications(services);
    return scheduleSpy.mock.calls
      .map(([request]) => request.instantMs)
      .filter((instantMs) => instantMs < FAJR_MS + 60_000);
  }

  const deliverFajr = (services) => services.notifications.deliverDueRequests(FAJR_MS + 59_000);

  it.each([-4000, -1, 0, 2000])(
    'neither cancels nor resubmits its pending entry at %d ms',
    async (offsetMs) => {
      const services = await startScheduledApp();

      expect(await rescheduleAtOffset(services, offsetMs)).toEqual([]);
      expect(deliverFajr(services)).toHaveLength(1);
    },
  );

  it('does not repeat an entry that was just delivered', async () => {
    const services = await startScheduledApp();
    deliverFajr(services);

    expect(await rescheduleAtOffset(services, 0)).toEqual([]);
  });

  it('does not repeat an entry delivered while the schedule is being listed', async () => {
    const services = await startScheduledApp();
    services.clock.setNow('2027-02-20T05:04:59+03:00');
    const suspension = suspendCall(services.notifications, 'listPendingIds');
    const run = rescheduleNotifications(services);
    const resumeCall = await suspension;

    jest.advanceTimersByTime(1000);
    deliverFajr(services);
    resumeCall();
    await run;

    expect(deliverFajr(services)).toEqual([]);
  });

  it('delivers, once, a prayer turned on a second before its time', async () => {
    const services = await startScheduledApp({ notify: [] });
    usePrayerSettingsStore.getState().setNotification('fajr', true);

    await rescheduleAtOffset(services, -1000);
    await rescheduleAtOffset(services, 1000);

    expect(deliverFajr(services)).toMatchObject([{ title: 'Fajr – 05:05' }]);
  });

  it('cancels a prayer turned off a second before its time', async () => {
    const services = await startScheduledApp();
    usePrayerSettingsStore.getState().setNotification('fajr', false);

    await rescheduleAtOffset(services, -1000);

    expect(getPendingRequests(services)).toEqual([]);
  });
});

describe('concurrency', () => {
  it('leaves no duplicate or stale entry when the place changes during a run', async () => {
    const services = await startScheduledApp({ notify: ALL_PRAYERS });
    const suspension = suspendCall(services.notifications, 'scheduleNotification', 10);
    const firstRun = rescheduleNotifications(services);
    const resumeCall = await suspension;

    activateCasablanca();
    const secondRun = rescheduleNotifications(services);
    await jest.advanceTimersByTimeAsync(0);
    resumeCall();
    await Promise.all([firstRun, secondRun]);

    expect(countRequests(services, 'Casablanca')).toBe(42);
    expect(getPendingRequests(services)).toHaveLength(43);
  });

  it('coalesces a burst of calls into one run', async () => {
    const services = await startScheduledApp();
    const listSpy = jest.spyOn(services.notifications, 'listPendingIds');

    await Promise.all([1, 2, 3].map(() => rescheduleNotifications(services)));

    expect(listSpy).toHaveBeenCalledTimes(1);
  });

  it.each([1, 20, 43])(
    'leaves a full schedule when the run is interrupted at entry %d',
    async (callNumber) => {
      const services = await startScheduledApp({ notify: ALL_PRAYERS });
      const suspension = suspendCall(services.notifications, 'scheduleNotification', callNumber);

      activateCasablanca();
      const run = rescheduleNotifications(services);
      const resumeCall = await suspension;
      const interruptedRequests = getPendingRequests(services);
      resumeCall();
      await run;

      expect(interruptedRequests).toHaveLength(43);
    },
  );
});

describe('failure', () => {
  it('schedules the other entries when one is rejected', async () => {
    const services = await startScheduledApp();
    jest
      .spyOn(services.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Rejected'));

    activateCasablanca();
    await rescheduleNotifications(services);

    expect(countRequests(services, 'Casablanca')).toBe(6);
    expect(countRequests(services, 'Riyadh')).toBe(0);
  });

  it.each([
    'getPermission',
    'registerChannel',
    'listPendingIds',
    'scheduleNotification',
    'cancelNotification',
  ])('is reported when %s rejects', async (methodName) => {
    const services = await startScheduledApp();
    jest.spyOn(services.notifications, methodName).mockRejectedValueOnce(new Error('Rejected'));

    activateCasablanca();
    await rescheduleNotifications(services);

    expect(hasSchedulingFailed()).toBe(true);
  });

  it('is cleared by the next successful run', async () => {
    const services = await startScheduledApp();
    jest
      .spyOn(services.notifications, 'listPendingIds')
      .mockRejectedValueOnce(new Error('Rejected'));

    await rescheduleNotifications(services);
    await rescheduleNotifications(services);

    expect(hasSchedulingFailed()).toBe(false);
  });
});
