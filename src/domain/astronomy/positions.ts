import type { BodyId } from './bodies';
import type { EquatorialCoordinates, HorizontalCoordinates } from './coordinates';
import { toEquatorialCoordinates, toHorizontalCoordinates } from './coordinates';
import { computeEarthOrientation, toTrueEcliptic, toTrueEquatorial } from './earth-orientation';
import { computeBodyVector } from './ephemeris';
import { createHorizonFrame, rotateToHorizon, toTopocentric } from './horizon-frame';
import type { Observer } from './observer';
import type { FixedTarget } from './stars';
import { computeStarVector } from './stars';
import type { Vector3 } from './vector';
import { getLatitudeDeg, getLongitudeDeg } from './vector';

export type SkyTarget = BodyId | FixedTarget;

/**
 * Equatorial and ecliptic coordinates are geocentric and refer to the true equinox of date.
 * Horizontal coordinates are topocentric and airless.
 */
export interface ApparentPosition extends EquatorialCoordinates, HorizontalCoordinates {
  eclipticLongitudeDeg: number;
  eclipticLatitudeDeg: number;
}

/** Returns the apparent geocentric vector in au, in the mean ecliptic and equinox of date. */
export function computeTargetVector(target: SkyTarget, centuriesTt: number): Vector3 {
  return typeof target === 'string'
    ? computeBodyVector(target, centuriesTt)
    : computeStarVector(target, centuriesTt);
}

export function computePosition(
  target: SkyTarget,
  instantMs: number,
  observer: Observer,
  deltaTSeconds?: number,
): ApparentPosition {
  const orientation = computeEarthOrientation(instantMs, deltaTSeconds);
  const frame = createHorizonFrame(observer);
  const meanEcliptic = computeTargetVector(target, orientation.centuriesTt);
  const ecliptic = toTrueEcliptic(meanEcliptic, orientation);
  const equatorial = toTrueEquatorial(meanEcliptic, orientation);
  const geocentric = rotateToHorizon(equatorial, orientation.siderealTimeRad, frame);
  return {
    eclipticLongitudeDeg: getLongitudeDeg(ecliptic),
    eclipticLatitudeDeg: getLatitudeDeg(ecliptic),
    ...toEquatorialCoordinates(equatorial),
    ...toHorizontalCoordinates(toTopocentric(geocentric, frame)),
  };
}
