import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { loadConfig } from '../src/config.js';
import { openDatabase } from '../src/db/database.js';

/** Names a database, which does not exist yet, on the PostgreSQL server of DATABASE_URL. */
export function createTemporaryDatabaseUrl(): string {
  const url = new URL(loadConfig().DATABASE_URL);
  url.pathname = `/samt_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const maintenanceDatabase = openDatabase(databaseUrl.replace(databaseName, 'postgres'));
  await maintenanceDatabase.execute(
    sql`drop database if exists ${sql.identifier(databaseName)} with (force)`,
  );
  await maintenanceDatabase.$client.end();
}
