import { findMonthIndex, getComputedMonthStart } from '../hijri/computed-calendar';
import { toMonthIndex } from '../hijri/month-index';
import { resolveDeclarationRegion } from '../hijri/region-declarations';
import type { CivilDate } from '../time/civil-date';
import { toEpochDay } from '../time/civil-date';
import type { FeedRows } from './feed-merge';
import type { FeedRow } from './feed-rows';
import { getRowDate, isDeclaration } from './feed-rows';

/** The declarations and reports that concern the start of one Hijri month. */
export interface FeedMonth {
  monthIndex: number;
  rows: FeedRow[];
}

const HALF_MONTH_DAYS = 15;

/** A report belongs to the month whose start is nearest to its evening. */
function getRowMonthIndex(row: FeedRow): number {
  return isDeclaration(row)
    ? toMonthIndex(row.hijriYear, row.hijriMonth)
    : findMonthIndex(toEpochDay(getRowDate(row)) + HALF_MONTH_DAYS, getComputedMonthStart);
}

/**
 * Groups the rows by month, earliest first. Within a month the region of `countryCode` leads,
 * declarations precede reports, and the latest update comes first.
 */
export function groupFeedByMonth(
  { declarations, reports }: FeedRows,
  countryCode: string | null,
): FeedMonth[] {
  const ownRegions = [countryCode, resolveDeclarationRegion(declarations, countryCode)];
  const sortedRows = [...declarations, ...reports].sort(
    (a, b) =>
      Number(ownRegions.includes(b.region)) - Number(ownRegions.includes(a.region)) ||
      Number(isDeclaration(b)) - Number(isDeclaration(a)) ||
      b.updatedAt.getTime() - a.updatedAt.getTime(),
  );

  const monthsByIndex = new Map<number, FeedMonth>();
  for (const row of sortedRows) {
    const monthIndex = getRowMonthIndex(row);
    const month = monthsByIndex.get(monthIndex) ?? { monthIndex, rows: [] };
    month.rows.push(row);
    monthsByIndex.set(monthIndex, month);
  }
  return [...monthsByIndex.values()].sort((a, b) => a.monthIndex - b.monthIndex);
}

/** Returns the month whose start is nearest to `date`, or null when `months` is empty. */
export function findNearestFeedMonth(months: FeedMonth[], date: CivilDate): FeedMonth | null {
  const getDistanceDays = ({ monthIndex }: FeedMonth) =>
    Math.abs(getComputedMonthStart(monthIndex) - toEpochDay(date));
  return [...months].sort((a, b) => getDistanceDays(a) - getDistanceDays(b))[0] ?? null;
}
