import { InputError } from '../../errors.js';

const MAX_LISTED_ISSUES = 50;

export interface RowIssue {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  field: string;
  message: string;
}

export function assertNoIssues(issues: RowIssue[]): void {
  if (issues.length === 0) return;

  const lines = issues
    .toSorted((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_LISTED_ISSUES)
    .map(({ rowNumber, field, message }) => `Row ${rowNumber}, ${field}: ${message}.`);
  throw new InputError([...lines, `Errors: ${issues.length}. Nothing was imported.`].join('\n'));
}
