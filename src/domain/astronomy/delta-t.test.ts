import { estimateDeltaTSeconds } from './delta-t';

// Expected values: Swiss Ephemeris 2.10. Those after 2026 are predictions.
it.each([
  [1926, 24, 1],
  [1950, 28.9, 1],
  [1975, 45.5, 1],
  [2000, 63.8, 1],
  [2026, 68.9, 1],
  [2030, 69.3, 1],
  [2050, 74.6, 10],
  [2128, 107.8, 10],
])('estimates ΔT in %i as %f s within %i s', (year, expectedSeconds, toleranceSeconds) => {
  expect(Math.abs(estimateDeltaTSeconds(Date.UTC(year, 0, 1)) - expectedSeconds)).toBeLessThan(
    toleranceSeconds,
  );
});

it.each([1920, 2026])('is continuous at the end of its table in %i', (year) => {
  expect(estimateDeltaTSeconds(Date.UTC(year, 0, 3))).toBeCloseTo(
    estimateDeltaTSeconds(Date.UTC(year - 1, 11, 30)),
    1,
  );
});
