import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../http/refusal.ts';

const APP_PAGES = ['/', '/m/:code', '/received', '/edit/:id', '/add', '/settings'];
/** Files in these folders have a hash or a version in their path. */
const HASHED = /^(_expo|assets|maplibre)[\\/]/;
const PAGE = 'index.html';

export interface WebOptions {
  webDir: string;
}

export async function webRoutes(app: FastifyInstance, { webDir }: WebOptions): Promise<void> {
  const root = path.resolve(webDir);
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      const hashed = HASHED.test(path.relative(root, file));
      reply.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  for (const url of APP_PAGES) {
    app.get(url, async (_request, reply) => {
      if (!existsSync(path.join(root, PAGE)))
        throw new Refusal('unavailable', 'The browser app is not built. Run npm start.');
      return reply.sendFile(PAGE);
    });
  }
}
