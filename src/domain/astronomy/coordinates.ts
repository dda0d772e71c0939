import { RADIANS_PER_ARCSEC } from './angles';
import type { Vector3 } from './vector';
import { getLatitudeDeg, getLongitudeDeg, rotateAboutX, toUnitVector } from './vector';

export interface EquatorialCoordinates {
  rightAscensionDeg: number;
  declinationDeg: number;
}

/** Azimuth runs from north through east. As a vector, x points east, y north and z up. */
export interface HorizontalCoordinates {
  altitudeDeg: number;
  azimuthDeg: number;
}

/** IAU 2006. */
export const OBLIQUITY_J2000_RAD = 84_381.406 * RADIANS_PER_ARCSEC;

export function toEquatorialCoordinates(vector: Vector3): EquatorialCoordinates {
  return { rightAscensionDeg: getLongitudeDeg(vector), declinationDeg: getLatitudeDeg(vector) };
}

export function toHorizontalCoordinates(vector: Vector3): HorizontalCoordinates {
  return {
    altitudeDeg: getLatitudeDeg(vector),
    azimuthDeg: getLongitudeDeg({ x: vector.y, y: vector.x, z: vector.z }),
  };
}

export function toHorizonVector({ altitudeDeg, azimuthDeg }: HorizontalCoordinates): Vector3 {
  return toUnitVector(90 - azimuthDeg, altitudeDeg);
}

export function eclipticToEquatorialJ2000(vector: Vector3): Vector3 {
  return rotateAboutX(vector, OBLIQUITY_J2000_RAD);
}

export function equatorialToEclipticJ2000(vector: Vector3): Vector3 {
  return rotateAboutX(vector, -OBLIQUITY_J2000_RAD);
}
