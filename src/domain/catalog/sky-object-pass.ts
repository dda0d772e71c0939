import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { findRiseTransitSet } from '@/domain/astronomy/events';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition } from '@/domain/astronomy/positions';
import { MS_PER_HOUR, type TimeInterval } from '@/domain/time/units';

import type { SkyObject } from './sky-object';
import { calculateObjectPosition, getSkyTarget } from './sky-object-position';

/** Where an object stands at an instant, and how light the sky is then. */
export interface PassEvent extends HorizontalCoordinates {
  instantMs: number;
  sunAltitudeDeg: number;
}

/**
 * One upper transit with the rise before it and the set after it. `rise` is null on the last pass
 * of a circumpolar period, such as the midnight Sun, and `set` on the first.
 */
export type ObjectPass =
  | { status: 'crossesHorizon'; rise: PassEvent | null; transit: PassEvent; set: PassEvent | null }
  | { status: 'neverRises' | 'neverSets'; transit: PassEvent };

/** Longer than the time between two transits of the Moon, which reaches 25.2 hours. */
const MAX_TRANSIT_PERIOD_MS = 26 * MS_PER_HOUR;
const MAX_HALF_PASS_MS = MAX_TRANSIT_PERIOD_MS / 2;

/** A pass without a set ends at about the lower transit. */
const LOWER_TRANSIT_OFFSET_MS = 12 * MS_PER_HOUR;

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

/** Returns the pass that is in progress at `instantMs`, or else the next one. */
export function findObjectPass(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): ObjectPass {
  const interval = {
    startMs: instantMs - MAX_TRANSIT_PERIOD_MS,
    endMs: instantMs + MAX_TRANSIT_PERIOD_MS + MAX_HALF_PASS_MS,
  };
  const { risesMs, transitsMs, setsMs } = findRiseTransitSet(
    getSkyTarget(object),
    interval,
    observer,
  );
  const isHalfPass = (startMs: number, endMs: number) =>
    startMs <= endMs && endMs - startMs < MAX_HALF_PASS_MS;
  const findSetMs = (transitMs: number) => setsMs.find((setMs) => isHalfPass(transitMs, setMs));
  const toOptionalEvent = (eventMs: number | undefined) =>
    eventMs === undefined ? null : calculatePassEvent(object, eventMs, observer);

  const transitMs = transitsMs.find(
    (candidateMs) => (findSetMs(candidateMs) ?? candidateMs + LOWER_TRANSIT_OFFSET_MS) > instantMs,
  )!;
  const transit = calculatePassEvent(object, transitMs, observer);
  const rise = toOptionalEvent(risesMs.find((riseMs) => isHalfPass(riseMs, transitMs)));
  const set = toOptionalEvent(findSetMs(transitMs));

  if (rise || set) return { status: 'crossesHorizon', rise, transit, set };
  return { status: transit.altitudeDeg > 0 ? 'neverSets' : 'neverRises', transit };
}

/** The Moon rises about 50 minutes later each day, so one civil day a month has no moonrise. */
export function isDayWithoutMoonrise(day: TimeInterval, observer: Observer): boolean {
  return findRiseTransitSet('moon', day, observer).risesMs.length === 0;
}
