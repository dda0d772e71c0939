import { MS_PER_DAY } from '../time/units';
import { interpolateCubic } from './interpolation';

const MS_PER_YEAR = 365.2425 * MS_PER_DAY;
const FIRST_YEAR = 1920;
const STEP_YEARS = 2;

/** Observed TT − UT1 on 1 January of every second year from FIRST_YEAR (US Naval Observatory). */
const OBSERVED_SECONDS = [
  21.4, 22.5, 23.5, 24.0, 24.3, 24.0, 23.9, 23.9, 23.8, 24.0, 24.4, 25.3, 26.3, 27.3, 28.3, 29.2,
  30.0, 30.7, 31.3, 32.2, 33.2, 34.0, 35.0, 36.5, 38.3, 40.2, 42.2, 44.5, 46.5, 48.5, 50.5, 52.2,
  53.8, 54.9, 55.8, 56.9, 58.3, 60.0, 61.6, 63.0, 63.8, 64.3, 64.6, 64.8, 65.5, 66.1, 66.6, 67.3,
  68.1, 69.0, 69.4, 69.3, 69.2, 69.1,
];

const LAST_INDEX = OBSERVED_SECONDS.length - 1;

/** The long-term curvature of ΔT (Morrison and Stephenson, 2004). */
const SECONDS_PER_CENTURY_SQUARED = 32;

/**
 * Returns TT − UT1. After the last observation it follows the long-term parabola, starting from
 * the present rate, which is close to zero. Before the first it is constant.
 */
export function estimateDeltaTSeconds(instantMs: number): number {
  const fractionalIndex = (1970 + instantMs / MS_PER_YEAR - FIRST_YEAR) / STEP_YEARS;
  if (fractionalIndex <= LAST_INDEX) {
    return interpolateCubic(OBSERVED_SECONDS, Math.max(0, fractionalIndex));
  }
  const centuries = ((fractionalIndex - LAST_INDEX) * STEP_YEARS) / 100;
  return OBSERVED_SECONDS[LAST_INDEX]! + SECONDS_PER_CENTURY_SQUARED * centuries * centuries;
}
