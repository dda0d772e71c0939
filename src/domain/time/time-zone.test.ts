import {
  getDayInterval,
  getUtcOffsetMinutes,
  isValidTimeZone,
  toCivilDateTime,
  toInstantMs,
} from './time-zone';

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['Morocco after its move to UTC+0', 'Africa/Casablanca', '2027-01-15T12:00Z', 0],
    ['Morocco before that move', 'Africa/Casablanca', '2026-08-15T12:00Z', 60],
    ['Iran without summer time', 'Asia/Tehran', '2027-06-21T12:00Z', 210],
    ['Egypt in summer time', 'Africa/Cairo', '2027-04-30T12:00Z', 180],
    ['London in summer a century ahead', 'Europe/London', '2126-07-01T12:00Z', 60],
  ])('returns the offset of %s', (_description, timeZone, instant, expectedMinutes) => {
    expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expectedMinutes);
  });

  it('names an unknown zone in its error', () => {
    expect(() => getUtcOffsetMinutes(0, 'Asia/Atlantis')).toThrow('"Asia/Atlantis"');
  });
});

describe('isValidTimeZone', () => {
  it('accepts a legacy alias that phones still report', () => {
    expect(isValidTimeZone('Asia/Calcutta')).toBe(true);
  });

  it.each(['', 'Riyadh', 'constructor'])('rejects %p', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(false);
  });
});

describe('toCivilDateTime', () => {
  it('crosses midnight before UTC does east of Greenwich', () => {
    expect(toCivilDateTime(Date.parse('2027-01-18T20:45Z'), 'Asia/Tehran')).toEqual({
      year: 2027,
      month: 1,
      day: 19,
      hour: 0,
      minute: 15,
    });
  });
});

describe('toInstantMs', () => {
  it('takes the first occurrence of a repeated hour', () => {
    const dateTime = { year: 2027, month: 10, day: 31, hour: 1, minute: 30 };
    expect(toInstantMs(dateTime, 'Europe/London')).toBe(Date.parse('2027-10-31T00:30Z'));
  });
});

describe('getDayInterval', () => {
  it('starts at 01:00 on the day that has no midnight in Cairo', () => {
    expect(getDayInterval({ year: 2027, month: 4, day: 30 }, 'Africa/Cairo')).toEqual({
      startMs: Date.parse('2027-04-30T01:00+03:00'),
      endMs: Date.parse('2027-05-01T00:00+03:00'),
    });
  });
});
