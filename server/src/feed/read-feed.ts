import { gt } from 'drizzle-orm';

import type { Feed } from '../api/schemas.js';
import { type Database, runTransaction } from '../db/database.js';
import { declarations, feedDeletions, feedState, sightingReports } from '../db/schema.js';

/** `generatedAt` before the first published change. */
export const INITIAL_GENERATED_AT = new Date(0);

function serializeRow<Row extends { updatedAt: Date }>(row: Row) {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

/**
 * Reads the changes after `since`, or every current row when it is `null`. The rows and
 * `generatedAt` come from one snapshot, so a concurrent change is in both or in neither.
 */
export function readFeed(database: Database, since: Date | null): Promise<Feed> {
  const lowerBound = since ?? INITIAL_GENERATED_AT;

  return runTransaction(
    database,
    async (transaction) => {
      const declarationRows = await transaction
        .select()
        .from(declarations)
        .where(gt(declarations.updatedAt, lowerBound))
        .orderBy(declarations.id);
      const reportRows = await transaction
        .select()
        .from(sightingReports)
        .where(gt(sightingReports.updatedAt, lowerBound))
        .orderBy(sightingReports.id);
      const deletionRows =
        since === null
          ? []
          : await transaction
              .select()
              .from(feedDeletions)
              .where(gt(feedDeletions.deletedAt, since))
              .orderBy(feedDeletions.id);
      const [state] = await transaction.select().from(feedState);

      return {
        declarations: declarationRows.map(serializeRow),
        reports: reportRows.map(serializeRow),
        deletedIds: deletionRows.map(({ id }) => id),
        generatedAt: (state?.generatedAt ?? INITIAL_GENERATED_AT).toISOString(),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
