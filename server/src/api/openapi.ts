import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
  cityQuerySchema,
  citySchema,
  diagnosticSchema,
  errorResponseSchema,
  feedQuerySchema,
  feedSchema,
  healthSchema,
  MAX_CITY_RESULTS,
  MAX_DIAGNOSTIC_BYTES,
} from './schemas.js';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

const commonErrors = {
  400: describeJson('A parameter is invalid.', errorResponseSchema),
  429: describeJson('The rate limit is exceeded; see Retry-After.', errorResponseSchema),
  503: describeJson('The database is unavailable; see Retry-After.', errorResponseSchema),
};

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();

  registry.registerPath({
    method: 'get',
    path: '/feed',
    operationId: 'getFeed',
    summary: 'Declared month starts and sighting reports of every region',
    request: { query: feedQuerySchema },
    responses: {
      200: describeJson('The rows changed after `since`.', feedSchema),
      304: { description: 'The response matches If-None-Match.' },
      ...commonErrors,
    },
  });

  registry.registerPath({
    method: 'get',
    path: '/cities',
    operationId: 'searchCities',
    summary: 'Search cities by name',
    request: { query: cityQuerySchema },
    responses: {
      200: describeJson(
        `Up to ${MAX_CITY_RESULTS} cities: exact matches, then prefix matches, each by population.`,
        z.array(citySchema),
      ),
      ...commonErrors,
    },
  });

  registry.registerPath({
    method: 'post',
    path: '/diagnostics',
    operationId: 'createDiagnostic',
    summary: 'Store an anonymous error or duration',
    request: { body: { required: true, ...describeJson('One diagnostic.', diagnosticSchema) } },
    responses: {
      204: { description: 'The diagnostic is stored.' },
      413: describeJson(`The body exceeds ${MAX_DIAGNOSTIC_BYTES} bytes.`, errorResponseSchema),
      415: describeJson('The body is not application/json.', errorResponseSchema),
      ...commonErrors,
    },
  });

  registry.registerPath({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Readiness of the server and its database',
    responses: { 200: describeJson('The server is ready.', healthSchema), 503: commonErrors[503] },
  });

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Samt API',
      version: '1.0.0',
      description: 'No request carries a coordinate, a region or an identifier.',
    },
  });
}
