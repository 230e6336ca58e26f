import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database.ts';
import { refusals } from '../http/openApi.ts';
import { notSignedIn, userOfToken } from './queries.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

/** Closes every route of this scope to callers without a token, before any body is read. */
export function requireBearer(scope: FastifyInstance, db: Database): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const userId = token && (await userOfToken(db, token));
    if (!userId) throw notSignedIn();
    request.userId = userId;
    reply.header('cache-control', 'no-store');
  });
  scope.addHook('onRoute', ({ schema }) => {
    if (!schema) return;
    schema.security = [{ bearer: [] }];
    schema.response = { ...refusals('unauthorized', 'unavailable'), ...(schema.response as object) };
  });
}
