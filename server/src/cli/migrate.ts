import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './run-command.js';

await runCommand(async (config) => {
  await migrateDatabase(config.DATABASE_URL);
  console.log('The database is up to date.');
});
