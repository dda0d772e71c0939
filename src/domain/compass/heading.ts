import { DEGREES_PER_RADIAN, normalizeDegrees } from '../astronomy/angles';
import type { Vector3 } from '../astronomy/vector';
import {
  computeCrossProduct,
  computeDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
} from '../astronomy/vector';

/** A vector in the phone's axes: x to the right, y to the top edge, z out of the screen. */
export type SensorSample = Vector3;

/** The Earth's surface field is 22 to 67 µT; the margin covers sensor error. */
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;

/** A weaker horizontal component is below the noise of a phone's magnetometer. */
const MIN_HORIZONTAL_FIELD_MICROTESLA = 0.5;

/** Tilts of the screen from level between which the forward axis moves from top edge to back. */
const FLAT_MAX_TILT_DEG = 50;
const UPRIGHT_MIN_TILT_DEG = 80;

/**
 * Returns the axis that points where the user faces: the top edge of a flat phone, the back of an
 * upright one and the bottom edge of one held overhead. No single axis serves every posture,
 * because an axis has no azimuth while it is vertical.
 */
function calculateForwardAxis(up: Vector3): Vector3 {
  const tiltDeg = Math.atan2(Math.hypot(up.x, up.y), Math.abs(up.z)) * DEGREES_PER_RADIAN;
  const tiltFraction = (tiltDeg - FLAT_MAX_TILT_DEG) / (UPRIGHT_MIN_TILT_DEG - FLAT_MAX_TILT_DEG);
  const uprightWeight = Math.min(1, Math.max(0, tiltFraction));
  return { x: 0, y: Math.sign(up.z) * (1 - uprightWeight), z: -uprightWeight };
}

/** iOS reports gravity (z = −1 face up); Android and this module use its opposite (z = +1). */
export function convertIosAcceleration(sample: SensorSample): SensorSample {
  return scaleVector(sample, -1);
}

/**
 * Returns the tilt-compensated heading in [0, 360), clockwise from magnetic north, or null when
 * the samples define no direction. East and north come from the TRIAD method (Black, "A Passive
 * System for Determining the Attitude of a Satellite", AIAA Journal 2, 1964).
 *
 * @param magneticField In µT.
 * @param acceleration In any unit, with Android's sign.
 */
export function calculateMagneticHeadingDeg(
  magneticField: SensorSample,
  acceleration: SensorSample,
): number | null {
  if (getLength(acceleration) === 0) return null;

  const up = normalizeVector(acceleration);
  const east = computeCrossProduct(magneticField, up);
  const hasHorizontalField = getLength(east) >= MIN_HORIZONTAL_FIELD_MICROTESLA;
  if (!hasHorizontalField) return null;

  const north = computeCrossProduct(up, east);
  const forward = calculateForwardAxis(up);
  const headingRad = Math.atan2(
    computeDotProduct(forward, east),
    computeDotProduct(forward, north),
  );
  return normalizeDegrees(headingRad * DEGREES_PER_RADIAN);
}

/** False for a strength, in µT, that indicates interference or an uncalibrated sensor. */
export function isFieldPlausible(magneticField: SensorSample): boolean {
  const strengthMicrotesla = getLength(magneticField);
  return strengthMicrotesla >= MIN_FIELD_MICROTESLA && strengthMicrotesla <= MAX_FIELD_MICROTESLA;
}
