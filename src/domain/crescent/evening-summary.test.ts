import fc from 'fast-check';

import { anyInstantMs, RIYADH } from '../../../tests/reference-sky';
import { parseIsoDate } from '../time/civil-date';
import { MS_PER_MINUTE } from '../time/units';
import { evaluateCrescentEvening } from './evening';
import { findUpcomingCrescentDate, getDisplayedMoonsetMs } from './evening-summary';

it('displays moonset within a minute of its instant', () => {
  fc.assert(
    fc.property(anyInstantMs, fc.integer({ min: -600_000, max: 6_000_000 }), (sunsetMs, lagMs) => {
      const errorMs = getDisplayedMoonsetMs(sunsetMs, lagMs / MS_PER_MINUTE) - (sunsetMs + lagMs);

      expect(Math.abs(errorMs)).toBeLessThanOrEqual(MS_PER_MINUTE);
    }),
  );
});

// The conjunction is that of the solar eclipse of 2027-02-06, after sunset in Riyadh.
it.each([
  ['2027-01-20', '2027-02-07'],
  ['2027-02-04', '2027-02-07'],
  ['2027-02-06', '2027-02-07'],
  ['2027-02-07', null],
  ['2027-02-09', null],
])('finds from %s the upcoming crescent date %s', (isoDate, expectedIsoDate) => {
  const date = parseIsoDate(isoDate);
  const evening = evaluateCrescentEvening(date, RIYADH, 'Asia/Riyadh');

  expect(findUpcomingCrescentDate(evening, date, RIYADH, 'Asia/Riyadh')).toEqual(
    expectedIsoDate && parseIsoDate(expectedIsoDate),
  );
});
