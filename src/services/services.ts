import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { ApiClients } from './api/api-clients';
import type { AppInfo } from './app-info.service';
import type { AppStateService } from './app-state.service';
import type { ClockService } from './clock.service';
import type { DirectionService } from './direction.service';
import type { HapticsService } from './haptics.service';
import type { LocationService } from './location.service';
import type { MonitoringService } from './monitoring.service';
import type { NotificationsService } from './notifications.service';
import type { SensorsService } from './sensors.service';
import type { SystemLocaleService } from './system-locale.service';
import type { SystemSettingsService } from './system-settings.service';

/** Everything outside the app's own code: the phone and the server. An entry point supplies it. */
export interface Services extends ApiClients {
  appInfo: AppInfo;
  appState: AppStateService;
  clock: ClockService;
  direction: DirectionService;
  haptics: HapticsService;
  location: LocationService;
  monitoring: MonitoringService;
  notifications: NotificationsService;
  sensors: SensorsService;
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;
  systemLocale: SystemLocaleService;
  systemSettings: SystemSettingsService;
}
