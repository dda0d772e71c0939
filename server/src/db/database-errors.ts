import { listCauses } from '../errors.js';

/** https://www.postgresql.org/docs/current/errcodes-appendix.html */
export const SQL_STATE = {
  uniqueViolation: '23505',
  invalidCatalogName: '3D000',
  insufficientPrivilege: '42501',
  undefinedTable: '42P01',
  duplicateDatabase: '42P04',
} as const;

/** The classes for connection, authorization, missing database, resources and shutdown. */
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|57)\w{3}$/;

const SOCKET_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|EADDRNOTAVAIL|ENOTFOUND|EAI_AGAIN)$/;

/** pg gives these errors no code. */
const DRIVER_ERROR_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'SASL:',
  'The server does not support SSL',
  'timeout exceeded when trying to connect',
];

export function hasSqlState(error: unknown, ...sqlStates: string[]): boolean {
  return listCauses(error).some(({ code = '' }) => sqlStates.includes(code));
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return listCauses(error).some(
    ({ code = '', message, syscall }) =>
      syscall === 'connect' ||
      SOCKET_ERROR_CODE.test(code) ||
      UNAVAILABLE_SQL_STATE.test(code) ||
      DRIVER_ERROR_PREFIXES.some((prefix) => message.startsWith(prefix)),
  );
}
