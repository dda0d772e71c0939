import { z } from 'zod';

export const LANGUAGES = ['en', 'ar', 'fr', 'he', 'tr', 'fa'] as const;
export const DECLARATION_STATUSES = ['declared', 'expected'] as const;
export const SIGHTING_RESULTS = ['seen_naked', 'seen_optical', 'not_seen'] as const;
export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_CITY_RESULTS = 20;
export const MAX_DIAGNOSTIC_BYTES = 8192;

const feedIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9._-]{0,63}$/, 'must be 1 to 64 letters, digits, ".", "_" or "-"')
  .meta({ description: 'Unique across declarations and reports.', example: 'sa-1447-09' });

const countryCodeSchema = z
  .string()
  .regex(/^[A-Z]{2}$/, 'must be a two-letter ISO 3166-1 country code, such as SA')
  .meta({ description: 'ISO 3166-1 alpha-2 country code.', example: 'SA' });

export const declarationSchema = z
  .object({
    id: feedIdSchema,
    region: countryCodeSchema,
    hijriMonth: z.int('must be an integer from 1 to 12').min(1).max(12),
    hijriYear: z.int('must be an integer from 1300 to 1600').min(1300).max(1600),
    gregorianStart: z.iso.date().meta({ description: 'Civil date of the daytime of day 1.' }),
    status: z.enum(DECLARATION_STATUSES, `must be one of ${DECLARATION_STATUSES.join(', ')}`),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Declaration' });

const noteTextSchema = z.string().max(1000, 'must be at most 1000 characters').optional();

export const sightingReportSchema = z
  .object({
    id: feedIdSchema,
    region: countryCodeSchema,
    date: z.iso.date().meta({ description: 'Civil date of the evening of the observation.' }),
    result: z.enum(SIGHTING_RESULTS, `must be one of ${SIGHTING_RESULTS.join(', ')}`),
    note: z.object({
      en: noteTextSchema,
      ar: noteTextSchema,
      fr: noteTextSchema,
      he: noteTextSchema,
      tr: noteTextSchema,
      fa: noteTextSchema,
    } satisfies Record<(typeof LANGUAGES)[number], unknown>),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'SightingReport' });

export const feedQuerySchema = z.object({
  since: z
    .union(
      [
        z.iso.datetime({ offset: true }),
        z.iso.date(),
        z.literal('').meta({ type: 'string', maxLength: 0 }),
      ],
      'must be an ISO 8601 date or date-time, such as 2026-02-16T18:00:00Z',
    )
    .optional()
    .meta({ description: 'The `generatedAt` of the previous response. Omit it to get every row.' }),
});

export const feedSchema = z
  .object({
    declarations: z.array(declarationSchema),
    reports: z.array(sightingReportSchema),
    deletedIds: z
      .array(feedIdSchema)
      .meta({ description: 'Rows withdrawn after `since`; empty without `since`.' }),
    generatedAt: z.iso.datetime().meta({
      description:
        'Time of the latest published change, the same for every client; the Unix epoch before the first.',
    }),
  })
  .meta({ id: 'Feed' });

export const cityQuerySchema = z.object({
  q: z
    .string('must be given once, with 1 to 100 characters')
    .trim()
    .min(1)
    .max(100)
    .meta({ description: 'A city name or its prefix, in any script.', example: 'Cairo' }),
});

export const citySchema = z
  .object({
    name: z.string().meta({
      description: 'The matched name for a query in Arabic or Hebrew script, else the main name.',
    }),
    country: countryCodeSchema,
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    timeZone: z.string().meta({ description: 'IANA time zone.', example: 'Africa/Cairo' }),
    elevationM: z.int(),
  })
  .meta({ id: 'City' });

const versionSchema = z
  .string()
  .regex(/^[\w.+-]{1,32}$/, 'must be 1 to 32 letters, digits, ".", "_", "+" or "-"');

const identifierSchema = z
  .string()
  .regex(/^[A-Za-z_$][\w$.-]{0,63}$/, 'must be an identifier of at most 64 characters');

const diagnosticContextShape = {
  appVersion: versionSchema,
  platform: z.enum(PLATFORMS),
  osVersion: versionSchema,
};

const errorDiagnosticSchema = z
  .strictObject({
    kind: z.literal('error'),
    ...diagnosticContextShape,
    errorType: identifierSchema.meta({ example: 'TypeError' }),
    stackFrames: z
      .array(z.string().regex(/^[ -~]{1,200}$/, 'must be 1 to 200 printable ASCII characters'))
      .max(30)
      .meta({ description: 'Innermost frame first, without the message of the error.' }),
  })
  .meta({ id: 'ErrorDiagnostic' });

const durationDiagnosticSchema = z
  .strictObject({
    kind: z.literal('duration'),
    ...diagnosticContextShape,
    name: identifierSchema.meta({ example: 'launch' }),
    durationMs: z.number().min(0).max(3_600_000),
  })
  .meta({ id: 'DurationDiagnostic' });

export const diagnosticSchema = z
  .discriminatedUnion('kind', [errorDiagnosticSchema, durationDiagnosticSchema])
  .meta({ id: 'Diagnostic' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      message: z.string(),
      parameter: z
        .string()
        .optional()
        .meta({ description: 'The query parameter, body field or header that was rejected.' }),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type Declaration = z.infer<typeof declarationSchema>;
export type SightingReport = z.infer<typeof sightingReportSchema>;
export type Feed = z.infer<typeof feedSchema>;
export type City = z.infer<typeof citySchema>;
export type Diagnostic = z.infer<typeof diagnosticSchema>;
export type Health = z.infer<typeof healthSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
