import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import {
  computeDotProduct,
  getLength,
  scaleVector,
  subtractVectors,
  toUnitVector,
  type Vector3,
} from '@/domain/astronomy/vector';

import { type GeoJsonPosition, readCelestialFeatures, roundToDecimals } from './sky-sources';
import { writeDataFile } from './write-data-file';

/** Leaves about 2,400 of the 30,676 vertices. */
const TOLERANCE_RAD = 0.23 * RADIANS_PER_DEGREE;
const MIN_RING_VERTEX_COUNT = 3;

function computeDistanceToSegment(point: Vector3, start: Vector3, end: Vector3): number {
  const segment = subtractVectors(end, start);
  const offset = subtractVectors(point, start);
  const squaredLength = getLength(segment) ** 2;
  const dotProduct = computeDotProduct(offset, segment);
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(dotProduct / squaredLength, 0), 1);
  return getLength(subtractVectors(offset, scaleVector(segment, fraction)));
}

/**
 * Douglas and Peucker (1973), The Canadian Cartographer 10(2), on unit vectors.
 * The last vertex is omitted; in a ring it repeats the first.
 */
function simplifyPolyline(positions: GeoJsonPosition[]): GeoJsonPosition[] {
  const vectors = positions.map((position) => toUnitVector(...position));
  const distances = vectors.map((vector) =>
    computeDistanceToSegment(vector, vectors[0]!, vectors.at(-1)!),
  );
  const maxDistance = Math.max(...distances);
  if (maxDistance <= TOLERANCE_RAD) return positions.slice(0, 1);

  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyPolyline(positions.slice(0, splitIndex + 1)),
    ...simplifyPolyline(positions.slice(splitIndex)),
  ];
}

export function generateMilkyWay(): void {
  const levels = readCelestialFeatures<string, GeoJsonPosition[][][]>('mw.json').map((level) =>
    level.geometry.coordinates
      .flat()
      .map(simplifyPolyline)
      .filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT)
      .map((ring) => ring.flat().map((angleDeg) => roundToDecimals(angleDeg, 2))),
  );
  writeDataFile('milky-way.json', levels);
}
