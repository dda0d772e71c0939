import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClients } from './api/api-clients';
import { getDeviceAppInfo } from './app-info.service';
import { deviceAppState } from './app-state.service';
import { deviceClock } from './clock.service';
import { deviceDirection } from './direction.service';
import { deviceHaptics } from './haptics.service';
import { deviceLocation } from './location.service';
import { createDeviceMonitoring } from './monitoring.service';
import { createDeviceNotifications } from './notifications.service';
import { deviceSensors } from './sensors.service';
import type { Services } from './services';
import { deviceSystemLocale } from './system-locale.service';
import { deviceSystemSettings } from './system-settings.service';

export function createDeviceServices({ apiUrl }: { apiUrl: string | undefined }): Services {
  return {
    ...createApiClients(apiUrl),
    appInfo: getDeviceAppInfo(),
    appState: deviceAppState,
    clock: deviceClock,
    direction: deviceDirection,
    haptics: deviceHaptics,
    location: deviceLocation,
    monitoring: createDeviceMonitoring(),
    notifications: createDeviceNotifications(),
    sensors: deviceSensors,
    storage: AsyncStorage,
    systemLocale: deviceSystemLocale,
    systemSettings: deviceSystemSettings,
  };
}
