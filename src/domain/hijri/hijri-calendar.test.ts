import fc from 'fast-check';

import { addDays, formatIsoDate, fromEpochDay, parseIsoDate } from '../time/civil-date';
import {
  createHijriCalendar,
  findBannerDeclaration,
  getHijriNight,
  isCrescentPeriod,
  toHijriDate,
} from './hijri-calendar';

const createDeclaration = (hijriYear, hijriMonth, gregorianStart, overrides = {}) => ({
  id: `${hijriYear}-${hijriMonth}`,
  region: 'EG',
  hijriYear,
  hijriMonth,
  gregorianStart,
  status: 'declared',
  updatedAt: new Date('2026-02-17T18:00:00Z'),
  ...overrides,
});

const createCalendar = (declarations = [], overrides = {}) =>
  createHijriCalendar({ declarations, countryCode: 'EG', hijriAdjustDays: 0, ...overrides });

function formatHijriDate(isoDate, calendar = createCalendar()) {
  const { year, month, day, isOfficial } = toHijriDate(parseIsoDate(isoDate), calendar);
  return `${year}-${month}-${day}${isOfficial ? ' official' : ''}`;
}

function formatIcuDate(isoDate, calendar) {
  const parts = new Intl.DateTimeFormat('en', { calendar, timeZone: 'UTC' }).formatToParts(
    new Date(isoDate),
  );
  return ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type).value)
    .join('-');
}

/** Returns the civil dates whose Hijri date does not follow that of the day before. */
function listDiscontinuities(startIsoDate, dayCount, calendar) {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDays(parseIsoDate(startIsoDate), index),
  );
  return dates.filter((date) => {
    const previous = toHijriDate(addDays(date, -1), calendar);
    const current = toHijriDate(date, calendar);
    const monthStep = (current.year - previous.year) * 12 + current.month - previous.month;
    const continuesMonth = monthStep === 0 && current.day === previous.day + 1 && current.day <= 30;
    const startsMonth = monthStep === 1 && current.day === 1 && previous.day >= 29;
    return !continuesMonth && !startsMonth;
  });
}

/** One day after the Umm al-Qura start, 2026-02-18. */
const LATE_RAMADAN = createDeclaration(1447, 9, '2026-02-19');

describe('the computed date', () => {
  it.each([
    ['2025-12-07', '1447-6-16'],
    ['2024-12-02', '1446-6-1'],
    ['2027-02-07', '1448-8-30'],
  ])('of %s is %s', (isoDate, expected) => {
    expect(formatHijriDate(isoDate)).toBe(expected);
  });

  it.each([
    ['islamic-umalqura', 'from 2002 to 2028', 11_700, 21_500],
    ['islamic-civil', 'before the table', -200_000, -32_000],
    ['islamic-civil', 'after the table', 75_000, 200_000],
  ])("equals ICU's %s %s", (icuCalendar, _range, min, max) => {
    fc.assert(
      fc.property(fc.integer({ min, max }), (epochDay) => {
        const isoDate = formatIsoDate(fromEpochDay(epochDay));
        expect(formatHijriDate(isoDate)).toBe(formatIcuDate(isoDate, icuCalendar));
      }),
    );
  });

  it.each(['1882-09-01', '2174-09-01'])(
    'is continuous at the end of the table after %s',
    (isoDate) => {
      expect(listDiscontinuities(isoDate, 180, createCalendar())).toEqual([]);
    },
  );

  it('names the night of 1 Ramadan 1448 on the evening of 2027-02-07', () => {
    expect(getHijriNight(parseIsoDate('2027-02-07'), createCalendar())).toMatchObject({
      year: 1448,
      month: 9,
      day: 1,
    });
  });
});

describe.each([-2, -1, 0, 1, 2])('hijriAdjustDays %d', (hijriAdjustDays) => {
  it('is added to the computed day', () => {
    expect(formatHijriDate('2025-12-07', createCalendar([], { hijriAdjustDays }))).toBe(
      `1447-6-${16 + hijriAdjustDays}`,
    );
  });

  it('keeps the dates of 2027 consecutive', () => {
    expect(listDiscontinuities('2027-01-01', 365, createCalendar([], { hijriAdjustDays }))).toEqual(
      [],
    );
  });

  it('does not move a declared month', () => {
    expect(formatHijriDate('2026-02-19', createCalendar([LATE_RAMADAN], { hijriAdjustDays }))).toBe(
      '1447-9-1 official',
    );
  });
});

