import { expect, it } from 'vitest';

import { DURATION_DIAGNOSTIC, ERROR_DIAGNOSTIC } from '../../tests/diagnostic-fixtures.js';
import { useTestDatabase } from '../../tests/test-database.js';
import { startTestServer } from '../../tests/test-server.js';
import { diagnostics } from '../db/schema.js';

const { database, databaseUrl } = useTestDatabase();

it.each([ERROR_DIAGNOSTIC, DURATION_DIAGNOSTIC])('stores the kind $kind', async (diagnostic) => {
  const { client } = await startTestServer(databaseUrl);

  await client.post('/diagnostics').send(diagnostic).expect(204);

  expect(await database.select().from(diagnostics)).toMatchObject([diagnostic]);
});

it.each([
  ['message', { ...ERROR_DIAGNOSTIC, message: 'No place named Home' }],
  ['lat', { ...DURATION_DIAGNOSTIC, lat: 24.7 }],
  ['durationMs', { ...ERROR_DIAGNOSTIC, durationMs: 1 }],
  ['durationMs', { ...DURATION_DIAGNOSTIC, durationMs: -1 }],
  ['errorType', { ...ERROR_DIAGNOSTIC, errorType: 'Error: no place named Home' }],
  ['stackFrames.0', { ...ERROR_DIAGNOSTIC, stackFrames: ['\u001b[2J'] }],
  ['stackFrames', { ...ERROR_DIAGNOSTIC, stackFrames: Array(31).fill('frame') }],
  ['name', { ...DURATION_DIAGNOSTIC, name: 'Asia/Riyadh' }],
  ['platform', { ...ERROR_DIAGNOSTIC, platform: 'symbian' }],
  ['appVersion', { ...ERROR_DIAGNOSTIC, appVersion: undefined }],
  ['kind', {}],
  ['body', []],
  ['body', null],
])('rejects an invalid %s and stores nothing (%#)', async (expectedParameter, body) => {
  const { client } = await startTestServer(databaseUrl);

  const response = await client
    .post('/diagnostics')
    .type('json')
    .send(JSON.stringify(body))
    .expect(400);

  expect(response.body.error.parameter).toBe(expectedParameter);
  expect(await database.$count(diagnostics)).toBe(0);
});

it.each([
  [400, 'json', '{"kind":', 'body: must be a JSON object in UTF-8'],
  [413, 'json', `["${'x'.repeat(8192)}"]`, 'body: exceeds 8192 bytes'],
  [415, 'form', 'kind=error', 'Content-Type: must be application/json'],
])('answers %i to an unreadable body', async (expectedStatus, type, body, expectedMessage) => {
  const { client } = await startTestServer(databaseUrl);

  const response = await client.post('/diagnostics').type(type).send(body).expect(expectedStatus);

  expect(response.body.error.message).toBe(expectedMessage);
});
