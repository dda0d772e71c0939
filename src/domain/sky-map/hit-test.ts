import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { countStarsToMagnitude } from '@/domain/catalog/stars';

import type { MapView } from './camera';
import { toScreenPoint } from './camera';
import type { Box, Point } from './plane';
import { getDistance, getDistanceToBox } from './plane';
import { getPoint, isAboveHorizon } from './projection';
import type { SkyFrame } from './sky-frame';
import { getLimitingMagnitude, isBodyDrawn } from './visibility';

export interface LabelTarget {
  object: SkyObject;
  box: Box;
}

interface Hit {
  object: SkyObject;
  distance: number;
  magnitude: number;
}

/** Half of a 44-point target. */
const TOUCH_RADIUS = 22;

/** An object wins against one a magnitude fainter from this many points further away. */
const POINTS_PER_MAGNITUDE = 3;

/** Without this limit the Moon would take every tap meant for a planet beside it. */
const BRIGHTEST_MAGNITUDE = -2;

/** A label competes as a star of this magnitude would. */
const LABEL_MAGNITUDE = 1.5;

/** A label is large already, so its target reaches less far beyond it than a star's. */
const LABEL_DISTANCE_FACTOR = 1.5;

function listMarkHits(tapPoint: Point, frame: SkyFrame, view: MapView): Hit[] {
  const getTapDistance = (point: Point) => getDistance(tapPoint, toScreenPoint(view, point));
  const hits = frame.bodies
    .filter((body) => isBodyDrawn(body, view.detailZoom))
    .map(({ id, point, magnitude }): Hit => ({
      object: { kind: 'planet', body: id },
      distance: getTapDistance(point),
      magnitude: Math.min(magnitude, LABEL_MAGNITUDE),
    }));

  const { hips, magnitudes } = loadStarCatalog();
  const starCount = countStarsToMagnitude(getLimitingMagnitude(view.detailZoom));
  for (let index = 0; index < starCount; index++) {
    const point = getPoint(frame.starPoints, index);
    if (!isAboveHorizon(point)) continue;
    const object: SkyObject = { kind: 'star', hip: hips[index]! };
    hits.push({ object, distance: getTapDistance(point), magnitude: magnitudes[index]! });
  }
  return hits;
}

function getCost({ distance, magnitude }: Hit): number {
  return distance + POINTS_PER_MAGNITUDE * Math.max(BRIGHTEST_MAGNITUDE, magnitude);
}

/** Returns the drawn object or the label that a tap at a screen point most likely means. */
export function findTappedObject(
  tapPoint: Point,
  frame: SkyFrame,
  view: MapView,
  labelTargets: readonly LabelTarget[],
): SkyObject | null {
  const labelHits = labelTargets.map(({ object, box }) => ({
    object,
    distance: LABEL_DISTANCE_FACTOR * getDistanceToBox(tapPoint, box),
    magnitude: LABEL_MAGNITUDE,
  }));
  const [bestHit] = listMarkHits(tapPoint, frame, view)
    .concat(labelHits)
    .filter(({ distance }) => distance <= TOUCH_RADIUS)
    .sort((first, second) => getCost(first) - getCost(second));
  return bestHit?.object ?? null;
}
