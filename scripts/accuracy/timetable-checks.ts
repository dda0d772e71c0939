import { z } from 'zod';

import {
  ASR_SCHOOLS,
  DEFAULT_PRAYER_SETTINGS,
  HIGH_LATITUDE_RULES,
  METHOD_IDS,
  PRAYER_NAMES,
} from '@/domain/prayer/prayer-settings';
import type { PrayerDay } from '@/domain/prayer/prayer-times';
import { calculatePrayerDay } from '@/domain/prayer/prayer-times';
import { toInstantMs } from '@/domain/time/time-zone';
import { MS_PER_MINUTE } from '@/domain/time/units';

import type { AccuracyCheck, Measurement, ReferenceRow } from './check';
import { measureErrors, measureShare } from './check';
import { readCivilDate, readInstantMs, readNumber, readText } from './reference-row';

/** Each kind of file omits the columns whose value is the default. */
const rowOptionsSchema = z.object({
  elevation: z.coerce.number().default(0),
  method: z.enum(METHOD_IDS),
  asrSchool: z.enum(ASR_SCHOOLS).default(DEFAULT_PRAYER_SETTINGS.asrSchool),
  highLatRule: z.enum(HIGH_LATITUDE_RULES).default(DEFAULT_PRAYER_SETTINGS.highLatRule),
});

function calculateRow(row: ReferenceRow): PrayerDay {
  const { elevation, ...settings } = rowOptionsSchema.parse(row);
  const place = {
    lat: readNumber(row, 'lat'),
    lon: readNumber(row, 'lon'),
    elevationM: elevation,
    timeZone: readText(row, 'timeZone'),
  };
  return calculatePrayerDay(place, readCivilDate(row, 'date'), {
    ...DEFAULT_PRAYER_SETTINGS,
    ...settings,
  });
}

/** Printed times are `HH:mm` on the row's date. An empty cell was not printed. */
function listPrintedErrorsMinutes(row: ReferenceRow): number[] {
  const { date, timesMs } = calculateRow(row);
  return PRAYER_NAMES.filter((name) => row[name] !== '').map((name) => {
    const [hour = NaN, minute = NaN] = readText(row, name).split(':').map(Number);
    const expectedMs = toInstantMs({ ...date, hour, minute }, readText(row, 'timeZone'));
    return (timesMs[name] - expectedMs) / MS_PER_MINUTE;
  });
}

function measureOfficialTimetables(rows: ReferenceRow[]): Measurement[] {
  const errorsMinutes = rows.flatMap(listPrintedErrorsMinutes);
  const listMatches = (toleranceMinutes: number) =>
    errorsMinutes.map((error) => Math.abs(error) <= toleranceMinutes);
  return [
    measureErrors('Official prayer times', 'min', 2, errorsMinutes),
    measureShare('Official prayer times within 1 min', listMatches(1), 0.995),
    measureShare('Official prayer times exact', listMatches(0), 0.8),
  ];
}

function measureEdgeCases(rows: ReferenceRow[]): Measurement[] {
  const errorsMinutes: number[] = [];
  const adjustedMatches: boolean[] = [];
  for (const row of rows) {
    const { timesMs, isAdjusted } = calculateRow(row);
    const adjustedNames: readonly string[] =
      row.adjusted === 'all' ? PRAYER_NAMES : (row.adjusted?.split(' ') ?? []);
    for (const name of PRAYER_NAMES) {
      errorsMinutes.push((timesMs[name] - readInstantMs(row, name)) / MS_PER_MINUTE);
      adjustedMatches.push(isAdjusted[name] === adjustedNames.includes(name));
    }
  }
  return [
    measureErrors('Edge case prayer times', 'min', 1, errorsMinutes),
    measureShare('Edge case adjusted flags', adjustedMatches),
  ];
}

export const TIMETABLE_CHECKS: AccuracyCheck[] = [
  { path: 'prayer/published', measure: measureOfficialTimetables },
  { path: 'prayer/computed_edge_cases.csv', measure: measureEdgeCases },
];
