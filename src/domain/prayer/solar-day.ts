/**
 * The Sun's declination and the equation of time through one day, as parabolas that cost a few
 * multiplications to evaluate. They are interpolated from sparse samples of the full solar model.
 */
import { RADIANS_PER_DEGREE } from '../astronomy/angles';
import { interpolateCubic } from '../astronomy/interpolation';
import { computeSolarCoordinates } from '../astronomy/sun';
import { getUtcOffsetMinutes } from '../time/time-zone';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';

/** `constant + linear·t + quadratic·t²`, where t is in milliseconds from mean noon. */
interface Parabola {
  constant: number;
  linear: number;
  quadratic: number;
}

export interface SolarDay {
  meanNoonMs: number;
  declinationRad: Parabola;
  equationOfTimeMs: Parabola;
}

/**
 * When a timetable evaluates the Sun for a time: at the event itself, at 0h UT, or with the
 * declination of the following mean midnight and the equation of time of mean noon.
 */
export type SunEpoch = 'event' | 'utcMidnight' | 'endOfDay';

/** Cubic interpolation over this step is accurate to about 0.1″ of declination. */
const SAMPLE_STEP_MS = 4 * MS_PER_DAY;
const HALF_DAY_MS = MS_PER_DAY / 2;
const HALF_DAY_STEPS = HALF_DAY_MS / SAMPLE_STEP_MS;

/**
 * Returns the mean noon that falls on the civil date `epochDay`. Near the date line this is the
 * mean noon of an adjacent UT day.
 */
export function findMeanNoonMs(epochDay: number, longitudeDeg: number, timeZone: string): number {
  const meanNoonMs = (epochDay + 0.5 - longitudeDeg / 360) * MS_PER_DAY;
  const wallClockMs = meanNoonMs + getUtcOffsetMinutes(meanNoonMs, timeZone) * MS_PER_MINUTE;
  const excessDays = Math.floor(wallClockMs / MS_PER_DAY) - epochDay;
  return meanNoonMs - excessDays * MS_PER_DAY;
}

export function evaluateParabola(parabola: Parabola, sinceMeanNoonMs: number): number {
  return (
    parabola.constant + sinceMeanNoonMs * (parabola.linear + sinceMeanNoonMs * parabola.quadratic)
  );
}

/** Interpolation from three values: Meeus, Astronomical Algorithms, chapter 3. */
function fitParabola(samples: readonly number[], noonIndex: number): Parabola {
  const start = interpolateCubic(samples, noonIndex - HALF_DAY_STEPS);
  const noon = interpolateCubic(samples, noonIndex);
  const end = interpolateCubic(samples, noonIndex + HALF_DAY_STEPS);
  return {
    constant: noon,
    linear: (end - start) / (2 * HALF_DAY_MS),
    quadratic: (start - 2 * noon + end) / (2 * HALF_DAY_MS * HALF_DAY_MS),
  };
}

/**
 * The samples lie on a fixed grid, so a day has the same times in every range that contains it,
 * and a notification cannot differ from the time on screen.
 *
 * @param meanNoonsMs At least one instant, in ascending order.
 */
export function createSolarDays(
  meanNoonsMs: readonly number[],
  deltaTSeconds?: number,
): SolarDay[] {
  const startMs = meanNoonsMs[0]! - HALF_DAY_MS;
  const endMs = meanNoonsMs[meanNoonsMs.length - 1]! + HALF_DAY_MS;
  const firstGridIndex = Math.floor(startMs / SAMPLE_STEP_MS) - 1;
  const lastGridIndex = Math.ceil(endMs / SAMPLE_STEP_MS) + 1;

  const declinationsRad: number[] = [];
  const equationsOfTimeMs: number[] = [];
  for (let gridIndex = firstGridIndex; gridIndex <= lastGridIndex; gridIndex++) {
    const sun = computeSolarCoordinates(gridIndex * SAMPLE_STEP_MS, deltaTSeconds);
    declinationsRad.push(sun.declinationDeg * RADIANS_PER_DEGREE);
    equationsOfTimeMs.push(sun.equationOfTimeMinutes * MS_PER_MINUTE);
  }

  return meanNoonsMs.map((meanNoonMs) => {
    const noonIndex = meanNoonMs / SAMPLE_STEP_MS - firstGridIndex;
    return {
      meanNoonMs,
      declinationRad: fitParabola(declinationsRad, noonIndex),
      equationOfTimeMs: fitParabola(equationsOfTimeMs, noonIndex),
    };
  });
}

function freezeParabola(parabola: Parabola, sinceMeanNoonMs: number): Parabola {
  return { constant: evaluateParabola(parabola, sinceMeanNoonMs), linear: 0, quadratic: 0 };
}

/** Returns `day` as a timetable that evaluates the Sun at `epoch` models it. */
export function applySunEpoch(day: SolarDay, epoch: SunEpoch): SolarDay {
  switch (epoch) {
    case 'event':
      return day;
    case 'utcMidnight': {
      const sinceMeanNoonMs = Math.floor(day.meanNoonMs / MS_PER_DAY) * MS_PER_DAY - day.meanNoonMs;
      return {
        meanNoonMs: day.meanNoonMs,
        declinationRad: freezeParabola(day.declinationRad, sinceMeanNoonMs),
        equationOfTimeMs: freezeParabola(day.equationOfTimeMs, sinceMeanNoonMs),
      };
    }
    case 'endOfDay':
      return {
        meanNoonMs: day.meanNoonMs,
        declinationRad: freezeParabola(day.declinationRad, HALF_DAY_MS),
        equationOfTimeMs: freezeParabola(day.equationOfTimeMs, 0),
      };
  }
}
