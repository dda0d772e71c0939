import fc from 'fast-check';

import { createBoxIndex, overlapsAny } from './box-index';

const coordinate = fc.integer({ min: -100, max: 200 });
const length = fc.integer({ min: 1, max: 120 });
const box = fc
  .tuple(coordinate, coordinate, length, length)
  .map(([left, top, width, height]) => ({ left, top, right: left + width, bottom: top + height }));

const hasCommonArea = (a, b) =>
  Math.min(a.right, b.right) > Math.max(a.left, b.left) &&
  Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top);

describe('overlapsAny', () => {
  it('agrees with a comparison against every box, also above the screen', () => {
    fc.assert(
      fc.property(box, fc.array(box, { maxLength: 8 }), (queryBox, boxes) => {
        expect(overlapsAny(queryBox, createBoxIndex(boxes))).toBe(
          boxes.some((indexedBox) => hasCommonArea(queryBox, indexedBox)),
        );
      }),
      { numRuns: 1000 },
    );
  });
});
