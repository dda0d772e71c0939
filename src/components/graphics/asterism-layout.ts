import type { Point } from '@/domain/sky-map/plane';
import { getBoxCenter, getDistance } from '@/domain/sky-map/plane';
import type { Segment } from '@/domain/star-chart/shapes';
import { getBoundingBox, trimSegment } from '@/domain/star-chart/shapes';

import type { Asterism, AsterismField, AsterismStar } from './asterism';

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

interface AsterismLine extends Segment {
  isContext: boolean;
}

export interface AsterismLayout {
  stars: StarSymbol[];
  lines: AsterismLine[];
  field: AsterismField | null;
}

const LONE_STAR_RADIUS = 6;
const PROMINENT_STAR_RADIUS = 4.4;
const CONTEXT_STAR_SCALE = 0.75;
const MAX_LINE_GAP = 0.8;

function listFieldExtremes({ x, y, radius }: AsterismField): Point[] {
  return [-radius, radius].flatMap((offset) => [
    { x: x + offset, y },
    { x, y: y + offset },
  ]);
}

/** Two stars have no shape to tell them from another pair, so a close pair is drawn shorter. */
function getFillFraction({ stars, field }: Asterism): number {
  if (stars.length !== 2 || field) return 1;
  const separationDeg = getDistance(stars[0]!, stars[1]!);
  return Math.min(0.9, 0.25 + 0.26 * Math.sqrt(separationDeg));
}

/** Symbols shrink in a crowded figure, so that they do not merge. */
function getSymbolRadius({ emphasis, magnitude }: AsterismStar, starCount: number): number {
  if (emphasis === 'prominent') return starCount === 1 ? LONE_STAR_RADIUS : PROMINENT_STAR_RADIUS;
  const radius = Math.max(0.9, 2.42 - 0.3 * magnitude);
  if (emphasis === 'context') return radius * CONTEXT_STAR_SCALE;
  return radius * Math.min(1, Math.max(0.55, Math.sqrt(4 / starCount)));
}

/** Stops the line short of both symbols. Returns null when they leave no room for it. */
function createLine(start: StarSymbol, end: StarSymbol): AsterismLine | null {
  const gap = Math.min(MAX_LINE_GAP, getDistance(start, end) / 20);
  const getInset = ({ emphasis, radius }: StarSymbol) =>
    emphasis === 'prominent' ? radius * 0.7 : radius + gap;
  const segment = trimSegment({ start, end }, getInset(start), getInset(end));
  const isContext = start.emphasis === 'context' || end.emphasis === 'context';
  return segment && { ...segment, isContext };
}

/** Centres `asterism` in the frame and scales it uniformly to fit. */
export function layOutAsterism(
  asterism: Asterism,
  { radiusX, radiusY, transformPoint = (point) => point }: AsterismFrame,
): AsterismLayout {
  const { field } = asterism;
  const points = field ? [...asterism.stars, ...listFieldExtremes(field)] : asterism.stars;
  const { x: centerX, y: centerY } = getBoxCenter(getBoundingBox(points));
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
