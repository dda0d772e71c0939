import type { Box, Point, Size } from '@/domain/sky-map/plane';

import type { Disc, Segment } from './shapes';
import { containsBox, intersectsSegment, overlapsBox } from './shapes';

/** `y` is the vertical centre of the text, and `anchor` the part of it that lies at `x`. */
export interface LabelPosition extends Point {
  anchor: 'left' | 'center' | 'right';
}

export interface LabelRequest {
  size: Size;
  /** In order of preference. */
  positions: readonly LabelPosition[];
}

export interface LabelConstraints {
  bounds: Box;
  /** No label overlaps these. */
  obstacles?: readonly Box[];
  /** Each label crosses as few of these as it can. */
  avoidedSegments?: readonly Segment[];
}

const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const DISC_GAP = 5;
const LABEL_GAP = 3;

export function getLabelBox({ x, y, anchor }: LabelPosition, { width, height }: Size): Box {
  const left = x - width * ANCHOR_FRACTIONS[anchor];
  return { left, top: y - height / 2, right: left + width, bottom: y + height / 2 };
}

/** Returns the positions right of, left of, below and above `disc`, then the four diagonal ones. */
export function listPositionsAround({ x, y, radius }: Disc, size: Size): LabelPosition[] {
  const offsetX = radius + DISC_GAP;
  const offsetY = radius + size.height / 2 + 1;
  return [
    { x: x + offsetX, y, anchor: 'left' },
    { x: x - offsetX, y, anchor: 'right' },
    { x, y: y + offsetY, anchor: 'center' },
    { x, y: y - offsetY, anchor: 'center' },
    { x: x + DISC_GAP, y: y + offsetY, anchor: 'left' },
    { x: x - DISC_GAP, y: y + offsetY, anchor: 'right' },
    { x: x + DISC_GAP, y: y - offsetY, anchor: 'left' },
    { x: x - DISC_GAP, y: y - offsetY, anchor: 'right' },
  ];
}

/** Returns the position centred on `point`, moved sideways as far as needed to fit `bounds`. */
export function clampPosition({ x, y }: Point, { width }: Size, bounds: Box): LabelPosition {
  if (x - width / 2 < bounds.left) return { x: bounds.left, y, anchor: 'left' };
  if (x + width / 2 > bounds.right) return { x: bounds.right, y, anchor: 'right' };
  return { x, y, anchor: 'center' };
}

function choosePosition(
  { positions, size }: LabelRequest,
  { bounds, obstacles = [], avoidedSegments = [] }: LabelConstraints,
): LabelPosition | null {
  let bestPosition: LabelPosition | null = null;
  let minCrossingCount = Infinity;
  for (const position of positions) {
    const box = getLabelBox(position, size);
    if (!containsBox(bounds, box) || obstacles.some((obstacle) => overlapsBox(obstacle, box)))
      continue;

    const crossingCount = avoidedSegments.filter((segment) =>
      intersectsSegment(box, segment),
    ).length;
    if (crossingCount === 0) return position;
    if (crossingCount < minCrossingCount) {
      bestPosition = position;
      minCrossingCount = crossingCount;
    }
  }
  return bestPosition;
}

/** Positions `requests` in order, so that none overlaps another. One without room is dropped. */
export function layOutLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  constraints: LabelConstraints,
): (Request & { position: LabelPosition })[] {
  const obstacles = [...(constraints.obstacles ?? [])];
  return requests.flatMap((request) => {
    const position = choosePosition(request, { ...constraints, obstacles });
    if (!position) return [];
    const box = getLabelBox(position, request.size);
    obstacles.push({ ...box, left: box.left - LABEL_GAP, right: box.right + LABEL_GAP });
    return [{ ...request, position }];
  });
}
