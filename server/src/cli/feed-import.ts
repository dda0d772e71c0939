import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { InputError } from '../errors.js';
import { importFeedFile } from '../feed/import/import-feed-file.js';
import { parseFeedFile } from '../feed/import/parse-feed-file.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new InputError('Usage: npm run feed:import -- <file>');

  // npm runs scripts in the package directory and keeps the operator's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', positionals[0]!);
  const content = await readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    throw new InputError(`Cannot read ${filePath} (${error.code}).`);
  });

  const file = parseFeedFile(content);
  const { addedCount, updatedCount, unchangedCount } = await importFeedFile(database, file);
  console.log(
    `Imported ${file.kind}: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged.`,
  );
  if (file.ignoredColumns.length > 0) {
    console.warn(`Ignored columns: ${file.ignoredColumns.join(', ')}.`);
  }
});
