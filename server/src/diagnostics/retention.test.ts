import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, it, onTestFinished, vi } from 'vitest';

import { ERROR_DIAGNOSTIC } from '../../tests/diagnostic-fixtures.js';
import { useTestDatabase } from '../../tests/test-database.js';
import { startTestServer } from '../../tests/test-server.js';
import { diagnostics } from '../db/schema.js';
import { startRetentionJob } from './retention.js';

const { database, databaseUrl } = useTestDatabase();

async function insertDiagnostic(ageDays: number) {
  await database.insert(diagnostics).values({
    ...ERROR_DIAGNOSTIC,
    errorType: `Age${ageDays}`,
    receivedAt: sql`now() - make_interval(days => ${ageDays})`,
  });
}

it('deletes diagnostics older than 90 days when the server starts', async () => {
  await insertDiagnostic(89);
  await insertDiagnostic(91);

  await startTestServer(databaseUrl);

  await expect
    .poll(() => database.select().from(diagnostics))
    .toMatchObject([{ errorType: 'Age89' }]);
});

it('repeats the deletion every hour', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  await insertDiagnostic(91);
  onTestFinished(startRetentionJob(database, pino({ level: 'silent' })));
  await expect.poll(() => database.$count(diagnostics)).toBe(0);
  await insertDiagnostic(91);

  vi.advanceTimersByTime(3_600_000);

  await expect.poll(() => database.$count(diagnostics)).toBe(0);
});
