import { calculateTurn, isAligned } from './alignment';

describe('calculateTurn', () => {
  it.each([
    [212, 244, 'right', 32],
    [244, 212, 'left', 32],
    [350, 10, 'right', 20],
    [10, 350, 'left', 20],
    [725, 0, 'left', 5],
    [-10, 119, 'right', 129],
  ])('turns from %d° to %d° by going %s %d°', (fromDeg, toDeg, direction, angleDeg) => {
    expect(calculateTurn(fromDeg, toDeg)).toEqual({ direction, angleDeg });
  });
});

describe('isAligned', () => {
  it('aligns within 3°', () => {
    expect(isAligned(calculateTurn(357, 0), false)).toBe(true);
    expect(isAligned(calculateTurn(3.1, 0), false)).toBe(false);
  });

  it('releases only beyond 5°', () => {
    expect(isAligned(calculateTurn(5, 0), true)).toBe(true);
    expect(isAligned(calculateTurn(354.9, 0), true)).toBe(false);
  });
});
