import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { openDatabase } from './database.js';
import { hasSqlState, SQL_STATE } from './database-errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const maintenanceDatabase = openDatabase(url.href);
  try {
    await maintenanceDatabase.execute(
      sql`create database ${sql.identifier(databaseName)} encoding 'UTF8' template template0`,
    );
  } catch (error) {
    // Either state means that a concurrent run created it.
    if (!hasSqlState(error, SQL_STATE.duplicateDatabase, SQL_STATE.uniqueViolation)) throw error;
  } finally {
    await maintenanceDatabase.$client.end();
  }
}

async function applyMigrations(databaseUrl: string): Promise<void> {
  // A single connection holds the advisory lock until it closes, so concurrent runs queue.
  const database = openDatabase(databaseUrl, { max: 1 });
  try {
    await database.execute(sql`select pg_advisory_lock(hashtext('samt migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
}

/** Applies pending migrations, and first creates the database if it is missing. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await applyMigrations(databaseUrl);
  } catch (error) {
    if (!hasSqlState(error, SQL_STATE.invalidCatalogName)) throw error;
    await createDatabase(databaseUrl);
    await applyMigrations(databaseUrl);
  }
}
