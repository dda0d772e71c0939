import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { findRiseTransitSet, type RiseTransitSet } from '@/domain/astronomy/events';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition } from '@/domain/astronomy/positions';
import { MS_PER_HOUR, type TimeInterval } from '@/domain/time/units';

import { isLuminary, type SkyObject } from './sky-object';
import { calculateObjectPosition, getSkyTarget } from './sky-object-position';

/** Where an object stands at an instant, and how light the sky is then. */
export interface PassEvent extends HorizontalCoordinates {
  instantMs: number;
  sunAltitudeDeg: number;
}

/**
 * One upper transit with the rise before it and the set after it. `rise` is null on the last pass
 * of a circumpolar period, such as the midnight Sun, and `set` on the first. Near a pole a body can
 * rise and set without crossing the meridian; `transit` is then the middle of the pass.
 */
export type ObjectPass =
  | { status: 'crossesHorizon'; rise: PassEvent | null; transit: PassEvent; set: PassEvent | null }
  | { status: 'neverRises' | 'neverSets'; transit: PassEvent };

/** Longer than the time between two transits of the Moon, which reaches 25.2 hours. */
const MAX_TRANSIT_PERIOD_MS = 26 * MS_PER_HOUR;

export function calculatePassEvent(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): PassEvent {
  return {
    instantMs,
    ...calculateObjectPosition(object, instantMs, observer),
    sunAltitudeDeg: computePosition('sun', instantMs, observer).altitudeDeg,
  };
}

export function findNextTransit(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): PassEvent {
  const interval = { startMs: instantMs, endMs: instantMs + MAX_TRANSIT_PERIOD_MS };
  const { transitsMs } = findRiseTransitSet(getSkyTarget(object), interval, observer);
  return calculatePassEvent(object, transitsMs[0]!, observer);
}

/**
 * Returns the time from rise to set that contains `instantMs`, or else the next one. An end that is
 * not among `events` is infinite.
 */
function findUpInterval(events: RiseTransitSet, instantMs: number): TimeInterval {
  const { status, risesMs, setsMs } = events;
  if (status === 'always_above') return { startMs: -Infinity, endMs: Infinity };

  const previousSetMs = Math.max(...setsMs.filter((setMs) => setMs <= instantMs));
  const startMs = risesMs.find((riseMs) => riseMs > previousSetMs) ?? Infinity;
  const endMs = setsMs.find((setMs) => setMs > instantMs) ?? Infinity;
  return { startMs: startMs > endMs ? -Infinity : startMs, endMs };
}

function findNearestInstantMs(instantsMs: readonly number[], targetMs: number): number {
  return instantsMs.reduce((nearestMs, candidateMs) =>
    Math.abs(candidateMs - targetMs) < Math.abs(nearestMs - targetMs) ? candidateMs : nearestMs,
  );
}

/** Returns the pass that is in progress at `instantMs`, or else the next one. */
export function findObjectPass(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): ObjectPass {
  const searchInterval = {
    startMs: instantMs - MAX_TRANSIT_PERIOD_MS,
    endMs: instantMs + 2 * MAX_TRANSIT_PERIOD_MS,
  };
  const events = findRiseTransitSet(getSkyTarget(object), searchInterval, observer);
  const calculateEvent = (eventMs: number) => calculatePassEvent(object, eventMs, observer);

  const { startMs, endMs } = findUpInterval(events, instantMs);
  if (startMs > instantMs + MAX_TRANSIT_PERIOD_MS) {
    const transit = calculateEvent(findNearestInstantMs(events.transitsMs, instantMs));
    return { status: 'neverRises', transit };
  }

  const transitsMs = events.transitsMs.filter((eventMs) => eventMs >= startMs && eventMs < endMs);
  if (transitsMs.length === 0) transitsMs.push((startMs + endMs) / 2);
  const transit = calculateEvent(findNearestInstantMs(transitsMs, instantMs));
  // Refraction alone lifts such an object over the horizon, and the map never shows it.
  if (!isLuminary(object) && transit.altitudeDeg <= 0) return { status: 'neverRises', transit };

  const hasRise = Number.isFinite(startMs) && transit.instantMs === Math.min(...transitsMs);
  const hasSet = Number.isFinite(endMs) && transit.instantMs === Math.max(...transitsMs);
  if (!hasRise && !hasSet) return { status: 'neverSets', transit };
  return {
    status: 'crossesHorizon',
    rise: hasRise ? calculateEvent(startMs) : null,
    transit,
    set: hasSet ? calculateEvent(endMs) : null,
  };
}

/** The Moon rises about 50 minutes later each day, so one civil day a month has no moonrise. */
export function isDayWithoutMoonrise(day: TimeInterval, observer: Observer): boolean {
  return findRiseTransitSet('moon', day, observer).risesMs.length === 0;
}
