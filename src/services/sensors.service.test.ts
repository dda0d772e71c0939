import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { SensorSample } from '@/domain/compass/heading';
import { calculateMagneticHeadingDeg } from '@/domain/compass/heading';

import { deviceSensors } from './sensors.service';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const SENSORS = {
  accelerometer: jest.mocked(Accelerometer),
  magnetometer: jest.mocked(Magnetometer),
};

/** Android reports the reaction to gravity, and iOS gravity itself. */
const PLATFORM_SIGN = Platform.OS === 'ios' ? -1 : 1;

/** A phone that points east with its top edge raised by 30°, in 30 µT north and 30 µT down. */
const ACCELERATION = { x: 0, y: 0.5 * PLATFORM_SIGN, z: 0.866 * PLATFORM_SIGN };
const MAGNETIC_FIELD = { x: -30, y: -15, z: -25.98 };

function emitSample(sensorName: keyof typeof SENSORS, sample: SensorSample) {
  SENSORS[sensorName].addListener.mock.lastCall![0]({ ...sample, timestamp: 0 });
}

beforeEach(() => jest.clearAllMocks());

test('converts the platform’s accelerometer sign, so that a tilted phone gives its heading', () => {
  const headingsDeg: (number | null)[] = [];
  deviceSensors.subscribeToCompass(({ magneticField, acceleration }) => {
    headingsDeg.push(calculateMagneticHeadingDeg(magneticField, acceleration));
  });

  emitSample('accelerometer', ACCELERATION);
  emitSample('magnetometer', MAGNETIC_FIELD);

  expect(headingsDeg).toEqual([expect.closeTo(90, 1)]);
});

test.each([
  ['accelerometer', ACCELERATION],
  ['magnetometer', MAGNETIC_FIELD],
] as const)('reports nothing while only the %s has sent samples', (sensorName, sample) => {
  const listener = jest.fn();
  deviceSensors.subscribeToCompass(listener);

  emitSample(sensorName, sample);

  expect(listener).not.toHaveBeenCalled();
});

test('stops both sensors on unsubscribing', () => {
  const remove = jest.fn();
  SENSORS.accelerometer.addListener.mockReturnValueOnce({ remove });
  SENSORS.magnetometer.addListener.mockReturnValueOnce({ remove });
  const unsubscribe = deviceSensors.subscribeToCompass(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});
