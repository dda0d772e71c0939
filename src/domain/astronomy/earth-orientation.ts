import { MS_PER_DAY } from '../time/units';
import { RADIANS_PER_ARCSEC } from './angles';
import { OBLIQUITY_J2000_RAD } from './coordinates';
import { evaluateSeries, unpackSeries } from './series';
import { J2000_MS, toCenturiesTt } from './time-scales';
import type { Vector3 } from './vector';
import { rotateAboutX, rotateAboutZ } from './vector';

/** The direction of the Earth's axis and its rotation about it at one instant. */
export interface EarthOrientation {
  centuriesTt: number;
  nutationInLongitudeRad: number;
  trueObliquityRad: number;
  /** Greenwich apparent sidereal time. It is not reduced to one turn, so it can be interpolated. */
  siderealTimeRad: number;
}

// The largest terms of Meeus, Astronomical Algorithms, table 22.A, as cosines. Good to 0.2″.
const NUTATION_IN_LONGITUDE_ARCSEC = unpackSeries([
  [
    [17.1996, 3.75324, -33.75704, 0],
    [1.3187, 5.0777, 1256.6639, 0],
    [0.2274, 2.908, 16799.418, 0],
    [0.2062, 2.794, -67.514, 0],
    [0.1426, 4.669, 628.302, 0],
    [0.0712, 0.785, 8328.691, 0],
    [0.0517, 5.035, 1884.966, 0],
  ].flat(),
]);
const NUTATION_IN_OBLIQUITY_ARCSEC = unpackSeries([
  [
    [9.2025, 2.18244, -33.75704, 0],
    [0.5736, 3.5069, 1256.6639, 0],
    [0.0977, 1.337, 16799.418, 0],
    [0.0895, 1.223, -67.514, 0],
  ].flat(),
]);

/** The Earth rotation angle plus precession (IERS Conventions 2010, chapter 5). */
function computeMeanSiderealTimeRad(instantMs: number, centuriesTt: number): number {
  const daysUt = (instantMs - J2000_MS) / MS_PER_DAY;
  const rotationTurns = 0.779057273264 + 1.0027378119113546 * daysUt;
  const precessionArcsec = 0.014506 + (4612.156534 + 1.3915817 * centuriesTt) * centuriesTt;
  return 2 * Math.PI * rotationTurns + precessionArcsec * RADIANS_PER_ARCSEC;
}

export function computeEarthOrientation(
  instantMs: number,
  deltaTSeconds?: number,
): EarthOrientation {
  const centuriesTt = toCenturiesTt(instantMs, deltaTSeconds);
  const nutationInLongitudeRad =
    evaluateSeries(NUTATION_IN_LONGITUDE_ARCSEC, centuriesTt, 0) * RADIANS_PER_ARCSEC;
  const obliquityChangeArcsec =
    -46.836769 * centuriesTt + evaluateSeries(NUTATION_IN_OBLIQUITY_ARCSEC, centuriesTt, 0);
  const trueObliquityRad = OBLIQUITY_J2000_RAD + obliquityChangeArcsec * RADIANS_PER_ARCSEC;
  const siderealTimeRad =
    computeMeanSiderealTimeRad(instantMs, centuriesTt) +
    nutationInLongitudeRad * Math.cos(trueObliquityRad);
  return { centuriesTt, nutationInLongitudeRad, trueObliquityRad, siderealTimeRad };
}

/** Rotates a vector from the mean ecliptic and equinox of date to the true equinox. */
export function toTrueEcliptic(meanEcliptic: Vector3, orientation: EarthOrientation): Vector3 {
  return rotateAboutZ(meanEcliptic, orientation.nutationInLongitudeRad);
}

/** Rotates a vector from the mean ecliptic and equinox of date to the true equator and equinox. */
export function toTrueEquatorial(meanEcliptic: Vector3, orientation: EarthOrientation): Vector3 {
  return rotateAboutX(toTrueEcliptic(meanEcliptic, orientation), orientation.trueObliquityRad);
}
