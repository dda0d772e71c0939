import { z } from 'zod';

import type { FeedRows } from '@/domain/feed/feed-merge';
import { NO_FEED_ROWS } from '@/domain/feed/feed-merge';
import { declarationSchema, sightingReportSchema, timestampSchema } from '@/domain/feed/feed-rows';

import { createPersistedStore } from './persistence/create-persisted-store';
import { createRowsSchema } from './persistence/rows-schema';

export interface FeedCache extends FeedRows {
  /** The server's `generatedAt`, sent back as `since`. Null requests the whole feed. */
  cursor: string | null;
  lastFeedFetch: Date | null;
}

interface FeedMutators {
  replaceCache: (cache: FeedCache) => void;
}

const lastFeedFetchSchema = timestampSchema.nullable().catch(null);

const intactCacheSchema = z.object({
  declarations: z.array(declarationSchema),
  reports: z.array(sightingReportSchema),
  cursor: z.iso.datetime().nullable(),
  lastFeedFetch: lastFeedFetchSchema,
});

/** Keeps the valid rows and drops the cursor, so that the server sends the others again. */
const damagedCacheSchema = z
  .object({
    declarations: createRowsSchema(declarationSchema).catch([]),
    reports: createRowsSchema(sightingReportSchema).catch([]),
    lastFeedFetch: lastFeedFetchSchema,
  })
  .transform((cache) => ({ ...cache, cursor: null }));

export const useFeedStore = createPersistedStore<FeedCache, FeedMutators>({
  storageKey: 'samt.feed',
  schema: z.union([intactCacheSchema, damagedCacheSchema]),
  initialState: { ...NO_FEED_ROWS, cursor: null, lastFeedFetch: null },
  createMutators: (set) => ({ replaceCache: (cache) => set(cache) }),
});
