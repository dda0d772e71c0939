import {
  ARCMIN_PER_DEGREE,
  DEGREES_PER_RADIAN,
  normalizeSignedDegrees,
  RADIANS_PER_DEGREE,
} from '../astronomy/angles';
import { computeIllumination } from '../astronomy/appearance';
import { KM_PER_AU, MOON_RADIUS_KM } from '../astronomy/bodies';
import type { HorizontalCoordinates } from '../astronomy/coordinates';
import { toHorizontalCoordinates } from '../astronomy/coordinates';
import { computeBrightLimbAngleDeg } from '../astronomy/moon-phase';
import type { Track } from '../astronomy/track';
import type { Vector3 } from '../astronomy/vector';
import { computeSeparationDeg, getLength } from '../astronomy/vector';
import { MS_PER_HOUR } from '../time/units';
import type { CrescentArcs } from './criteria';

/** The Sun and the Moon at one instant of an evening. */
export interface CrescentGeometry {
  instantMs: number;
  /** Time since the geocentric conjunction; negative before it. */
  ageHours: number;
  /** Topocentric and airless, like `moon`. */
  sun: HorizontalCoordinates;
  moon: HorizontalCoordinates;
  illuminatedFraction: number;
  /** Facing the Moon, 0° is up and 90° is to the right. */
  brightLimbAngleDeg: number;
  /** The arcs of Yallop's criterion. */
  geocentric: CrescentArcs;
  /** The arcs of Odeh's criterion. */
  topocentric: CrescentArcs;
}

export function computeMoonSemiDiameterArcmin(moonVectorAu: Vector3): number {
  const semiDiameterRad = MOON_RADIUS_KM / (getLength(moonVectorAu) * KM_PER_AU);
  return semiDiameterRad * DEGREES_PER_RADIAN * ARCMIN_PER_DEGREE;
}

/** Takes vectors in the horizon frame: both geocentric or both topocentric. */
export function computeArcs(
  sunVector: Vector3,
  moonVector: Vector3,
  semiDiameterArcmin: number,
): CrescentArcs {
  const sun = toHorizontalCoordinates(sunVector);
  const moon = toHorizontalCoordinates(moonVector);
  const elongationDeg = computeSeparationDeg(sunVector, moonVector);
  return {
    elongationDeg,
    arcOfVisionDeg: moon.altitudeDeg - sun.altitudeDeg,
    relativeAzimuthDeg: normalizeSignedDegrees(sun.azimuthDeg - moon.azimuthDeg),
    widthArcmin: semiDiameterArcmin * (1 - Math.cos(elongationDeg * RADIANS_PER_DEGREE)),
  };
}

export function computeCrescentGeometry(
  sunTrack: Track,
  moonTrack: Track,
  instantMs: number,
  conjunctionMs: number,
): CrescentGeometry {
  const geocentricSun = sunTrack.getGeocentricVector(instantMs);
  const geocentricMoon = moonTrack.getGeocentricVector(instantMs);
  const topocentricSun = sunTrack.getTopocentricVector(instantMs);
  const topocentricMoon = moonTrack.getTopocentricVector(instantMs);
  const sun = toHorizontalCoordinates(topocentricSun);
  const moon = toHorizontalCoordinates(topocentricMoon);
  // Both criteria take the width from the topocentric semi-diameter.
  const semiDiameterArcmin = computeMoonSemiDiameterArcmin(topocentricMoon);
  return {
    instantMs,
    ageHours: (instantMs - conjunctionMs) / MS_PER_HOUR,
    sun,
    moon,
    illuminatedFraction: computeIllumination(geocentricMoon, geocentricSun).illuminatedFraction,
    brightLimbAngleDeg: computeBrightLimbAngleDeg(moon, sun),
    geocentric: computeArcs(geocentricSun, geocentricMoon, semiDiameterArcmin),
    topocentric: computeArcs(topocentricSun, topocentricMoon, semiDiameterArcmin),
  };
}
