import { Linking } from 'react-native';

import { deviceSystemSettings, needsExactAlarmPermission } from './system-settings.service';

beforeEach(() => {
  jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue();
  jest.spyOn(Linking, 'sendIntent').mockReset().mockResolvedValue();
});

it("opens the app's page in the system settings", async () => {
  await deviceSystemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the exact-alarm page', async () => {
  await deviceSystemSettings.openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it("falls back to the app's page when no activity handles the exact-alarm intent", async () => {
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await deviceSystemSettings.openExactAlarmSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', '30', false],
  ['android', '31', true],
  ['ios', '31.0', false],
])('on %s %s, needsExactAlarmPermission is %s', (platform, osVersion, expected) => {
  expect(needsExactAlarmPermission({ platform, osVersion })).toBe(expected);
});
