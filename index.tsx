import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device-services';

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
