import type { BoxIndex } from './box-index';
import { createBoxIndex, insertBox, overlapsAny } from './box-index';
import type { MapView } from './camera';
import type { Box, Point, Size } from './plane';

/** A label whose object is in view. Coordinates are on the screen. */
export interface LabelCandidate {
  labelIndex: number;
  size: Size;
  anchorPoint: Point;
  /** The distance that the label keeps from `anchorPoint`. */
  gap: number;
  /** From `anchorPoint` to the positions to try, best first, in gaps. Zero centres the label. */
  directions: readonly Point[];
  /** An optional label keeps its distance from other stars, and is dropped rather than cover one. */
  isOptional: boolean;
  /** Whether a position that crosses the edge of the viewport is moved inside it, or rejected. */
  canShift: boolean;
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

/** A name that ends closer than this to another star could be read as that star's. */
const END_CLEARANCE = 8;
const EDGE_MARGIN = 4;

/** Returns the four unit vectors whose slope is `slope` or its negative, those on the right first. */
function listDiagonals(slope: number): Point[] {
  const x = 1 / Math.hypot(1, slope);
  return [x, -x].flatMap((signedX) => [-slope * x, slope * x].map((y) => ({ x: signedX, y })));
}

const AXIS_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

export const SIDE_DIRECTIONS: readonly Point[] = [
  ...AXIS_DIRECTIONS,
  ...listDiagonals(1 / 2),
  ...listDiagonals(2),
];

/** In gaps. It clears the bright stars of a figure of Orion's size on the whole disc. */
const OUTER_DISTANCE = 3.5;

/** For an extended figure: on its centre, beside that, and then further out. */
export const FIGURE_DIRECTIONS: readonly Point[] = [
  { x: 0, y: 0 },
  ...AXIS_DIRECTIONS,
  ...listDiagonals(1 / 2),
  ...AXIS_DIRECTIONS.concat(listDiagonals(1)).map(({ x, y }) => ({
    x: OUTER_DISTANCE * x,
    y: OUTER_DISTANCE * y,
  })),
];

/** Moves the point of contact from the middle of a side to a corner as the direction tilts. */
function getAlignment(component: number): number {
  'worklet';
  const alignment = component * Math.SQRT2;
  if (alignment > 1) return 1;
  return alignment < -1 ? -1 : alignment;
}

function createLabelBox({ anchorPoint, gap, size }: LabelCandidate, { x, y }: Point): Box {
  'worklet';
  const { width, height } = size;
  const left = anchorPoint.x + x * gap + ((getAlignment(x) - 1) * width) / 2;
  const top = anchorPoint.y + y * gap + ((getAlignment(y) - 1) * height) / 2;
  return { left, top, right: left + width, bottom: top + height };
}

function shiftInside({ left, top, right, bottom }: Box, bounds: Box): Box {
  'worklet';
  const x = Math.max(0, bounds.left - left) + Math.min(0, bounds.right - right);
  const y = Math.max(0, bounds.top - top) + Math.min(0, bounds.bottom - bottom);
  const shiftX = x + Math.sign(x) * EDGE_MARGIN;
  const shiftY = y + Math.sign(y) * EDGE_MARGIN;
  return { left: left + shiftX, top: top + shiftY, right: right + shiftX, bottom: bottom + shiftY };
}

/** Extends the ends of a label that are not beside its own object. */
function extendFreeEnds({ left, top, right, bottom }: Box, direction: Point): Box {
  'worklet';
  return {
    left: direction.x <= 0 ? left - END_CLEARANCE : left,
    top,
    right: direction.x >= 0 ? right + END_CLEARANCE : right,
    bottom,
  };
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

/** Returns the first free position clear of the marks, or else the first that the label tolerates. */
function findPlacement(
  candidate: LabelCandidate,
  occupiedBoxes: BoxIndex,
  marks: BoxIndex,
  { view, previousLabels }: PlacementConstraints,
): PlacedLabel | null {
  'worklet';
  const { labelIndex, directions, isOptional, canShift } = candidate;
  const previousLabel = previousLabels.find((label) => label.labelIndex === labelIndex);
  const firstIndex = previousLabel?.directionIndex ?? 0;
  let fallback: PlacedLabel | null = null;

  for (let attempt = 0; attempt < directions.length; attempt++) {
    const directionIndex = (firstIndex + attempt) % directions.length;
    const direction = directions[directionIndex]!;
    const idealBox = createLabelBox(candidate, direction);
    const box = canShift ? shiftInside(idealBox, view.viewport) : idealBox;
    if (overlapsAny(box, occupiedBoxes)) continue;
    const isClearOfMarks = !overlapsAny(isOptional ? extendFreeEnds(box, direction) : box, marks);
    if (!isClearOfMarks && (fallback || (isOptional && overlapsAny(box, marks)))) continue;
    if (!isOnVisibleSky(box, view)) continue;
    const placement = { labelIndex, directionIndex, box };
    if (isClearOfMarks) return placement;
    fallback = placement;
  }
  return fallback;
}

/** Places `candidates` in order, upright and inside the horizon. One that has no room is dropped. */
export function placeLabels(
  candidates: readonly LabelCandidate[],
  constraints: PlacementConstraints,
): PlacedLabel[] {
  'worklet';
  const occupiedBoxes = createBoxIndex(constraints.obstacles);
  const marks = createBoxIndex(constraints.marks);
  const placedLabels: PlacedLabel[] = [];
  candidates.forEach((candidate) => {
    const placedLabel = findPlacement(candidate, occupiedBoxes, marks, constraints);
    if (!placedLabel) return;
    placedLabels.push(placedLabel);
    insertBox(occupiedBoxes, placedLabel.box);
  });
  return placedLabels;
}
