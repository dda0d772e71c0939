import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './notifications.service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

it('shows notifications in the foreground, with sound', async () => {
  createDeviceNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('creates a high-importance channel on Android only', async () => {
  await createDeviceNotifications().registerChannel('Prayer times');

  const expectedCall = [
    'prayer-times',
    expect.objectContaining({ name: 'Prayer times', importance: 6 }),
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [expectedCall] : [],
  );
});

describe('permission', () => {
  it.each([
    ['a grant', 'granted', GRANTED_RESPONSE],
    [
      'a new install on iOS',
      'undetermined',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    [
      'a new install on Android 13',
      'undetermined',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    [
      'a grant with notifications disabled',
      'denied',
      { status: 'denied', granted: true, canAskAgain: true },
    ],
  ])('reads %s as %s', async (_description, expected, response) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await createDeviceNotifications().getPermission()).toBe(expected);
  });

  it('reads a blocked channel as denied on Android only', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(GRANTED_RESPONSE);
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

    expect(await createDeviceNotifications().getPermission()).toBe(
      isAndroid ? 'denied' : 'granted',
    );
  });

  it("returns the prompt's result", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce(GRANTED_RESPONSE);

    expect(await createDeviceNotifications().requestPermission()).toBe('granted');
  });
});

describe('schedule', () => {
  it('submits an absolute instant under the given identifier', async () => {
    await createDeviceNotifications().scheduleNotification({
      id: 'a',
      instantMs: 1_800_000_000_000,
      title: 'Fajr',
      body: 'Riyadh',
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: 'Fajr', body: 'Riyadh', sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'prayer-times' },
    });
  });

  it('lists the pending identifiers', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: 'a' },
      { identifier: 'b' },
    ]);

    expect(await createDeviceNotifications().listPendingIds()).toEqual(['a', 'b']);
  });

  it('cancels by identifier', async () => {
    await createDeviceNotifications().cancelNotification('a');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  });

  it('removes both pending and delivered notifications', async () => {
    await createDeviceNotifications().removeAllNotifications();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
