import { z } from 'zod';

import {
  type Declaration,
  declarationSchema,
  type SightingReport,
  sightingReportSchema,
} from '../../api/schemas.js';
import { listDateCandidates } from './parse-date.js';

export type DeclarationInput = Omit<Declaration, 'updatedAt'>;
export type SightingReportInput = Omit<SightingReport, 'updatedAt'>;

/** The Gregorian years of 1300 to 1600 AH. A date outside them is a typo or a Hijri date. */
const MIN_GREGORIAN_YEAR = 1882;
const MAX_GREGORIAN_YEAR = 2174;

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** Rejects unassigned codes, and aliases such as UK, which no phone would match. */
function isAssignedRegion(code: string): boolean {
  return regionNames.of(code) !== undefined && new Intl.Locale(`und-${code}`).region === code;
}

/** A cell other than a note: without direction marks, and with ASCII digits and hyphens. */
const plainCell = z.string().transform((text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Dash}/gu, '-')
    // Both ranges of digits start at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim(),
);

const idCell = plainCell.transform((text) => text.toLowerCase()).pipe(declarationSchema.shape.id);

const regionCell = plainCell
  .transform((text) => text.toUpperCase())
  .pipe(declarationSchema.shape.region)
  .pipe(z.string().refine(isAssignedRegion, 'must be an assigned ISO 3166-1 country code'));

/** A number format turns the year 1447 into 1,447 or 1.447, neither of which can be a fraction. */
const THOUSANDS_SEPARATOR = /(?<=^\d)[,. ٬](?=\d{3}\b)/;

const integerCell = plainCell.transform((text) =>
  Number(text.replace(THOUSANDS_SEPARATOR, '').replace(',', '.')),
);

const enumCell = plainCell.transform((text) => text.toLowerCase().replace(/[\s-]+/g, '_'));

const dateCell = plainCell
  .transform((text, context) => {
    const candidates = listDateCandidates(text);
    if (candidates.length === 1) return candidates[0]!;
    context.addIssue(
      candidates.length === 0
        ? 'must be a valid date in the form YYYY-MM-DD'
        : `is ambiguous and must be written as ${candidates.join(' or ')}`,
    );
    return z.NEVER;
  })
  .pipe(
    z
      .string()
      .refine(
        (date) => parseInt(date) >= MIN_GREGORIAN_YEAR && parseInt(date) <= MAX_GREGORIAN_YEAR,
        `must be a Gregorian date in the years ${MIN_GREGORIAN_YEAR} to ${MAX_GREGORIAN_YEAR}`,
      ),
  );

export const declarationRowSchema = z.object({
  id: idCell,
  region: regionCell,
  hijriMonth: integerCell.pipe(declarationSchema.shape.hijriMonth),
  hijriYear: integerCell.pipe(declarationSchema.shape.hijriYear),
  gregorianStart: dateCell,
  status: enumCell.pipe(declarationSchema.shape.status),
}) satisfies z.ZodType<DeclarationInput>;

export const reportRowSchema = z.object({
  id: idCell,
  region: regionCell,
  date: dateCell,
  result: enumCell.pipe(sightingReportSchema.shape.result),
  note: sightingReportSchema.shape.note,
}) satisfies z.ZodType<SightingReportInput>;
