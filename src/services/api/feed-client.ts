import { z } from 'zod';

import type { FeedUpdate } from '@/domain/feed/feed-merge';
import { declarationSchema, sightingReportSchema } from '@/domain/feed/feed-rows';

import type { HttpClient } from './http-client';
import type { components, operations } from './schema';

export interface FeedClient {
  /** Fetches the changes after the cursor `since`, or every row for null. Rejects on any failure. */
  fetchFeed: (since: string | null) => Promise<FeedUpdate>;
}

const feedSchema = z.object({
  declarations: z.array(declarationSchema),
  reports: z.array(sightingReportSchema),
  deletedIds: z.array(z.string()),
  generatedAt: z.iso.datetime(),
});

export function createFeedClient({ sendRequest }: HttpClient): FeedClient {
  return {
    fetchFeed: async (since) => {
      const params: operations['getFeed']['parameters']['query'] = { since: since ?? undefined };
      return feedSchema.decode(
        await sendRequest<components['schemas']['Feed']>({ url: '/feed', params }),
      );
    },
  };
}
