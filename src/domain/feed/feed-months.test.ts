import { createDeclaration, createReport } from '../../../tests/feed-rows';
import { fromMonthIndex } from '../hijri/month-index';
import { parseIsoDate } from '../time/civil-date';
import { findNearestFeedMonth, groupFeedByMonth } from './feed-months';

const ROWS = {
  declarations: [
    createDeclaration({ id: 'ma', region: 'MA', updatedAt: new Date('2027-02-07T15:00Z') }),
    createDeclaration({ id: 'sa', region: 'SA', updatedAt: new Date('2027-02-07T16:00Z') }),
  ],
  reports: [
    createReport({
      id: 'om',
      region: 'OM',
      date: '2027-02-06',
      updatedAt: new Date('2027-02-06T15:00Z'),
    }),
    createReport({
      id: 'pk',
      region: 'PK',
      date: '2027-02-08',
      updatedAt: new Date('2027-02-08T15:00Z'),
    }),
    createReport({ id: 'om-shaban', region: 'OM', date: '2027-01-08' }),
  ],
};

const listRamadanIds = (countryCode) =>
  groupFeedByMonth(ROWS, countryCode)[1].rows.map(({ id }) => id);

describe('groupFeedByMonth', () => {
  it('assigns a report to the month whose start is nearest', () => {
    const months = groupFeedByMonth(ROWS, null);

    expect(
      months.map(({ monthIndex, rows }) => [fromMonthIndex(monthIndex).month, rows.length]),
    ).toEqual([
      [8, 1],
      [9, 4],
    ]);
  });

  it('lists declarations before reports, latest first', () => {
    expect(listRamadanIds(null)).toEqual(['sa', 'ma', 'pk', 'om']);
  });

  it('lists the own region first', () => {
    expect(listRamadanIds('OM')).toEqual(['om', 'sa', 'ma', 'pk']);
  });

  it('lists MA first for EH, which has no declarations', () => {
    expect(listRamadanIds('EH')[0]).toBe('ma');
  });
});

describe('findNearestFeedMonth', () => {
  it.each([
    ['2027-01-18', 8],
    ['2027-01-30', 9],
    ['2027-09-01', 9],
  ])('selects for %s the Hijri month %i', (isoDate, expectedMonth) => {
    const { monthIndex } = findNearestFeedMonth(
      groupFeedByMonth(ROWS, null),
      parseIsoDate(isoDate),
    );

    expect(fromMonthIndex(monthIndex).month).toBe(expectedMonth);
  });

  it('returns null for an empty feed', () => {
    expect(findNearestFeedMonth([], parseIsoDate('2027-02-07'))).toBeNull();
  });
});
