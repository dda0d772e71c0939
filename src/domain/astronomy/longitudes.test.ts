import { MS_PER_DAY } from '../time/units';
import { normalizeSignedDegrees } from './angles';
import { computeLongitudeJ2000Deg, findNearestLongitudeCrossingMs } from './longitudes';

// Expected values: Swiss Ephemeris 2.10.
const INSTANT_MS = Date.parse('1928-01-14T02:31:08Z');

describe.each([
  ['sun', 293.692738],
  ['moon', 195.204616],
] as const)('%s', (body, longitudeDeg) => {
  it('has its longitude referred to the equinox of J2000', () => {
    expect(computeLongitudeJ2000Deg(body, INSTANT_MS)).toBeCloseTo(longitudeDeg, 3);
  });

  it.each([-10, 0, 10])('reaches that longitude when the estimate is %i days off', (offsetDays) => {
    const crossingMs = findNearestLongitudeCrossingMs(
      body,
      longitudeDeg,
      INSTANT_MS + offsetDays * MS_PER_DAY,
    );

    expect(Math.abs(crossingMs - INSTANT_MS)).toBeLessThan(5000);
  });

  it('crosses from 360° to 0°', () => {
    const crossingMs = findNearestLongitudeCrossingMs(body, 0, INSTANT_MS);

    expect(normalizeSignedDegrees(computeLongitudeJ2000Deg(body, crossingMs))).toBeCloseTo(0, 4);
  });
});
