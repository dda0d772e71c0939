import type { FeedUpdate } from '@/domain/feed/feed-merge';
import type { Declaration, SightingReport } from '@/domain/feed/feed-rows';

const UPDATED_AT = '2027-02-07T16:00:00.000Z';

export function createDeclaration(overrides: Partial<Declaration> = {}): Declaration {
  return {
    id: 'sa-1448-09',
    region: 'SA',
    hijriYear: 1448,
    hijriMonth: 9,
    gregorianStart: '2027-02-08',
    status: 'declared',
    updatedAt: new Date(UPDATED_AT),
    ...overrides,
  };
}

export function createReport(overrides: Partial<SightingReport> = {}): SightingReport {
  return {
    id: 'om-2027-02-07',
    region: 'OM',
    date: '2027-02-07',
    result: 'seen_naked',
    note: {},
    updatedAt: new Date(UPDATED_AT),
    ...overrides,
  };
}

export function createFeedUpdate(overrides: Partial<FeedUpdate> = {}): FeedUpdate {
  return { declarations: [], reports: [], deletedIds: [], generatedAt: UPDATED_AT, ...overrides };
}
