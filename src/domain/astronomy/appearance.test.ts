import { Body, Illumination } from 'astronomy-engine';

import { computeAppearance } from './appearance';

it('computes the distance and phase of Venus (Meeus, example 41.a)', () => {
  expect(computeAppearance('venus', Date.parse('1992-12-20T00:00Z'), 0)).toMatchObject({
    distanceAu: expect.closeTo(0.910947, 3),
    phaseAngleDeg: expect.closeTo(72.96, 1),
    illuminatedFraction: expect.closeTo(0.647, 2),
  });
});

it.each([
  ['the Sun', 'sun', Body.Sun, '2027-01-03'],
  ['Saturn with open rings', 'saturn', Body.Saturn, '2017-06-15'],
  ['Saturn with edge-on rings', 'saturn', Body.Saturn, '2025-11-23'],
  ['Mars at opposition', 'mars', Body.Mars, '2003-08-28'],
] as const)(
  'gives the magnitude of %s as astronomy-engine does',
  (_name, body, peerBody, isoDate) => {
    const { magnitude } = computeAppearance(body, Date.parse(isoDate));

    expect(Math.abs(magnitude - Illumination(peerBody, new Date(isoDate)).mag)).toBeLessThan(0.25);
  },
);
