import fc from 'fast-check';

import { getPolarPoint } from '../graphics/svg-path';
import { findMansionIndexAt, getSectorAngleDeg, getWheelAngleDeg } from './wheel-geometry';

describe('getWheelAngleDeg', () => {
  it('turns anticlockwise as longitude increases, also across 0°', () => {
    // Mansion 26 spans 348.93° to 1.79°.
    expect(getWheelAngleDeg(348.93, 26)).toBeCloseTo(6.43, 1);
    expect(getWheelAngleDeg(1.79, 26)).toBeCloseTo(-6.43, 1);
  });
});

describe('findMansionIndexAt', () => {
  it.each([
    ['top', { x: 0, y: -130 }, 3],
    ['left', { x: -130, y: 0 }, 10],
    ['bottom', { x: 0, y: 130 }, 17],
    ['right', { x: 130, y: 0 }, 24],
    ['hub', { x: 30, y: 40 }, 3],
    ['corner', { x: 170, y: 170 }, null],
  ])('resolves the %s while mansion 3 is current', (_, point, expectedIndex) => {
    expect(findMansionIndexAt(point, 3)).toBe(expectedIndex);
  });

  it('finds each mansion anywhere in the sector drawn for it', () => {
    const anyIndex = fc.integer({ min: 1, max: 28 });
    const anyRadius = fc.integer({ min: 80, max: 183 });
    const anyOffsetDeg = fc.double({ min: -6.4, max: 6.4, noNaN: true });

    fc.assert(
      fc.property(
        anyIndex,
        anyIndex,
        anyRadius,
        anyOffsetDeg,
        (index, currentIndex, radius, offsetDeg) => {
          const point = getPolarPoint(radius, getSectorAngleDeg(index, currentIndex) + offsetDeg);
          expect(findMansionIndexAt(point, currentIndex)).toBe(index);
        },
      ),
    );
  });
});
