import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition, type SkyTarget } from '@/domain/astronomy/positions';
import { computeHorizonMatrix } from '@/domain/astronomy/sky-snapshot';
import { toUnitVector, transformVector } from '@/domain/astronomy/vector';
import { getMansion } from '@/domain/mansions/load-mansions';

import { getConstellation } from './load-constellations';
import type { SkyObject } from './sky-object';
import { getStarByHip } from './stars';

/** A mansion stands at the centroid of its marker stars, a constellation at its figure's centre. */
export function getSkyTarget(object: SkyObject): SkyTarget {
  switch (object.kind) {
    case 'star':
      return getStarByHip(object.hip);
    case 'planet':
      return object.body;
    case 'constellation':
      return getConstellation(object.constellationId).center;
    case 'mansion':
      return getMansion(object.index).centroid;
  }
}

export function calculateObjectPosition(
  object: SkyObject,
  instantMs: number,
  observer: Observer,
): HorizontalCoordinates {
  const { altitudeDeg, azimuthDeg } = computePosition(getSkyTarget(object), instantMs, observer);
  return { altitudeDeg, azimuthDeg };
}

/** Returns a test of whether an object is above the horizon. Fixed objects share one rotation. */
export function createIsUpPredicate(
  instantMs: number,
  observer: Observer,
): (object: SkyObject) => boolean {
  const horizonMatrix = computeHorizonMatrix(instantMs, observer);
  return (object) => {
    const target = getSkyTarget(object);
    if (typeof target === 'string')
      return computePosition(target, instantMs, observer).altitudeDeg > 0;
    const direction = toUnitVector(target.rightAscensionDeg, target.declinationDeg);
    return transformVector(horizonMatrix, direction).z > 0;
  };
}
