import type { Observer } from '@/domain/astronomy/observer';
import type { CivilDate } from '@/domain/time/civil-date';
import { parseIsoDate } from '@/domain/time/civil-date';
import { MS_PER_SECOND } from '@/domain/time/units';

import type { ReferenceRow } from './check';

function createColumnError(row: ReferenceRow, column: string, expected: string): Error {
  return new Error(`Column "${column}" must be ${expected} in row ${JSON.stringify(row)}`);
}

export function readText(row: ReferenceRow, column: string): string {
  const text = row[column];
  if (!text) throw createColumnError(row, column, 'non-empty');
  return text;
}

export function readNumber(row: ReferenceRow, column: string): number {
  const value = Number(readText(row, column));
  if (Number.isNaN(value)) throw createColumnError(row, column, 'a number');
  return value;
}

export function readInstantMs(row: ReferenceRow, column: string): number {
  const instantMs = Date.parse(readText(row, column));
  if (Number.isNaN(instantMs)) throw createColumnError(row, column, 'an ISO 8601 instant');
  return instantMs;
}

export function readCivilDate(row: ReferenceRow, column: string): CivilDate {
  const date = parseIsoDate(readText(row, column));
  if (!date) throw createColumnError(row, column, 'a YYYY-MM-DD date');
  return date;
}

/** The reference values are computed for sea level. */
export function readObserver(row: ReferenceRow): Observer {
  return {
    latitudeDeg: readNumber(row, 'latitude_deg'),
    longitudeDeg: readNumber(row, 'longitude_deg'),
    elevationM: 0,
  };
}

export function readDeltaTSeconds(row: ReferenceRow): number {
  return readNumber(row, 'delta_t_s');
}

/** Returns `actualMs` minus the instant in `column`, or NaN when the event was not found. */
export function computeTimeErrorSeconds(
  actualMs: number | null | undefined,
  row: ReferenceRow,
  column: string,
): number {
  return ((actualMs ?? NaN) - readInstantMs(row, column)) / MS_PER_SECOND;
}
