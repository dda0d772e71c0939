import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { SensorSample } from '@/domain/compass/heading';
import { convertIosAcceleration } from '@/domain/compass/heading';

export interface CompassSample {
  /** In microtesla. */
  magneticField: SensorSample;
  /** In g, with z = +1 when the phone lies face up. */
  acceleration: SensorSample;
}

export interface SensorsService {
  /** Returns the function that unsubscribes. Without a magnetometer, `listener` is never called. */
  subscribeToCompass: (listener: (sample: CompassSample) => void) => () => void;
}

export const deviceSensors: SensorsService = {
  subscribeToCompass: (listener) => {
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
