/** IAU 2006 precession of the ecliptic (Capitaine, Wallace and Chapront, 2003), to order T². */
import { RADIANS_PER_ARCSEC } from './angles';
import type { Vector3 } from './vector';
import { rotateAboutX, rotateAboutZ } from './vector';

/** The general precession in longitude, p_A. */
export function computePrecessionArcsec(centuriesTt: number): number {
  return (5028.796195 + 1.1054348 * centuriesTt) * centuriesTt;
}

/** The ascending node of the ecliptic of date on that of J2000, measured from each equinox. */
function computeEclipticMotion(centuriesTt: number) {
  const nodeJ2000Arcsec = 629_546.7936 + (-867.95758 + 0.157992 * centuriesTt) * centuriesTt;
  return {
    inclinationRad: (46.998973 - 0.0334926 * centuriesTt) * centuriesTt * RADIANS_PER_ARCSEC,
    nodeJ2000Rad: nodeJ2000Arcsec * RADIANS_PER_ARCSEC,
    nodeOfDateRad: (nodeJ2000Arcsec + computePrecessionArcsec(centuriesTt)) * RADIANS_PER_ARCSEC,
  };
}

/** Rotates a vector from the mean ecliptic and equinox of J2000 to those of date. */
export function precessFromJ2000(vector: Vector3, centuriesTt: number): Vector3 {
  const { inclinationRad, nodeJ2000Rad, nodeOfDateRad } = computeEclipticMotion(centuriesTt);
  const fromNode = rotateAboutZ(vector, -nodeJ2000Rad);
  return rotateAboutZ(rotateAboutX(fromNode, -inclinationRad), nodeOfDateRad);
}

/** Rotates a vector from the mean ecliptic and equinox of date to those of J2000. */
export function precessToJ2000(vector: Vector3, centuriesTt: number): Vector3 {
  const { inclinationRad, nodeJ2000Rad, nodeOfDateRad } = computeEclipticMotion(centuriesTt);
  const fromNode = rotateAboutZ(vector, -nodeOfDateRad);
  return rotateAboutZ(rotateAboutX(fromNode, inclinationRad), nodeJ2000Rad);
}
