import { computeSolarCoordinates } from './sun';

it('computes declination and the equation of time (Meeus, examples 25.b and 28.a)', () => {
  expect(computeSolarCoordinates(Date.parse('1992-10-13T00:00Z'), 0)).toEqual({
    declinationDeg: expect.closeTo(-(7 + 47 / 60 + 1.74 / 3600), 3),
    equationOfTimeMinutes: expect.closeTo(13.709, 1),
  });
});

it('gives a negative equation of time in February, also before 1970', () => {
  expect(
    computeSolarCoordinates(Date.parse('1950-02-12T00:00Z')).equationOfTimeMinutes,
  ).toBeCloseTo(-14.3, 0);
});
