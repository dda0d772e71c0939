import { not, type SQL, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../db/database.js';
import { diagnostics } from '../db/schema.js';
import { describeErrorForLog } from '../errors.js';

export const RETENTION_DAYS = 90;
const JOB_INTERVAL_MS = 3_600_000;

export function isReceivedWithin(dayCount: number): SQL {
  return sql`(${diagnostics.receivedAt} > now() - make_interval(days => ${dayCount}))`;
}

/** Deletes expired diagnostics now and every hour. Returns the function that stops the job. */
export function startRetentionJob(database: Database, logger: Logger): () => void {
  function deleteExpiredDiagnostics() {
    database
      .delete(diagnostics)
      .where(not(isReceivedWithin(RETENTION_DAYS)))
      .catch((error: unknown) =>
        logger.warn({ causes: describeErrorForLog(error) }, 'Cannot delete expired diagnostics'),
      );
  }

  deleteExpiredDiagnostics();
  const interval = setInterval(deleteExpiredDiagnostics, JOB_INTERVAL_MS);
  return () => clearInterval(interval);
}
