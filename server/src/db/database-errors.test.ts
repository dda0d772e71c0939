import { expect, it } from 'vitest';

import { isDatabaseUnavailable } from './database-errors.js';

it.each([
  ['a wrong password', { code: '28P01' }, true],
  ['a missing password', { message: 'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password' }, true],
  ['a server that is starting up', { code: '57P03' }, true],
  ['too many connections', { code: '53300' }, true],
  ['a missing Unix socket', { code: 'ENOENT', syscall: 'connect' }, true],
  ['a missing file', { code: 'ENOENT', syscall: 'open' }, false],
  ['a syntax error', { code: '42601' }, false],
])('classifies %s', (_name, properties, expectedUnavailable) => {
  const cause = Object.assign(new Error(), properties);

  expect(isDatabaseUnavailable(new Error('Failed query', { cause }))).toBe(expectedUnavailable);
});
