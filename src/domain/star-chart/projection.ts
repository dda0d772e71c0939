import { DEGREES_PER_RADIAN } from '@/domain/astronomy/angles';
import type { Vector3 } from '@/domain/astronomy/vector';
import { computeCrossProduct, computeDotProduct, normalizeVector } from '@/domain/astronomy/vector';
import type { Box, Point, Size } from '@/domain/sky-map/plane';
import { getBoxCenter } from '@/domain/sky-map/plane';

import { getBoundingBox } from './shapes';

/** The size of a chart. The status bar and the header cover its top, down to `headerBottom`. */
export interface ChartFrame extends Size {
  headerBottom: number;
}

/** A stereographic view with east on the left. Its axes are J2000 equatorial unit vectors. */
export interface ChartProjection {
  centerAxis: Vector3;
  rightAxis: Vector3;
  upAxis: Vector3;
  /** The image of `centerAxis`. */
  origin: Point;
  /** The scale at `origin`. */
  pointsPerDegree: number;
}

interface ProjectionFit {
  centerAxis: Vector3;
  /** The pole that is above the centre. */
  pole: Vector3;
  /** Unit vectors whose images are centred in `box` and fit inside it. */
  directions: readonly Vector3[];
  box: Box;
  maxPointsPerDegree: number;
}

/** Snyder, Map Projections: A Working Manual, chapter 21. `direction` is a unit vector. */
export function projectDirection(projection: ChartProjection, direction: Vector3): Point {
  const scale =
    (2 * DEGREES_PER_RADIAN * projection.pointsPerDegree) /
    (1 + computeDotProduct(direction, projection.centerAxis));
  return {
    x: projection.origin.x + scale * computeDotProduct(direction, projection.rightAxis),
    y: projection.origin.y - scale * computeDotProduct(direction, projection.upAxis),
  };
}

/** Returns the angle from the centre of a point at `distance` from the origin, with its sign. */
export function toAngleFromCenterDeg(
  { pointsPerDegree }: ChartProjection,
  distance: number,
): number {
  return 2 * DEGREES_PER_RADIAN * Math.atan(distance / (2 * DEGREES_PER_RADIAN * pointsPerDegree));
}

export function fitProjection({
  centerAxis,
  pole,
  directions,
  box,
  maxPointsPerDegree,
}: ProjectionFit): ChartProjection {
  const rightAxis = normalizeVector(computeCrossProduct(centerAxis, pole));
  const axes = { centerAxis, rightAxis, upAxis: computeCrossProduct(rightAxis, centerAxis) };
  const unitProjection = { ...axes, origin: { x: 0, y: 0 }, pointsPerDegree: 1 };
  const extent = getBoundingBox(
    directions.map((direction) => projectDirection(unitProjection, direction)),
  );

  const pointsPerDegree = Math.min(
    maxPointsPerDegree,
    (box.right - box.left) / (extent.right - extent.left),
    (box.bottom - box.top) / (extent.bottom - extent.top),
  );
  const boxCenter = getBoxCenter(box);
  const extentCenter = getBoxCenter(extent);
  const origin = {
    x: boxCenter.x - extentCenter.x * pointsPerDegree,
    y: boxCenter.y - extentCenter.y * pointsPerDegree,
  };
  return { ...axes, origin, pointsPerDegree };
}
