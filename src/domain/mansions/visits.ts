import {
  computeLongitudeJ2000Deg,
  findNearestLongitudeCrossingMs,
  type Luminary,
} from '@/domain/astronomy/longitudes';
import { computeMoonPhase, type MoonPhase } from '@/domain/astronomy/moon-phase';
import { MS_PER_DAY, MS_PER_MINUTE, type TimeInterval } from '@/domain/time/units';

import {
  assertMansionIndex,
  getMansionIndex,
  getSectorStartDeg,
  MANSION_COUNT,
  shiftMansionIndex,
} from './sectors';

/** The time that the Moon or the Sun spends in mansion `index`, from entry to exit. */
export interface MansionVisit extends TimeInterval {
  index: number;
}

/** A 28th of the sidereal month and of the sidereal year. Only first estimates use them. */
const MEAN_VISIT_DURATION_MS: Record<Luminary, number> = {
  moon: (27.321662 * MS_PER_DAY) / MANSION_COUNT,
  sun: (365.256363 * MS_PER_DAY) / MANSION_COUNT,
};

function findEntryMs(body: Luminary, index: number, estimateMs: number): number {
  return findNearestLongitudeCrossingMs(body, getSectorStartDeg(index), estimateMs);
}

function findVisitFromEntry(body: Luminary, index: number, startMs: number): MansionVisit {
  const exitEstimateMs = startMs + MEAN_VISIT_DURATION_MS[body];
  return { index, startMs, endMs: findEntryMs(body, shiftMansionIndex(index, 1), exitEstimateMs) };
}

function findVisitNear(body: Luminary, index: number, entryEstimateMs: number): MansionVisit {
  return findVisitFromEntry(body, index, findEntryMs(body, index, entryEstimateMs));
}

/** Uses the geocentric longitude, so the mansion is the same for every observer. */
export function findCurrentMansionIndex(body: Luminary, instantMs: number): number {
  return getMansionIndex(computeLongitudeJ2000Deg(body, instantMs));
}

/** Returns the visit that contains `instantMs`. */
export function findCurrentVisit(body: Luminary, instantMs: number): MansionVisit {
  const index = findCurrentMansionIndex(body, instantMs);
  const { startMs, endMs } = findVisitNear(
    body,
    index,
    instantMs - MEAN_VISIT_DURATION_MS[body] / 2,
  );
  // Within the search's tolerance of a boundary, the crossing can fall on either side of the instant.
  return { index, startMs: Math.min(startMs, instantMs), endMs: Math.max(endMs, instantMs + 1) };
}

/** Returns the visit to mansion `index` that is in progress at `instantMs`, or else the next one. */
export function findMansionVisit(body: Luminary, index: number, instantMs: number): MansionVisit {
  assertMansionIndex(index);
  const offset = (index - findCurrentMansionIndex(body, instantMs) + MANSION_COUNT) % MANSION_COUNT;
  if (offset === 0) return findCurrentVisit(body, instantMs);
  return findVisitNear(body, index, instantMs + (offset - 0.5) * MEAN_VISIT_DURATION_MS[body]);
}

/** Returns the next visit to the same mansion: a sidereal month or year after `visit`. */
export function findFollowingVisit(body: Luminary, visit: MansionVisit): MansionVisit {
  return findVisitNear(
    body,
    visit.index,
    visit.startMs + MANSION_COUNT * MEAN_VISIT_DURATION_MS[body],
  );
}

/** Returns one visit to each mansion in time order, starting with the current one. */
export function listMansionVisits(body: Luminary, instantMs: number): MansionVisit[] {
  let visit = findCurrentVisit(body, instantMs);
  const visits = [visit];
  while (visits.length < MANSION_COUNT) {
    visit = findVisitFromEntry(body, shiftMansionIndex(visit.index, 1), visit.endMs);
    visits.push(visit);
  }
  return visits;
}

/** Counts to an entry or exit. Rounds down, as its displayed time does, but never to zero. */
export function countMinutesUntil(boundaryMs: number, nowMs: number): number {
  return Math.max(1, Math.floor((boundaryMs - nowMs) / MS_PER_MINUTE));
}

/** Returns the Moon's phase halfway through one of its visits. */
export function calculateVisitPhase(visit: MansionVisit): MoonPhase {
  return computeMoonPhase((visit.startMs + visit.endMs) / 2);
}
