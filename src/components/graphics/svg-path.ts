/** SVG path data. Each SVG element is a native view, so shapes of one style are joined in one path. */
import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { Point } from '@/domain/sky-map/plane';

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function formatPoint(x: number, y: number): string {
  return `${roundLength(x)},${roundLength(y)}`;
}

/** Returns the point at `radius` from the origin and `angleDeg` clockwise from the top. */
export function getPolarPoint(radius: number, angleDeg: number): Point {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

/** Turns `point` clockwise about the origin. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function createLinePath(start: Point, end: Point): string {
  return `M${formatPoint(start.x, start.y)}L${formatPoint(end.x, end.y)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const halfCircle = `a${formatPoint(radius, radius)} 0 0 1 `;
  const diameter = 2 * roundLength(radius);
  return `M${formatPoint(x - radius, y)}${halfCircle}${diameter},0${halfCircle}${-diameter},0Z`;
}

/** Returns one radial line between the two radii for each angle, clockwise from the top. */
export function createRadialLinesPath(
  anglesDeg: readonly number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return anglesDeg
    .map((angleDeg) =>
      createLinePath(getPolarPoint(innerRadius, angleDeg), getPolarPoint(outerRadius, angleDeg)),
    )
    .join('');
}

/** Returns the part of a ring that is centred on the top. `widthDeg` is at most 180. */
export function createRingSectorPath(
  widthDeg: number,
  innerRadius: number,
  outerRadius: number,
): string {
  const outer = getPolarPoint(outerRadius, widthDeg / 2);
  const inner = getPolarPoint(innerRadius, widthDeg / 2);
  return [
    `M${formatPoint(-outer.x, outer.y)}`,
    `A${outerRadius},${outerRadius} 0 0 1 ${formatPoint(outer.x, outer.y)}`,
    `L${formatPoint(inner.x, inner.y)}`,
    `A${innerRadius},${innerRadius} 0 0 0 ${formatPoint(-inner.x, inner.y)}Z`,
  ].join('');
}
