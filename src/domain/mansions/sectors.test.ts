import fc from 'fast-check';

import { getMansionIndex, getSectorStartDeg, shiftMansionIndex } from './sectors';

describe('getMansionIndex', () => {
  it.each([
    [27.5, 1],
    [27.499, 28],
    [40.35, 1],
    [40.36, 2],
    [0, 26],
    [359.9, 26],
    [-332, 1],
    [388, 1],
  ])('puts longitude %d° in mansion %d', (longitudeDeg, expectedIndex) => {
    expect(getMansionIndex(longitudeDeg)).toBe(expectedIndex);
  });

  it('returns 1..28 for any longitude, also one rounding error before the first sector', () => {
    fc.assert(
      fc.property(fc.double({ min: -720, max: 720, noNaN: true }), (longitudeDeg) => {
        expect(getMansionIndex(longitudeDeg)).toBeGreaterThanOrEqual(1);
        expect(getMansionIndex(longitudeDeg)).toBeLessThanOrEqual(28);
      }),
      { examples: [[27.5 - 4e-15], [27.5 - 6e-14], [27.5 - 1.2e-13]] },
    );
  });
});

describe('getSectorStartDeg', () => {
  it.each([
    [1, 27.5],
    [8, 117.5],
    [26, 348.9286],
    [27, 1.7857],
  ])('starts mansion %d at %d°', (index, expectedDeg) => {
    expect(getSectorStartDeg(index)).toBeCloseTo(expectedDeg, 4);
  });
});

describe('shiftMansionIndex', () => {
  it.each([
    [28, 1, 1],
    [1, -1, 28],
    [3, 14, 17],
    [17, 14, 3],
  ])('shifts %d by %d to %d', (index, offset, expectedIndex) => {
    expect(shiftMansionIndex(index, offset)).toBe(expectedIndex);
  });
});
