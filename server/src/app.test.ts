import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ERROR_DIAGNOSTIC } from '../tests/diagnostic-fixtures.js';
import { useTestDatabase } from '../tests/test-database.js';
import { startTestServer } from '../tests/test-server.js';

const { database, databaseUrl } = useTestDatabase();

it('reports health, with security headers', async () => {
  const { client } = await startTestServer(databaseUrl);

  const response = await client.get('/health').expect(200, { status: 'ok' });

  expect(response.headers['x-content-type-options']).toBe('nosniff');
  expect(response.headers).not.toHaveProperty('x-powered-by');
});

it.each(['/unknown', '/%E0%A4%A', '/diagnostics'])(
  'answers GET %s with a JSON 404',
  async (path) => {
    const { client } = await startTestServer(databaseUrl);

    await client.get(path).expect(404).expect('Content-Type', /json/);
  },
);

describe('CORS', () => {
  const origin = 'http://localhost:8081';

  it.each([
    ['allows a listed origin', origin, origin],
    ['refuses an unlisted origin', 'https://app.example', undefined],
    ['allows no origin by default', '', undefined],
  ])('%s', async (_name, allowedOrigins, expectedHeader) => {
    const { client } = await startTestServer(databaseUrl, { CORS_ORIGINS: allowedOrigins });

    const response = await client.get('/feed').set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(expectedHeader);
  });

  it('answers the preflight of POST /diagnostics', async () => {
    const { client } = await startTestServer(databaseUrl, { CORS_ORIGINS: origin });

    await client
      .options('/diagnostics')
      .set({ Origin: origin, 'Access-Control-Request-Headers': 'content-type' })
      .expect(204)
      .expect('Access-Control-Allow-Origin', origin)
      .expect('Access-Control-Allow-Headers', 'content-type');
  });
});

describe('rate limits', () => {
  it.each([
    ['FEED_RATE_LIMIT', 'get', '/feed'],
    ['CITIES_RATE_LIMIT', 'get', '/cities?q=cairo'],
    ['DIAGNOSTICS_RATE_LIMIT', 'post', '/diagnostics'],
  ] as const)('answers 429 above %s', async (setting, method, path) => {
    const { client } = await startTestServer(databaseUrl, { [setting]: '1' });
    const body = method === 'post' ? ERROR_DIAGNOSTIC : undefined;

    expect((await client[method](path).send(body)).ok).toBe(true);
    await client[method](path)
      .send(body)
      .expect(429, { error: { message: 'Exceeded the limit of 1 requests per minute' } })
      .expect('Retry-After', /^\d+$/);
    await client.get('/health').expect(200);
  });

  it('serves 300 phones behind one address by default', async () => {
    const { client } = await startTestServer(databaseUrl);

    for (let phoneIndex = 0; phoneIndex < 300; phoneIndex++) await client.get('/feed').expect(200);
  });

  it('counts by the address that a trusted proxy appends', async () => {
    const { client } = await startTestServer(databaseUrl, {
      FEED_RATE_LIMIT: '1',
      TRUST_PROXY_HOPS: '1',
    });

    await client.get('/feed').set('X-Forwarded-For', '203.0.113.1').expect(200);
    await client.get('/feed').set('X-Forwarded-For', '203.0.113.2').expect(200);
    await client.get('/feed').set('X-Forwarded-For', '203.0.113.3, 203.0.113.1').expect(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const { client } = await startTestServer(databaseUrl, { FEED_RATE_LIMIT: '1' });

    await client.get('/feed').expect(200);
    await client.get('/feed').set('X-Forwarded-For', '203.0.113.2').expect(429);
  });
});

describe('logs', () => {
  it('hold the route and status, and no address, header or search text', async () => {
    const { client, logLines } = await startTestServer(databaseUrl, { TRUST_PROXY_HOPS: '1' });

    await client
      .get('/cities?q=Tanta')
      .set({ 'X-Forwarded-For': '203.0.113.1', 'User-Agent': 'Pixel' });
    await client.get('/cities/Tanta').expect(404);
    await client.post('/diagnostics').type('json').send('Tanta').expect(400);

    await expect.poll(() => logLines).toHaveLength(3);
    expect(JSON.parse(logLines[0]!)).toMatchObject({ route: '/cities', status: 200 });
    expect(logLines.join()).not.toMatch(/tanta|203\.0\.113|127\.0\.0\.1|pixel/i);
  });

  it('hold the code of a failed query, and not its parameters', async () => {
    const { client, logLines } = await startTestServer(databaseUrl);
    await database.execute(sql`alter table cities rename to renamed_cities`);
    onTestFinished(async () => {
      await database.execute(sql`alter table renamed_cities rename to cities`);
    });

    await client
      .get('/cities?q=Tanta')
      .expect(500, { error: { message: 'Internal server error' } });

    expect(logLines.join()).toContain('"code":"42P01"');
    expect(logLines.join()).not.toMatch(/tanta/i);
  });
});
