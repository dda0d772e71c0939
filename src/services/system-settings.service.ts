import { Linking } from 'react-native';

export interface SystemSettingsService {
  openAppSettings: () => Promise<void>;
}

export const deviceSystemSettings: SystemSettingsService = {
  openAppSettings: () => Linking.openSettings(),
};
