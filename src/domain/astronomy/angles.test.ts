import { normalizeDegrees, normalizeSignedDegrees } from './angles';

it('reduces angles to [0, 360)', () => {
  expect([-1e-20, -90, 360, 725].map(normalizeDegrees)).toEqual([0, 270, 0, 5]);
});

it('reduces angles to [-180, 180)', () => {
  expect([180, -180, 359, -190].map(normalizeSignedDegrees)).toEqual([-180, -180, -1, 170]);
});
