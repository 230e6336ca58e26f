import { foundPlaceSchema, latLngSchema, readCoordinates, userText } from '@route-map/core';
import type { FastifyInstance } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import { startOnDemand, workerFile } from '../geodata/thread.ts';
import { refusals } from '../http/openApi.ts';
import type { CityQuery } from './cities.worker.ts';
import { importExtract } from './importExtract.ts';
import { findPlaces } from './queries.ts';
import type { Candidate } from './ranking.ts';
import { searchPlaces, type PlaceSources } from './search.ts';
import { wordsOf } from './words.ts';

export interface PlacesOptions {
  db: Database;
  /** An .osm.pbf extract. */
  placesFile?: string;
}

const MAX_QUERY_LENGTH = 200;

const searchSchema = z.object({
  q: userText(MAX_QUERY_LENGTH).describe('A city, address, street or named place, or coordinates'),
  near: z
    .string()
    .regex(/^[-+.\de]+,\s*[-+.\de]+$/, 'Expected lat,lng')
    .transform((text) => text.split(',').map(Number))
    .transform(([lat, lng]) => ({ lat: lat!, lng: lng! }))
    .pipe(latLngSchema)
    .optional()
    .describe('lat,lng: nearer places come first'),
});

function importInBackground(app: FastifyInstance, db: Database, file: string): void {
  const stop = new AbortController();
  const running = importExtract({ db, file, log: app.log, signal: stop.signal }).catch((error: unknown) => {
    if (!stop.signal.aborted) app.log.error({ err: error }, 'PLACES could not be imported');
  });
  app.addHook('preClose', async () => {
    stop.abort();
    await running;
  });
}

export const placesRoutes: FastifyPluginAsyncZod<PlacesOptions> = async (app, { db, placesFile }) => {
  const cities = startOnDemand<CityQuery, Candidate[]>(workerFile('cities', import.meta.url));
  app.addHook('onClose', () => cities.destroy());
  if (placesFile) importInBackground(app, db, placesFile);
  const sources: PlaceSources = {
    cities: (query) => cities.run(query),
    extract: placesFile ? (query) => findPlaces(db, query) : undefined,
  };

  const schema = {
    summary: 'Search for a place. The best match comes first',
    querystring: searchSchema,
    response: { 200: z.array(foundPlaceSchema), ...refusals('invalid') },
  };
  app.get('/geocode', { schema }, async ({ query: { q, near } }) => {
    const typed = readCoordinates(q);
    if (typed) return [{ ...typed, label: q.trim() }];
    return searchPlaces(sources, { words: wordsOf(q), near });
  });
};
