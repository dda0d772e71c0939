import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { Feed } from '../api/schemas.js';
import type { Database } from '../db/database.js';
import { feedState } from '../db/schema.js';
import { INITIAL_GENERATED_AT, readFeed } from './read-feed.js';

const MAX_CACHE_ENTRIES = 500;
const MAX_CACHE_BYTES = 16 * 1024 * 1024;

interface EncodedFeed {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

async function encodeFeed(feed: Feed): Promise<EncodedFeed> {
  const json = Buffer.from(JSON.stringify(feed));
  return {
    json,
    gzippedJson: await promisify(gzip)(json),
    etag: `W/"${createHash('sha1').update(json).digest('base64url')}"`,
  };
}

/** Callers in one event loop iteration share one `load`, which starts after the last of them. */
function batchCalls<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let batch: Promise<Result> | null = null;
  async function runBatch() {
    await setImmediate();
    batch = null;
    return load();
  }
  return () => (batch ??= runBatch());
}

/**
 * Clients share a few cursors, so each response is built and compressed once. Every call reads
 * `generatedAt` from the database for its cache key, so no instance serves a stale response.
 */
export function createCachedFeedReader(database: Database) {
  const stateQuery = database.select().from(feedState).prepare('select_feed_state');
  const readState = batchCalls(() => stateQuery.execute());
  const cache = new LRUCache<string, EncodedFeed, { since: Date | null }>({
    max: MAX_CACHE_ENTRIES,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ json, gzippedJson }) => json.length + gzippedJson.length,
    fetchMethod: async (_key, _staleValue, { context }) =>
      encodeFeed(await readFeed(database, context.since)),
    // Evicting a pending entry must not fail the requests that await it.
    ignoreFetchAbort: true,
  });

  return async function readEncodedFeed(since: Date | null): Promise<EncodedFeed> {
    const [state] = await readState();
    const generatedAtMs = (state?.generatedAt ?? INITIAL_GENERATED_AT).getTime();
    // Clamping selects the same rows, and keeps the year within PostgreSQL's range.
    const clampedSince = since && new Date(Math.min(Math.max(since.getTime(), 0), generatedAtMs));
    return cache.forceFetch(`${generatedAtMs}:${clampedSince?.getTime() ?? 'all'}`, {
      context: { since: clampedSince },
    });
  };
}
