import type { RequestHandler } from 'express';

import { diagnosticSchema } from '../api/schemas.js';
import type { Database } from '../db/database.js';
import { diagnostics } from '../db/schema.js';
import { parseRequest } from '../http/parse-request.js';

export function createDiagnosticsHandler(database: Database): RequestHandler {
  return async (request, response) => {
    await database.insert(diagnostics).values(parseRequest(diagnosticSchema, request.body));
    response.status(204).end();
  };
}
