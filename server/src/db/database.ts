import { getTableColumns, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTable, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 4000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/**
 * pg emits `error` when a connection drops, which ends the process unless a listener exists. The
 * pool discards that connection, and a query that was using it rejects by itself.
 */
function ignoreConnectionError() {}

export function openDatabase(databaseUrl: string, poolConfig: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolConfig,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool);
}

/**
 * Replaces `database.transaction`, which leaks its connection when BEGIN fails and returns a
 * timed-out one to the pool, so that an outage would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(callback, config);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/**
 * Sends the rows as one JSON parameter. `insert().values()` is limited to 65,535 parameters and
 * takes several times as long for the gazetteer.
 */
export async function bulkInsert<Table extends PgTable>(
  queryable: Queryable,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(([key, { name }]) => [name, row[key]])),
  );
  await queryable.execute(
    sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`,
  );
}
