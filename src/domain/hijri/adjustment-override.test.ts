import { createDeclaration } from '../../../tests/feed-rows';
import { findAdjustmentOverride } from './adjustment-override';
import { createHijriCalendar } from './hijri-calendar';

/** Umm al-Qura starts Sha‘ban 1448 on 2027-01-09 and Ramadan 30 days later. */
const RAMADAN_DECLARATION = createDeclaration({ hijriMonth: 9, gregorianStart: '2027-02-08' });

const createCalendar = (hijriAdjustDays) =>
  createHijriCalendar({ declarations: [RAMADAN_DECLARATION], countryCode: 'SA', hijriAdjustDays });

describe('findAdjustmentOverride', () => {
  it('reports a declared month as official', () => {
    expect(findAdjustmentOverride({ year: 2027, month: 2, day: 20 }, createCalendar(1))).toBe(
      'official',
    );
  });

  it('reports a month that the adjustment would stretch to 31 days as limited', () => {
    expect(findAdjustmentOverride({ year: 2027, month: 1, day: 18 }, createCalendar(1))).toBe(
      'limited',
    );
  });

  it('returns null when the adjustment applies in full', () => {
    expect(
      findAdjustmentOverride({ year: 2027, month: 1, day: 18 }, createCalendar(-1)),
    ).toBeNull();
  });
});
