import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';
import { METHOD_IDS, PRAYER_NAMES } from '@/domain/prayer/prayer-settings';

import { SAMPLE_PLACE_IDS } from './sample-places';

/** A list, given as an array or as comma-separated text. */
function createListSchema<Item extends z.ZodType<string, string>>(itemSchema: Item) {
  const splitText = (value: string | z.input<Item>[]) =>
    typeof value === 'string' ? value.split(',').filter(Boolean) : value;
  return z.preprocess(splitText, z.array(itemSchema));
}

const flagSchema = z.union([z.boolean(), z.stringbool()]).default(false);

/** The state of the phone and the app at launch. In the preview, each field is a URL parameter. */
const scenarioSchema = z.object({
  // What the app has stored. Without `places` it is a new install; the first place is active.
  places: createListSchema(z.enum(SAMPLE_PLACE_IDS)).optional(),
  placeSource: z.enum(['gps', 'search', 'manual']).default('search'),
  method: z.enum(METHOD_IDS).optional(),
  notify: createListSchema(z.enum(PRAYER_NAMES)).default([]),
  favorites: createListSchema(z.string()).default([]),
  redMode: flagSchema,
  diagnostics: flagSchema,
  /** Caches the sample feed as if it had been fetched this many days ago. */
  feedAgeDays: z.coerce.number<number | string>().optional(),

  // The phone.
  /** The instant at which the clock starts. */
  now: z.iso.datetime({ offset: true, precision: -1 }).optional(),
  language: z.enum(LANGUAGES).default('en'),
  region: z.string().default('SA'),
  hourCycle: z.enum(['12', '24']).default('24'),
  /** Defaults to the zone of the active place. */
  deviceTimeZone: z.string().optional(),
  location: z
    .enum([...SAMPLE_PLACE_IDS, 'denied', 'disabled', 'timeout', 'pending'])
    .default('riyadh'),
  compass: z.enum(['normal', 'interference', 'missing']).default('normal'),
  magneticHeadingDeg: z.coerce.number<number | string>().default(209),
  notificationPermission: z.enum(['granted', 'willGrant', 'willDeny', 'denied']).default('granted'),
  operatingSystem: z.enum(['ios', 'android']).default('ios'),
  storage: z.enum(['working', 'unreadable', 'unwritable']).default('working'),

  // The network.
  server: z
    .enum(['real', 'samples', 'empty', 'delayed', 'timeout', 'error', 'offline'])
    .default('real'),
  apiUrl: z.url().optional(),
});

export type Scenario = z.output<typeof scenarioSchema>;
export type ScenarioInput = z.input<typeof scenarioSchema>;

export const SCENARIO_PARAMETER_NAMES = Object.keys(scenarioSchema.shape);

/** The scenario that tests start from: an evening in Riyadh, in airplane mode. */
export const TEST_SCENARIO: ScenarioInput = {
  places: ['riyadh'],
  now: '2027-01-18T19:30+03:00',
  server: 'offline',
};

export function parseScenario(input: unknown): Scenario {
  return scenarioSchema.parse(input);
}

export function getStartMs(scenario: Scenario): number {
  return scenario.now ? Date.parse(scenario.now) : Date.now();
}
