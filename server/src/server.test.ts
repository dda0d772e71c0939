import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { startDatabaseProxy } from '../tests/database-proxy.js';
import { ERROR_DIAGNOSTIC } from '../tests/diagnostic-fixtures.js';
import { lockTable, useTestDatabase, waitForBlockedQuery } from '../tests/test-database.js';
import { startTestServer } from '../tests/test-server.js';
import { declarations } from './db/schema.js';

const { database, databaseUrl } = useTestDatabase();

it('answers 503 on every endpoint while PostgreSQL is down, then recovers', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { client, logLines } = await startTestServer(proxy.databaseUrl);
  const requestEveryEndpoint = () =>
    Promise.all([
      client.get('/health'),
      client.get('/feed'),
      client.get('/cities?q=Tanta'),
      client.post('/diagnostics').send(ERROR_DIAGNOSTIC),
    ]);
  await requestEveryEndpoint();

  await proxy.stopListening();
  for (const response of await requestEveryEndpoint()) {
    expect(response.status).toBe(503);
    expect(response.body).toEqual({ error: { message: 'The database is unavailable' } });
    expect(response.headers).toMatchObject({ 'retry-after': '5', 'cache-control': 'no-store' });
  }
  expect(logLines.join()).not.toMatch(/tanta/i);

  await proxy.resumeListening();
  const responses = await requestEveryEndpoint();
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 204]);
});

it('starts while PostgreSQL is down', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  await proxy.stopListening();
  const { client } = await startTestServer(proxy.databaseUrl);

  await client.get('/health').expect(503);
  await proxy.resumeListening();
  await client.get('/health').expect(200);
});

it('answers 503 when open and new connections get no reply, then recovers', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { client } = await startTestServer(proxy.databaseUrl);
  await client.get('/health').expect(200);

  proxy.setDroppingData(true);
  // More requests than the pool has connections, so that some time out in its queue.
  await Promise.all(Array.from({ length: 12 }, () => client.get('/health').expect(503)));

  proxy.setDroppingData(false);
  await expect.poll(async () => (await client.get('/feed')).status).toBe(200);
});

it('answers 503 when PostgreSQL terminates a transaction in progress', async () => {
  const { client } = await startTestServer(databaseUrl);
  const lock = await lockTable(databaseUrl, declarations);
  const pendingStatus = client.get('/feed').then(({ status }) => status);
  await waitForBlockedQuery(database);

  await database.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );

  expect(await pendingStatus).toBe(503);
  await lock.commit();
  await client.get('/feed').expect(200);
});

it('names PORT when the port is in use', async () => {
  const { port } = await startTestServer(databaseUrl);

  await expect(startTestServer(databaseUrl, { PORT: String(port) })).rejects.toThrow(
    /PORT.*EADDRINUSE/,
  );
});
