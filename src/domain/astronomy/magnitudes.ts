/**
 * Visual magnitudes. Planets: Mallama and Hilton, "Computing apparent planetary magnitudes for The
 * Astronomical Almanac" (2018). Sun and Moon: Allen, Astrophysical Quantities.
 */
import type { BodyId } from './bodies';
import { precessFromJ2000 } from './precession';
import type { Vector3 } from './vector';
import { computeDotProduct, getLength, toUnitVector } from './vector';

type ReflectingBodyId = Exclude<BodyId, 'sun'>;

const SUN_MAGNITUDE_AT_1_AU = -26.74;

/** The magnitude at 1 au from the Sun and the Earth, in ascending powers of the phase angle in degrees. */
const PHASE_CURVES: Record<ReflectingBodyId, readonly number[]> = {
  moon: [0.22, 0.026, 0, 0, 4e-9],
  mercury: [-0.613, 6.328e-2, -1.6336e-3, 3.3644e-5, -3.4265e-7, 1.6893e-9, -3.0334e-12],
  venus: [-4.384, -1.044e-3, 3.687e-4, -2.814e-6, 8.938e-9],
  mars: [-1.601, 2.267e-2, -1.302e-4],
  jupiter: [-9.395, -3.7e-4, 6.16e-4],
  saturn: [-8.914, 0.026],
  uranus: [-7.11, 6.587e-3, 1.045e-4],
  neptune: [-7],
};

/** Forward scattering in its clouds brightens the thin crescent of Venus. */
const VENUS_CRESCENT_CURVE = [236.05828, -2.81914, 8.39034e-3];
const VENUS_CRESCENT_PHASE_ANGLE_DEG = 163.7;

const SATURN_POLE_ECLIPTIC_J2000 = toUnitVector(79.53, 61.95);

function computeRingMagnitude(saturn: Vector3, phaseAngleDeg: number, centuriesTt: number): number {
  const pole = precessFromJ2000(SATURN_POLE_ECLIPTIC_J2000, centuriesTt);
  const sinRingTilt = Math.abs(computeDotProduct(pole, saturn)) / getLength(saturn);
  return -sinRingTilt * (1.825 + 0.378 * Math.exp(-2.25 * phaseAngleDeg));
}

export function computeSunMagnitude(distanceAu: number): number {
  return SUN_MAGNITUDE_AT_1_AU + 5 * Math.log10(distanceAu);
}

/** Both vectors are in au, in the ecliptic of date. */
export function computeReflectedMagnitude(
  body: ReflectingBodyId,
  geocentric: Vector3,
  heliocentric: Vector3,
  phaseAngleDeg: number,
  centuriesTt: number,
): number {
  const isVenusCrescent = body === 'venus' && phaseAngleDeg > VENUS_CRESCENT_PHASE_ANGLE_DEG;
  const phaseCurve = isVenusCrescent ? VENUS_CRESCENT_CURVE : PHASE_CURVES[body];
  return (
    phaseCurve.reduceRight((sum, coefficient) => sum * phaseAngleDeg + coefficient) +
    5 * Math.log10(getLength(geocentric) * getLength(heliocentric)) +
    (body === 'saturn' ? computeRingMagnitude(geocentric, phaseAngleDeg, centuriesTt) : 0)
  );
}
