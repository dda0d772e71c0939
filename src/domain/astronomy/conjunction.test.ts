import fc from 'fast-check';

import { anyInstantMs } from '../../../tests/reference-sky';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { findNearestConjunctionMs, findNextConjunctionMs } from './conjunction';

it('finds the new moon of February 1977 (Meeus, example 49.a)', () => {
  const conjunctionMs = findNearestConjunctionMs(Date.parse('1977-02-10T00:00Z'), 0);

  expect(Math.abs(conjunctionMs - Date.parse('1977-02-18T03:37:40Z'))).toBeLessThan(4000);
});

it('advances by one lunation from a conjunction', () => {
  fc.assert(
    fc.property(anyInstantMs, (instantMs) => {
      const conjunctionMs = findNextConjunctionMs(instantMs);
      const lengthDays = (findNextConjunctionMs(conjunctionMs) - conjunctionMs) / MS_PER_DAY;
      expect(findNextConjunctionMs(conjunctionMs - 1)).toBe(conjunctionMs);
      expect(lengthDays).toBeGreaterThan(29.26);
      expect(lengthDays).toBeLessThan(29.84);
    }),
  );
});

it('switches the nearest conjunction halfway through a lunation', () => {
  fc.assert(
    fc.property(anyInstantMs, (instantMs) => {
      const firstMs = findNextConjunctionMs(instantMs);
      const secondMs = findNextConjunctionMs(firstMs);
      const midpointMs = (firstMs + secondMs) / 2;
      expect(findNearestConjunctionMs(midpointMs - MS_PER_MINUTE)).toBe(firstMs);
      expect(findNearestConjunctionMs(midpointMs + MS_PER_MINUTE)).toBe(secondMs);
    }),
  );
});
