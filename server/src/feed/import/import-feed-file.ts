import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';

import { bulkInsert, type Database, type Queryable } from '../../db/database.js';
import { declarations, feedDeletions, sightingReports } from '../../db/schema.js';
import { advanceGeneratedAt, runFeedTransaction } from '../feed-transaction.js';
import { findDeclarationIssues } from './declaration-rules.js';
import type { FeedFile } from './parse-feed-file.js';
import { assertNoIssues, type RowIssue } from './row-issues.js';
import type { DeclarationInput, SightingReportInput } from './row-schemas.js';

const TABLES = { declarations, reports: sightingReports };

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

/** Ids are unique across both kinds of row, because `deletedIds` does not name the kind. */
function findIdIssues(file: FeedFile, stored: Record<FeedFile['kind'], { id: string }[]>) {
  const otherKind = file.kind === 'declarations' ? 'reports' : 'declarations';
  const sourceById = new Map(stored[otherKind].map(({ id }) => [id, `the stored ${otherKind}`]));
  const issues: RowIssue[] = [];
  for (const { rowNumber, value } of file.rows) {
    const source = sourceById.get(value.id);
    if (source === undefined) {
      sourceById.set(value.id, `row ${rowNumber}`);
    } else {
      issues.push({ rowNumber, field: 'id', message: `"${value.id}" is already in ${source}` });
    }
  }
  return issues;
}

/** Deletes before it inserts, so that two declarations can exchange their months in one import. */
async function replaceRows(
  transaction: Queryable,
  kind: FeedFile['kind'],
  values: (DeclarationInput | SightingReportInput)[],
): Promise<void> {
  const ids = sql.param(values.map(({ id }) => id));
  for (const table of [TABLES[kind], feedDeletions]) {
    await transaction.delete(table).where(sql`${table.id} = any(${ids})`);
  }
  const updatedAt = await advanceGeneratedAt(transaction);
  const rows = values.map((value) => ({ ...value, updatedAt }));
  await bulkInsert(transaction, TABLES[kind], rows);
}

/** Publishes every row of `file`, or none. An unchanged row keeps its `updatedAt`. */
export function importFeedFile(database: Database, file: FeedFile): Promise<ImportSummary> {
  return runFeedTransaction(database, async (transaction) => {
    const stored = {
      declarations: await transaction.select().from(declarations),
      reports: await transaction.select().from(sightingReports),
    };
    assertNoIssues(findIdIssues(file, stored));
    if (file.kind === 'declarations') {
      assertNoIssues(findDeclarationIssues(file.rows, stored.declarations));
    }

    const storedById = new Map(stored[file.kind].map((row) => [row.id, row]));
    const changedValues = file.rows
      .map(({ value }) => value)
      .filter((value) => {
        const storedRow = storedById.get(value.id);
        return !isDeepStrictEqual({ ...value, updatedAt: storedRow?.updatedAt }, storedRow);
      });
    if (changedValues.length > 0) await replaceRows(transaction, file.kind, changedValues);

    const updatedCount = changedValues.filter(({ id }) => storedById.has(id)).length;
    return {
      addedCount: changedValues.length - updatedCount,
      updatedCount,
      unchangedCount: file.rows.length - changedValues.length,
    };
  });
}
