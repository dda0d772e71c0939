import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { createOpenApiDocument } from './openapi.js';

it('keeps the committed openapi.json equal to the schemas', async () => {
  const committedJson = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedJson)).toEqual(createOpenApiDocument());
});
