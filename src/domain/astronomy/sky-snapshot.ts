import type { BodyAppearance } from './appearance';
import { deriveAppearance } from './appearance';
import type { BodyId } from './bodies';
import { BODY_IDS } from './bodies';
import { equatorialToEclipticJ2000 } from './coordinates';
import type { EarthOrientation } from './earth-orientation';
import { computeEarthOrientation, toTrueEquatorial } from './earth-orientation';
import { computeBodyVector, computeEarthState, computeSunVector } from './ephemeris';
import type { HorizonFrame } from './horizon-frame';
import { createHorizonFrame, rotateToHorizon, toTopocentric } from './horizon-frame';
import type { Observer } from './observer';
import { precessFromJ2000 } from './precession';
import type { Matrix3, Vector3 } from './vector';
import { createMatrix, normalizeVector } from './vector';

export interface SkyBody extends BodyAppearance {
  id: BodyId;
  /** The topocentric, airless unit vector: x east, y north, z up. */
  direction: Vector3;
}

export interface SkySnapshot {
  horizonMatrix: Matrix3;
  /** In the order of BODY_IDS. */
  bodies: SkyBody[];
}

function rotateEclipticToHorizon(
  meanEcliptic: Vector3,
  orientation: EarthOrientation,
  frame: HorizonFrame,
): Vector3 {
  const equatorial = toTrueEquatorial(meanEcliptic, orientation);
  return rotateToHorizon(equatorial, orientation.siderealTimeRad, frame);
}

function createHorizonMatrix(orientation: EarthOrientation, frame: HorizonFrame): Matrix3 {
  return createMatrix((equatorialJ2000) => {
    const eclipticJ2000 = equatorialToEclipticJ2000(equatorialJ2000);
    const meanEcliptic = precessFromJ2000(eclipticJ2000, orientation.centuriesTt);
    return rotateEclipticToHorizon(meanEcliptic, orientation, frame);
  });
}

/**
 * Returns the rotation from J2000 equatorial vectors to the horizon frame (x east, y north, z up).
 * It includes precession and nutation. Aberration, at most 21″, is not a rotation.
 */
export function computeHorizonMatrix(
  instantMs: number,
  observer: Observer,
  deltaTSeconds?: number,
): Matrix3 {
  const orientation = computeEarthOrientation(instantMs, deltaTSeconds);
  return createHorizonMatrix(orientation, createHorizonFrame(observer));
}

/** Computes the horizon matrix and all nine bodies, evaluating the Earth's motion once. */
export function computeSkySnapshot(
  instantMs: number,
  observer: Observer,
  deltaTSeconds?: number,
): SkySnapshot {
  const orientation = computeEarthOrientation(instantMs, deltaTSeconds);
  const { centuriesTt } = orientation;
  const frame = createHorizonFrame(observer);
  const earth = computeEarthState(centuriesTt);
  const sun = computeSunVector(earth);

  const bodies = BODY_IDS.map((id) => {
    const meanEcliptic = computeBodyVector(id, centuriesTt, earth);
    const geocentric = rotateEclipticToHorizon(meanEcliptic, orientation, frame);
    const direction = normalizeVector(toTopocentric(geocentric, frame));
    return { id, direction, ...deriveAppearance(id, meanEcliptic, sun, centuriesTt) };
  });
  return { horizonMatrix: createHorizonMatrix(orientation, frame), bodies };
}
