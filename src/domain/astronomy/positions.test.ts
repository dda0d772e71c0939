import type { ApparentPosition } from './positions';
import { computePosition } from './positions';
import { computeSeparationDeg, toUnitVector } from './vector';

const AMMAN = { latitudeDeg: 31.95, longitudeDeg: 35.93, elevationM: 0 };

const computeErrorArcsec = (
  actual: ApparentPosition,
  rightAscensionDeg: number,
  declinationDeg: number,
) =>
  3600 *
  computeSeparationDeg(
    toUnitVector(actual.rightAscensionDeg, actual.declinationDeg),
    toUnitVector(rightAscensionDeg, declinationDeg),
  );

it('applies light time and aberration to Venus (Meeus, example 33.a)', () => {
  const venus = computePosition('venus', Date.parse('1992-12-20T00:00Z'), AMMAN, 0);

  expect(computeErrorArcsec(venus, 316.172725, -18.888011)).toBeLessThan(1);
});

it('applies proper motion, precession, nutation and aberration to θ Persei (Meeus, example 23.a)', () => {
  const star = {
    rightAscensionDeg: 41.049942,
    declinationDeg: 49.228467,
    properMotionRaMasPerYear: 335.5,
    properMotionDecMasPerYear: -89.5,
  };
  const position = computePosition(star, Date.parse('2028-11-13T04:34Z'), AMMAN, 0);

  expect(computeErrorArcsec(position, 41.559958, 49.352069)).toBeLessThan(0.5);
});

it('computes the altitude and azimuth of Mars as the Swiss Ephemeris does', () => {
  const khartoum = { latitudeDeg: 15.5, longitudeDeg: 32.56, elevationM: 0 };

  expect(computePosition('mars', Date.parse('1926-01-16T07:25:06Z'), khartoum)).toMatchObject({
    altitudeDeg: expect.closeTo(51.514357, 3),
    azimuthDeg: expect.closeTo(190.292981, 3),
  });
});

it('applies parallax, so that the Moon covers the Sun in the total eclipse of 2027 at Luxor', () => {
  const luxor = { latitudeDeg: 25.69, longitudeDeg: 32.64, elevationM: 80 };
  const instantMs = Date.parse('2027-08-02T10:05:20Z');
  const sun = computePosition('sun', instantMs, luxor);
  const moon = computePosition('moon', instantMs, luxor);

  expect(
    computeSeparationDeg(
      toUnitVector(sun.azimuthDeg, sun.altitudeDeg),
      toUnitVector(moon.azimuthDeg, moon.altitudeDeg),
    ),
  ).toBeLessThan(0.02);
});

it('rejects a non-finite instant', () => {
  expect(() => computePosition('sun', NaN, AMMAN)).toThrow(
    'instantMs must be finite, received NaN',
  );
});
