import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface AppInfo {
  appVersion: string;
  platform: 'ios' | 'android';
  /** The system version on iOS, and the API level on Android. */
  osVersion: string;
}

export function getDeviceAppInfo(): AppInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: String(Platform.Version),
  };
}
