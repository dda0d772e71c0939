import type { z } from 'zod';

import { HttpError } from './http-error.js';

/** Validates a query or body. Throws a 400 error that names the first invalid parameter. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issue = result.error.issues[0]!;
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  throw new HttpError(400, issue.message, path.join('.') || 'body');
}
