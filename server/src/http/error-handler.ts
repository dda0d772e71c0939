import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import type { ErrorResponse } from '../api/schemas.js';
import { isDatabaseUnavailable } from '../db/database-errors.js';
import { describeErrorForLog } from '../errors.js';
import { HttpError } from './http-error.js';

const RETRY_AFTER_SECONDS = 5;

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) return new HttpError(503, 'The database is unavailable');
  return new HttpError(500, 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, message, parameter } = toHttpError(error);
    if (status >= 500) logger.error({ causes: describeErrorForLog(error) }, message);
    if (status === 503) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .json({ error: { message, parameter } } satisfies ErrorResponse);
  };
}
