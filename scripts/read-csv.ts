import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

/** Reads a CSV file with a header row into one record per row, keyed by column name. */
export function readCsv<Column extends string = string>(
  filePath: string,
): Record<Column, string>[] {
  return parse<Record<string, string>>(readFileSync(filePath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
}
