import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core';

import {
  DECLARATION_STATUSES,
  PLATFORMS,
  SIGHTING_RESULTS,
  type SightingReport,
} from '../api/schemas.js';

/** Millisecond precision, so that a value survives a round trip through `Date` and JSON. */
function defineInstant(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3 }).notNull();
}

/** Sorts by code point, so that a prefix is one index range whatever the database's locale. */
const binaryText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const declarationStatus = pgEnum('declaration_status', DECLARATION_STATUSES);
export const sightingResult = pgEnum('sighting_result', SIGHTING_RESULTS);
export const platform = pgEnum('platform', PLATFORMS);
export const diagnosticKind = pgEnum('diagnostic_kind', ['error', 'duration']);

/** At most one row, which holds the time of the latest published change. */
export const feedState = pgTable(
  'feed_state',
  { id: boolean('id').primaryKey().default(true), generatedAt: defineInstant('generated_at') },
  (table) => [check('feed_state_single_row', sql`${table.id}`)],
);

export const declarations = pgTable(
  'declarations',
  {
    id: text('id').primaryKey(),
    region: text('region').notNull(),
    hijriMonth: smallint('hijri_month').notNull(),
    hijriYear: smallint('hijri_year').notNull(),
    gregorianStart: date('gregorian_start').notNull(),
    status: declarationStatus('status').notNull(),
    updatedAt: defineInstant('updated_at'),
  },
  (table) => [
    unique().on(table.region, table.hijriYear, table.hijriMonth),
    index().on(table.updatedAt),
  ],
);

export const sightingReports = pgTable(
  'sighting_reports',
  {
    id: text('id').primaryKey(),
    region: text('region').notNull(),
    date: date('date').notNull(),
    result: sightingResult('result').notNull(),
    note: jsonb('note').$type<SightingReport['note']>().notNull(),
    updatedAt: defineInstant('updated_at'),
  },
  (table) => [index().on(table.updatedAt)],
);

export const feedDeletions = pgTable('feed_deletions', {
  id: text('id').primaryKey(),
  deletedAt: defineInstant('deleted_at'),
});

export const cities = pgTable('cities', {
  /** GeoNames id. */
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
  country: text('country').notNull(),
  lat: doublePrecision('lat').notNull(),
  lon: doublePrecision('lon').notNull(),
  timeZone: text('time_zone').notNull(),
  elevationM: smallint('elevation_m').notNull(),
});

/**
 * The search index, which is rebuilt together with `cities`. The primary key includes
 * `population`, so that an index-only scan ranks the matches.
 */
export const cityNames = pgTable(
  'city_names',
  {
    searchKey: binaryText('search_key').notNull(),
    cityId: integer('city_id').notNull(),
    population: integer('population').notNull(),
    /** The city's names in Arabic or Hebrew script that normalize to `searchKey`. */
    spellings: text('spellings').array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchKey, table.cityId, table.population] })],
);

export const diagnostics = pgTable(
  'diagnostics',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    receivedAt: defineInstant('received_at').defaultNow(),
    kind: diagnosticKind('kind').notNull(),
    appVersion: text('app_version').notNull(),
    platform: platform('platform').notNull(),
    osVersion: text('os_version').notNull(),
    errorType: text('error_type'),
    stackFrames: text('stack_frames').array(),
    name: text('name'),
    durationMs: doublePrecision('duration_ms'),
  },
  (table) => [index().on(table.receivedAt)],
);
