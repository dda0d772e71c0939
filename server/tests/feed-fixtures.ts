import type { Database } from '../src/db/database.js';
import { importFeedFile } from '../src/feed/import/import-feed-file.js';
import { parseFeedFile } from '../src/feed/import/parse-feed-file.js';

export const DECLARATION_HEADER = 'id,region,hijriMonth,hijriYear,gregorianStart,status';
export const DECLARATION_LINE = 'sa-1447-09,SA,9,1447,2026-02-18,declared';
export const DECLARATION = {
  id: 'sa-1447-09',
  region: 'SA',
  hijriMonth: 9,
  hijriYear: 1447,
  gregorianStart: '2026-02-18',
  status: 'declared',
} as const;

export const REPORT_HEADER = 'id,region,date,result,note_en,note_ar';
export const REPORT_LINE = 'sa-report,SA,2026-02-17,seen_naked,"Seen, briefly",شوهد الهلال';
export const REPORT = {
  id: 'sa-report',
  region: 'SA',
  date: '2026-02-17',
  result: 'seen_naked',
  note: { en: 'Seen, briefly', ar: 'شوهد الهلال' },
} as const;

export function parseLines(...lines: string[]) {
  return parseFeedFile(Buffer.from(lines.join('\n')));
}

export async function importDeclarations(database: Database, ...lines: string[]) {
  return importFeedFile(database, parseLines(DECLARATION_HEADER, ...lines));
}

export async function importReports(database: Database, ...lines: string[]) {
  return importFeedFile(database, parseLines(REPORT_HEADER, ...lines));
}
