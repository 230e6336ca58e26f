import swagger from '@fastify/swagger';
import { errorSchema, type ErrorWord } from '@route-map/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { STATUS_OF } from './refusal.ts';

export const noContent = z.undefined().describe('Done');

/** The response schemas for a route's refusals, by status. */
export function refusals(...words: ErrorWord[]): Record<number, typeof errorSchema> {
  return Object.fromEntries(
    words.map((word) => {
      const sameStatus = words.filter((other) => STATUS_OF[other] === STATUS_OF[word]);
      return [STATUS_OF[word], errorSchema.describe(sameStatus.join(' or '))];
    }),
  );
}

/** Describes, at /openapi.json, every route that is registered after this and has a schema. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shared Route Map', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => jsonSchemaTransform({ ...route, schema: route.schema ?? { hide: true } }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
