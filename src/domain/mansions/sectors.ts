import { normalizeDegrees } from '@/domain/astronomy/angles';

export const MANSION_COUNT = 28;
export const MANSION_WIDTH_DEG = 360 / MANSION_COUNT;

/**
 * The J2000 ecliptic longitude at which mansion 1 starts. With it 27 of the 28 sectors contain the
 * centroid of their own stars; counted from the equinox, none does.
 */
const FIRST_SECTOR_START_DEG = 27.5;

/** Returns the mansion, 1..28, whose sector contains a J2000 ecliptic longitude. */
export function getMansionIndex(longitudeDeg: number): number {
  return (
    Math.floor(normalizeDegrees(longitudeDeg - FIRST_SECTOR_START_DEG) / MANSION_WIDTH_DEG) + 1
  );
}

/** Returns the J2000 ecliptic longitude, in [0, 360), at which mansion `index` starts. */
export function getSectorStartDeg(index: number): number {
  return normalizeDegrees(FIRST_SECTOR_START_DEG + (index - 1) * MANSION_WIDTH_DEG);
}

/** Returns the mansion `offset` after mansion `index`, wrapping between 28 and 1. */
export function shiftMansionIndex(index: number, offset: number): number {
  return ((((index - 1 + offset) % MANSION_COUNT) + MANSION_COUNT) % MANSION_COUNT) + 1;
}

export function assertMansionIndex(index: number): void {
  if (!Number.isInteger(index) || index < 1 || index > MANSION_COUNT) {
    throw new RangeError(`index must be an integer within 1..${MANSION_COUNT}, received ${index}`);
  }
}
