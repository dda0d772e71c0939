import type { SensorSample } from './heading';
import { calculateMagneticHeadingDeg, isFieldPlausible } from './heading';
import { smoothHeadingDeg } from './heading-filter';

export interface CompassSample {
  /** In microtesla. */
  magneticField: SensorSample;
  /** In g, with z = +1 when the phone lies face up. */
  acceleration: SensorSample;
}

export interface CompassReading {
  instantMs: number;
  /** Smoothed and unwrapped. Null until a sample defines a direction. */
  magneticHeadingDeg: number | null;
  isAccuracyLow: boolean;
  /** How much longer the field must stay plausible before `isAccuracyLow` clears. */
  remainingRecoveryMs: number;
}

/** Stops the calibration prompt from flickering while the field strength is near a limit. */
const ACCURACY_RECOVERY_MS = 1500;

/** Folds `sample`, taken at `instantMs`, into `previous`, which is null for the first sample. */
export function updateCompassReading(
  previous: CompassReading | null,
  { magneticField, acceleration }: CompassSample,
  instantMs: number,
): CompassReading {
  const elapsedMs = previous ? Math.max(0, instantMs - previous.instantMs) : 0;
  const previousDeg = previous?.magneticHeadingDeg ?? null;
  const sampleDeg = calculateMagneticHeadingDeg(magneticField, acceleration);
  const remainingRecoveryMs = isFieldPlausible(magneticField)
    ? Math.max(0, (previous?.remainingRecoveryMs ?? 0) - elapsedMs)
    : ACCURACY_RECOVERY_MS;

  return {
    instantMs,
    magneticHeadingDeg:
      sampleDeg === null ? previousDeg : smoothHeadingDeg(previousDeg, sampleDeg, elapsedMs),
    isAccuracyLow: remainingRecoveryMs > 0,
    remainingRecoveryMs,
  };
}
