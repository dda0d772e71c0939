import fc from 'fast-check';

import { applyRefraction } from './refraction';

it('raises an airless altitude of 33.246′ by 24.618′ (Meeus, example 16.a)', () => {
  expect(applyRefraction(33.246 / 60) * 60).toBeCloseTo(33.246 + 24.618, 2);
});

it('leaves the zenith unchanged', () => {
  expect(applyRefraction(90)).toBe(90);
});

it('preserves the order of altitudes, also below the horizon', () => {
  fc.assert(
    fc.property(fc.integer({ min: -900, max: 899 }), (altitudeDecidegrees) => {
      expect(applyRefraction(altitudeDecidegrees / 10)).toBeLessThan(
        applyRefraction((altitudeDecidegrees + 1) / 10),
      );
    }),
  );
});
