/** New moons: the instants at which the apparent geocentric longitudes of Sun and Moon are equal. */
import { MS_PER_DAY } from '../time/units';
import { computeSignedElongationDeg } from './longitudes';
import { findZeroNearMs } from './search';

// Meeus, Astronomical Algorithms, chapter 49. Lunation 0 is the new moon of 2000-01-06.
const SYNODIC_MONTH_MS = 29.530588861 * MS_PER_DAY;
const MEAN_LUNATION_ZERO_MS = Date.UTC(2000, 0, 6, 14, 20);

/** A true conjunction is within 15 hours of the mean one. */
const MAX_MEAN_ERROR_MS = 0.625 * MS_PER_DAY;

function getMeanConjunctionMs(lunation: number): number {
  return MEAN_LUNATION_ZERO_MS + lunation * SYNODIC_MONTH_MS;
}

function getNearestMeanLunation(instantMs: number): number {
  return Math.round((instantMs - MEAN_LUNATION_ZERO_MS) / SYNODIC_MONTH_MS);
}

/** The search starts from `lunation` alone, so that every caller gets the same millisecond. */
function findConjunctionMs(lunation: number, deltaTSeconds?: number): number {
  return findZeroNearMs(
    (instantMs) => computeSignedElongationDeg(instantMs, deltaTSeconds),
    getMeanConjunctionMs(lunation),
    360 / SYNODIC_MONTH_MS,
  );
}

export function findNearestConjunctionMs(instantMs: number, deltaTSeconds?: number): number {
  const lunation = getNearestMeanLunation(instantMs);
  const conjunctionMs = findConjunctionMs(lunation, deltaTSeconds);
  const distanceMs = Math.abs(conjunctionMs - instantMs);

  // Around full moon, the conjunction on the other side of `instantMs` can be the nearer one.
  const otherLunation = conjunctionMs < instantMs ? lunation + 1 : lunation - 1;
  const otherMeanDistanceMs = Math.abs(getMeanConjunctionMs(otherLunation) - instantMs);
  if (distanceMs < otherMeanDistanceMs - MAX_MEAN_ERROR_MS) return conjunctionMs;
  const otherMs = findConjunctionMs(otherLunation, deltaTSeconds);
  return Math.abs(otherMs - instantMs) < distanceMs ? otherMs : conjunctionMs;
}

/** Returns the first conjunction strictly after `instantMs`. */
export function findNextConjunctionMs(instantMs: number, deltaTSeconds?: number): number {
  const lunation = getNearestMeanLunation(instantMs);
  const conjunctionMs = findConjunctionMs(lunation, deltaTSeconds);
  return conjunctionMs > instantMs ? conjunctionMs : findConjunctionMs(lunation + 1, deltaTSeconds);
}
