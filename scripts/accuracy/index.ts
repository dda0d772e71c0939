/** Compares the domain functions with reference values. Usage: npm run accuracy [-- <directory>] */
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { formatTable } from '../format-table';
import { readCsv } from '../read-csv';
import type { ReferenceRow } from './check';
import { CRESCENT_CHECKS } from './crescent-checks';
import { EVENT_CHECKS } from './event-checks';
import { POSITION_CHECKS } from './position-checks';
import { PRAYER_CHECKS } from './prayer-checks';
import { summarizeMeasurement } from './summary';

const CHECKS = [...POSITION_CHECKS, ...EVENT_CHECKS, ...CRESCENT_CHECKS, ...PRAYER_CHECKS];
const DEFAULT_DIRECTORY = path.join(__dirname, 'reference');

/** Reads a CSV file, or every CSV file of a directory, and adds `file_name` to each row. */
function readRows(referencePath: string): ReferenceRow[] {
  if (statSync(referencePath).isDirectory()) {
    return readdirSync(referencePath)
      .filter((fileName) => fileName.endsWith('.csv'))
      .flatMap((fileName) => readRows(path.join(referencePath, fileName)));
  }
  return readCsv(referencePath).map((row) => ({ ...row, file_name: path.basename(referencePath) }));
}

/** Prints the report and returns the exit code. */
function runChecks(directory: string): number {
  const summaries = CHECKS.filter((check) => existsSync(path.join(directory, check.path)))
    .flatMap((check) => check.measure(readRows(path.join(directory, check.path))))
    .map(summarizeMeasurement);
  if (summaries.length === 0) {
    console.error(`No reference CSV file found in ${directory}/astronomy or ${directory}/prayer`);
    return 1;
  }

  const header = ['Quantity', 'Rows', '95th percentile', 'Maximum or share', 'Tolerance', 'Result'];
  const rows = summaries.map((summary) => [
    summary.quantity,
    String(summary.rowCount),
    summary.percentile95,
    summary.result,
    summary.tolerance,
    summary.isPassing ? 'pass' : 'FAIL',
  ]);
  const failureCount = summaries.filter((summary) => !summary.isPassing).length;
  console.log(
    `${formatTable(header, rows)}\n\n${failureCount} of ${rows.length} quantities failed.`,
  );
  return failureCount === 0 ? 0 : 1;
}

process.exitCode = runChecks(process.argv[2] ?? DEFAULT_DIRECTORY);
