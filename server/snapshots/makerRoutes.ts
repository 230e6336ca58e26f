import {
  ownListingSchema,
  ownSnapshotSchema,
  uploadReplySchema,
  uploadRequestSchema,
  type UploadReply,
} from '@route-map/core';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { noContent, refusals } from '../http/openApi.ts';
import { Refusal } from '../http/refusal.ts';
import { addressOf } from '../limits/address.ts';
import { uploadNews } from '../live/news.ts';
import { pushToSubscribers } from '../push/sender.ts';
import type { Services } from '../services.ts';
import { codeParamsSchema } from './codeParams.ts';
import { listOwnMaps, readSnapshot, toSnapshot, withdraw } from './queries.ts';
import { storeUpload, type Receipt } from './upload.ts';

const mapParamsSchema = ownListingSchema.pick({ id: true });
const uploadHeadersSchema = z.looseObject({ 'idempotency-key': z.string().min(1).max(255).optional() });

export const makerRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { db, settings, announce, pushSender } = services;

  function toReply({ code, version, recipients, updatedAt }: Receipt, request: FastifyRequest): UploadReply {
    const origin = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    return {
      code,
      version,
      recipients,
      updated_at: updatedAt.toISOString(),
      share_url: `${origin}/m/${code}`,
    };
  }

  app.put(
    '/snapshots/:id',
    {
      schema: {
        summary: 'Upload a map. Its first upload gives it a code',
        params: mapParamsSchema,
        headers: uploadHeadersSchema,
        body: uploadRequestSchema,
        response: {
          200: uploadReplySchema,
          ...refusals('invalid', 'not_owner', 'limit_reached', 'stale_version', 'map_deleted'),
          ...refusals('too_large', 'key_reused', 'rate_limited'),
        },
      },
    },
    async (request) => {
      const { userId, body } = request;
      const outcome = await storeUpload(db, settings, {
        caller: { userId, address: addressOf(request) },
        mapId: request.params.id,
        body,
        idempotencyKey: request.headers['idempotency-key'],
      });
      if (!outcome.repeated) {
        const snapshot = toSnapshot({ ...outcome.receipt, title: body.title, payload: body.payload });
        await announce(uploadNews(snapshot, outcome.replaced));
        // The upload is stored, so the maker must hear of success whatever becomes of the pushes.
        await pushToSubscribers(db, pushSender, snapshot).catch((err: unknown) =>
          request.log.error({ err }, 'The pushes for an upload were not sent'),
        );
      }
      return toReply(outcome.receipt, request);
    },
  );

  app.delete(
    '/snapshots/:code',
    {
      schema: {
        summary: 'Withdraw a code for good',
        params: codeParamsSchema,
        response: { 204: noContent, ...refusals('invalid', 'not_owner') },
      },
    },
    async ({ userId, params: { code } }, reply) => {
      if (await withdraw(db, userId, code)) await announce({ kind: 'removed', codes: [code] });
      return reply.status(204).send();
    },
  );

  app.get(
    '/me/snapshots',
    {
      schema: {
        summary: 'List your uploaded maps, newest first',
        response: { 200: z.array(ownListingSchema) },
      },
    },
    async (request) =>
      (await listOwnMaps(db, request.userId)).map((map) => ({
        id: map.id,
        title: map.title,
        ...toReply(map, request),
      })),
  );

  app.get(
    '/me/snapshots/:id',
    {
      schema: {
        summary: 'Get one of your uploaded maps',
        params: mapParamsSchema,
        response: { 200: ownSnapshotSchema, ...refusals('invalid', 'not_found') },
      },
    },
    async (request) => {
      const [map] = await listOwnMaps(db, request.userId, request.params.id);
      const snapshot = map && (await readSnapshot(db, map.code));
      if (!map || !snapshot) throw new Refusal('not_found', 'You have no uploaded map with this id.');
      // The snapshot comes last, so that version and payload agree even if an upload came between the reads.
      return { id: map.id, ...toReply(map, request), ...snapshot };
    },
  );
};
