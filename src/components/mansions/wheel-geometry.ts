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

import type { Point } from '../graphics/svg-path';

/** The outer radius of each ring. `frame` adds room for the rim's stroke. */
export const WHEEL_RADII = {
  frame: 185,
  scale: 183,
  names: 175,
  asterisms: 152,
  numbers: 115,
  hub: 98,
  orbit: 85,
};

export const SECTOR_BOUNDARY_ANGLES_DEG = Array.from(
  { length: MANSION_COUNT },
  (_, index) => (index + 0.5) * MANSION_WIDTH_DEG,
);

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
  if (radius < 2 * WHEEL_RADII.orbit - WHEEL_RADII.hub) return currentIndex;
  return getMansionIndex(getSectorCenterDeg(currentIndex) - Math.atan2(x, -y) * DEGREES_PER_RADIAN);
}
