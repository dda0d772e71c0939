import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { test as appTest } from './app';

interface TestServer {
  /** The scenario parameters that connect the app to this server. */
  scenario: { server: 'real'; apiUrl: string };
  /** Runs one of the server's npm scripts on this server's database, and resolves to its output. */
  runScript: (name: string, ...scriptArguments: string[]) => Promise<string>;
}

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

async function runCommand(command: string, commandArguments: string[], env = process.env) {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env,
  });
  return stdout.trim();
}

/** Evaluates `expression` in the server's package, with its temporary-database module as `database`. */
function evaluateDatabaseExpression(expression: string, env = process.env) {
  const script = `import * as database from './tests/temporary-database.ts'; console.log(await ${expression});`;
  return runCommand(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script],
    env,
  );
}

async function readListeningPort(serverLog: Readable): Promise<number> {
  for await (const line of createInterface({ input: serverLog })) {
    const { port } = JSON.parse(line);
    if (port) return port;
  }
  throw new Error('The server exited before it logged its port');
}

/** Adds `server`: the real server on a free loopback port, with a database that the test owns. */
export const test = appTest.extend<{ server: TestServer }>({
  server: async ({ baseURL }, runTest) => {
    const env = {
      ...process.env,
      DATABASE_URL: await evaluateDatabaseExpression('database.createTemporaryDatabaseUrl()'),
      HOST: '127.0.0.1',
      PORT: '0',
      CORS_ORIGINS: baseURL,
      LOG_LEVEL: 'info',
    };
    const runScript: TestServer['runScript'] = (name, ...scriptArguments) =>
      runCommand('npm', ['run', '--silent', name, '--', ...scriptArguments], env);
    let stopServer: (() => Promise<unknown>) | undefined;

    try {
      await runScript('db:migrate');
      const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
        cwd: SERVER_DIRECTORY,
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exitPromise = once(serverProcess, 'exit');
      stopServer = () => {
        serverProcess.kill();
        return exitPromise;
      };
      const port = await readListeningPort(serverProcess.stdout);
      serverProcess.stdout.resume();
      await runTest({
        scenario: { server: 'real', apiUrl: `http://127.0.0.1:${port}` },
        runScript,
      });
    } finally {
      await stopServer?.();
      await evaluateDatabaseExpression('database.dropDatabase(process.env.DATABASE_URL)', env);
    }
  },
});
