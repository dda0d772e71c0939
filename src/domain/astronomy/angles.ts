export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const ARCMIN_PER_DEGREE = 60;
export const ARCSEC_PER_DEGREE = 3600;
export const RADIANS_PER_ARCSEC = RADIANS_PER_DEGREE / ARCSEC_PER_DEGREE;

/** Reduces an angle to [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Reduces an angle to [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  'worklet';
  return angleDeg - 360 * Math.floor(angleDeg / 360 + 0.5);
}
