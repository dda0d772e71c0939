import { sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';

import type { Health } from '../api/schemas.js';
import type { Database } from '../db/database.js';

export function createHealthHandler(database: Database): RequestHandler {
  return async (_request, response) => {
    await database.execute(sql`select 1`);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' } satisfies Health);
  };
}
