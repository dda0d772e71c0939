import { z } from 'zod';

import type { Declaration, SightingReport } from '@/domain/feed/feed-rows';
import { declarationSchema, sightingReportSchema } from '@/domain/feed/feed-rows';

import { createPersistedStore } from './persistence/create-persisted-store';
import { createRowsSchema } from './persistence/rows-schema';

export interface FeedCache {
  declarations: Declaration[];
  reports: SightingReport[];
  /** The server's `generatedAt`, sent back as `since`. */
  cursor: string | null;
  lastFeedFetch: Date | null;
}

interface FeedMutators {
  replaceCache: (cache: FeedCache) => void;
}

export const useFeedStore = createPersistedStore<FeedCache, FeedMutators>({
  storageKey: 'samt.feed',
  schema: z.object({
    declarations: createRowsSchema(declarationSchema),
    reports: createRowsSchema(sightingReportSchema),
    cursor: z.iso.datetime().nullable().catch(null),
    lastFeedFetch: z.coerce.date().nullable().catch(null),
  }),
  initialState: { declarations: [], reports: [], cursor: null, lastFeedFetch: null },
  createMutators: (set) => ({ replaceCache: (cache) => set(cache) }),
});
