import type { HorizontalCoordinates } from '@/domain/astronomy/coordinates';
import { toHorizontalCoordinates } from '@/domain/astronomy/coordinates';
import type { Vector3 } from '@/domain/astronomy/vector';
import { toUnitVector, transformVector } from '@/domain/astronomy/vector';
import { getConstellation } from '@/domain/catalog/load-constellations';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { getSkyTarget } from '@/domain/catalog/sky-object-position';
import { getStarIndex } from '@/domain/catalog/stars';
import { getMansion } from '@/domain/mansions/load-mansions';

import { packStarVectors } from './constellation-figures';
import { projectSector } from './mansion-band';
import type { Point } from './plane';
import { getDistance } from './plane';
import type { PackedPoints } from './projection';
import {
  isAboveHorizon,
  listPoints,
  projectDirection,
  projectFigure,
  projectVectors,
} from './projection';
import type { SkyFrame } from './sky-frame';
import { getBody } from './sky-frame';

/** The circle that holds a selected object's stars, in map coordinates. */
export interface Reticle {
  center: Point;
  radius: number;
}

/** What is lit on the map for the selected object. */
export interface Highlight {
  position: HorizontalCoordinates;
  /** Null below the horizon, and for a constellation, whose figure is lit instead. */
  reticle: Reticle | null;
  /** A mansion's marker stars. */
  stars: PackedPoints;
  /** Line segments of a mansion's asterism or a constellation's figure. */
  lines: PackedPoints;
  /** A mansion's sector, as `projectSector` returns it. */
  sector: PackedPoints | null;
}

const MIN_RETICLE_RADIUS = 15;
const RETICLE_PADDING = 9;

/** Returns the unit vector of `object` in the horizon frame. */
export function getObjectDirection(object: SkyObject, frame: SkyFrame): Vector3 {
  const target = getSkyTarget(object);
  if (typeof target === 'string') return getBody(frame, target).direction;
  const equatorial = toUnitVector(target.rightAscensionDeg, target.declinationDeg);
  return transformVector(frame.horizonMatrix, equatorial);
}

function listLineStarIndices(object: SkyObject): number[] {
  if (object.kind === 'mansion') {
    const { clusterId, lines } = getMansion(object.index);
    // At the map's scale, lines would merge a cluster's stars.
    return clusterId ? [] : lines.flat().map(getStarIndex);
  }
  if (object.kind !== 'constellation') return [];
  return getConstellation(object.constellationId).lineStarIndices;
}

export function computeHighlight(object: SkyObject, frame: SkyFrame): Highlight {
  const { horizonMatrix } = frame;
  const mansion = object.kind === 'mansion' ? getMansion(object.index) : null;
  const starIndices = mansion?.stars.map(({ hip }) => getStarIndex(hip)) ?? [];
  const stars = projectVectors(packStarVectors(starIndices), horizonMatrix, 0);
  const direction = getObjectDirection(object, frame);
  const center = projectDirection(direction);
  const radius = Math.max(0, ...listPoints(stars, 1).map((star) => getDistance(center, star)));
  const hasReticle = object.kind !== 'constellation' && isAboveHorizon(center);

  return {
    position: toHorizontalCoordinates(direction),
    reticle: hasReticle ? { center, radius } : null,
    stars,
    lines: projectFigure(packStarVectors(listLineStarIndices(object)), horizonMatrix),
    sector: mansion && projectSector(mansion.index, horizonMatrix),
  };
}

/** Returns the radius in points at which `reticle` is drawn on a disc of `discRadius`. */
export function getReticleRadius(reticle: Reticle, discRadius: number): number {
  'worklet';
  // The minimum grows with the zoom, as do the Sun and Moon that it must hold.
  const minRadius = MIN_RETICLE_RADIUS + discRadius / 300;
  return Math.max(minRadius, reticle.radius * discRadius + RETICLE_PADDING);
}
