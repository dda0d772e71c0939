import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { DURATION_DIAGNOSTIC, ERROR_DIAGNOSTIC } from '../../tests/diagnostic-fixtures.js';
import { useTestDatabase } from '../../tests/test-database.js';
import { diagnostics } from '../db/schema.js';
import { createDiagnosticsReport } from './report.js';

const { database } = useTestDatabase();

it('groups equal errors, the most frequent first', async () => {
  await database
    .insert(diagnostics)
    .values([
      { ...ERROR_DIAGNOSTIC, errorType: 'RangeError' },
      ERROR_DIAGNOSTIC,
      { ...ERROR_DIAGNOSTIC, osVersion: '17.0' },
    ]);

  expect(await createDiagnosticsReport(database, 90)).toContain(
    [
      '  2 x TypeError, app 1.0.0, ios 17.0, 18.2',
      '    drawStars@1:2048',
      '  1 x RangeError, app 1.0.0, ios 18.2',
    ].join('\n'),
  );
});

it('gives the median and 95th percentile of a duration', async () => {
  const rows = Array.from({ length: 101 }, (_, durationMs) => ({
    ...DURATION_DIAGNOSTIC,
    durationMs,
  }));
  await database.insert(diagnostics).values(rows);

  expect(await createDiagnosticsReport(database, 90)).toContain(
    '101 x launch, app 1.0.0, android: median 50 ms, p95 95 ms',
  );
});

it('omits diagnostics received before the period', async () => {
  const receivedAt = sql`now() - interval '8 days'`;
  await database.insert(diagnostics).values([
    { ...ERROR_DIAGNOSTIC, receivedAt },
    { ...DURATION_DIAGNOSTIC, receivedAt },
  ]);

  expect(await createDiagnosticsReport(database, 7)).toContain(
    'Most frequent errors\n  None\n\nDurations\n  None',
  );
});
