import type { Asterism, AsterismField, AsterismStar } from './asterism';
import type { Point } from './svg-path';

/** The ellipse about the origin that a figure fills. */
export interface AsterismFrame {
  radiusX: number;
  radiusY: number;
  /** Moves a point from the frame to the drawing, without scaling it. */
  transformPoint?: (point: Point) => Point;
}

export interface StarSymbol extends AsterismStar {
  radius: number;
}

export interface AsterismLine {
  start: Point;
  end: Point;
  isContext: boolean;
}

export interface AsterismLayout {
  stars: StarSymbol[];
  lines: AsterismLine[];
  field: AsterismField | null;
}

const PROMINENT_STAR_RADIUS = 4.4;
const CONTEXT_STAR_SCALE = 0.75;
const LINE_GAP = 0.8;

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function listFieldExtremes({ x, y, radius }: AsterismField): Point[] {
  return [-radius, radius].flatMap((offset) => [
    { x: x + offset, y },
    { x, y: y + offset },
  ]);
}

/** Two stars have no shape to tell them from another pair, so a close pair is drawn shorter. */
function getFillFraction({ stars, field }: Asterism): number {
  if (stars.length !== 2 || field) return 1;
  const separationDeg = Math.hypot(stars[0]!.x - stars[1]!.x, stars[0]!.y - stars[1]!.y);
  return Math.min(0.9, 0.25 + 0.26 * Math.sqrt(separationDeg));
}

/** Symbols shrink in a crowded figure, so that they do not merge. */
function getSymbolRadius({ emphasis, magnitude }: AsterismStar, starCount: number): number {
  if (emphasis === 'prominent') return PROMINENT_STAR_RADIUS;
  const radius = Math.max(0.9, 2.42 - 0.3 * magnitude);
  if (emphasis === 'context') return radius * CONTEXT_STAR_SCALE;
  return radius * Math.min(1, Math.max(0.55, Math.sqrt(4 / starCount)));
}

/** Stops the line short of both symbols. Returns null when they leave no room for it. */
function createLine(start: StarSymbol, end: StarSymbol): AsterismLine | null {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const getInset = (star: StarSymbol) =>
    star.emphasis === 'prominent'
      ? star.radius * 0.7
      : star.radius + Math.min(LINE_GAP, length / 20);
  const getPointAt = (distance: number) => ({
    x: start.x + ((end.x - start.x) * distance) / length,
    y: start.y + ((end.y - start.y) * distance) / length,
  });

  if (getInset(start) + getInset(end) >= length) return null;
  return {
    start: getPointAt(getInset(start)),
    end: getPointAt(length - getInset(end)),
    isContext: start.emphasis === 'context' || end.emphasis === 'context',
  };
}

/** Centres `asterism` in the frame and scales it uniformly to fit. */
export function layOutAsterism(
  asterism: Asterism,
  { radiusX, radiusY, transformPoint = (point) => point }: AsterismFrame,
): AsterismLayout {
  const { field } = asterism;
  const points = field ? [...asterism.stars, ...listFieldExtremes(field)] : asterism.stars;
  const centerX = getMidrange(points.map((point) => point.x));
  const centerY = getMidrange(points.map((point) => point.y));
  const extent = Math.max(
    ...points.map(({ x, y }) => Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY)),
  );
  const scale = extent === 0 ? 1 : getFillFraction(asterism) / extent;
  const fitPoint = ({ x, y }: Point) =>
    transformPoint({ x: (x - centerX) * scale, y: (y - centerY) * scale });

  const stars = asterism.stars.map((star) => ({
    ...star,
    ...fitPoint(star),
    radius: getSymbolRadius(star, asterism.stars.length),
  }));
  const getSymbol = (hip: number) => stars.find((star) => star.hip === hip)!;

  return {
    stars,
    lines: asterism.lines.flatMap(
      ([startHip, endHip]) => createLine(getSymbol(startHip), getSymbol(endHip)) ?? [],
    ),
    field: field && { ...field, ...fitPoint(field), radius: field.radius * scale },
  };
}
