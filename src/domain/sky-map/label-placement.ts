import type { MapView } from './camera';
import type { Box, Point, Size } from './plane';
import { createBox } from './plane';

/** A label whose object is in view. Coordinates are on the screen. */
export interface LabelCandidate {
  labelIndex: number;
  size: Size;
  anchorPoint: Point;
  /** The distance that the label keeps from `anchorPoint`. */
  gap: number;
  /** From `anchorPoint` to the positions to try, best first, in gaps. Zero centres the label. */
  directions: readonly Point[];
  /** Whether the label is dropped, rather than placed against the mark of another object. */
  isOptional: boolean;
}

export interface PlacedLabel {
  labelIndex: number;
  directionIndex: number;
  box: Box;
}

export interface PlacementConstraints {
  view: MapView;
  /** No label overlaps these. */
  obstacles: readonly Box[];
  /** Bright stars. A label that touches one could be read as its name. */
  marks: readonly Box[];
  /** Each label keeps its earlier side while it can, so that it does not flicker between two. */
  previousLabels: readonly PlacedLabel[];
}

const DIAGONAL = Math.SQRT1_2;

export const SIDE_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: DIAGONAL, y: -DIAGONAL },
  { x: DIAGONAL, y: DIAGONAL },
  { x: -DIAGONAL, y: -DIAGONAL },
  { x: -DIAGONAL, y: DIAGONAL },
];

/** For an extended figure: on its centre, beside that, and then four gaps away. */
export const FIGURE_DIRECTIONS: readonly Point[] = [
  { x: 0, y: 0 },
  ...SIDE_DIRECTIONS,
  ...SIDE_DIRECTIONS.map(({ x, y }) => ({ x: 4 * x, y: 4 * y })),
];

/** Moves the point of contact from the middle of a side to a corner as the direction tilts. */
function getAlignment(component: number): number {
  'worklet';
  return Math.max(-1, Math.min(1, component / DIAGONAL));
}

function createLabelBox({ anchorPoint, gap, size }: LabelCandidate, direction: Point): Box {
  'worklet';
  const center = {
    x: anchorPoint.x + direction.x * gap + (getAlignment(direction.x) * size.width) / 2,
    y: anchorPoint.y + direction.y * gap + (getAlignment(direction.y) * size.height) / 2,
  };
  return createBox(center, size.width, size.height);
}

function overlapsAny({ left, top, right, bottom }: Box, boxes: readonly Box[]): boolean {
  'worklet';
  for (let index = 0, count = boxes.length; index < count; index++) {
    const box = boxes[index]!;
    if (top < box.bottom && bottom > box.top && left < box.right && right > box.left) return true;
  }
  return false;
}

function isOnVisibleSky({ left, top, right, bottom }: Box, view: MapView): boolean {
  'worklet';
  const { viewport, zenith, radius } = view;
  const farthestX = Math.max(zenith.x - left, right - zenith.x);
  const farthestY = Math.max(zenith.y - top, bottom - zenith.y);
  return (
    farthestX * farthestX + farthestY * farthestY <= radius * radius &&
    left >= viewport.left &&
    right <= viewport.right &&
    top >= viewport.top &&
    bottom <= viewport.bottom
  );
}

function findPlacement(
  candidate: LabelCandidate,
  occupiedBoxes: readonly Box[],
  { view, marks, previousLabels }: PlacementConstraints,
): PlacedLabel | null {
  'worklet';
  const { labelIndex, directions } = candidate;
  const previousLabel = previousLabels.find((label) => label.labelIndex === labelIndex);
  const firstIndex = previousLabel?.directionIndex ?? 0;
  let fallback: PlacedLabel | null = null;

  for (let attempt = 0; attempt < directions.length; attempt++) {
    const directionIndex = (firstIndex + attempt) % directions.length;
    const box = createLabelBox(candidate, directions[directionIndex]!);
    if (overlapsAny(box, occupiedBoxes) || !isOnVisibleSky(box, view)) continue;
    if (!overlapsAny(box, marks)) return { labelIndex, directionIndex, box };
    fallback = fallback ?? { labelIndex, directionIndex, box };
  }
  return candidate.isOptional ? null : fallback;
}

/** Places `candidates` in order, upright and inside the horizon. One that has no room is dropped. */
export function placeLabels(
  candidates: readonly LabelCandidate[],
  constraints: PlacementConstraints,
): PlacedLabel[] {
  'worklet';
  const occupiedBoxes = constraints.obstacles.slice();
  const placedLabels: PlacedLabel[] = [];
  candidates.forEach((candidate) => {
    const placedLabel = findPlacement(candidate, occupiedBoxes, constraints);
    if (!placedLabel) return;
    placedLabels.push(placedLabel);
    occupiedBoxes.push(placedLabel.box);
  });
  return placedLabels;
}
