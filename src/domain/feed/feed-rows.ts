import { z } from 'zod';

import { LANGUAGES } from '../language';

const regionSchema = z.string().regex(/^[A-Z]{2}$/);

/** An authority's announcement of the day on which a Hijri month starts in its region. */
export const declarationSchema = z.object({
  id: z.string().min(1),
  region: regionSchema,
  hijriMonth: z.int().min(1).max(12),
  hijriYear: z.int().positive(),
  gregorianStart: z.iso.date(),
  status: z.enum(['declared', 'expected']),
  updatedAt: z.coerce.date(),
});

export const sightingReportSchema = z.object({
  id: z.string().min(1),
  region: regionSchema,
  date: z.iso.date(),
  result: z.enum(['seen_naked', 'seen_optical', 'not_seen']),
  note: z.partialRecord(z.enum(LANGUAGES), z.string()),
  updatedAt: z.coerce.date(),
});

export type Declaration = z.infer<typeof declarationSchema>;
export type SightingReport = z.infer<typeof sightingReportSchema>;