describe('a declaration', () => {
  it('lengthens the previous month when it is later than the table', () => {
    expect(formatHijriDate('2026-02-18', createCalendar([LATE_RAMADAN]))).toBe('1447-8-30');
  });

  it('is official until its month ends', () => {
    const calendar = createCalendar([LATE_RAMADAN]);
    expect(formatHijriDate('2026-03-19', calendar)).toBe('1447-9-29 official');
    expect(formatHijriDate('2026-03-20', calendar)).toBe('1447-10-1');
  });

  it('delays the next month so that its own has 29 days', () => {
    // The table's Ramadan 1448 has 29 days from 2027-02-08.
    const calendar = createCalendar([createDeclaration(1448, 9, '2027-02-09')]);
    expect(formatHijriDate('2027-03-09', calendar)).toBe('1448-9-29 official');
    expect(formatHijriDate('2027-03-10', calendar)).toBe('1448-10-1');
  });

  it.each(['SA', null])('does not apply to the region %s', (countryCode) => {
    expect(formatHijriDate('2026-02-19', createCalendar([LATE_RAMADAN], { countryCode }))).toBe(
      '1447-9-2',
    );
  });

  it('does not change the date while it is only expected', () => {
    expect(
      formatHijriDate('2026-02-19', createCalendar([{ ...LATE_RAMADAN, status: 'expected' }])),
    ).toBe('1447-9-2');
  });

  it('of MA applies to EH while EH has none', () => {
    const declarations = [{ ...LATE_RAMADAN, region: 'MA' }];
    expect(formatHijriDate('2026-02-19', createCalendar(declarations, { countryCode: 'EH' }))).toBe(
      '1447-9-1 official',
    );
  });

  it('of MA does not apply to EH once EH has one', () => {
    const declarations = [
      { ...LATE_RAMADAN, region: 'MA' },
      createDeclaration(1447, 9, '2026-02-18', { region: 'EH' }),
    ];
    expect(formatHijriDate('2026-02-19', createCalendar(declarations, { countryCode: 'EH' }))).toBe(
      '1447-9-2 official',
    );
  });

  it('is ignored when a later one would leave its month 28 days', () => {
    const calendar = createCalendar([LATE_RAMADAN, createDeclaration(1447, 10, '2026-03-19')]);
    expect(formatHijriDate('2026-02-19', calendar)).toBe('1447-9-2');
    expect(formatHijriDate('2026-03-19', calendar)).toBe('1447-10-1 official');
  });

  it('is superseded by a more recent row for the same month', () => {
    const correction = createDeclaration(1447, 9, '2026-02-18', {
      updatedAt: new Date('2026-02-17T20:00:00Z'),
    });
    expect(formatHijriDate('2026-02-19', createCalendar([LATE_RAMADAN, correction]))).toBe(
      '1447-9-2 official',
    );
  });

  it('never repeats or skips a day, whatever the other declarations and the adjustment', () => {
    const declarationArbitrary = fc
      .tuple(
        fc.integer({ min: 1, max: 12 }),
        fc.integer({ min: -3, max: 3 }),
        fc.constantFrom('declared', 'expected'),
      )
      .map(([month, shiftDays, status]) => {
        const startDate = addDays(
          parseIsoDate('2026-06-16'),
          Math.round((month - 1) * 29.53) + shiftDays,
        );
        return createDeclaration(1448, month, formatIsoDate(startDate), { status });
      });
    fc.assert(
      fc.property(
        fc.array(declarationArbitrary),
        fc.integer({ min: -2, max: 2 }),
        (declarations, hijriAdjustDays) => {
          expect(
            listDiscontinuities(
              '2026-03-01',
              560,
              createCalendar(declarations, { hijriAdjustDays }),
            ),
          ).toEqual([]);
        },
      ),
    );
  });
});

describe('findBannerDeclaration', () => {
  const findBanner = (isoDate, declarations) =>
    findBannerDeclaration(parseIsoDate(isoDate), createCalendar(declarations));
  const expectedRamadan = createDeclaration(1447, 9, '2026-02-18', { status: 'expected' });

  it.each([
    ['2026-02-15', null],
    ['2026-02-16', LATE_RAMADAN],
    ['2026-02-21', LATE_RAMADAN],
    ['2026-02-22', null],
  ])('spans three days before the start to two after: %s', (isoDate, expected) => {
    expect(findBanner(isoDate, [LATE_RAMADAN])).toBe(expected);
  });

  it('returns an expected start', () => {
    expect(findBanner('2026-02-15', [expectedRamadan])).toBe(expectedRamadan);
  });

  it('omits an expected start once its month is declared', () => {
    expect(findBanner('2026-02-15', [expectedRamadan, LATE_RAMADAN])).toBeNull();
  });

  it('omits a declaration that the calendar ignores', () => {
    expect(
      findBanner('2026-02-19', [LATE_RAMADAN, createDeclaration(1447, 10, '2026-03-19')]),
    ).toBeNull();
  });
});

describe('isCrescentPeriod', () => {
  it('covers the 28th to the 1st', () => {
    const days = Array.from({ length: 30 }, (_, index) => index + 1);
    expect(
      days.filter((day) => isCrescentPeriod({ year: 1448, month: 8, day, isOfficial: false })),
    ).toEqual([1, 28, 29, 30]);
  });
});
