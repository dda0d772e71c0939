import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { startDatabaseProxy } from '../../tests/database-proxy.js';
import { useTestDatabase } from '../../tests/test-database.js';
import { openDatabase, runTransaction } from './database.js';

const { databaseUrl } = useTestDatabase();

it('discards the connection of a transaction whose BEGIN fails', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = openDatabase(proxy.databaseUrl, { query_timeout: 100 });
  (await database.$client.connect()).release();
  proxy.setDroppingData(true);

  await expect(
    runTransaction(database, (transaction) => transaction.execute(sql`select 1`)),
  ).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
