import { eclipticToEquatorialJ2000 } from '@/domain/astronomy/coordinates';
import { computeSeparationDeg, toUnitVector, type Vector3 } from '@/domain/astronomy/vector';
import { STAR_CLUSTERS } from '@/domain/catalog/star-clusters';
import { getStarIndex } from '@/domain/catalog/stars';
import type { Mansion, MansionLine, MansionStar } from '@/domain/mansions/load-mansions';
import { MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';
import type { Point } from '@/domain/sky-map/plane';

import type { ChartFrame, ChartProjection } from './projection';
import { fitProjection, projectDirection, toAngleFromCenterDeg } from './projection';
import type { Disc } from './shapes';
import type { StarField, StarFigure } from './star-field';
import { createStarField, projectStar, toDirection } from './star-field';

export interface EclipticScale {
  y: number;
  /** One for each whole degree of J2000 longitude. */
  ticks: { x: number; longitudeDeg: number }[];
}

/** Both edges run from top to bottom. Longitude increases leftwards, so `endEdge` is on the left. */
export interface SectorOutline {
  startEdge: Point[];
  endEdge: Point[];
}

export interface MansionChartLayout {
  field: StarField;
  figure: StarFigure;
  contextFigure: StarFigure;
  ecliptic: EclipticScale;
  sector: SectorOutline;
  /** Surrounds a marker that lines cannot show: a star, a close group, a cluster or an empty field. */
  ring: Disc | null;
}

export const EMPTY_FIELD_RADIUS_DEG = 3;

const MAX_COMPACT_SPAN_DEG = 2;
const MAX_MOON_LATITUDE_DEG = 5.3;
/** Related stars farther from the centroid would shrink the mansion's own. */
const MAX_CONTEXT_SEPARATION_DEG = 10;
/** Keeps some sky in view around a marker that lies far from the ecliptic. */
const CENTROID_PADDING_DEG = 3;
const MAX_SECTOR_WIDTH_FRACTION = 0.44;
const MARGINS = { side: 56, top: 40, bottom: 40 };
const RING_RADIUS = 14;
const EDGE_STEP = 16;

function toEclipticDirection(longitudeDeg: number, latitudeDeg: number): Vector3 {
  return eclipticToEquatorialJ2000(toUnitVector(longitudeDeg, latitudeDeg));
}

/** Returns whether the marker stars are too close together to be told apart at the chart's scale. */
export function isCompactAsterism({ stars }: Mansion): boolean {
  const directions = stars.map(toDirection);
  return (
    stars.length > 1 &&
    directions.every((first) =>
      directions.every((second) => computeSeparationDeg(first, second) < MAX_COMPACT_SPAN_DEG),
    )
  );
}

function listNearbyContextStars({ contextStars, centroid }: Mansion): MansionStar[] {
  return contextStars.filter(
    (star) =>
      computeSeparationDeg(toDirection(star), toDirection(centroid)) <= MAX_CONTEXT_SEPARATION_DEG,
  );
}

/** The centre is on the ecliptic, which makes the ecliptic a straight horizontal line. */
function fitMansion(mansion: Mansion, frame: ChartFrame): ChartProjection {
  const { eclipticStartDeg, centroid } = mansion;
  const sectorCorners = [eclipticStartDeg, eclipticStartDeg + MANSION_WIDTH_DEG].flatMap(
    (longitudeDeg) =>
      [-MAX_MOON_LATITUDE_DEG, MAX_MOON_LATITUDE_DEG].map((latitudeDeg) =>
        toEclipticDirection(longitudeDeg, latitudeDeg),
      ),
  );
  const centroidPadding = [-CENTROID_PADDING_DEG, CENTROID_PADDING_DEG].map((offsetDeg) =>
    toEclipticDirection(centroid.longitudeDeg, centroid.latitudeDeg + offsetDeg),
  );
  const stars = [...mansion.stars, ...listNearbyContextStars(mansion)];

  return fitProjection({
    centerAxis: toEclipticDirection(eclipticStartDeg + MANSION_WIDTH_DEG / 2, 0),
    pole: toEclipticDirection(0, 90),
    directions: [...sectorCorners, ...centroidPadding, ...stars.map(toDirection)],
    box: {
      left: MARGINS.side,
      top: frame.headerBottom + MARGINS.top,
      right: frame.width - MARGINS.side,
      bottom: frame.height - MARGINS.bottom,
    },
    maxPointsPerDegree: (frame.width * MAX_SECTOR_WIDTH_FRACTION) / MANSION_WIDTH_DEG,
  });
}

export function projectMansionFigure(
  projection: ChartProjection,
  stars: readonly MansionStar[],
  lines: readonly MansionLine[],
): StarFigure {
  const projectHip = (hip: number) => projectStar(projection, getStarIndex(hip));
  return {
    stars: stars.map((star) => projectHip(star.hip)),
    lines: lines.map(([startHip, endHip]) => ({
      start: projectHip(startHip),
      end: projectHip(endHip),
    })),
  };
}

function createEclipticScale(
  { projection, frame }: StarField,
  centerLongitudeDeg: number,
): EclipticScale {
  const getLongitudeDeg = (x: number) =>
    centerLongitudeDeg + toAngleFromCenterDeg(projection, projection.origin.x - x);
  const firstLongitudeDeg = Math.ceil(getLongitudeDeg(frame.width));
  const tickCount = Math.floor(getLongitudeDeg(0)) - firstLongitudeDeg + 1;
  const ticks = Array.from({ length: tickCount }, (_, tickIndex) => {
    const longitudeDeg = firstLongitudeDeg + tickIndex;
    return {
      longitudeDeg,
      x: projectDirection(projection, toEclipticDirection(longitudeDeg, 0)).x,
    };
  });
  return { y: projection.origin.y, ticks };
}

/** Samples a meridian from just above the bottom of the header to the bottom of the frame. */
function projectMeridian({ projection, frame }: StarField, longitudeDeg: number): Point[] {
  const points: Point[] = [];
  for (let y = frame.headerBottom - EDGE_STEP; y < frame.height + EDGE_STEP; y += EDGE_STEP) {
    const latitudeDeg = toAngleFromCenterDeg(projection, projection.origin.y - y);
    points.push(projectDirection(projection, toEclipticDirection(longitudeDeg, latitudeDeg)));
  }
  return points;
}

function createRing(mansion: Mansion, projection: ChartProjection): Disc | null {
  const { markerType, clusterId, centroid } = mansion;
  if (markerType === 'asterism' && !isCompactAsterism(mansion)) return null;
  return {
    ...projectDirection(projection, toDirection(clusterId ? STAR_CLUSTERS[clusterId] : centroid)),
    radius:
      markerType === 'emptyField'
        ? EMPTY_FIELD_RADIUS_DEG * projection.pointsPerDegree
        : RING_RADIUS,
  };
}

/** Frames the mansion's stars together with the part of its sector that the Moon can cross. */
export function layOutMansionChart(mansion: Mansion, frame: ChartFrame): MansionChartLayout {
  const { eclipticStartDeg } = mansion;
  const projection = fitMansion(mansion, frame);
  const field = createStarField(projection, frame);
  return {
    field,
    figure: projectMansionFigure(projection, mansion.stars, mansion.lines),
    contextFigure: projectMansionFigure(
      projection,
      listNearbyContextStars(mansion),
      mansion.contextLines,
    ),
    ecliptic: createEclipticScale(field, eclipticStartDeg + MANSION_WIDTH_DEG / 2),
    sector: {
      startEdge: projectMeridian(field, eclipticStartDeg),
      endEdge: projectMeridian(field, eclipticStartDeg + MANSION_WIDTH_DEG),
    },
    ring: createRing(mansion, projection),
  };
}
