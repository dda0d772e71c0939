/**
 * The wheel has its origin at the centre and one unit a point on a 390 pt screen. Angles run
 * clockwise from the top, where the current mansion stands; longitude increases anticlockwise.
 */
import { DEGREES_PER_RADIAN, normalizeSignedDegrees } from '@/domain/astronomy/angles';
import {
  getMansionIndex,
  getSectorStartDeg,
  MANSION_COUNT,
  MANSION_WIDTH_DEG,
} from '@/domain/mansions/sectors';
import type { Point } from '@/domain/sky-map/plane';

/** The outer radius of each ring. `frame` adds room for the rim's stroke. */
export const WHEEL_RADII = {
  frame: 185,
  degrees: 183,
  names: 175,
  asterisms: 152,
  numbers: 115,
  phases: 98,
  hub: 72,
};

/** The throne rises above the rings, so the wheel is taller than it is wide. */
export const WHEEL_SIZE = { width: 2 * WHEEL_RADII.frame, height: 2 * WHEEL_RADII.frame + 26 };

export const SECTOR_BOUNDARY_ANGLES_DEG = Array.from(
  { length: MANSION_COUNT },
  (_, index) => (index + 0.5) * MANSION_WIDTH_DEG,
);

const REFERENCE_WINDOW_WIDTH = 390;
const MAX_SCALE = 1.2;

/** Returns the points per wheel unit. */
export function getWheelScale(windowWidth: number): number {
  return Math.min(MAX_SCALE, windowWidth / REFERENCE_WINDOW_WIDTH);
}

function getSectorCenterDeg(index: number): number {
  return getSectorStartDeg(index) + MANSION_WIDTH_DEG / 2;
}

/** Returns the angle, within ±180°, at which a J2000 ecliptic longitude is drawn. */
export function getWheelAngleDeg(longitudeDeg: number, currentIndex: number): number {
  return normalizeSignedDegrees(getSectorCenterDeg(currentIndex) - longitudeDeg);
}

export function getSectorAngleDeg(index: number, currentIndex: number): number {
  return getWheelAngleDeg(getSectorCenterDeg(index), currentIndex);
}

/** Returns the mansion drawn at `point`: the current one in the hub, and null outside the rim. */
export function findMansionIndexAt({ x, y }: Point, currentIndex: number): number | null {
  const radius = Math.hypot(x, y);
  if (radius > WHEEL_RADII.frame) return null;
  if (radius < WHEEL_RADII.hub) return currentIndex;
  return getMansionIndex(getSectorCenterDeg(currentIndex) - Math.atan2(x, -y) * DEGREES_PER_RADIAN);
}
