import {
  evaluateOdeh,
  evaluateYallop,
  getOdehZone,
  getYallopClass,
  isSightingPossible,
} from './criteria';

const createArcs = (arcOfVisionDeg: number) => ({
  elongationDeg: 20,
  arcOfVisionDeg,
  relativeAzimuthDeg: 0,
  widthArcmin: 1,
});

it.each([
  [0.216, 'A', 'B'],
  [-0.014, 'B', 'C'],
  [-0.16, 'C', 'D'],
  [-0.232, 'D', 'E'],
  [-0.293, 'E', 'F'],
])('classifies q above %f as %s and q equal to it as %s', (boundary, betterClass, worseClass) => {
  expect([boundary + 1e-9, boundary].map(getYallopClass)).toEqual([betterClass, worseClass]);
});

it.each([
  [5.65, 'A', 'B'],
  [2, 'B', 'C'],
  [-0.96, 'C', 'D'],
])('classifies V equal to %f as %s and V below it as %s', (boundary, betterZone, worseZone) => {
  expect([boundary, boundary - 1e-9].map(getOdehZone)).toEqual([betterZone, worseZone]);
});

it("computes q by Yallop's polynomial", () => {
  expect(evaluateYallop(createArcs(10)).q).toBeCloseTo(
    (10 - (11.8371 - 6.3226 + 0.7319 - 0.1018)) / 10,
    10,
  );
});

it("computes V by Odeh's polynomial", () => {
  expect(evaluateOdeh(createArcs(10)).v).toBeCloseTo(10 - (7.1651 - 6.3226 + 0.7319 - 0.1018), 10);
});

it('allows a sighting unless both criteria exclude it', () => {
  const [high, low] = [createArcs(10), createArcs(0)];
  expect(isSightingPossible(evaluateYallop(high), evaluateOdeh(low))).toBe(true);
  expect(isSightingPossible(evaluateYallop(low), evaluateOdeh(high))).toBe(true);
  expect(isSightingPossible(evaluateYallop(low), evaluateOdeh(low))).toBe(false);
});
