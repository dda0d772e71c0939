import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished } from 'vitest';

import { type Database, openDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createTemporaryDatabaseUrl, dropDatabase } from './temporary-database.js';

/** Gives the test file its own migrated database. Only the cities outlive a test. */
export function useTestDatabase() {
  const databaseUrl = createTemporaryDatabaseUrl();
  const database = openDatabase(databaseUrl);

  beforeAll(() => migrateDatabase(databaseUrl));
  beforeEach(async () => {
    await database.execute(
      sql`truncate feed_state, declarations, sighting_reports, feed_deletions, diagnostics`,
    );
  });
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl };
}

/** Opens a transaction that blocks every other query on `table` until `commit` is called. */
export async function lockTable(databaseUrl: string, table: PgTable) {
  const transaction = openDatabase(databaseUrl, { max: 1, idleTimeoutMillis: 0 });
  onTestFinished(() => transaction.$client.end());
  await transaction.execute(sql`begin`);
  await transaction.execute(sql`lock table ${table}`);
  return { transaction, commit: () => transaction.execute(sql`commit`) };
}

export async function waitForBlockedQuery(database: Database): Promise<void> {
  const query = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await database.execute(query)).rowCount).toBeGreaterThan(0);
}
