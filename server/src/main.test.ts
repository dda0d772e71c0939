import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, it, onTestFinished } from 'vitest';

import { lockTable, useTestDatabase, waitForBlockedQuery } from '../tests/test-database.js';
import { declarations } from './db/schema.js';

const { database, databaseUrl } = useTestDatabase();

it.each(['SIGTERM', 'SIGINT'] as const)(
  'completes the request in progress and exits with code 0 on %s',
  async (signal) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      env: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    });
    onTestFinished(() => void server.kill('SIGKILL'));
    const exit = once(server, 'close');
    let output = '';
    server.stdout.on('data', (chunk) => (output += chunk));
    await expect.poll(() => output).toContain('Server listening');
    const baseUrl = `http://127.0.0.1:${JSON.parse(output).port}`;
    const lock = await lockTable(databaseUrl, declarations);
    const pendingResponse = fetch(`${baseUrl}/feed`);
    await waitForBlockedQuery(database);

    server.kill(signal);
    await expect.poll(() => output).toContain('Server stopping');
    await expect(fetch(`${baseUrl}/health`)).rejects.toThrow('fetch failed');
    await lock.commit();

    expect((await pendingResponse).status).toBe(200);
    expect(await exit).toEqual([0, null]);
    expect(output).toContain('Server stopped');
  },
);
