import { calculateBearingDeg, calculateDistanceKm } from './great-circle';

const createPoint = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });
const KM_PER_DEGREE = (Math.PI * 6371) / 180;

describe('calculateDistanceKm', () => {
  it('measures the short way across the antimeridian', () => {
    expect(calculateDistanceKm(createPoint(0, 179.5), createPoint(0, -179.5))).toBeCloseTo(
      KM_PER_DEGREE,
      6,
    );
  });

  it('returns half the circumference for antipodal points', () => {
    expect(calculateDistanceKm(createPoint(12, 30), createPoint(-12, -150))).toBeCloseTo(
      180 * KM_PER_DEGREE,
      3,
    );
  });
});

describe('calculateBearingDeg', () => {
  it.each([
    [10, 0, 0],
    [0, 10, 90],
    [-10, 0, 180],
    [0, -10, 270],
    [45, 90, 45],
  ])('points from the origin to (%d, %d) at %d°', (latitudeDeg, longitudeDeg, expectedDeg) => {
    expect(
      calculateBearingDeg(createPoint(0, 0), createPoint(latitudeDeg, longitudeDeg)),
    ).toBeCloseTo(expectedDeg, 9);
  });
});
