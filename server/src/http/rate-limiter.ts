import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { HttpError } from './http-error.js';

export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // This check would print a malformed client address to the console.
    validate: { ip: false },
    handler: (_request, _response, next) =>
      next(new HttpError(429, `Exceeded the limit of ${requestsPerMinute} requests per minute`)),
  });
}
