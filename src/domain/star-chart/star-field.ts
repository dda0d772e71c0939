import {
  type EquatorialCoordinates,
  toEquatorialCoordinates,
} from '@/domain/astronomy/coordinates';
import { computeSeparationDeg, toUnitVector, type Vector3 } from '@/domain/astronomy/vector';
import { type Constellation, loadConstellations } from '@/domain/catalog/load-constellations';
import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';
import { countStarsToMagnitude, findStarIndicesWithin } from '@/domain/catalog/stars';
import type { Point } from '@/domain/sky-map/plane';
import { containsPoint } from '@/domain/sky-map/plane';

import type { ChartFrame, ChartProjection } from './projection';
import { projectDirection, toAngleFromCenterDeg } from './projection';
import type { Segment } from './shapes';
import { intersectsSegment } from './shapes';

export interface ChartStar extends Point {
  hip: number;
  magnitude: number;
  colorIndex: number;
}

export interface StarFigure {
  /** Brightest first. */
  stars: ChartStar[];
  lines: Segment<ChartStar>[];
}

/** The stars, constellation lines and constellation labels inside `frame`. */
export interface StarField extends StarFigure {
  frame: ChartFrame;
  projection: ChartProjection;
  constellationLabels: (Point & { constellationId: string })[];
}

export function toDirection({ rightAscensionDeg, declinationDeg }: EquatorialCoordinates): Vector3 {
  return toUnitVector(rightAscensionDeg, declinationDeg);
}

export function getStarDirection(starIndex: number): Vector3 {
  const { unitVectors } = loadStarCatalog();
  const offset = 3 * starIndex;
  return { x: unitVectors[offset]!, y: unitVectors[offset + 1]!, z: unitVectors[offset + 2]! };
}

export function projectStar(projection: ChartProjection, starIndex: number): ChartStar {
  const catalog = loadStarCatalog();
  const point = projectDirection(projection, getStarDirection(starIndex));
  return {
    x: point.x,
    y: point.y,
    hip: catalog.hips[starIndex]!,
    magnitude: catalog.magnitudes[starIndex]!,
    colorIndex: catalog.colorIndices[starIndex]!,
  };
}

export function projectConstellationLines(
  projection: ChartProjection,
  { lineStarIndices }: Constellation,
): Segment<ChartStar>[] {
  return Array.from({ length: lineStarIndices.length / 2 }, (_, lineIndex) => ({
    start: projectStar(projection, lineStarIndices[2 * lineIndex]!),
    end: projectStar(projection, lineStarIndices[2 * lineIndex + 1]!),
  }));
}

/** A wider view leaves out the faintest stars, so that all charts are about equally dense. */
function getLimitingMagnitude({ pointsPerDegree }: ChartProjection): number {
  return 3 + Math.log2(pointsPerDegree);
}

export function createStarField(projection: ChartProjection, frame: ChartFrame): StarField {
  const { origin, centerAxis } = projection;
  const box = { left: 0, top: 0, right: frame.width, bottom: frame.height };
  const farthestCornerDistance = Math.hypot(
    Math.max(origin.x, frame.width - origin.x),
    Math.max(origin.y, frame.height - origin.y),
  );
  const radiusDeg = toAngleFromCenterDeg(projection, farthestCornerDistance);
  const starCount = countStarsToMagnitude(getLimitingMagnitude(projection));
  const constellations = loadConstellations().filter(
    (constellation) =>
      computeSeparationDeg(centerAxis, toDirection(constellation.center)) <
      radiusDeg + constellation.radiusDeg,
  );

  return {
    frame,
    projection,
    stars: findStarIndicesWithin(toEquatorialCoordinates(centerAxis), radiusDeg)
      .filter((starIndex) => starIndex < starCount)
      .map((starIndex) => projectStar(projection, starIndex))
      .filter((star) => containsPoint(box, star)),
    lines: constellations
      .flatMap((constellation) => projectConstellationLines(projection, constellation))
      .filter((line) => intersectsSegment(box, line)),
    constellationLabels: constellations
      .map(({ id, labelPosition }) => ({
        constellationId: id,
        ...projectDirection(projection, toDirection(labelPosition)),
      }))
      .filter((label) => containsPoint(box, label)),
  };
}
