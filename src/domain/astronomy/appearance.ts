import { RADIANS_PER_DEGREE } from './angles';
import type { BodyId } from './bodies';
import { computeBodyVector, computeEarthState, computeSunVector } from './ephemeris';
import { computeReflectedMagnitude, computeSunMagnitude } from './magnitudes';
import { toCenturiesTt } from './time-scales';
import type { Vector3 } from './vector';
import { computeSeparationDeg, getLength, subtractVectors } from './vector';

export interface Illumination {
  /** The angle Sun–body–Earth: 0° when fully lit, 180° when unlit. */
  phaseAngleDeg: number;
  illuminatedFraction: number;
}

/** As seen from the centre of the Earth. */
export interface BodyAppearance extends Illumination {
  /** At the instant when the light left the body. */
  distanceAu: number;
  magnitude: number;
}

/** Takes geocentric vectors in any one frame (Meeus, Astronomical Algorithms, chapter 48). */
export function computeIllumination(body: Vector3, sun: Vector3): Illumination {
  const phaseAngleDeg = computeSeparationDeg(body, subtractVectors(body, sun));
  return {
    phaseAngleDeg,
    illuminatedFraction: (1 + Math.cos(phaseAngleDeg * RADIANS_PER_DEGREE)) / 2,
  };
}

/** `geocentric` and `sun` are results of `computeBodyVector` at `centuriesTt`. */
export function deriveAppearance(
  body: BodyId,
  geocentric: Vector3,
  sun: Vector3,
  centuriesTt: number,
): BodyAppearance {
  const distanceAu = getLength(geocentric);
  if (body === 'sun') {
    return {
      distanceAu,
      magnitude: computeSunMagnitude(distanceAu),
      phaseAngleDeg: 0,
      illuminatedFraction: 1,
    };
  }
  const { phaseAngleDeg, illuminatedFraction } = computeIllumination(geocentric, sun);
  const heliocentric = subtractVectors(geocentric, sun);
  const magnitude = computeReflectedMagnitude(
    body,
    geocentric,
    heliocentric,
    phaseAngleDeg,
    centuriesTt,
  );
  return { distanceAu, magnitude, phaseAngleDeg, illuminatedFraction };
}

export function computeAppearance(
  body: BodyId,
  instantMs: number,
  deltaTSeconds?: number,
): BodyAppearance {
  const centuriesTt = toCenturiesTt(instantMs, deltaTSeconds);
  const earth = computeEarthState(centuriesTt);
  const geocentric = computeBodyVector(body, centuriesTt, earth);
  return deriveAppearance(body, geocentric, computeSunVector(earth), centuriesTt);
}
