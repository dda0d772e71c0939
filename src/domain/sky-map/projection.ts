/**
 * Map coordinates: the stereographic projection about the zenith (Snyder, Map Projections: A
 * Working Manual, chapter 21), as seen looking up. The horizon is the unit circle. North is at
 * y = -1, the top of a screen, and east at x = -1, its left.
 */
import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { Matrix3, Vector3 } from '@/domain/astronomy/vector';
import { packUnitVectors } from '@/domain/catalog/unit-vectors';

import type { Point } from './plane';

/** Consecutive x, y pairs in map coordinates. Unlike objects, they cross threads in one copy. */
export type PackedPoints = Float32Array;

/** The x of a point that was too far below the horizon to project. */
const OFF_MAP_X = 1000;

/** A segment shorter than 37° with one end this low cannot reach the horizon. */
const MIN_SEGMENT_UP = -0.6;

export function packVectors(vectors: readonly Vector3[]): Float32Array {
  return packUnitVectors(vectors.length, (index) => vectors[index]!);
}

/** Projects a unit vector of the horizon frame. */
export function projectDirection({ x, y, z }: Vector3): Point {
  return z < MIN_SEGMENT_UP ? { x: OFF_MAP_X, y: 0 } : { x: -x / (1 + z), y: -y / (1 + z) };
}

/**
 * Rotates packed `unitVectors` by `matrix` and projects those whose z is then at least `minUp`.
 * The formulas are inline because a call for each star would triple the time in Hermes.
 */
export function projectVectors(
  unitVectors: Float32Array,
  matrix: Matrix3,
  minUp: number,
): PackedPoints {
  'worklet';
  const [eastX, eastY, eastZ, northX, northY, northZ, upX, upY, upZ] = matrix;
  const componentCount = unitVectors.length;
  const points = new Float32Array((componentCount / 3) * 2);
  for (let source = 0, target = 0; source < componentCount; source += 3, target += 2) {
    const x = unitVectors[source]!;
    const y = unitVectors[source + 1]!;
    const z = unitVectors[source + 2]!;
    const up = upX * x + upY * y + upZ * z;
    if (up < minUp) {
      points[target] = OFF_MAP_X;
    } else {
      const scale = -1 / (1 + up);
      points[target] = (eastX * x + eastY * y + eastZ * z) * scale;
      points[target + 1] = (northX * x + northY * y + northZ * z) * scale;
    }
  }
  return points;
}

/** Also projects vectors somewhat below the horizon, so that a line to one of them can be drawn. */
export function projectFigure(unitVectors: Float32Array, horizonMatrix: Matrix3): PackedPoints {
  return projectVectors(unitVectors, horizonMatrix, MIN_SEGMENT_UP);
}

/** Returns the point at `distance` from the zenith towards `azimuthDeg`. */
export function getAzimuthPoint(azimuthDeg: number, distance: number): Point {
  'worklet';
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return { x: -distance * Math.sin(azimuthRad), y: -distance * Math.cos(azimuthRad) };
}

export function getPoint(points: PackedPoints, index: number): Point {
  'worklet';
  return { x: points[2 * index]!, y: points[2 * index + 1]! };
}

export function isAboveHorizon(point: Point): boolean {
  'worklet';
  return point.x * point.x + point.y * point.y <= 1;
}

/** Lists the points that were projected, on a disc of `radius`. */
export function listPoints(points: PackedPoints, radius: number): Point[] {
  'worklet';
  const listedPoints: Point[] = [];
  for (let offset = 0; offset < points.length; offset += 2) {
    const x = points[offset]!;
    if (x !== OFF_MAP_X) listedPoints.push({ x: x * radius, y: points[offset + 1]! * radius });
  }
  return listedPoints;
}

/** Like `listPoints`, for the points at `indices` only. */
export function listIndexedPoints(
  points: PackedPoints,
  indices: Uint16Array,
  radius: number,
): Point[] {
  'worklet';
  const listedPoints: Point[] = [];
  let pointCount = 0;
  for (let position = 0, count = indices.length; position < count; position++) {
    const offset = 2 * indices[position]!;
    const x = points[offset]!;
    if (x === OFF_MAP_X) continue;
    // An assignment replaces push, which is a native call in Hermes.
    listedPoints[pointCount++] = { x: x * radius, y: points[offset + 1]! * radius };
  }
  return listedPoints;
}

/** Lists both ends of each segment that has one above the horizon, on a disc of `radius`. */
export function listSegmentPoints(segments: PackedPoints, radius: number): Point[] {
  'worklet';
  const endPoints: Point[] = [];
  let pointCount = 0;
  for (let offset = 0, length = segments.length; offset < length; offset += 4) {
    const startX = segments[offset]!;
    const endX = segments[offset + 2]!;
    if (startX === OFF_MAP_X || endX === OFF_MAP_X) continue;
    const startY = segments[offset + 1]!;
    const endY = segments[offset + 3]!;
    if (startX * startX + startY * startY > 1 && endX * endX + endY * endY > 1) continue;
    endPoints[pointCount++] = { x: startX * radius, y: startY * radius };
    endPoints[pointCount++] = { x: endX * radius, y: endY * radius };
  }
  return endPoints;
}
