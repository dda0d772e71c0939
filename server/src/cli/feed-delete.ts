import { parseArgs } from 'node:util';

import { InputError } from '../errors.js';
import { deleteFeedRow } from '../feed/delete-feed-row.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new InputError('Usage: npm run feed:delete -- <id>');

  const id = positionals[0]!.toLowerCase();
  await deleteFeedRow(database, id);
  console.log(`Withdrew ${id}.`);
});
