import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from './angles';
import type { Illumination } from './appearance';
import { computeIllumination } from './appearance';
import type { HorizontalCoordinates } from './coordinates';
import { computeBodyVector } from './ephemeris';
import { toCenturiesTt } from './time-scales';
import { getLongitudeDeg } from './vector';

const PRINCIPAL_PHASE_NAMES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
const INTERMEDIATE_PHASE_NAMES = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
] as const;

export type MoonPhaseName =
  (typeof PRINCIPAL_PHASE_NAMES)[number] | (typeof INTERMEDIATE_PHASE_NAMES)[number];

export interface MoonPhase extends Illumination {
  name: MoonPhaseName;
  isWaxing: boolean;
  /** The Moon's longitude minus the Sun's, in [0, 360). */
  elongationDeg: number;
}

/**
 * A principal phase keeps its name for about a day, so that a crescent old enough to be seen is
 * never called new.
 */
const PRINCIPAL_PHASE_HALF_WIDTH_DEG = 7;

function getPhaseName(elongationDeg: number): MoonPhaseName {
  const nearestQuarter = Math.round(elongationDeg / 90);
  return Math.abs(elongationDeg - nearestQuarter * 90) <= PRINCIPAL_PHASE_HALF_WIDTH_DEG
    ? PRINCIPAL_PHASE_NAMES[nearestQuarter % 4]!
    : INTERMEDIATE_PHASE_NAMES[Math.floor(elongationDeg / 90)]!;
}

export function computeMoonPhase(instantMs: number, deltaTSeconds?: number): MoonPhase {
  const centuriesTt = toCenturiesTt(instantMs, deltaTSeconds);
  const moon = computeBodyVector('moon', centuriesTt);
  const sun = computeBodyVector('sun', centuriesTt);
  const elongationDeg = normalizeDegrees(getLongitudeDeg(moon) - getLongitudeDeg(sun));
  return {
    name: getPhaseName(elongationDeg),
    isWaxing: elongationDeg < 180,
    elongationDeg,
    ...computeIllumination(moon, sun),
  };
}

/**
 * Returns the direction from the Moon's centre to the middle of its lit limb, for an observer who
 * faces the Moon: 0° is up and 90° is to the right (Meeus, Astronomical Algorithms, chapter 48, in
 * horizontal coordinates).
 */
export function computeBrightLimbAngleDeg(
  moon: HorizontalCoordinates,
  sun: HorizontalCoordinates,
): number {
  const moonAltitudeRad = moon.altitudeDeg * RADIANS_PER_DEGREE;
  const sunAltitudeRad = sun.altitudeDeg * RADIANS_PER_DEGREE;
  const relativeAzimuthRad = (sun.azimuthDeg - moon.azimuthDeg) * RADIANS_PER_DEGREE;
  const rightward = Math.cos(sunAltitudeRad) * Math.sin(relativeAzimuthRad);
  const upward =
    Math.sin(sunAltitudeRad) * Math.cos(moonAltitudeRad) -
    Math.cos(sunAltitudeRad) * Math.sin(moonAltitudeRad) * Math.cos(relativeAzimuthRad);
  return normalizeDegrees(Math.atan2(rightward, upward) * DEGREES_PER_RADIAN);
}
