import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database.js';
import { diagnostics } from '../db/schema.js';
import { isReceivedWithin } from './retention.js';

const MAX_ERROR_GROUPS = 50;

const { kind, appVersion, platform, osVersion, errorType, stackFrames, name, durationMs } =
  diagnostics;

async function listErrorLines(database: Database, dayCount: number): Promise<string[]> {
  const groups = await database
    .select({
      errorType,
      appVersion,
      platform,
      stackFrames,
      osVersions: sql<string>`string_agg(distinct ${osVersion}, ', ' order by ${osVersion})`,
      reportCount: count(),
    })
    .from(diagnostics)
    .where(and(eq(kind, 'error'), isReceivedWithin(dayCount)))
    .groupBy(errorType, appVersion, platform, stackFrames)
    .orderBy(desc(count()), errorType, appVersion, platform)
    .limit(MAX_ERROR_GROUPS);

  return groups.flatMap((group) => [
    `${group.reportCount} x ${group.errorType}, app ${group.appVersion}, ${group.platform} ${group.osVersions}`,
    ...(group.stackFrames ?? []).map((frame) => `  ${frame}`),
  ]);
}

function selectPercentileMs(fraction: number) {
  return sql<number>`round(percentile_cont(${fraction}::float8) within group (order by ${durationMs}))`;
}

async function listDurationLines(database: Database, dayCount: number): Promise<string[]> {
  const groups = await database
    .select({
      name,
      appVersion,
      platform,
      medianMs: selectPercentileMs(0.5),
      p95Ms: selectPercentileMs(0.95),
      reportCount: count(),
    })
    .from(diagnostics)
    .where(and(eq(kind, 'duration'), isReceivedWithin(dayCount)))
    .groupBy(name, appVersion, platform)
    .orderBy(name, appVersion, platform);

  return groups.map(
    (group) =>
      `${group.reportCount} x ${group.name}, app ${group.appVersion}, ${group.platform}: median ${group.medianMs} ms, p95 ${group.p95Ms} ms`,
  );
}

function formatSection(title: string, lines: string[]): string {
  return [title, ...(lines.length > 0 ? lines : ['None'])].join('\n  ');
}

export async function createDiagnosticsReport(
  database: Database,
  dayCount: number,
): Promise<string> {
  return [
    `Period: ${dayCount} d`,
    formatSection('Most frequent errors', await listErrorLines(database, dayCount)),
    formatSection('Durations', await listDurationLines(database, dayCount)),
  ].join('\n\n');
}
