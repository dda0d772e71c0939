import type { Declaration } from '@/domain/feed/feed-rows';
import { MS_PER_DAY } from '@/domain/time/units';
import { useFeedStore } from '@/stores/feed.store';

import type { Scenario } from './scenario';
import { getStartMs } from './scenario';

const RAMADAN_1448 = {
  hijriYear: 1448,
  hijriMonth: 9,
  status: 'declared',
  updatedAt: new Date('2027-02-06T16:05Z'),
} as const;

/** Invented rows. The Umm al-Qura table starts Ramadan 1448 on 2027-02-08. */
export const SAMPLE_DECLARATIONS: Declaration[] = [
  { ...RAMADAN_1448, id: 'sa-1448-09', region: 'SA', gregorianStart: '2027-02-08' },
  { ...RAMADAN_1448, id: 'eg-1448-09', region: 'EG', gregorianStart: '2027-02-09' },
  {
    ...RAMADAN_1448,
    id: 'ma-1448-09',
    region: 'MA',
    gregorianStart: '2027-02-08',
    status: 'expected',
  },
];

export function seedFeedCache(scenario: Scenario): void {
  if (scenario.feedAgeDays === undefined) return;
  const lastFeedFetch = new Date(getStartMs(scenario) - scenario.feedAgeDays * MS_PER_DAY);
  useFeedStore
    .getState()
    .replaceCache({ declarations: SAMPLE_DECLARATIONS, reports: [], cursor: null, lastFeedFetch });
}
