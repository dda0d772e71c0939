/** The unrounded solar events behind the prayer times. Altitudes are topocentric and airless. */
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../astronomy/angles';
import { SUN_PARALLAX_DEG } from '../astronomy/sun';
import { MS_PER_DAY } from '../time/units';
import type { SolarDay } from './solar-day';
import { evaluateParabola } from './solar-day';

/** The sign of the hour angle. */
export const MORNING = -1;
export const EVENING = 1;

/** The altitude of the Sun's centre at sunrise: 34′ of refraction and 16′ of semi-diameter. */
export const STANDARD_HORIZON_DEG = -0.8333;

const MS_PER_HOUR_ANGLE_RADIAN = MS_PER_DAY / (2 * Math.PI);
const TOLERANCE_MS = 50;
const MAX_ITERATION_COUNT = 10;

function calculateParallaxDeg(altitudeDeg: number): number {
  return SUN_PARALLAX_DEG * Math.cos(altitudeDeg * RADIANS_PER_DEGREE);
}

export function calculateTransitMs(day: SolarDay): number {
  return day.meanNoonMs - evaluateParabola(day.equationOfTimeMs, -day.equationOfTimeMs.constant);
}

/**
 * Returns when the Sun's centre passes `altitudeDeg` on one side of transit, or null if it does
 * not. Iterates the hour angle formula (Meeus, Astronomical Algorithms, chapter 15).
 */
export function findAltitudeMs(
  day: SolarDay,
  latitudeDeg: number,
  altitudeDeg: number,
  side: typeof MORNING | typeof EVENING,
): number | null {
  const sinAltitude = Math.sin(
    (altitudeDeg + calculateParallaxDeg(altitudeDeg)) * RADIANS_PER_DEGREE,
  );
  const sinLatitude = Math.sin(latitudeDeg * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(latitudeDeg * RADIANS_PER_DEGREE);

  let sinceMeanNoonMs = 0;
  let previousStepMs = 0;
  let isReached = false;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const declinationRad = evaluateParabola(day.declinationRad, sinceMeanNoonMs);
    const cosHourAngle =
      (sinAltitude - sinLatitude * Math.sin(declinationRad)) /
      (cosLatitude * Math.cos(declinationRad));
    isReached = cosHourAngle >= -1 && cosHourAngle <= 1;
    // An altitude that is out of reach at this declination is tried again at the culmination.
    const hourAngleRad = side * Math.acos(isReached ? cosHourAngle : Math.sign(cosHourAngle));
    const estimateMs =
      hourAngleRad * MS_PER_HOUR_ANGLE_RADIAN -
      evaluateParabola(day.equationOfTimeMs, sinceMeanNoonMs);

    const stepMs = Math.abs(estimateMs - sinceMeanNoonMs);
    sinceMeanNoonMs = estimateMs;
    // The steps shrink geometrically, so the next one would be stepMs² / previousStepMs.
    if (stepMs * stepMs <= TOLERANCE_MS * previousStepMs) break;
    previousStepMs = stepMs;
  }
  return isReached ? day.meanNoonMs + sinceMeanNoonMs : null;
}

/**
 * Returns when an object's shadow exceeds its noon shadow by `shadowFactor` times its height, or
 * null if the Sun is below the horizon at transit.
 */
export function findAsrMs(day: SolarDay, latitudeDeg: number, shadowFactor: number): number | null {
  const declinationRad = evaluateParabola(
    day.declinationRad,
    calculateTransitMs(day) - day.meanNoonMs,
  );
  const geocentricAltitudeDeg = 90 - Math.abs(latitudeDeg - declinationRad * DEGREES_PER_RADIAN);
  const transitAltitudeDeg = geocentricAltitudeDeg - calculateParallaxDeg(geocentricAltitudeDeg);
  if (transitAltitudeDeg <= 0) return null;

  const shadowLength = shadowFactor + 1 / Math.tan(transitAltitudeDeg * RADIANS_PER_DEGREE);
  return findAltitudeMs(
    day,
    latitudeDeg,
    Math.atan(1 / shadowLength) * DEGREES_PER_RADIAN,
    EVENING,
  );
}
