import { existsSync } from 'node:fs';

import { z } from 'zod';

import { InputError } from './errors.js';

const DEVELOPMENT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/samt';

const databaseUrlSchema = z
  .string('must be set in production')
  .refine(
    (url) => URL.canParse(url) && /^postgres(ql)?:\/\/[^/]*\/[^/?]+/.test(url),
    'must have the form postgres://user:password@host:port/database',
  );

const originListSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(
    z.array(
      z
        .url({ protocol: /^https?$/, error: 'must list origins such as http://localhost:8081' })
        .transform((url) => new URL(url).origin),
    ),
  );

const rateLimitSchema = z.coerce.number('must be a positive integer').int().positive();

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(4000),
  CORS_ORIGINS: originListSchema.default([]),
  TRUST_PROXY_HOPS: z.coerce.number('must be an integer of 0 or more').int().min(0).default(0),
  FEED_RATE_LIMIT: rateLimitSchema.default(6000),
  CITIES_RATE_LIMIT: rateLimitSchema.default(1200),
  DIAGNOSTICS_RATE_LIMIT: rateLimitSchema.default(600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse({
    DATABASE_URL: environment.NODE_ENV === 'production' ? undefined : DEVELOPMENT_DATABASE_URL,
    ...Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  });
  if (!result.success) {
    throw new InputError(
      result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  return result.data;
}

/** Reads the environment, and the package's .env file for variables that it leaves unset. */
export function loadConfig(): Config {
  const envFile = new URL('../.env', import.meta.url);
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  return parseConfig(process.env);
}
