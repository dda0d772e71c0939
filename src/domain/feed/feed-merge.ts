import { MS_PER_DAY } from '../time/units';
import type { Declaration, SightingReport } from './feed-rows';

export interface FeedRows {
  declarations: Declaration[];
  reports: SightingReport[];
}

/** The rows that the server has changed or withdrawn since a cursor. */
export interface FeedUpdate extends FeedRows {
  deletedIds: string[];
  /** The time of the server's latest change, and the next cursor. */
  generatedAt: string;
}

export const NO_FEED_ROWS: FeedRows = { declarations: [], reports: [] };

/** A start this old no longer constrains the current month. */
const DECLARATION_RETENTION_DAYS = 400;
const REPORT_RETENTION_DAYS = 100;

/** The notes of a report reach 12 kB, and Android cannot read a stored value above 2 MB. */
const MAX_REPORT_COUNT = 150;

/** Ages are measured on the server's clock, so that a wrong phone clock cannot empty the cache. */
function pruneFeedRows({ declarations, reports }: FeedRows, generatedAt: string): FeedRows {
  const getAgeDays = (isoDate: string) =>
    (Date.parse(generatedAt) - Date.parse(isoDate)) / MS_PER_DAY;

  return {
    declarations: declarations.filter(
      ({ gregorianStart }) => getAgeDays(gregorianStart) <= DECLARATION_RETENTION_DAYS,
    ),
    reports: reports
      .filter(({ date }) => getAgeDays(date) <= REPORT_RETENTION_DAYS)
      .sort((a, b) => Date.parse(b.date) - Date.parse(a.date))
      .slice(0, MAX_REPORT_COUNT),
  };
}

/** Replaces the changed rows, removes the withdrawn ones, and prunes the old ones. */
export function applyFeedUpdate(cachedRows: FeedRows, update: FeedUpdate): FeedRows {
  const changedIds = [...update.declarations, ...update.reports].map(({ id }) => id);
  const staleIds = new Set([...changedIds, ...update.deletedIds]);
  const isCurrent = ({ id }: { id: string }) => !staleIds.has(id);

  return pruneFeedRows(
    {
      declarations: [...cachedRows.declarations.filter(isCurrent), ...update.declarations],
      reports: [...cachedRows.reports.filter(isCurrent), ...update.reports],
    },
    update.generatedAt,
  );
}
