import { type Config, loadConfig } from '../config.js';
import { type Database, openDatabase } from '../db/database.js';
import { hasSqlState, isDatabaseUnavailable, SQL_STATE } from '../db/database-errors.js';
import { InputError, listCauses } from '../errors.js';

/** Returns `null` for an error that the operator cannot fix. */
function describeOperatorError(error: unknown): string | null {
  const rootCause = listCauses(error).at(-1);
  if (rootCause === undefined) return null;

  if (rootCause instanceof InputError || rootCause.code?.startsWith('ERR_PARSE_ARGS')) {
    return rootCause.message;
  }
  const reason = rootCause.message || rootCause.code;
  if (hasSqlState(error, SQL_STATE.invalidCatalogName, SQL_STATE.undefinedTable)) {
    return `The database at DATABASE_URL is not migrated (${reason}). Run "npm run db:migrate".`;
  }
  if (hasSqlState(error, SQL_STATE.insufficientPrivilege)) {
    return `The role in DATABASE_URL lacks a privilege (${reason}).`;
  }
  if (isDatabaseUnavailable(error)) {
    return `Cannot connect to PostgreSQL (${reason}). Start it, or correct DATABASE_URL in the environment or server/.env.`;
  }
  return null;
}

/** Runs an entry point. An error that the operator can fix is printed without a stack trace. */
export async function runCommand(command: (config: Config) => Promise<void>): Promise<void> {
  try {
    await command(loadConfig());
  } catch (error) {
    console.error(describeOperatorError(error) ?? error);
    process.exitCode = 1;
  }
}

export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async (config) => {
    const database = openDatabase(config.DATABASE_URL);
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}
