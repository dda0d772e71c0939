import {
  eclipticToEquatorialJ2000,
  type HorizontalCoordinates,
} from '@/domain/astronomy/coordinates';
import { computeBodyVector } from '@/domain/astronomy/ephemeris';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition, type SkyTarget } from '@/domain/astronomy/positions';
import { precessToJ2000 } from '@/domain/astronomy/precession';
import { HORIZON_REFRACTION_DEG } from '@/domain/astronomy/refraction';
import { computeHorizonMatrix } from '@/domain/astronomy/sky-snapshot';
import { toCenturiesTt } from '@/domain/astronomy/time-scales';
import {
  normalizeVector,
  toUnitVector,
  transformVector,
  type Vector3,
} from '@/domain/astronomy/vector';
import { getMansion } from '@/domain/mansions/load-mansions';

import { getConstellation } from './load-constellations';
import { isLuminary, type SkyObject } from './sky-object';
import { getStarByHip } from './stars';

/** The mean for both the Sun and the Moon. */
const SEMIDIAMETER_DEG = 16 / 60;

/** A mansion stands at the centroid of its marker stars, a constellation at its figure's centre. */
export function getSkyTarget(object: SkyObject): SkyTarget {
  switch (object.kind) {
    case 'star':
      return getStarByHip(object.hip);
    case 'planet':
      return object.body;
    case 'constellation':
      return getConstellation(object.constellationId).center;
    case 'mansion':
      return getMansion(object.index).centroid;
  }
}

/** Returns the geocentric unit vector in the J2000 equatorial frame, that of the star catalogue. */
export function calculateDirectionJ2000(target: SkyTarget, instantMs: number): Vector3 {
  if (typeof target !== 'string')
    return toUnitVector(target.rightAscensionDeg, target.declinationDeg);
  const centuriesTt = toCenturiesTt(instantMs);
  const ecliptic = precessToJ2000(computeBodyVector(target, centuriesTt), centuriesTt);
  return normalizeVector(eclipticToEquatorialJ2000(ecliptic));
}

export function calculateObjectPosition(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): HorizontalCoordinates {
  const { altitudeDeg, azimuthDeg } = computePosition(getSkyTarget(object), instantMs, observer);
  return { altitudeDeg, azimuthDeg };
}

/**
 * `altitudeDeg` is the airless altitude of the centre. The Sun and the Moon, which can be seen on
 * the horizon, are up from their rise to their set: while refraction shows their upper limb.
 */
export function isAboveHorizon(object: SkyObject, altitudeDeg: number): boolean {
  return altitudeDeg > (isLuminary(object) ? -(HORIZON_REFRACTION_DEG + SEMIDIAMETER_DEG) : 0);
}

/** Returns a test of whether an object is above the horizon. Fixed objects share one rotation. */
export function createIsUpPredicate(
  instantMs: number,
  observer: Observer,
): (object: SkyObject) => boolean {
  const horizonMatrix = computeHorizonMatrix(instantMs, observer);
  return (object) => {
    const target = getSkyTarget(object);
    if (typeof target === 'string')
      return isAboveHorizon(object, computePosition(target, instantMs, observer).altitudeDeg);
    const direction = toUnitVector(target.rightAscensionDeg, target.declinationDeg);
    return transformVector(horizonMatrix, direction).z > 0;
  };
}
