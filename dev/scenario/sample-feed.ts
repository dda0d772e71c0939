import type { FeedUpdate } from '@/domain/feed/feed-merge';
import type { Declaration, SightingReport } from '@/domain/feed/feed-rows';
import { MS_PER_DAY } from '@/domain/time/units';
import { useFeedStore } from '@/stores/feed.store';
import { useFeedRefreshStore } from '@/stores/feed-refresh.store';

import type { Scenario } from './scenario';
import { getStartMs } from './scenario';

const RAMADAN_1448 = {
  hijriYear: 1448,
  hijriMonth: 9,
  status: 'declared',
  updatedAt: new Date('2027-02-06T16:05Z'),
} as const;

/** Invented rows. The Umm al-Qura table starts Ramadan 1448 on 2027-02-08. */
const SAMPLE_DECLARATIONS: Declaration[] = [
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

const SAMPLE_REPORTS: SightingReport[] = [
  {
    id: 'om-2027-02-07',
    region: 'OM',
    date: '2027-02-07',
    result: 'seen_naked',
    note: {
      en: 'From high ground, clear air',
      ar: 'من مكان مرتفع والجو صافٍ',
      fr: 'Depuis une hauteur, air limpide',
      he: 'ממקום גבוה, אוויר צלול',
      tr: 'Yüksek bir yerden, hava berrak',
      fa: 'از بلندی، در هوای صاف',
    },
    updatedAt: new Date('2027-02-07T14:34Z'),
  },
  {
    id: 'pk-2027-02-07',
    region: 'PK',
    date: '2027-02-07',
    result: 'seen_optical',
    note: {
      en: 'Light haze on the coast',
      ar: 'ضباب خفيف على الساحل',
      fr: 'Légère brume sur la côte',
      he: 'אובך קל בחוף',
      tr: 'Kıyıda hafif pus',
      fa: 'غبار رقیق در ساحل',
    },
    updatedAt: new Date('2027-02-07T14:02Z'),
  },
  {
    id: 'my-2027-02-07',
    region: 'MY',
    date: '2027-02-07',
    result: 'not_seen',
    note: {},
    updatedAt: new Date('2027-02-07T12:20Z'),
  },
  {
    id: 'ma-2027-01-09',
    region: 'MA',
    date: '2027-01-09',
    result: 'seen_naked',
    note: {},
    updatedAt: new Date('2027-01-09T18:40Z'),
  },
];

export const SAMPLE_FEED: FeedUpdate = {
  declarations: SAMPLE_DECLARATIONS,
  reports: SAMPLE_REPORTS,
  deletedIds: [],
  generatedAt: '2027-02-07T14:34:00.000Z',
};

export function seedFeedCache(scenario: Scenario): void {
  useFeedRefreshStore.getState().setRefreshStatus('idle');
  if (scenario.feedAgeDays === undefined) return;

  const { declarations, reports } = SAMPLE_FEED;
  const lastFeedFetch = new Date(getStartMs(scenario) - scenario.feedAgeDays * MS_PER_DAY);
  useFeedStore.getState().replaceCache({ declarations, reports, cursor: null, lastFeedFetch });
}
