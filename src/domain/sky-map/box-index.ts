import type { Box } from './plane';

/** Boxes by each screen row that they touch, so that an overlap test reads only those nearby. */
export type BoxIndex = (Box[] | undefined)[];

/** About twice the height of a label. */
const ROW_HEIGHT = 32;

/** The first row also holds everything above the screen. */
function getRowIndex(y: number): number {
  'worklet';
  // `| 0` replaces Math.floor, which is a native call in Hermes.
  return y > 0 ? (y / ROW_HEIGHT) | 0 : 0;
}

export function insertBox(boxIndex: BoxIndex, box: Box): void {
  'worklet';
  const lastRowIndex = getRowIndex(box.bottom);
  for (let rowIndex = getRowIndex(box.top); rowIndex <= lastRowIndex; rowIndex++) {
    const boxes = boxIndex[rowIndex];
    if (boxes) boxes.push(box);
    else boxIndex[rowIndex] = [box];
  }
}

export function createBoxIndex(boxes: readonly Box[]): BoxIndex {
  'worklet';
  const boxIndex: BoxIndex = [];
  boxes.forEach((box) => insertBox(boxIndex, box));
  return boxIndex;
}

/** Boxes that only share an edge do not overlap. */
export function overlapsAny({ left, top, right, bottom }: Box, boxIndex: BoxIndex): boolean {
  'worklet';
  const lastRowIndex = getRowIndex(bottom);
  for (let rowIndex = getRowIndex(top); rowIndex <= lastRowIndex; rowIndex++) {
    const boxes = boxIndex[rowIndex];
    if (!boxes) continue;
    for (let index = 0, count = boxes.length; index < count; index++) {
      const box = boxes[index]!;
      if (left < box.right && right > box.left && top < box.bottom && bottom > box.top) return true;
    }
  }
  return false;
}
