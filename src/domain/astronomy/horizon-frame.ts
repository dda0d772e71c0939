import { RADIANS_PER_DEGREE } from './angles';
import { EARTH_RADIUS_KM, KM_PER_AU } from './bodies';
import type { Observer } from './observer';
import type { Vector3 } from './vector';
import { getLength, subtractVectors } from './vector';

/** The constants of an observer's horizon frame: x east, y north, z up. */
export interface HorizonFrame {
  longitudeRad: number;
  sinLatitude: number;
  cosLatitude: number;
  /** From the centre of the Earth to the observer, in this frame's axes. */
  originAu: Vector3;
}

/** WGS 84. */
const EARTH_ECCENTRICITY_SQUARED = 0.00669438;

/** The eastward speed of the equator in units of the speed of light: 0.32″ of aberration. */
const EQUATORIAL_SPEED = 465.1 / 299_792_458;

export function createHorizonFrame(observer: Observer): HorizonFrame {
  const sinLatitude = Math.sin(observer.latitudeDeg * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(observer.latitudeDeg * RADIANS_PER_DEGREE);
  // The vertical of an ellipsoid misses its centre (Meeus, Astronomical Algorithms, chapter 11).
  const radiusFactor = Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLatitude * sinLatitude);
  const northKm =
    (-EARTH_RADIUS_KM * EARTH_ECCENTRICITY_SQUARED * sinLatitude * cosLatitude) / radiusFactor;
  const upKm = EARTH_RADIUS_KM * radiusFactor + observer.elevationM / 1000;
  return {
    longitudeRad: observer.longitudeDeg * RADIANS_PER_DEGREE,
    sinLatitude,
    cosLatitude,
    originAu: { x: 0, y: northKm / KM_PER_AU, z: upKm / KM_PER_AU },
  };
}

/** Rotates a vector from the true equator and equinox of date to the axes of `frame`. */
export function rotateToHorizon(
  { x, y, z }: Vector3,
  siderealTimeRad: number,
  frame: HorizonFrame,
): Vector3 {
  const { longitudeRad, sinLatitude, cosLatitude } = frame;
  const cosine = Math.cos(siderealTimeRad + longitudeRad);
  const sine = Math.sin(siderealTimeRad + longitudeRad);
  const towardsMeridian = x * cosine + y * sine;
  return {
    x: y * cosine - x * sine,
    y: z * cosLatitude - towardsMeridian * sinLatitude,
    z: z * sinLatitude + towardsMeridian * cosLatitude,
  };
}

/** Applies parallax and diurnal aberration to a geocentric vector in the axes of `frame`. */
export function toTopocentric(geocentricAu: Vector3, frame: HorizonFrame): Vector3 {
  const topocentricAu = subtractVectors(geocentricAu, frame.originAu);
  topocentricAu.x += getLength(topocentricAu) * EQUATORIAL_SPEED * frame.cosLatitude;
  return topocentricAu;
}
