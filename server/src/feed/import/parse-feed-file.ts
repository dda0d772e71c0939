import type { z } from 'zod';

import { LANGUAGES } from '../../api/schemas.js';
import { normalizeColumnName, readTable, type Table, type TableRow } from './read-table.js';
import { assertNoIssues, type RowIssue } from './row-issues.js';
import {
  type DeclarationInput,
  declarationRowSchema,
  reportRowSchema,
  type SightingReportInput,
} from './row-schemas.js';

const DECLARATION_COLUMNS = Object.keys(declarationRowSchema.shape);
const REPORT_COLUMNS = Object.keys(reportRowSchema.omit({ note: true }).shape);
const NOTE_COLUMNS = LANGUAGES.map((language) => `note_${language}`);

export interface FileRow<Value> {
  rowNumber: number;
  value: Value;
}

interface ParsedTable<Value> {
  rows: FileRow<Value>[];
  /** Header cells that name no imported field, such as `updatedAt`. */
  ignoredColumns: string[];
}

export type FeedFile =
  | ({ kind: 'declarations' } & ParsedTable<DeclarationInput>)
  | ({ kind: 'reports' } & ParsedTable<SightingReportInput>);

function findColumnIndexes(header: TableRow, column: string): number[] {
  return [...header.cells.keys()].filter(
    (index) => normalizeColumnName(header.cells[index]!) === normalizeColumnName(column),
  );
}

/** Maps each column that the header contains to its index. */
function locateColumns(header: TableRow, requiredColumns: string[], optionalColumns: string[]) {
  const { rowNumber } = header;
  const indexByColumn = new Map<string, number>();
  const issues: RowIssue[] = [];
  for (const field of [...requiredColumns, ...optionalColumns]) {
    const indexes = findColumnIndexes(header, field);
    if (indexes.length === 1) {
      indexByColumn.set(field, indexes[0]!);
    } else if (indexes.length > 1) {
      issues.push({ rowNumber, field, message: 'the column appears more than once' });
    } else if (requiredColumns.includes(field)) {
      issues.push({ rowNumber, field, message: 'the column is missing from the header' });
    }
  }
  assertNoIssues(issues);
  return indexByColumn;
}

/** A cell without a header usually is the tail of a note that an unquoted delimiter split. */
function findUnnamedCellIssues(header: TableRow, { rowNumber, cells }: TableRow): RowIssue[] {
  return [...cells.entries()]
    .filter(([index, cell]) => cell && !header.cells[index])
    .map(([index, cell]) => ({
      rowNumber,
      field: `column ${index + 1}`,
      message: `"${cell}" has no header; name the column, or quote the cell that contains the delimiter`,
    }));
}

function parseTable<Value>(
  { header, rows }: Table,
  schema: z.ZodType<Value>,
  requiredColumns: string[],
  optionalColumns: string[],
): ParsedTable<Value> {
  const indexByColumn = locateColumns(header, requiredColumns, optionalColumns);
  const issues = rows.flatMap((row) => findUnnamedCellIssues(header, row));
  const parsedRows: FileRow<Value>[] = [];

  for (const { rowNumber, cells } of rows) {
    const record = Object.fromEntries(
      [...indexByColumn].map(([column, index]) => [column, cells[index] ?? '']),
    );
    const noteEntries = LANGUAGES.map(
      (language) => [language, record[`note_${language}`]] as const,
    );
    const note = Object.fromEntries(noteEntries.filter(([, text]) => text));

    const result = schema.safeParse({ ...record, note });
    if (result.success) parsedRows.push({ rowNumber, value: result.data });
    for (const { path, message } of result.error?.issues ?? []) {
      const field = path.join('_');
      issues.push({ rowNumber, field, message: `${message}, received "${record[field]}"` });
    }
  }
  assertNoIssues(issues);

  const importedIndexes = new Set(indexByColumn.values());
  return {
    rows: parsedRows,
    ignoredColumns: header.cells.filter((name, index) => name && !importedIndexes.has(index)),
  };
}

/** Reads declarations or sighting reports, whichever has more of its columns in the header. */
export function parseFeedFile(content: Uint8Array): FeedFile {
  const table = readTable(content);
  const countPresentColumns = (columns: string[]) =>
    columns.filter((column) => findColumnIndexes(table.header, column).length > 0).length;

  return countPresentColumns(DECLARATION_COLUMNS) >= countPresentColumns(REPORT_COLUMNS)
    ? { kind: 'declarations', ...parseTable(table, declarationRowSchema, DECLARATION_COLUMNS, []) }
    : { kind: 'reports', ...parseTable(table, reportRowSchema, REPORT_COLUMNS, NOTE_COLUMNS) };
}
