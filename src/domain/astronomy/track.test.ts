import fc from 'fast-check';

import { anyInstantMs, RIYADH } from '../../../tests/reference-sky';
import { MS_PER_HOUR } from '../time/units';
import { toHorizonVector } from './coordinates';
import { computePosition } from './positions';
import { createHorizontalTrack } from './track';
import { computeSeparationDeg } from './vector';

it('interpolates the Moon to 0.5″ over an interval of any length', () => {
  fc.assert(
    fc.property(
      anyInstantMs,
      fc.integer({ min: 1, max: 100 }),
      fc.integer({ min: 0, max: 100 }),
      (startMs, lengthHours, percentage) => {
        const lengthMs = lengthHours * MS_PER_HOUR;
        const instantMs = startMs + (lengthMs * percentage) / 100;
        const getCoordinates = createHorizontalTrack(
          'moon',
          { startMs, endMs: startMs + lengthMs },
          RIYADH,
        );
        const actual = toHorizonVector(getCoordinates(instantMs));
        const expected = toHorizonVector(computePosition('moon', instantMs, RIYADH));
        expect(computeSeparationDeg(actual, expected) * 3600).toBeLessThan(0.5);
      },
    ),
  );
});

it('rejects a reversed interval', () => {
  expect(() => createHorizontalTrack('sun', { startMs: 5, endMs: 4 }, RIYADH)).toThrow(
    'interval.endMs must be at least startMs 5, received 4',
  );
});
