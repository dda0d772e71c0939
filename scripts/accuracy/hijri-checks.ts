import type { Declaration } from '@/domain/feed/feed-rows';
import type { HijriCalendar } from '@/domain/hijri/hijri-calendar';
import { createHijriCalendar, toHijriDate } from '@/domain/hijri/hijri-calendar';
import type { HijriMonth } from '@/domain/hijri/month-index';
import { LONG_MONTH_DAYS, SHORT_MONTH_DAYS } from '@/domain/hijri/month-index';
import type { CivilDate } from '@/domain/time/civil-date';
import { addDays } from '@/domain/time/civil-date';

import type { AccuracyCheck, Measurement, ReferenceRow } from './check';
import { measureShare } from './check';
import { readCivilDate, readNumber, readText } from './reference-row';

const COMPUTED_CALENDAR = createHijriCalendar({
  declarations: [],
  countryCode: null,
  hijriAdjustDays: 0,
});

function readHijriMonth(row: ReferenceRow): HijriMonth {
  return { year: readNumber(row, 'hijriYear'), month: readNumber(row, 'hijriMonth') };
}

function readDeclaration(row: ReferenceRow, rowIndex: number): Declaration {
  return {
    id: String(rowIndex),
    region: readText(row, 'region'),
    hijriYear: readNumber(row, 'hijriYear'),
    hijriMonth: readNumber(row, 'hijriMonth'),
    gregorianStart: readText(row, 'gregorianStart'),
    status: 'declared',
    updatedAt: new Date(0),
  };
}

/** True when `date` is the 1st of `expected` and the day before is a 29th or 30th. */
function isMonthStart(date: CivilDate, expected: HijriMonth, calendar: HijriCalendar): boolean {
  const { year, month, day } = toHijriDate(date, calendar);
  const previousDay = toHijriDate(addDays(date, -1), calendar).day;
  return (
    year === expected.year &&
    month === expected.month &&
    day === 1 &&
    [SHORT_MONTH_DAYS, LONG_MONTH_DAYS].includes(previousDay)
  );
}

function measureMonthStarts(rows: ReferenceRow[]): Measurement[] {
  const matches = rows.map((row) =>
    isMonthStart(readCivilDate(row, 'gregorianStart'), readHijriMonth(row), COMPUTED_CALENDAR),
  );
  return [measureShare('Umm al-Qura month start, KACST', matches)];
}

function measureYears(rows: ReferenceRow[]): Measurement[] {
  const matches: boolean[] = [];
  for (const row of rows) {
    const year = readNumber(row, 'hijriYear');
    let startDate = readCivilDate(row, 'gregorianStart');
    for (const [index, bit] of [...readText(row, 'monthLengthBits')].entries()) {
      matches.push(isMonthStart(startDate, { year, month: index + 1 }, COMPUTED_CALENDAR));
      startDate = addDays(startDate, SHORT_MONTH_DAYS + Number(bit));
    }
  }
  return [measureShare('Umm al-Qura month start, ICU', matches)];
}

function measureDeclaredStarts(rows: ReferenceRow[]): Measurement[] {
  const declarations = rows.map(readDeclaration);
  const matches = rows.map((row) => {
    const calendar = createHijriCalendar({
      declarations,
      countryCode: readText(row, 'region'),
      hijriAdjustDays: 0,
    });
    const startDate = readCivilDate(row, 'gregorianStart');
    return (
      isMonthStart(startDate, readHijriMonth(row), calendar) &&
      toHijriDate(startDate, calendar).isOfficial
    );
  });
  return [measureShare('Declared month start', matches)];
}

export const HIJRI_CHECKS: AccuracyCheck[] = [
  { path: 'prayer/umm_al_qura_month_starts.csv', measure: measureMonthStarts },
  { path: 'prayer/umm_al_qura_years.csv', measure: measureYears },
  { path: 'prayer/declared_month_starts.csv', measure: measureDeclaredStarts },
];
