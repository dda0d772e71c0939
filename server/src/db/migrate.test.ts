import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabaseUrl, dropDatabase } from '../../tests/temporary-database.js';
import { openDatabase } from './database.js';
import { migrateDatabase } from './migrate.js';
import { declarations } from './schema.js';

it('creates a missing database when several instances migrate at once', async () => {
  const databaseUrl = createTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));

  await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(databaseUrl)));

  const database = openDatabase(databaseUrl);
  onTestFinished(() => database.$client.end());
  expect(await database.$count(declarations)).toBe(0);
});
