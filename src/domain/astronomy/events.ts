/** Events of the daily rotation: rise, transit, set, and altitude and azimuth crossings. */
import type { TimeInterval } from '../time/units';
import { MS_PER_HOUR } from '../time/units';
import { RADIANS_PER_DEGREE } from './angles';
import { KM_PER_AU, MOON_RADIUS_KM, SUN_RADIUS_KM } from './bodies';
import { toHorizonVector } from './coordinates';
import type { Observer } from './observer';
import type { SkyTarget } from './positions';
import { HORIZON_REFRACTION_DEG } from './refraction';
import type { Crossing } from './search';
import { findCrossings } from './search';
import type { Track } from './track';
import { createTrack } from './track';
import { computeDotProduct, getLength } from './vector';

export type RiseSetStatus =
  'rises_and_sets' | 'always_above' | 'always_below' | 'no_rise' | 'no_set';

/** A civil day has zero, one or two of each event, and a set may precede a rise. */
export interface RiseTransitSet {
  status: RiseSetStatus;
  risesMs: number[];
  /** Upper transits, including those below the horizon. */
  transitsMs: number[];
  setsMs: number[];
}

/** The searches use components of the horizon vector, which are sinusoids with a period of a day. */
const SEARCH_STEP_MS = 3 * MS_PER_HOUR;

const SIN_HORIZON_REFRACTION = Math.sin(HORIZON_REFRACTION_DEG * RADIANS_PER_DEGREE);

function getLimbRadiusAu(target: SkyTarget): number {
  if (target === 'sun') return SUN_RADIUS_KM / KM_PER_AU;
  return target === 'moon' ? MOON_RADIUS_KM / KM_PER_AU : 0;
}

/** Returns a function that is positive while the upper limb is above the refracted horizon. */
function createLimbHeightFunction({
  target,
  getTopocentricVector,
}: Track): (instantMs: number) => number {
  const radiusAu = getLimbRadiusAu(target);
  return (instantMs) => {
    const vector = getTopocentricVector(instantMs);
    return (vector.z + radiusAu) / getLength(vector) + SIN_HORIZON_REFRACTION;
  };
}

function selectInstantsMs(crossings: Crossing[], isAscending: boolean): number[] {
  return crossings
    .filter((crossing) => crossing.isAscending === isAscending)
    .map((crossing) => crossing.instantMs);
}

function getStatus(riseCount: number, setCount: number, isUpAtStart: boolean): RiseSetStatus {
  if (riseCount > 0) return setCount > 0 ? 'rises_and_sets' : 'no_set';
  if (setCount > 0) return 'no_rise';
  return isUpAtStart ? 'always_above' : 'always_below';
}

/** Returns the sets of `findRiseTransitSet` from an existing `track` that covers `interval`. */
export function findSetsMs(track: Track, interval: TimeInterval): number[] {
  const crossings = findCrossings(createLimbHeightFunction(track), interval, SEARCH_STEP_MS);
  return selectInstantsMs(crossings, false);
}

/**
 * Rise and set occur at an airless altitude of −34′ on a sea-level horizon: of the upper limb for
 * the Sun and the Moon, and of the centre otherwise (Meeus, Astronomical Algorithms, chapter 15).
 */
export function findRiseTransitSet(
  target: SkyTarget,
  interval: TimeInterval,
  observer: Observer,
  deltaTSeconds?: number,
): RiseTransitSet {
  const track = createTrack(target, interval, observer, deltaTSeconds);
  const getLimbHeight = createLimbHeightFunction(track);
  const getEastComponent = (instantMs: number) => track.getTopocentricVector(instantMs).x;

  const horizonCrossings = findCrossings(getLimbHeight, interval, SEARCH_STEP_MS);
  const meridianCrossings = findCrossings(getEastComponent, interval, SEARCH_STEP_MS);
  const risesMs = selectInstantsMs(horizonCrossings, true);
  const setsMs = selectInstantsMs(horizonCrossings, false);
  return {
    status: getStatus(risesMs.length, setsMs.length, getLimbHeight(interval.startMs) >= 0),
    risesMs,
    transitsMs: selectInstantsMs(meridianCrossings, false),
    setsMs,
  };
}

/** Finds when the centre of `target` passes the topocentric, airless `altitudeDeg`. */
export function findAltitudeCrossings(
  target: SkyTarget,
  altitudeDeg: number,
  interval: TimeInterval,
  observer: Observer,
  deltaTSeconds?: number,
): Crossing[] {
  const track = createTrack(target, interval, observer, deltaTSeconds);
  const sinAltitude = Math.sin(altitudeDeg * RADIANS_PER_DEGREE);
  const getHeight = (instantMs: number) => {
    const vector = track.getTopocentricVector(instantMs);
    return vector.z / getLength(vector) - sinAltitude;
  };
  return findCrossings(getHeight, interval, SEARCH_STEP_MS);
}

/** Finds when the centre of `target` stands at `azimuthDeg`, above or below the horizon. */
export function findAzimuthCrossingsMs(
  target: SkyTarget,
  azimuthDeg: number,
  interval: TimeInterval,
  observer: Observer,
  deltaTSeconds?: number,
): number[] {
  const { getTopocentricVector } = createTrack(target, interval, observer, deltaTSeconds);
  const forward = toHorizonVector({ altitudeDeg: 0, azimuthDeg });
  const rightward = toHorizonVector({ altitudeDeg: 0, azimuthDeg: azimuthDeg + 90 });
  // Unlike the azimuth, the distance from its vertical plane is smooth at north and at the zenith.
  const getPlaneDistance = (instantMs: number) =>
    computeDotProduct(getTopocentricVector(instantMs), rightward);
  return findCrossings(getPlaneDistance, interval, SEARCH_STEP_MS)
    .map((crossing) => crossing.instantMs)
    .filter((instantMs) => computeDotProduct(getTopocentricVector(instantMs), forward) > 0);
}
