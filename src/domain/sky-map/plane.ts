/** Geometry of the map and the screen, on both of which y increases downwards. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createBox(center: Point, width: number, height: number): Box {
  'worklet';
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

export function getBoxCenter(box: Box): Point {
  'worklet';
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

/** Returns the radius of the largest circle inside `box`. */
export function getInnerRadius(box: Box): number {
  'worklet';
  return Math.min(box.right - box.left, box.bottom - box.top) / 2;
}

export function containsPoint(box: Box, point: Point): boolean {
  'worklet';
  return point.x >= box.left && point.x <= box.right && point.y >= box.top && point.y <= box.bottom;
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns 0 for a point inside `box`. */
export function getDistanceToBox(point: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.left - point.x, 0, point.x - box.right),
    Math.max(box.top - point.y, 0, point.y - box.bottom),
  );
}
