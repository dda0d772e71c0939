/** Discs and segments, in points. x increases to the right and y downwards. */
import { type Box, getDistance, type Point } from '@/domain/sky-map/plane';

export interface Disc extends Point {
  radius: number;
}

export interface Segment<End extends Point = Point> {
  start: End;
  end: End;
}

export function getBoundingBox(points: readonly Point[]): Box {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export function getDiscBox({ x, y, radius }: Disc): Box {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function overlapsBox(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** The separating axis test (Ericson, Real-Time Collision Detection, section 5.3.3). */
export function intersectsSegment(box: Box, { start, end }: Segment): boolean {
  const width = box.right - box.left;
  const height = box.bottom - box.top;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const doubleOffsetX = start.x + end.x - box.left - box.right;
  const doubleOffsetY = start.y + end.y - box.top - box.bottom;
  return (
    Math.abs(doubleOffsetX) <= width + Math.abs(deltaX) &&
    Math.abs(doubleOffsetY) <= height + Math.abs(deltaY) &&
    Math.abs(doubleOffsetX * deltaY - doubleOffsetY * deltaX) <=
      width * Math.abs(deltaY) + height * Math.abs(deltaX)
  );
}

/** Cuts a length off each end. Returns null when nothing is left. */
export function trimSegment(
  { start, end }: Segment,
  startLength: number,
  endLength: number,
): Segment | null {
  const length = getDistance(start, end);
  if (length <= startLength + endLength) return null;
  const getPointAt = (distance: number) => ({
    x: start.x + ((end.x - start.x) * distance) / length,
    y: start.y + ((end.y - start.y) * distance) / length,
  });
  return { start: getPointAt(startLength), end: getPointAt(length - endLength) };
}

export function listPolylineSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index]!, end }));
}
