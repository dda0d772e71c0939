import type { FileRow } from './parse-feed-file.js';
import type { RowIssue } from './row-issues.js';
import type { DeclarationInput } from './row-schemas.js';
import { countDaysBetween, getMonthIndex, getTabularMonthStart } from './tabular-calendar.js';

const MAX_TABULAR_DEVIATION_DAYS = 3;
const MIN_MONTH_DAYS = 29;
const MAX_MONTH_DAYS = 30;

interface Entry {
  /** `null` for a stored declaration. */
  rowNumber: number | null;
  value: DeclarationInput;
}

function formatMonth({ region, hijriYear, hijriMonth }: DeclarationInput): string {
  return `${region} ${hijriYear}-${String(hijriMonth).padStart(2, '0')}`;
}

function formatSource({ rowNumber, value }: Entry): string {
  return rowNumber === null ? `the stored declaration "${value.id}"` : `row ${rowNumber}`;
}

function findDeviationIssues(rows: FileRow<DeclarationInput>[]): RowIssue[] {
  return rows.flatMap(({ rowNumber, value }) => {
    const tabularStart = getTabularMonthStart(value);
    const deviationDays = Math.abs(countDaysBetween(tabularStart, value.gregorianStart));
    if (deviationDays <= MAX_TABULAR_DEVIATION_DAYS) return [];
    return {
      rowNumber,
      field: 'gregorianStart',
      message: `must be within ${MAX_TABULAR_DEVIATION_DAYS} days of ${tabularStart}, the tabular start of ${formatMonth(value)}, received "${value.gregorianStart}"`,
    };
  });
}

/** Pairs each file row with the entries next to it in its region's month order, once a pair. */
function listAdjacentPairs(entries: Entry[]) {
  const sortedEntries = entries.toSorted(
    ({ value: first }, { value: second }) =>
      first.region.localeCompare(second.region) || getMonthIndex(first) - getMonthIndex(second),
  );
  return sortedEntries.slice(1).flatMap((later, earlierIndex) => {
    const earlier = sortedEntries[earlierIndex]!;
    const [{ rowNumber, value }, other] =
      later.rowNumber === null ? [earlier, later] : [later, earlier];
    return rowNumber !== null && value.region === other.value.region
      ? { rowNumber, value, other }
      : [];
  });
}

function findDuplicateMonthIssues(entries: Entry[]): RowIssue[] {
  return listAdjacentPairs(entries)
    .filter(({ value, other }) => getMonthIndex(value) === getMonthIndex(other.value))
    .map(({ rowNumber, value, other }) => ({
      rowNumber,
      field: 'hijriMonth',
      message: `${formatMonth(value)} is already in ${formatSource(other)}; keep one row with one id for it`,
    }));
}

/** The bounds add up, so checking adjacent declared starts covers every pair. */
function findMonthLengthIssues(entries: Entry[]): RowIssue[] {
  const declaredEntries = entries.filter(({ value }) => value.status === 'declared');
  return listAdjacentPairs(declaredEntries).flatMap(({ rowNumber, value, other }) => {
    const monthCount = getMonthIndex(value) - getMonthIndex(other.value);
    if (monthCount === 0) return [];
    const meanMonthDays =
      countDaysBetween(other.value.gregorianStart, value.gregorianStart) / monthCount;
    if (meanMonthDays >= MIN_MONTH_DAYS && meanMonthDays <= MAX_MONTH_DAYS) return [];

    const range = `${MIN_MONTH_DAYS * Math.abs(monthCount)} to ${MAX_MONTH_DAYS * Math.abs(monthCount)}`;
    const direction = monthCount > 0 ? 'after' : 'before';
    return {
      rowNumber,
      field: 'gregorianStart',
      message: `must be ${range} days ${direction} ${other.value.gregorianStart}, the start of ${formatMonth(other.value)} in ${formatSource(other)}, received "${value.gregorianStart}"`,
    };
  });
}

/** Checks the calendar that results when `rows` replace the stored declarations of the same id. */
export function findDeclarationIssues(
  rows: FileRow<DeclarationInput>[],
  storedDeclarations: DeclarationInput[],
): RowIssue[] {
  const importedIds = new Set(rows.map(({ value }) => value.id));
  const entries: Entry[] = [
    ...storedDeclarations
      .filter(({ id }) => !importedIds.has(id))
      .map((value) => ({ rowNumber: null, value })),
    ...rows,
  ];
  const issues = [...findDeviationIssues(rows), ...findDuplicateMonthIssues(entries)];
  // A row with one of these issues would also fail the month lengths of valid rows next to it.
  return issues.length > 0 ? issues : findMonthLengthIssues(entries);
}
