import fc from 'fast-check';

import {
  addDays,
  formatIsoDate,
  fromEpochDay,
  getWeekdayIndex,
  parseIsoDate,
  toEpochDay,
} from './civil-date';

describe('addDays', () => {
  it('counts the leap day', () => {
    expect(addDays({ year: 2028, month: 2, day: 28 }, 2)).toEqual({ year: 2028, month: 3, day: 1 });
  });

  it('steps back across the epoch', () => {
    expect(addDays({ year: 1970, month: 1, day: 1 }, -1)).toEqual({
      year: 1969,
      month: 12,
      day: 31,
    });
  });
});

describe('getWeekdayIndex', () => {
  it('returns 1 for a Monday', () => {
    expect(getWeekdayIndex({ year: 2027, month: 1, day: 18 })).toBe(1);
  });
});

describe('parseIsoDate', () => {
  it.each(['2027-02-29', '2027-13-01', '2027-1-8', '18/01/2027', ''])('rejects %p', (text) => {
    expect(parseIsoDate(text)).toBeNull();
  });

  it('inverts formatIsoDate', () => {
    fc.assert(
      fc.property(fc.integer({ min: -40_000, max: 80_000 }), (epochDay) => {
        expect(toEpochDay(parseIsoDate(formatIsoDate(fromEpochDay(epochDay))))).toBe(epochDay);
      }),
    );
  });
});
