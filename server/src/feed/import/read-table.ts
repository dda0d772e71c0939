import { isUtf8 } from 'node:buffer';

import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '../../errors.js';

const DELIMITERS = [',', ';', '\t'];

export interface TableRow {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  header: TableRow;
  /** The rows below the header that are not blank. */
  rows: TableRow[];
}

/** Makes `hijriMonth`, `Hijri Month` and `HIJRI_MONTH` equal. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Skips title rows and Excel's `sep=` line. Both kinds of file have `region` and more columns. */
function findHeader(lines: string[]): { lineIndex: number; delimiter: string } {
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(
      (candidate) =>
        line.includes(candidate) &&
        line.split(candidate).map(normalizeColumnName).includes('region'),
    );
    if (delimiter !== undefined) return { lineIndex, delimiter };
  }
  throw new InputError(
    'Found no header row with a region column. Separate columns with commas, semicolons or tabs.',
  );
}

function parseRows(text: string, delimiter: string, firstRowNumber: number): TableRow[] {
  try {
    const records = parse(text, {
      delimiter,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
    });
    return records.map((cells, index) => ({
      rowNumber: firstRowNumber + index,
      cells: cells.map((cell) => cell.trim()),
    }));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `Row ${firstRowNumber + Number(error.records)}, column ${Number(error.index) + 1}: a quoted cell must end with a quote, and quotes within it must be doubled.`,
    );
  }
}

/** Reads a CSV file as spreadsheets save it. */
export function readTable(content: Uint8Array): Table {
  if (!isUtf8(content) || content.includes(0)) {
    throw new InputError('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const lines = new TextDecoder()
    .decode(content)
    .normalize()
    .split(/\r*\n|\r/);
  const { lineIndex, delimiter } = findHeader(lines);
  const [header, ...rows] = parseRows(lines.slice(lineIndex).join('\n'), delimiter, lineIndex + 1);
  return { header: header!, rows: rows.filter(({ cells }) => cells.some(Boolean)) };
}
