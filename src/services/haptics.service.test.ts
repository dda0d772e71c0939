import { notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics.service';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

test('plays the system’s success feedback', () => {
  deviceHaptics.signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('handles the rejection of a phone that has no haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(notificationAsync).mockReturnValueOnce(rejection);

  deviceHaptics.signalSuccess();

  expect(catchSpy).toHaveBeenCalledTimes(1);
});
