/**
 * Apparent geocentric vectors in au, referred to the mean ecliptic and equinox of date. "Apparent"
 * includes light time and aberration (Meeus, Astronomical Algorithms, chapters 25, 33 and 47).
 */
import { MS_PER_SECOND } from '../time/units';
import { RADIANS_PER_ARCSEC, RADIANS_PER_DEGREE } from './angles';
import type { BodyId, PlanetId } from './bodies';
import { KM_PER_AU } from './bodies';
import { loadEarthOrbit, loadMoonOrbit, loadPlanetOrbit } from './load-orbits';
import { computePrecessionArcsec } from './precession';
import type { OrbitSeries } from './series';
import { evaluateSeries } from './series';
import { MS_PER_CENTURY } from './time-scales';
import type { Vector3 } from './vector';
import {
  addVectors,
  fromSpherical,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './vector';

/** For each coordinate, the amplitude at or below which terms are skipped to save time. */
export type Truncation = Record<keyof OrbitSeries, number>;

/** The heliocentric position and velocity of the Earth. */
export interface EarthState {
  positionAu: Vector3;
  /** In units of the speed of light. */
  velocity: Vector3;
}

const LIGHT_CENTURIES_PER_AU = (499.004784 * MS_PER_SECOND) / MS_PER_CENTURY;
const MOON_MEAN_DISTANCE_AU = 384_400 / KM_PER_AU;
const ABERRATION_CONSTANT_RAD = 20.49552 * RADIANS_PER_ARCSEC;
const EARTH_ECCENTRICITY = 0.0167;

const NO_TRUNCATION: Truncation = { longitudeArcsec: 0, latitudeArcsec: 0, distanceKm: 0 };

/** The Earth's distance affects the Sun's direction only through parallax, by under 0.001″ here. */
const SUN_DIRECTION_TRUNCATION: Truncation = { ...NO_TRUNCATION, distanceKm: 5000 };

/** Gives a planet's light time to a few seconds, in which it moves less than 0.05″. */
const LIGHT_TIME_TRUNCATION: Truncation = {
  longitudeArcsec: 100,
  latitudeArcsec: 100,
  distanceKm: 100_000,
};

function evaluateOrbit(
  orbit: OrbitSeries,
  centuriesTt: number,
  longitudeOffsetArcsec: number,
  truncation: Truncation,
): Vector3 {
  const longitudeArcsec = evaluateSeries(
    orbit.longitudeArcsec,
    centuriesTt,
    truncation.longitudeArcsec,
  );
  const latitudeArcsec = evaluateSeries(
    orbit.latitudeArcsec,
    centuriesTt,
    truncation.latitudeArcsec,
  );
  const distanceKm = evaluateSeries(orbit.distanceKm, centuriesTt, truncation.distanceKm);
  return fromSpherical(
    (longitudeArcsec + longitudeOffsetArcsec) * RADIANS_PER_ARCSEC,
    latitudeArcsec * RADIANS_PER_ARCSEC,
    distanceKm / KM_PER_AU,
  );
}

function computeHeliocentricVector(
  orbit: OrbitSeries,
  centuriesTt: number,
  truncation: Truncation,
): Vector3 {
  // Moves VSOP87's dynamical equinox and IAU 1976 precession rate to those of IAU 2006.
  const equinoxOffsetArcsec = -0.09033 - 0.29965 * centuriesTt;
  return evaluateOrbit(orbit, centuriesTt, equinoxOffsetArcsec, truncation);
}

/** The velocity is that of the unperturbed ellipse (Meeus, chapter 23), good to 0.02″. */
export function computeEarthState(centuriesTt: number, truncation = NO_TRUNCATION): EarthState {
  const positionAu = computeHeliocentricVector(loadEarthOrbit(), centuriesTt, truncation);
  const direction = normalizeVector(positionAu);
  const perihelionRad = (102.93735 + 1.71946 * centuriesTt) * RADIANS_PER_DEGREE;
  const velocity = {
    x: -ABERRATION_CONSTANT_RAD * (direction.y + EARTH_ECCENTRICITY * Math.sin(perihelionRad)),
    y: ABERRATION_CONSTANT_RAD * (direction.x + EARTH_ECCENTRICITY * Math.cos(perihelionRad)),
    z: 0,
  };
  return { positionAu, velocity };
}

/** Applies annual aberration, to first order in v/c. */
export function applyAberration(geocentric: Vector3, earth: EarthState): Vector3 {
  return addVectors(geocentric, scaleVector(earth.velocity, getLength(geocentric)));
}

export function computeSunVector(earth: EarthState): Vector3 {
  return applyAberration(scaleVector(earth.positionAu, -1), earth);
}

/** The Moon shares the Earth's orbital velocity, so it has light time but no annual aberration. */
export function computeMoonVector(centuriesTt: number, truncation = NO_TRUNCATION): Vector3 {
  const emissionCenturiesTt = centuriesTt - MOON_MEAN_DISTANCE_AU * LIGHT_CENTURIES_PER_AU;
  // ELP measures longitude from the equinox of J2000.
  const equinoxOffsetArcsec = computePrecessionArcsec(centuriesTt);
  return evaluateOrbit(loadMoonOrbit(), emissionCenturiesTt, equinoxOffsetArcsec, truncation);
}

function computePlanetVector(planet: PlanetId, centuriesTt: number, earth: EarthState): Vector3 {
  const orbit = loadPlanetOrbit(planet);
  const estimate = computeHeliocentricVector(orbit, centuriesTt, LIGHT_TIME_TRUNCATION);
  const distanceAu = getLength(subtractVectors(estimate, earth.positionAu));
  const emissionCenturiesTt = centuriesTt - distanceAu * LIGHT_CENTURIES_PER_AU;
  const heliocentric = computeHeliocentricVector(orbit, emissionCenturiesTt, NO_TRUNCATION);
  return applyAberration(subtractVectors(heliocentric, earth.positionAu), earth);
}

/**
 * Pass `earth` to share it between several bodies at the same `centuriesTt`. Without it the Sun's
 * distance, but not its direction, is approximate (1 part in 10,000).
 */
export function computeBodyVector(body: BodyId, centuriesTt: number, earth?: EarthState): Vector3 {
  if (body === 'moon') return computeMoonVector(centuriesTt);
  if (body === 'sun') {
    return computeSunVector(earth ?? computeEarthState(centuriesTt, SUN_DIRECTION_TRUNCATION));
  }
  return computePlanetVector(body, centuriesTt, earth ?? computeEarthState(centuriesTt));
}
