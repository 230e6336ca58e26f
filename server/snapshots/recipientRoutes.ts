import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { snapshotSchema } from '@route-map/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContent, refusals } from '../http/openApi.ts';
import { Refusal } from '../http/refusal.ts';
import { addressOf } from '../limits/address.ts';
import { countGuess, refuseIfGuessing, type Caller } from '../limits/rates.ts';
import type { Services } from '../services.ts';
import { codeParamsSchema } from './codeParams.ts';
import { cacheDownloads, etagOf } from './downloads.ts';
import { lookUpCode, subscribe, unsubscribe } from './subscriptions.ts';

const removed = (): Refusal => new Refusal('code_removed', 'This map was removed by its maker');

/** Subscribes the caller if need be, and returns the ETag of the code's current version. */
async function admit({ db, settings }: Services, caller: Caller, code: string): Promise<string> {
  const found = await lookUpCode(db, caller.userId, code);
  if (!found) {
    await countGuess(db, settings, caller, code);
    throw new Refusal('code_not_found', 'Code not found');
  }
  const { head, subscribedAt } = found;
  if (head?.ownerId === caller.userId) throw new Refusal('own_map', 'This is your own map');
  if (!subscribedAt) await refuseIfGuessing(db, settings, caller);
  if (!head) throw removed();
  if (!subscribedAt) await subscribe(db, caller.userId, code, settings.MAX_USER_SUBSCRIPTIONS);
  return etagOf(head.version, head.updatedAt);
}

export const recipientRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { db, announce } = services;
  const download = cacheDownloads(db);

  async function sendSnapshot(request: FastifyRequest, reply: FastifyReply, code: string): Promise<void> {
    const etag = await admit(services, { userId: request.userId, address: addressOf(request) }, code);
    reply.headers({ etag, 'cache-control': 'private, no-cache', vary: 'Accept-Encoding' });
    if (request.headers['if-none-match']?.includes(etag.slice('W/'.length))) return reply.status(304).send();

    const found = await download(code, etag);
    if (!found) throw removed();
    reply.header('etag', found.etag).type('application/json; charset=utf-8');
    return negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])
      ? reply.header('content-encoding', 'gzip').send(found.gzipped)
      : reply.send(await promisify(gunzip)(found.gzipped));
  }

  app.get(
    '/snapshots/by-code/:code',
    {
      compress: false,
      schema: {
        summary: 'Download a map and subscribe to it',
        params: codeParamsSchema,
        response: {
          200: snapshotSchema,
          304: noContent.describe('The version in If-None-Match is current'),
          ...refusals(
            'invalid',
            'limit_reached',
            'code_not_found',
            'code_removed',
            'own_map',
            'rate_limited',
          ),
        },
      },
    },
    (request, reply) => sendSnapshot(request, reply, request.params.code),
  );

  app.delete(
    '/subscriptions/:code',
    {
      schema: {
        summary: 'Stop the events and pushes of a map',
        params: codeParamsSchema,
        response: { 204: noContent, ...refusals('invalid') },
      },
    },
    async ({ userId, params: { code } }, reply) => {
      if (await unsubscribe(db, userId, code)) await announce({ kind: 'unsubscribed', userId, code });
      return reply.status(204).send();
    },
  );
};
