import { ARCMIN_PER_DEGREE, RADIANS_PER_DEGREE } from './angles';

/** The conventional refraction at the horizon, which defines rising and setting. */
export const HORIZON_REFRACTION_DEG = 34 / ARCMIN_PER_DEGREE;

/** The formula diverges below the horizon, so refraction is held constant under this altitude. */
const MIN_ALTITUDE_DEG = -1;

/**
 * Returns the apparent altitude at 1010 hPa and 10 °C, by Sæmundsson's formula (Meeus,
 * Astronomical Algorithms, chapter 16).
 */
export function applyRefraction(airlessAltitudeDeg: number): number {
  const altitudeDeg = Math.max(airlessAltitudeDeg, MIN_ALTITUDE_DEG);
  const refractionArcmin =
    1.02 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RADIANS_PER_DEGREE);
  return airlessAltitudeDeg + Math.max(0, refractionArcmin) / ARCMIN_PER_DEGREE;
}
