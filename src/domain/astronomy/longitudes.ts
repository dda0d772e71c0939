/** Apparent geocentric ecliptic longitudes of the Sun and the Moon, and when they reach a value. */
import { MS_PER_DAY } from '../time/units';
import { normalizeSignedDegrees } from './angles';
import type { Truncation } from './ephemeris';
import { computeEarthState, computeMoonVector, computeSunVector } from './ephemeris';
import { precessToJ2000 } from './precession';
import { findZeroNearMs } from './search';
import { toCenturiesTt } from './time-scales';
import type { Vector3 } from './vector';
import { getLongitudeDeg } from './vector';

export type Luminary = 'sun' | 'moon';

/** One turn in a sidereal year and in a sidereal month. */
const MEAN_MOTION_DEG_PER_MS: Record<Luminary, number> = {
  sun: 360 / (365.256363 * MS_PER_DAY),
  moon: 360 / (27.32166155 * MS_PER_DAY),
};

/** Latitude and distance affect a longitude only through precession and aberration: under 0.1″. */
const LONGITUDE_ONLY: Truncation = { longitudeArcsec: 0, latitudeArcsec: 100, distanceKm: 100_000 };

function computeLongitudeVector(body: Luminary, centuriesTt: number): Vector3 {
  return body === 'moon'
    ? computeMoonVector(centuriesTt, LONGITUDE_ONLY)
    : computeSunVector(computeEarthState(centuriesTt, LONGITUDE_ONLY));
}

/** Returns the Moon's longitude minus the Sun's, in [−180, 180). */
export function computeSignedElongationDeg(instantMs: number, deltaTSeconds?: number): number {
  const centuriesTt = toCenturiesTt(instantMs, deltaTSeconds);
  return normalizeSignedDegrees(
    getLongitudeDeg(computeLongitudeVector('moon', centuriesTt)) -
      getLongitudeDeg(computeLongitudeVector('sun', centuriesTt)),
  );
}

/** Returns the longitude in the mean ecliptic and equinox of J2000, which is fixed to the stars. */
export function computeLongitudeJ2000Deg(
  body: Luminary,
  instantMs: number,
  deltaTSeconds?: number,
): number {
  const centuriesTt = toCenturiesTt(instantMs, deltaTSeconds);
  return getLongitudeDeg(precessToJ2000(computeLongitudeVector(body, centuriesTt), centuriesTt));
}

/** Returns the crossing of `longitudeJ2000Deg` that is nearest in longitude to `estimateMs`. */
export function findNearestLongitudeCrossingMs(
  body: Luminary,
  longitudeJ2000Deg: number,
  estimateMs: number,
  deltaTSeconds?: number,
): number {
  const getOffsetDeg = (instantMs: number) =>
    normalizeSignedDegrees(
      computeLongitudeJ2000Deg(body, instantMs, deltaTSeconds) - longitudeJ2000Deg,
    );
  return findZeroNearMs(getOffsetDeg, estimateMs, MEAN_MOTION_DEG_PER_MS[body]);
}
