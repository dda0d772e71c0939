import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { MAX_DIAGNOSTIC_BYTES } from './api/schemas.js';
import { createCitiesHandler } from './cities/cities-handler.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import { createDiagnosticsHandler } from './diagnostics/diagnostics-handler.js';
import { createFeedHandler } from './feed/feed-handler.js';
import { createErrorHandler } from './http/error-handler.js';
import { createHealthHandler } from './http/health-handler.js';
import { HttpError } from './http/http-error.js';
import { createJsonBodyParser } from './http/json-body.js';
import { createRateLimiter } from './http/rate-limiter.js';
import { createRequestLogger } from './http/request-logger.js';

export function createApp(config: Config, database: Database, logger: Logger): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.CORS_ORIGINS, methods: ['GET', 'POST'] }));
  app.use(compression());

  app.get('/health', createHealthHandler(database));
  app.get('/feed', createRateLimiter(config.FEED_RATE_LIMIT), createFeedHandler(database));
  app.get('/cities', createRateLimiter(config.CITIES_RATE_LIMIT), createCitiesHandler(database));
  app.post(
    '/diagnostics',
    createRateLimiter(config.DIAGNOSTICS_RATE_LIMIT),
    createJsonBodyParser(MAX_DIAGNOSTIC_BYTES),
    createDiagnosticsHandler(database),
  );

  app.use(() => {
    throw new HttpError(404, 'No endpoint matches this method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
