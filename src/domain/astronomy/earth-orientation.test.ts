import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_ARCSEC } from './angles';
import { computeEarthOrientation } from './earth-orientation';

const orientation = computeEarthOrientation(Date.parse('1987-04-10T00:00Z'), 0);

it('computes nutation and the true obliquity (Meeus, example 22.a)', () => {
  expect(Math.abs(orientation.nutationInLongitudeRad / RADIANS_PER_ARCSEC + 3.788)).toBeLessThan(
    0.2,
  );
  expect(Math.abs(orientation.trueObliquityRad / RADIANS_PER_ARCSEC - 84_396.85)).toBeLessThan(0.2);
});

it('computes apparent sidereal time (Meeus, example 12.a)', () => {
  const siderealSeconds = normalizeDegrees(orientation.siderealTimeRad * DEGREES_PER_RADIAN) * 240;

  expect(siderealSeconds).toBeCloseTo(13 * 3600 + 10 * 60 + 46.1351, 1);
});
