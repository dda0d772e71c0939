/** Positions as cheap functions of time, interpolated from a few samples of the ephemeris. */
import type { TimeInterval } from '../time/units';
import { MS_PER_HOUR } from '../time/units';
import type { HorizontalCoordinates } from './coordinates';
import { toHorizontalCoordinates } from './coordinates';
import { computeEarthOrientation, toTrueEquatorial } from './earth-orientation';
import { createHorizonFrame, rotateToHorizon, toTopocentric } from './horizon-frame';
import { interpolateCubic } from './interpolation';
import type { Observer } from './observer';
import type { SkyTarget } from './positions';
import { computeTargetVector } from './positions';
import type { Vector3 } from './vector';

/** Both functions return au in the horizon frame and are valid within the sampled interval. */
export interface Track {
  target: SkyTarget;
  getGeocentricVector: (instantMs: number) => Vector3;
  getTopocentricVector: (instantMs: number) => Vector3;
}

/** At this spacing a cubic follows the Moon, the fastest target, to 0.3″. */
const MAX_SAMPLE_STEP_MS = 9 * MS_PER_HOUR;
const MIN_STEP_COUNT = 3;

export function createTrack(
  target: SkyTarget,
  { startMs, endMs }: TimeInterval,
  observer: Observer,
  deltaTSeconds?: number,
): Track {
  if (!(endMs >= startMs)) {
    throw new RangeError(`interval.endMs must be at least startMs ${startMs}, received ${endMs}`);
  }
  const frame = createHorizonFrame(observer);
  const stepCount = Math.max(MIN_STEP_COUNT, Math.ceil((endMs - startMs) / MAX_SAMPLE_STEP_MS));
  const stepMs = Math.max(1, (endMs - startMs) / stepCount);

  const xSamples: number[] = [];
  const ySamples: number[] = [];
  const zSamples: number[] = [];
  const siderealTimeSamples: number[] = [];
  for (let index = 0; index <= stepCount; index++) {
    const orientation = computeEarthOrientation(startMs + index * stepMs, deltaTSeconds);
    const meanEcliptic = computeTargetVector(target, orientation.centuriesTt);
    const { x, y, z } = toTrueEquatorial(meanEcliptic, orientation);
    xSamples.push(x);
    ySamples.push(y);
    zSamples.push(z);
    siderealTimeSamples.push(orientation.siderealTimeRad);
  }

  function getGeocentricVector(instantMs: number): Vector3 {
    const fractionalIndex = (instantMs - startMs) / stepMs;
    const equatorial = {
      x: interpolateCubic(xSamples, fractionalIndex),
      y: interpolateCubic(ySamples, fractionalIndex),
      z: interpolateCubic(zSamples, fractionalIndex),
    };
    const siderealTimeRad = interpolateCubic(siderealTimeSamples, fractionalIndex);
    return rotateToHorizon(equatorial, siderealTimeRad, frame);
  }

  return {
    target,
    getGeocentricVector,
    getTopocentricVector: (instantMs) => toTopocentric(getGeocentricVector(instantMs), frame),
  };
}

/** Returns topocentric, airless altitude and azimuth as a function of an instant in `interval`. */
export function createHorizontalTrack(
  target: SkyTarget,
  interval: TimeInterval,
  observer: Observer,
  deltaTSeconds?: number,
): (instantMs: number) => HorizontalCoordinates {
  const track = createTrack(target, interval, observer, deltaTSeconds);
  return (instantMs) => toHorizontalCoordinates(track.getTopocentricVector(instantMs));
}
