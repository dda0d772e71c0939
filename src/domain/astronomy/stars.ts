import { RADIANS_PER_ARCSEC } from './angles';
import type { EquatorialCoordinates } from './coordinates';
import { equatorialToEclipticJ2000 } from './coordinates';
import { applyAberration, computeEarthState } from './ephemeris';
import { precessFromJ2000 } from './precession';
import type { Vector3 } from './vector';
import { addVectors, scaleVector, toUnitVector } from './vector';

/** A star or a point of the celestial sphere, in ICRS coordinates at epoch 2000.0. */
export interface FixedTarget extends EquatorialCoordinates {
  /** Includes the factor cos δ. */
  properMotionRaMasPerYear?: number;
  properMotionDecMasPerYear?: number;
}

/** Far enough that diurnal parallax vanishes, so that stars and bodies share one code path. */
const NOMINAL_DISTANCE_AU = 1e9;

/** Moves the star along a straight line in the tangent plane, which also holds at the poles. */
function applyProperMotion(target: FixedTarget, centuriesTt: number): Vector3 {
  const { rightAscensionDeg, declinationDeg } = target;
  const years = centuriesTt * 100;
  const radiansPerMas = RADIANS_PER_ARCSEC / 1000;
  const eastwardRad = (target.properMotionRaMasPerYear ?? 0) * years * radiansPerMas;
  const northwardRad = (target.properMotionDecMasPerYear ?? 0) * years * radiansPerMas;
  const displacement = addVectors(
    scaleVector(toUnitVector(rightAscensionDeg + 90, 0), eastwardRad),
    scaleVector(toUnitVector(rightAscensionDeg, declinationDeg + 90), northwardRad),
  );
  return addVectors(toUnitVector(rightAscensionDeg, declinationDeg), displacement);
}

/**
 * Returns the apparent geocentric vector in the mean ecliptic and equinox of date (Meeus,
 * Astronomical Algorithms, chapter 23). Annual parallax, under 0.8″, is omitted.
 */
export function computeStarVector(target: FixedTarget, centuriesTt: number): Vector3 {
  const eclipticJ2000 = equatorialToEclipticJ2000(applyProperMotion(target, centuriesTt));
  const geometric = scaleVector(precessFromJ2000(eclipticJ2000, centuriesTt), NOMINAL_DISTANCE_AU);
  return applyAberration(geometric, computeEarthState(centuriesTt));
}
