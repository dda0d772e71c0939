import { MINUTES_PER_DAY, MS_PER_DAY } from '../time/units';
import { DEGREES_PER_RADIAN, normalizeSignedDegrees } from './angles';
import { EARTH_RADIUS_KM, KM_PER_AU } from './bodies';
import { toEquatorialCoordinates } from './coordinates';
import { computeEarthOrientation, toTrueEquatorial } from './earth-orientation';
import { computeBodyVector } from './ephemeris';

/** Geocentric and apparent. */
export interface SolarCoordinates {
  declinationDeg: number;
  /** Apparent minus mean solar time: positive when the Sun transits before mean noon. */
  equationOfTimeMinutes: number;
}

/** The horizontal parallax at 1 au. */
export const SUN_PARALLAX_DEG = (EARTH_RADIUS_KM / KM_PER_AU) * DEGREES_PER_RADIAN;

export function computeSolarCoordinates(
  instantMs: number,
  deltaTSeconds?: number,
): SolarCoordinates {
  const orientation = computeEarthOrientation(instantMs, deltaTSeconds);
  const equatorial = toTrueEquatorial(
    computeBodyVector('sun', orientation.centuriesTt),
    orientation,
  );
  const { rightAscensionDeg, declinationDeg } = toEquatorialCoordinates(equatorial);
  const hourAngleDeg = orientation.siderealTimeRad * DEGREES_PER_RADIAN - rightAscensionDeg;
  const meanHourAngleDeg = (instantMs / MS_PER_DAY) * 360 - 180;
  const equationOfTimeDeg = normalizeSignedDegrees(hourAngleDeg - meanHourAngleDeg);
  return { declinationDeg, equationOfTimeMinutes: (equationOfTimeDeg / 360) * MINUTES_PER_DAY };
}
