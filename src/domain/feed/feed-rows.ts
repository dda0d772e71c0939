import { z } from 'zod';

import type { Language } from '../language';
import type { CivilDate } from '../time/civil-date';
import { parseIsoDate } from '../time/civil-date';

const regionSchema = z.string().regex(/^[A-Z]{2}$/);

export const timestampSchema = z.iso.datetime().transform((text) => new Date(text));

/** An authority's announcement of the day on which a Hijri month starts in its region. */
export const declarationSchema = z.object({
  id: z.string().min(1),
  region: regionSchema,
  hijriMonth: z.int().min(1).max(12),
  hijriYear: z.int().positive(),
  gregorianStart: z.iso.date(),
  status: z.enum(['declared', 'expected']),
  updatedAt: timestampSchema,
});

export const sightingReportSchema = z.object({
  id: z.string().min(1),
  region: regionSchema,
  date: z.iso.date(),
  result: z.enum(['seen_naked', 'seen_optical', 'not_seen']),
  /** By language code. A language that this version lacks does not invalidate the row. */
  note: z.record(z.string(), z.string()),
  updatedAt: timestampSchema,
});

export type Declaration = z.infer<typeof declarationSchema>;
export type SightingReport = z.infer<typeof sightingReportSchema>;
export type FeedRow = Declaration | SightingReport;

export function isDeclaration(row: FeedRow): row is Declaration {
  return 'gregorianStart' in row;
}

/** Returns the first day of a declared month, or the evening of a report. */
export function getRowDate(row: FeedRow): CivilDate {
  // The row's schema has validated the date.
  return parseIsoDate(isDeclaration(row) ? row.gregorianStart : row.date)!;
}

/** Returns the note in `language`, or else in English, or else in any language that has one. */
export function selectNote({ note }: SightingReport, language: Language): string | null {
  return [note[language], note.en, ...Object.values(note)].find(Boolean) ?? null;
}
