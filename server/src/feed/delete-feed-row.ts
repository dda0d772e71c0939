import { eq } from 'drizzle-orm';

import type { Database } from '../db/database.js';
import { declarations, feedDeletions, sightingReports } from '../db/schema.js';
import { InputError } from '../errors.js';
import { advanceGeneratedAt, runFeedTransaction } from './feed-transaction.js';

/** Deletes a declaration or a sighting report and records its id for `deletedIds`. */
export function deleteFeedRow(database: Database, id: string): Promise<void> {
  return runFeedTransaction(database, async (transaction) => {
    const results = [
      await transaction.delete(declarations).where(eq(declarations.id, id)),
      await transaction.delete(sightingReports).where(eq(sightingReports.id, id)),
    ];
    if (results.every(({ rowCount }) => rowCount === 0)) {
      throw new InputError(`No declaration or sighting report has the id "${id}".`);
    }
    const deletedAt = await advanceGeneratedAt(transaction);
    await transaction.insert(feedDeletions).values({ id, deletedAt });
  });
}
