import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { feedSchema } from '../src/api/schemas.js';
import { parseConfig } from '../src/config.js';
import { startServer } from '../src/server.js';

/** Starts the server on a free loopback port for the duration of the current test. */
export async function startTestServer(databaseUrl: string, environment: NodeJS.ProcessEnv = {}) {
  const logLines: string[] = [];
  const server = await startServer(
    parseConfig({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...environment }),
    pino({}, { write: (line) => logLines.push(line) }),
  );
  onTestFinished(server.stop);

  const client = supertest(`http://127.0.0.1:${server.port}`);
  async function fetchFeed(since?: string) {
    const response = await client.get('/feed').query({ since }).expect(200);
    return feedSchema.parse(response.body);
  }
  return { client, fetchFeed, logLines, port: server.port };
}
