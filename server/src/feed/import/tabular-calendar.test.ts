import { expect, it } from 'vitest';

import { getTabularMonthStart } from './tabular-calendar.js';

const UNIX_EPOCH_JULIAN_DAY = 2_440_588;

it('matches the arithmetic definition for every month from 1300 to 1600 AH', () => {
  for (let hijriYear = 1300; hijriYear <= 1600; hijriYear++) {
    for (let hijriMonth = 1; hijriMonth <= 12; hijriMonth++) {
      const julianDay =
        1_948_440 +
        354 * (hijriYear - 1) +
        Math.floor((3 + 11 * hijriYear) / 30) +
        Math.ceil(29.5 * (hijriMonth - 1));
      const expectedStart = new Date((julianDay - UNIX_EPOCH_JULIAN_DAY) * 86_400_000);

      expect(new Date(getTabularMonthStart({ hijriYear, hijriMonth }))).toEqual(expectedStart);
    }
  }
});
