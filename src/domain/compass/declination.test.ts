import { calculateMagneticDeclinationDeg } from './declination';

const AMMAN = { latitudeDeg: 31.95, longitudeDeg: 35.93, elevationM: 800 };

describe('calculateMagneticDeclinationDeg', () => {
  afterEach(() => jest.restoreAllMocks());

  // NOAA's test values for WMM2025 at 2025.0.
  it.each([
    [80, 0, 0, 1.28],
    [0, 120, 0, -0.16],
    [-80, -120, 0, 68.78],
    [80, 0, 100_000, 0.85],
  ])(
    'matches the published value at (%d, %d), %d m',
    (latitudeDeg, longitudeDeg, elevationM, expectedDeg) => {
      const observer = { latitudeDeg, longitudeDeg, elevationM };
      expect(calculateMagneticDeclinationDeg(observer, Date.UTC(2025, 0, 1))).toBeCloseTo(
        expectedDeg,
        2,
      );
    },
  );

  it('covers the last second of 2029', () => {
    expect(calculateMagneticDeclinationDeg(AMMAN, Date.parse('2029-12-31T23:59:59Z'))).toBeCloseTo(
      5,
      0,
    );
  });

  it.each(['2024-12-31T23:59:59Z', '2030-01-01T00:00:00Z'])(
    'returns null at %s and logs nothing',
    (instant) => {
      const warn = jest.spyOn(console, 'warn');
      expect(calculateMagneticDeclinationDeg(AMMAN, Date.parse(instant))).toBeNull();
      expect(warn).not.toHaveBeenCalled();
    },
  );
});
