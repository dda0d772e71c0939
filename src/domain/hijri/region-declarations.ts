import type { Declaration } from '../feed/feed-rows';
import { parseIsoDate, toEpochDay } from '../time/civil-date';
import { LONG_MONTH_DAYS, SHORT_MONTH_DAYS, toMonthIndex } from './month-index';

/** A declaration with its month and first day as numbers. */
export interface AnnouncedStart {
  monthIndex: number;
  epochDay: number;
  declaration: Declaration;
}

export interface RegionStarts {
  /** Mutually consistent starts with the status `declared`, latest first. */
  declaredStarts: AnnouncedStart[];
  /** Starts with the status `expected` for months that have no declared start, latest first. */
  expectedStarts: AnnouncedStart[];
}

/** Returns the region whose declarations apply: EH reads MA's when it has none of its own. */
export function resolveDeclarationRegion(
  declarations: readonly Declaration[],
  countryCode: string | null,
): string | null {
  if (countryCode !== 'EH') return countryCode;
  return declarations.some(({ region }) => region === 'EH') ? 'EH' : 'MA';
}

/**
 * Returns the day nearest to `epochDay` on which month `monthIndex` can start if every month
 * between it and `anchor` has 29 or 30 days.
 */
export function clampMonthStart(
  monthIndex: number,
  epochDay: number,
  anchor: AnnouncedStart,
): number {
  const monthCount = monthIndex - anchor.monthIndex;
  const shortBound = anchor.epochDay + SHORT_MONTH_DAYS * monthCount;
  const longBound = anchor.epochDay + LONG_MONTH_DAYS * monthCount;
  const earliestEpochDay = Math.min(shortBound, longBound);
  const latestEpochDay = Math.max(shortBound, longBound);
  return Math.min(Math.max(epochDay, earliestEpochDay), latestEpochDay);
}

function toAnnouncedStart(declaration: Declaration): AnnouncedStart {
  return {
    monthIndex: toMonthIndex(declaration.hijriYear, declaration.hijriMonth),
    // declarationSchema has validated the date.
    epochDay: toEpochDay(parseIsoDate(declaration.gregorianStart)!),
    declaration,
  };
}

function compareLatestFirst(a: AnnouncedStart, b: AnnouncedStart): number {
  return (
    b.monthIndex - a.monthIndex ||
    b.declaration.updatedAt.getTime() - a.declaration.updatedAt.getTime()
  );
}

/** Works back from the latest start and drops each one that conflicts with a later one. */
function removeInconsistentStarts(startsLatestFirst: AnnouncedStart[]): AnnouncedStart[] {
  const acceptedStarts: AnnouncedStart[] = [];
  for (const start of startsLatestFirst) {
    const isConsistent = acceptedStarts.every(
      (anchor) => clampMonthStart(start.monthIndex, start.epochDay, anchor) === start.epochDay,
    );
    if (isConsistent) acceptedStarts.push(start);
  }
  return acceptedStarts;
}

export function selectRegionStarts(
  declarations: readonly Declaration[],
  countryCode: string | null,
): RegionStarts {
  const region = resolveDeclarationRegion(declarations, countryCode);
  const starts = declarations
    .filter((declaration) => declaration.region === region)
    .map(toAnnouncedStart)
    .sort(compareLatestFirst);

  const declaredStarts = removeInconsistentStarts(
    starts.filter(({ declaration }) => declaration.status === 'declared'),
  );
  const declaredMonthIndexes = new Set(declaredStarts.map(({ monthIndex }) => monthIndex));
  const expectedStarts = starts.filter(
    ({ declaration, monthIndex }) =>
      declaration.status === 'expected' && !declaredMonthIndexes.has(monthIndex),
  );
  return { declaredStarts, expectedStarts };
}
