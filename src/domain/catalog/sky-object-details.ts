import { computeAppearance } from '@/domain/astronomy/appearance';
import { type BodyId, KM_PER_AU } from '@/domain/astronomy/bodies';
import type { EquatorialCoordinates, HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition } from '@/domain/astronomy/positions';
import { findMarkedMansionIndex, getMansion } from '@/domain/mansions/load-mansions';
import { findCurrentMansionIndex } from '@/domain/mansions/visits';

import { getConstellation } from './load-constellations';
import type { SkyObject } from './sky-object';
import { getSkyTarget, isAboveHorizon } from './sky-object-position';
import { getStarByHip, getStarDistanceLightYears } from './stars';

export interface Distance {
  value: number;
  unit: 'km' | 'au' | 'lightYear';
}

interface ObjectProperties {
  magnitude: number | null;
  distance: Distance | null;
  /** The mansion that a star marks, or that the Sun or the Moon is in. */
  mansionIndex: number | null;
}

export interface ObjectDetails extends ObjectProperties {
  position: HorizontalCoordinates;
  isUp: boolean;
  equatorial: EquatorialCoordinates;
  /** Fixed objects have catalogue coordinates; the Sun, Moon and planets have apparent ones. */
  equinox: 'J2000' | 'ofDate';
}

function getStarProperties(hip: number): ObjectProperties {
  const star = getStarByHip(hip);
  const distanceLightYears = getStarDistanceLightYears(star);
  return {
    magnitude: star.magnitude,
    distance: distanceLightYears === null ? null : { value: distanceLightYears, unit: 'lightYear' },
    mansionIndex: findMarkedMansionIndex(hip),
  };
}

function calculateBodyProperties(body: BodyId, instantMs: number): ObjectProperties {
  const { magnitude, distanceAu } = computeAppearance(body, instantMs);
  return {
    magnitude,
    distance:
      body === 'moon'
        ? { value: distanceAu * KM_PER_AU, unit: 'km' }
        : { value: distanceAu, unit: 'au' },
    mansionIndex:
      body === 'sun' || body === 'moon' ? findCurrentMansionIndex(body, instantMs) : null,
  };
}

function calculateProperties(object: SkyObject, instantMs: number): ObjectProperties {
  if (object.kind === 'star') return getStarProperties(object.hip);
  if (object.kind === 'planet') return calculateBodyProperties(object.body, instantMs);
  return { magnitude: null, distance: null, mansionIndex: null };
}

/** A group of stars takes the magnitude of its brightest. Returns null for the empty mansion. */
export function calculateBrightestMagnitude(object: SkyObject, instantMs: number): number | null {
  if (object.kind === 'mansion') return getMansion(object.index).stars[0]?.magnitude ?? null;
  if (object.kind === 'constellation') {
    return getStarByHip(getConstellation(object.constellationId).brightestStarHip).magnitude;
  }
  return calculateProperties(object, instantMs).magnitude;
}

export function calculateObjectDetails(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): ObjectDetails {
  const target = getSkyTarget(object);
  const apparent = computePosition(target, instantMs, observer);
  const isBody = typeof target === 'string';
  const { rightAscensionDeg, declinationDeg } = isBody ? apparent : target;
  return {
    ...calculateProperties(object, instantMs),
    position: { altitudeDeg: apparent.altitudeDeg, azimuthDeg: apparent.azimuthDeg },
    isUp: isAboveHorizon(object, apparent.altitudeDeg),
    equatorial: { rightAscensionDeg, declinationDeg },
    equinox: isBody ? 'ofDate' : 'J2000',
  };
}
