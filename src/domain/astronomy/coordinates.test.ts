import {
  eclipticToEquatorialJ2000,
  toEquatorialCoordinates,
  toHorizontalCoordinates,
  toHorizonVector,
} from './coordinates';
import { toUnitVector } from './vector';

it('converts the ecliptic coordinates of Pollux (Meeus, example 13.a)', () => {
  const equatorial = eclipticToEquatorialJ2000(toUnitVector(113.21563, 6.68417));

  expect(toEquatorialCoordinates(equatorial)).toEqual({
    rightAscensionDeg: expect.closeTo(116.328942, 4),
    declinationDeg: expect.closeTo(28.026183, 4),
  });
});

it('measures azimuth from north through east', () => {
  expect(toHorizontalCoordinates({ x: 2, y: 0, z: 2 })).toEqual({
    altitudeDeg: 45,
    azimuthDeg: 90,
  });
});

it('points the x axis of the horizon frame away from west', () => {
  expect(toHorizonVector({ altitudeDeg: 0, azimuthDeg: 270 }).x).toBeCloseTo(-1);
});
