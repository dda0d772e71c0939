import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { CompassSample } from '@/domain/compass/compass-reading';
import type { SensorSample } from '@/domain/compass/heading';
import { convertIosAcceleration } from '@/domain/compass/heading';

export interface SensorsService {
  /** Returns the function that unsubscribes. Without a magnetometer, `listener` is never called. */
  subscribeToCompass: (listener: (sample: CompassSample) => void) => () => void;
}

const SAMPLE_INTERVAL_MS = 50;

export const deviceSensors: SensorsService = {
  subscribeToCompass: (listener) => {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);

    let acceleration: SensorSample | null = null;
    const subscriptions = [
      Accelerometer.addListener((sample) => {
        acceleration = Platform.OS === 'ios' ? convertIosAcceleration(sample) : sample;
      }),
      Magnetometer.addListener((magneticField) => {
        if (acceleration) listener({ magneticField, acceleration });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
