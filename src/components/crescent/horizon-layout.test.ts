import fc from 'fast-check';

import { findNearestConjunctionMs } from '@/domain/astronomy/conjunction';
import { evaluateCrescentEvening } from '@/domain/crescent/evening';
import { isNearConjunction } from '@/domain/crescent/evening-summary';
import { addDays } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';

import { anyInstantMs, anyObserver } from '../../../tests/reference-sky';
import { createHorizonLayout } from './horizon-layout';

describe('createHorizonLayout', () => {
  it.each([
    [32, 1],
    [-34, -1],
  ])(
    'moves the setting Moon at latitude %i° along x with the sign %i',
    (latitudeDeg, expectedSign) => {
      const evening = evaluateCrescentEvening(
        { year: 2027, month: 2, day: 8 },
        { latitudeDeg, longitudeDeg: 20, elevationM: 0 },
        'UTC',
      );

      const { track } = createHorizonLayout(evening, 390);

      expect(Math.sign(track.end.x - track.start.x)).toBe(expectedSign);
    },
  );

  it('keeps every mark on the screen, at any place and width', () => {
    fc.assert(
      fc.property(
        anyInstantMs,
        anyObserver,
        fc.integer({ min: -3, max: 3 }),
        fc.integer({ min: 320, max: 430 }),
        (instantMs, observer, dayOffset, width) => {
          const date = addDays(toCivilDate(findNearestConjunctionMs(instantMs), 'UTC'), dayOffset);
          const evening = evaluateCrescentEvening(date, observer, 'UTC');
          fc.pre(isNearConjunction(evening));

          const { upperBody, lowerBody, track } = createHorizonLayout(evening, width);

          for (const { x } of [upperBody, lowerBody, ...Object.values(track ?? {})]) {
            expect(Math.min(x, width - x)).toBeGreaterThan(20);
          }
        },
      ),
      { numRuns: 500 },
    );
  });
});
