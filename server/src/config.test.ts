import { expect, it } from 'vitest';

import { parseConfig } from './config.js';

it('defaults to the local database, port 4000, no origin and no proxy', () => {
  expect(parseConfig({ PORT: '' })).toMatchObject({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/samt',
    PORT: 4000,
    CORS_ORIGINS: [],
    TRUST_PROXY_HOPS: 0,
  });
});

it('requires DATABASE_URL in production', () => {
  expect(() => parseConfig({ NODE_ENV: 'production' })).toThrow('DATABASE_URL: must be set');
});

it('reads CORS_ORIGINS with spaces and trailing slashes', () => {
  const config = parseConfig({ CORS_ORIGINS: 'http://localhost:8081/, https://app.example' });

  expect(config.CORS_ORIGINS).toEqual(['http://localhost:8081', 'https://app.example']);
});

it.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['DATABASE_URL', 'postgres://localhost'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'localhost:8081'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['FEED_RATE_LIMIT', '0'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(`${name}: must`);
});
