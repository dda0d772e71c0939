/** The dial in its own units: the origin is its centre, and azimuths run clockwise from the top. */
import { createLinePath, createRadialLinesPath, getPolarPoint } from '../graphics/svg-path';

export const DIAL_RADII = {
  /** Half the side of the square that holds the dial and its markers. */
  frame: 199,
  marker: 180,
  bezel: 158,
  ticks: 153,
  labels: 125,
  face: 110,
  rosette: 104,
};

export const HUB_STAR_PATH = 'M0,-7L1.4,-1.4L7,0L1.4,1.4L0,7L-1.4,1.4L-7,0L-1.4,-1.4Z';

const ROSETTE_STEP_DEG = 22.5;
const ROSETTE_CHORD_DEG = 135;

/** Returns the number of points in one dial unit, for a frame that is `size` points wide. */
export function getDialScale(size: number): number {
  return size / (2 * DIAL_RADII.frame);
}

export function listAzimuthsDeg(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

/** Returns one path with a tick of `length` every `stepDeg`. */
export function createTicksPath(stepDeg: number, length: number): string {
  return createRadialLinesPath(
    listAzimuthsDeg(stepDeg),
    DIAL_RADII.ticks - length,
    DIAL_RADII.ticks,
  );
}

/** Returns the chords of a sixteen-pointed star. */
export function createRosettePath(): string {
  return listAzimuthsDeg(ROSETTE_STEP_DEG)
    .map((azimuthDeg) =>
      createLinePath(
        getPolarPoint(DIAL_RADII.rosette, azimuthDeg),
        getPolarPoint(DIAL_RADII.rosette, azimuthDeg + ROSETTE_CHORD_DEG),
      ),
    )
    .join('');
}
