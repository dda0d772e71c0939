import { computeBrightLimbAngleDeg, computeMoonPhase } from './moon-phase';

it('computes the phase angle and illuminated fraction (Meeus, example 48.a)', () => {
  expect(computeMoonPhase(Date.parse('1992-04-12T00:00Z'), 0)).toMatchObject({
    phaseAngleDeg: expect.closeTo(69.0756, 2),
    illuminatedFraction: expect.closeTo(0.6786, 3),
  });
});

it.each([
  ['2024-04-08T19:00Z', 'new', true],
  ['2024-04-09T16:00Z', 'waxingCrescent', true],
  ['2024-04-15T19:00Z', 'firstQuarter', true],
  ['2024-04-20T00:00Z', 'waxingGibbous', true],
  ['2024-04-24T01:00Z', 'full', false],
  ['2024-04-28T00:00Z', 'waningGibbous', false],
  ['2024-05-01T11:00Z', 'lastQuarter', false],
  ['2024-05-05T00:00Z', 'waningCrescent', false],
  ['2024-05-08T00:00Z', 'new', false],
])('names the phase at %s %s', (isoInstant, name, isWaxing) => {
  expect(computeMoonPhase(Date.parse(isoInstant))).toMatchObject({ name, isWaxing });
});

it.each([
  ['above', 20, 355, 0],
  ['to the right, across north', 0, 15, 90],
  ['below', -20, 355, 180],
  ['to the left', 0, 300, 270],
])('points the bright limb at a Sun that is %s', (_name, altitudeDeg, azimuthDeg, expectedDeg) => {
  const moon = { altitudeDeg: 0, azimuthDeg: 355 };

  expect(computeBrightLimbAngleDeg(moon, { altitudeDeg, azimuthDeg })).toBeCloseTo(expectedDeg);
});
