import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { startDatabaseProxy } from '../../tests/database-proxy.js';
import { ERROR_DIAGNOSTIC } from '../../tests/diagnostic-fixtures.js';
import {
  DECLARATION,
  DECLARATION_HEADER,
  DECLARATION_LINE,
  importDeclarations,
} from '../../tests/feed-fixtures.js';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../tests/temporary-database.js';
import { useTestDatabase } from '../../tests/test-database.js';
import { readGazetteer } from '../cities/gazetteer.js';
import { replaceCities } from '../cities/replace-cities.js';
import { cities, declarations, diagnostics } from '../db/schema.js';

const { database, databaseUrl } = useTestDatabase();

const workingDirectory = await mkdtemp(join(tmpdir(), 'samt-'));
afterAll(() => rm(workingDirectory, { recursive: true }));

/** Runs an npm script as an operator does, from a directory outside the package. */
function runScript(script: string, scriptArguments: string[] = [], url = databaseUrl) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      'npm',
      ['--prefix', process.cwd(), '--silent', 'run', script, '--', ...scriptArguments],
      { cwd: workingDirectory, env: { ...process.env, DATABASE_URL: url } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function matchFailure(stderrPattern: RegExp) {
  return { exitCode: 1, stdout: '', stderr: expect.stringMatching(stderrPattern) };
}

describe('feed:import', () => {
  it("resolves a relative path from the operator's directory", async () => {
    await writeFile(
      join(workingDirectory, 'month starts.csv'),
      `${DECLARATION_HEADER}\n${DECLARATION_LINE}`,
    );

    expect(await runScript('feed:import', ['month starts.csv'])).toEqual({
      exitCode: 0,
      stdout: 'Imported declarations: 1 added, 0 updated, 0 unchanged.\n',
      stderr: '',
    });
    expect(await database.select().from(declarations)).toMatchObject([DECLARATION]);
  });

  it('prints the row and field of an error without a stack trace', async () => {
    await writeFile(
      join(workingDirectory, 'invalid.csv'),
      `${DECLARATION_HEADER}\na,SA,13,1447,2026-02-18,declared`,
    );

    expect(await runScript('feed:import', ['invalid.csv'])).toEqual(
      matchFailure(/^Row 2, hijriMonth: .+\nErrors: 1\. Nothing was imported\.\n$/),
    );
  });

  it('names a file that it cannot read', async () => {
    expect(await runScript('feed:import', ['missing.csv'])).toEqual(
      matchFailure(/^Cannot read .+missing\.csv \(ENOENT\)\.\n$/),
    );
  });

  it('prints its usage without a file', async () => {
    expect(await runScript('feed:import')).toEqual(matchFailure(/^Usage: /));
  });
});

describe('feed:delete', () => {
  it('withdraws a row', async () => {
    await importDeclarations(database, DECLARATION_LINE);

    expect(await runScript('feed:delete', ['SA-1447-09'])).toMatchObject({ exitCode: 0 });
    expect(await database.$count(declarations)).toBe(0);
  });

  it('fails for an unknown id', async () => {
    expect(await runScript('feed:delete', ['unknown'])).toEqual(
      matchFailure(/^No .+ "unknown"\.\n$/),
    );
  });
});

describe('diagnostics:report', () => {
  it('prints stored diagnostics', async () => {
    await database.insert(diagnostics).values(ERROR_DIAGNOSTIC);

    expect((await runScript('diagnostics:report')).stdout).toContain('1 x TypeError');
  });

  it('rejects a period longer than the retention', async () => {
    expect(await runScript('diagnostics:report', ['--days', '91'])).toEqual(
      matchFailure(/^--days must be/),
    );
  });
});

it('db:seed replaces stored cities, unless --if-empty is given', async () => {
  await replaceCities(database, (await readGazetteer()).slice(0, 10));

  expect(await runScript('db:seed', ['--if-empty'])).toMatchObject({ exitCode: 0 });
  expect(await database.$count(cities)).toBe(10);

  expect(await runScript('db:seed')).toMatchObject({ exitCode: 0 });
  expect(await database.$count(cities)).toBe(30_585);
});

it('db:migrate creates the database for which other commands ask', async () => {
  const missingUrl = createTemporaryDatabaseUrl();
  onTestFinished(() => dropDatabase(missingUrl));

  expect(await runScript('diagnostics:report', [], missingUrl)).toEqual(matchFailure(/db:migrate/));
  expect(await runScript('db:migrate', [], missingUrl)).toMatchObject({ exitCode: 0 });
  expect(await runScript('diagnostics:report', [], missingUrl)).toMatchObject({ exitCode: 0 });
});

it('dev names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  await proxy.stopListening();

  expect(await runScript('dev', [], proxy.databaseUrl)).toEqual(
    matchFailure(/^Cannot connect to PostgreSQL .+ DATABASE_URL .+\n$/),
  );
});
