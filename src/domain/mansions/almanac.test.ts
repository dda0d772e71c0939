import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  formatIsoDate,
  fromEpochDay,
  parseIsoDate,
} from '@/domain/time/civil-date';

import {
  findAlmanacPeriod,
  findMansionAlmanacPeriod,
  findSeasonSpan,
  getYearFraction,
} from './almanac';

const formatSpan = ({ startDate, endDate }) =>
  `${formatIsoDate(startDate)}/${formatIsoDate(endDate)}`;

describe('findAlmanacPeriod', () => {
  it.each([
    ['2027-06-06', 2, '2027-05-25/2027-06-06'],
    ['2027-06-07', 3, '2027-06-07/2027-06-19'],
    ['2027-01-01', 18, '2026-12-20/2027-01-01'],
    ['2027-12-31', 18, '2027-12-20/2028-01-01'],
    ['2028-02-29', 23, '2028-02-23/2028-03-07'],
  ])('puts %s in mansion %d', (date, expectedIndex, expectedSpan) => {
    const period = findAlmanacPeriod(parseIsoDate(date));
    expect([period.index, formatSpan(period)]).toEqual([expectedIndex, expectedSpan]);
  });

  it('starts the next mansion on the day after a period ends', () => {
    fc.assert(
      fc.property(fc.integer({ min: -16_000, max: 58_000 }), (epochDay) => {
        const { index, endDate } = findAlmanacPeriod(fromEpochDay(epochDay));
        const startDate = addDays(endDate, 1);
        expect(findAlmanacPeriod(startDate)).toMatchObject({ index: (index % 28) + 1, startDate });
      }),
    );
  });
});

describe('findMansionAlmanacPeriod', () => {
  it.each([
    ['2027-01-18', '2027-06-07/2027-06-19'],
    ['2027-06-19', '2027-06-07/2027-06-19'],
    ['2027-06-20', '2028-06-07/2028-06-19'],
  ])('gives the current or next period of al-Thurayya on %s', (date, expectedSpan) => {
    expect(formatSpan(findMansionAlmanacPeriod(3, parseIsoDate(date)))).toBe(expectedSpan);
  });

  it.each([
    [2027, [10]],
    [2028, [10, 23]],
    [2100, [10]],
  ])('gives 13 days in %d, and 14 to mansions %j', (year, longIndices) => {
    for (let index = 1; index <= 28; index++) {
      const { startDate, endDate } = findMansionAlmanacPeriod(index, { year, month: 1, day: 2 });
      expect(countDaysBetween(startDate, endDate) + 1).toBe(longIndices.includes(index) ? 14 : 13);
    }
  });
});

describe('findSeasonSpan', () => {
  it.each([
    ['Suhayl', 10, '2027-01-18', '2027-08-24/2027-10-15'],
    ['al-Mirzam, which is one mansion', 7, '2027-01-18', '2027-07-29/2027-08-10'],
    ['al-Murabbaaniyah across the New Year', 17, '2027-01-05', '2026-12-07/2027-01-14'],
  ])('spans %s', (_season, index, date, expectedSpan) => {
    expect(formatSpan(findSeasonSpan(index, parseIsoDate(date)))).toBe(expectedSpan);
  });
});

describe('getYearFraction', () => {
  it.each([
    ['2027-01-01', 0],
    ['2027-12-31', 364 / 365],
    ['2028-07-02', 0.5],
  ])('maps %s to %d', (date, expectedFraction) => {
    expect(getYearFraction(parseIsoDate(date))).toBe(expectedFraction);
  });
});
