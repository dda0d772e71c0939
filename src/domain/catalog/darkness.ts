import { findAltitudeCrossings, findRiseTransitSet } from '@/domain/astronomy/events';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition } from '@/domain/astronomy/positions';
import { MS_PER_DAY, type TimeInterval } from '@/domain/time/units';

import type { SkyObject } from './sky-object';
import { calculatePassEvent, type PassEvent } from './sky-object-pass';
import { getSkyTarget } from './sky-object-position';

/** The end of nautical twilight. */
const DARK_SUN_ALTITUDE_DEG = -12;

export function isDark(instantMs: number, observer: Observer): boolean {
  return computePosition('sun', instantMs, observer).altitudeDeg <= DARK_SUN_ALTITUDE_DEG;
}

/** Returns the parts of `interval` that are dark, in order. */
export function findDarkIntervals(interval: TimeInterval, observer: Observer): TimeInterval[] {
  const crossings = findAltitudeCrossings('sun', DARK_SUN_ALTITUDE_DEG, interval, observer);
  const startsDark = crossings[0]?.isAscending ?? isDark(interval.startMs, observer);
  const boundariesMs = [
    interval.startMs,
    ...crossings.map(({ instantMs }) => instantMs),
    interval.endMs,
  ];

  const darkIntervals: TimeInterval[] = [];
  for (let index = startsDark ? 0 : 1; index + 1 < boundariesMs.length; index += 2) {
    darkIntervals.push({ startMs: boundariesMs[index]!, endMs: boundariesMs[index + 1]! });
  }
  return darkIntervals;
}

/**
 * Returns the dark moment of the next 24 hours at which `object` stands highest, or null when it is
 * not above the horizon in any darkness of that time.
 */
export function findBestDarkMoment(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): PassEvent | null {
  const interval = { startMs: instantMs, endMs: instantMs + MS_PER_DAY };
  const { transitsMs } = findRiseTransitSet(getSkyTarget(object), interval, observer);

  // Within a dark interval the altitude is greatest at a transit or at one of the two ends.
  const candidates = findDarkIntervals(interval, observer)
    .flatMap(({ startMs, endMs }) => [
      startMs,
      ...transitsMs.filter((transitMs) => transitMs > startMs && transitMs < endMs),
      endMs,
    ])
    .map((candidateMs) => calculatePassEvent(object, candidateMs, observer))
    .filter((event) => event.altitudeDeg > 0)
    .sort((first, second) => second.altitudeDeg - first.altitudeDeg);
  return candidates[0] ?? null;
}
