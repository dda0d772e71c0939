import '../global.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device-services';

import { createPreviewServices, Preview } from './Preview';

const SERVER_PORT = 4000;

/** The server runs on the machine that serves the bundle, so a phone reaches it at Metro's host. */
function getApiUrl(metroHost: string): string {
  return `http://${metroHost.replace(/:\d+$/, '')}:${SERVER_PORT}`;
}

if (Platform.OS === 'web') {
  const servicesPromise = createPreviewServices(getApiUrl(location.host));
  registerRootComponent(() => <Preview servicesPromise={servicesPromise} />);
} else {
  const services = createDeviceServices({
    apiUrl: getApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
  });
  registerRootComponent(() => <App services={services} />);
}
