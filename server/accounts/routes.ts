import { preferencesSchema, signInReplySchema, signInRequestSchema } from '@route-map/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContent, refusals } from '../http/openApi.ts';
import { addressOf } from '../limits/address.ts';
import { countNewUser } from '../limits/rates.ts';
import type { Services } from '../services.ts';
import { closeOldestSessions, eraseUser, isKnownSecret, openSession, savePreferences } from './queries.ts';

export const signInRoute: FastifyPluginAsyncZod<Services> = async (app, { db, settings }) => {
  const schema = {
    summary: 'Sign in. The same device secret always gives the same user',
    body: signInRequestSchema.nullish(),
    response: { 200: signInReplySchema, ...refusals('invalid', 'rate_limited', 'unavailable') },
  };
  app.post('/auth/anonymous', { schema }, async (request, reply) => {
    const secret = request.body?.device_secret;
    const returning = secret !== undefined && (await isKnownSecret(db, secret));
    if (!returning) await countNewUser(db, settings, addressOf(request));
    const session = await openSession(db, secret);
    if (returning) await closeOldestSessions(db, session.user_id);
    reply.header('cache-control', 'no-store');
    return session;
  });
};

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (app, { db, announce }) => {
  app.patch(
    '/me',
    {
      schema: {
        summary: 'Set notification preferences',
        body: preferencesSchema.partial(),
        response: { 200: preferencesSchema, ...refusals('invalid') },
      },
    },
    (request) => savePreferences(db, request.userId, request.body),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Erase the user, with all maps and subscriptions', response: { 204: noContent } } },
    async ({ userId }, reply) => {
      const codes = await eraseUser(db, userId);
      await announce({ kind: 'removed', codes });
      await announce({ kind: 'erased', userId });
      return reply.status(204).send();
    },
  );
};
