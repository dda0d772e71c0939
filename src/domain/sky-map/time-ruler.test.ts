import { EVENING_MS } from '../../../tests/sky-map-fixtures';
import { getDraggedAmount, listRulerTicks } from './time-ruler';

function listLabels(unit, timeZone) {
  return listRulerTicks(EVENING_MS, unit, timeZone, 200)
    .filter(({ rank }) => rank === 'major')
    .map(({ offset, labelInstantMs }) => [offset, labelInstantMs]);
}

describe('listRulerTicks', () => {
  it('labels every third hour of a clock with a half-hour offset', () => {
    expect(listLabels('hour', 'Asia/Tehran')).toEqual([
      [-100, Date.parse('2027-01-18T15:00+03:30')],
      [-40, Date.parse('2027-01-18T18:00+03:30')],
      [20, Date.parse('2027-01-18T21:00+03:30')],
      [80, Date.parse('2027-01-19T00:00+03:30')],
    ]);
  });

  it('labels every seventh day', () => {
    expect(listLabels('day', 'Asia/Riyadh')).toEqual([
      [-40, Date.parse('2027-01-14T19:30+03:00')],
      [30, Date.parse('2027-01-21T19:30+03:00')],
      [100, Date.parse('2027-01-28T19:30+03:00')],
    ]);
  });
});

describe('getDraggedAmount', () => {
  it.each([
    [120, 'hour', 6],
    [11, 'hour', 0.5],
    [-34, 'minute', -3],
    [26, 'day', 3],
  ])('turns %d points of the %s ruler into %d', (distance, unit, expectedAmount) => {
    expect(getDraggedAmount(distance, unit)).toBe(expectedAmount);
  });
});
