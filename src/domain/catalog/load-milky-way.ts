import { toUnitVector } from '@/domain/astronomy/vector';

import { packUnitVectors } from './unit-vectors';

/**
 * The outline of one brightness level. A direction is inside when an arc from it to either galactic
 * pole crosses the rings an odd number of times. The order and winding of the rings mean nothing:
 * some are holes, and the first level is a band between two rings that go round the whole sky.
 *
 * To fill a level in a zenith-centred disc:
 * 1. Project the vertices, and keep each run below the horizon outside the disc, going round it in
 *    either direction. A straight line between two vertices near the nadir can cross the disc.
 * 2. Put all the rings in one path with the even-odd fill rule.
 * 3. Project whichever galactic pole is above the horizon. If the path contains that point, it
 *    outlines the complement of the level, so invert the fill.
 */
export interface MilkyWayLevel {
  /** x, y, z of each vertex in the J2000 equatorial frame. The last vertex joins the first. */
  rings: Float32Array[];
}

/** J2000 (Hipparcos Catalogue, volume 1, section 1.5.3). Both poles are outside every level. */
export const NORTH_GALACTIC_POLE = toUnitVector(192.85948, 27.12825);

/** Alternating right ascension and declination, in degrees. */
type StoredRing = number[];

let levels: MilkyWayLevel[] | undefined;

function unpackRing(ring: StoredRing): Float32Array {
  return packUnitVectors(ring.length / 2, (index) =>
    toUnitVector(ring[2 * index]!, ring[2 * index + 1]!),
  );
}

/** Returns the five levels, the faintest and widest first. */
export function loadMilkyWay(): readonly MilkyWayLevel[] {
  levels ??= (require('@assets/data/milky-way.json') as StoredRing[][]).map((rings) => ({
    rings: rings.map(unpackRing),
  }));
  return levels;
}
