import fc from 'fast-check';

import { EVENING_MS } from '../../../tests/sky-map-fixtures';
import { createDateTimeSchema, toDateTimeFields } from './date-time-form';
import { getTimeLimits } from './map-time';

const TIME_ZONE = 'Asia/Riyadh';
const SCHEMA = createDateTimeSchema(getTimeLimits(EVENING_MS, TIME_ZONE), TIME_ZONE);
const FIELDS = { day: '2', month: '8', year: '2027', hour: '13', minute: '5', period: null };

describe('createDateTimeSchema', () => {
  it.each([
    {},
    { day: ' 02 ', minute: '05' },
    { day: '٢', month: '٨', year: '٢٠٢٧', hour: '١٣', minute: '٠٥' },
    { day: '۲', month: '۸', year: '\u200F۲۰۲۷', hour: '۱۳', minute: '۵' },
    { hour: '1', period: 'pm' },
    { hour: '13', period: 'am' },
  ])('reads %j as the same instant', (fields) => {
    expect(SCHEMA.parse({ ...FIELDS, ...fields }).instantMs).toBe(
      Date.parse('2027-08-02T13:05+03:00'),
    );
  });

  it.each([
    [{ day: '' }, 'day'],
    [{ month: '13' }, 'month'],
    [{ year: '27' }, 'year'],
    [{ hour: '24' }, 'hour'],
    [{ minute: '1.5' }, 'minute'],
    [{ day: '29', month: '2' }, 'missingDay'],
    [{ day: '19', month: '1', year: '2127' }, 'beyondLimit'],
    [{ day: '17', month: '1', year: '1927' }, 'beyondLimit'],
  ])('refuses %j with the error %s', (fields, expectedError) => {
    const { error } = SCHEMA.safeParse({ ...FIELDS, ...fields });

    expect(error.issues.map(({ message }) => message)).toEqual([expectedError]);
  });

  it('reads back the fields of any minute of the day, on either clock', () => {
    fc.assert(
      fc.property(fc.noBias(fc.nat(1439)), fc.boolean(), (minuteCount, uses24HourClock) => {
        const instantMs = EVENING_MS + minuteCount * 60_000;

        const fields = toDateTimeFields(instantMs, TIME_ZONE, uses24HourClock, String);

        expect(SCHEMA.parse(fields)).toEqual({ instantMs });
      }),
    );
  });
});
