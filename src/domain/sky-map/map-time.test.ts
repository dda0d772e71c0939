import { EVENING_MS } from '../../../tests/sky-map-fixtures';
import { getTimeLimits, shiftInstant } from './map-time';

describe('shiftInstant', () => {
  const EVE_OF_SUMMER_TIME_MS = Date.parse('2027-04-29T21:00+02:00');

  it('keeps the time on the clock when a day step crosses a clock change', () => {
    expect(shiftInstant(EVE_OF_SUMMER_TIME_MS, 'day', 1, 'Africa/Cairo')).toBe(
      Date.parse('2027-04-30T21:00+03:00'),
    );
  });

  it('counts elapsed hours across a clock change', () => {
    expect(shiftInstant(EVE_OF_SUMMER_TIME_MS, 'hour', 6, 'Africa/Cairo')).toBe(
      Date.parse('2027-04-30T04:00+03:00'),
    );
  });
});

describe('getTimeLimits', () => {
  it('spans whole days, 100 years either side of today', () => {
    expect(getTimeLimits(EVENING_MS, 'UTC')).toEqual({
      minMs: Date.parse('1927-01-18T00:00Z'),
      maxMs: Date.parse('2127-01-18T23:59Z'),
    });
  });
});
