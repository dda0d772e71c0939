import { Linking } from 'react-native';

import type { AppInfo } from './app-info.service';

export interface SystemSettingsService {
  openAppSettings: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" page, or the app's own page on a phone without it. */
  openExactAlarmSettings: () => Promise<void>;
}

const EXACT_ALARM_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const ANDROID_12_API_LEVEL = 31;

/** From Android 12, alarms are inexact without a permission that expo-notifications cannot read. */
export function needsExactAlarmPermission({ platform, osVersion }: AppInfo): boolean {
  return platform === 'android' && Number(osVersion) >= ANDROID_12_API_LEVEL;
}

export const deviceSystemSettings: SystemSettingsService = {
  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings: () =>
    Linking.sendIntent(EXACT_ALARM_INTENT).catch(() => Linking.openSettings()),
};
