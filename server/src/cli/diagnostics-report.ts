import { parseArgs } from 'node:util';

import { createDiagnosticsReport } from '../diagnostics/report.js';
import { RETENTION_DAYS } from '../diagnostics/retention.js';
import { InputError } from '../errors.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const { values } = parseArgs({ options: { days: { type: 'string' } } });
  const dayCount = Number(values.days ?? RETENTION_DAYS);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > RETENTION_DAYS) {
    throw new InputError(
      `--days must be an integer from 1 to ${RETENTION_DAYS}, received "${values.days}".`,
    );
  }
  console.log(await createDiagnosticsReport(database, dayCount));
});
