/**
 * The source is the Umm al-Qura table of ICU 78.2 (© Unicode, Inc., Unicode License v3). In
 * `monthLengthBits`, Muharram comes first and 1 marks a month of 30 days.
 */
import path from 'node:path';

import { SHORT_MONTH_DAYS } from '@/domain/hijri/month-index';
import { parseIsoDate, toEpochDay } from '@/domain/time/civil-date';

import { readCsv } from '../read-csv';
import { writeDataFile } from './write-data-file';

const SOURCE_PATH = path.join(__dirname, 'sources/umm-al-qura-years.csv');

export function generateUmmAlQura(): void {
  const rows = readCsv<'hijriYear' | 'gregorianStart' | 'monthLengthBits'>(SOURCE_PATH);
  const monthStartEpochDays: number[] = [];
  let epochDay: number | undefined;

  for (const { hijriYear, gregorianStart, monthLengthBits } of rows) {
    const startDate = parseIsoDate(gregorianStart);
    if (!startDate || !/^[01]{12}$/.test(monthLengthBits)) {
      throw new Error(`hijriYear ${hijriYear}: invalid gregorianStart or monthLengthBits`);
    }
    epochDay ??= toEpochDay(startDate);
    if (epochDay !== toEpochDay(startDate)) {
      throw new Error(
        `hijriYear ${hijriYear}: ${gregorianStart} does not follow the previous year`,
      );
    }
    for (const bit of monthLengthBits) {
      monthStartEpochDays.push(epochDay);
      epochDay += SHORT_MONTH_DAYS + Number(bit);
    }
  }

  writeDataFile('umm-al-qura.json', { firstYear: Number(rows[0]?.hijriYear), monthStartEpochDays });
}
