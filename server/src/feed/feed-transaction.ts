import { sql } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../db/database.js';
import { feedState } from '../db/schema.js';

/**
 * Runs `callback` in a transaction that excludes other writers of the feed, but not readers.
 * Writers therefore commit in the order of their timestamps, which the `since` cursor relies on.
 */
export function runFeedTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table ${feedState} in exclusive mode`);
    return callback(transaction);
  });
}

/**
 * Returns the timestamp for the rows that a feed transaction changes. It exceeds every earlier
 * one, even within the same millisecond or after the clock is set back.
 */
export async function advanceGeneratedAt(transaction: Queryable): Promise<Date> {
  const [state] = await transaction
    .insert(feedState)
    .values({ generatedAt: sql`clock_timestamp()` })
    .onConflictDoUpdate({
      target: feedState.id,
      set: {
        generatedAt: sql`greatest(clock_timestamp(), ${feedState.generatedAt} + interval '1 millisecond')`,
      },
    })
    .returning();
  return state!.generatedAt;
}
