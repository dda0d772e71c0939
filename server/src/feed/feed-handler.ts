import type { RequestHandler } from 'express';

import { feedQuerySchema } from '../api/schemas.js';
import type { Database } from '../db/database.js';
import { parseRequest } from '../http/parse-request.js';
import { createCachedFeedReader } from './feed-cache.js';

/** Phones always revalidate, so that a refresh is current. A CDN may reuse a response for 60 s. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=60';

export function createFeedHandler(database: Database): RequestHandler {
  const readEncodedFeed = createCachedFeedReader(database);

  return async (request, response) => {
    const { since } = parseRequest(feedQuerySchema, request.query);
    const { json, gzippedJson, etag } = await readEncodedFeed(since ? new Date(since) : null);

    response
      .type('json')
      .vary('Accept-Encoding')
      .set({ 'Cache-Control': CACHE_CONTROL, ETag: etag });
    if (request.acceptsEncodings('gzip'))
      response.set('Content-Encoding', 'gzip').send(gzippedJson);
    else response.send(json);
  };
}
