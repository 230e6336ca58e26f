import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireBearer } from '../accounts/bearer.ts';
import { accountRoutes, signInRoute } from '../accounts/routes.ts';
import { basemapRoutes } from '../basemap/routes.ts';
import type { Log } from '../log.ts';
import { placesRoutes } from '../places/routes.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { makerRoutes } from '../snapshots/makerRoutes.ts';
import { recipientRoutes } from '../snapshots/recipientRoutes.ts';
import { webRoutes } from '../web/routes.ts';
import { answerError, answerUnreadable } from './errors.ts';
import { refusals, serveOpenApi } from './openApi.ts';
import { Refusal } from './refusal.ts';
import { securityHeaders } from './securityHeaders.ts';

function warnOnceOfProxy(app: FastifyInstance): void {
  let warned = false;
  app.addHook('onRequest', async ({ headers }) => {
    if (warned || !(headers['x-forwarded-for'] ?? headers.forwarded)) return;
    warned = true;
    app.log.warn(
      'Forwarded headers arrive but TRUST_PROXY is off: all users of that proxy share one address',
    );
  });
}

export function createApp(settings: Settings, log: Log): FastifyInstance {
  const trustProxy = settings.TRUST_PROXY?.length ? settings.TRUST_PROXY : false;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: settings.MAX_BODY_KB * 1024,
    requestTimeout: 120_000,
    trustProxy,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    // The database stays open until the last connection has ended, so late requests can be served.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });

  // Many clients name a JSON body on every call, also where they send none.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : new Refusal('invalid', 'Send the body as application/json.')),
  );

  app.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    request.log.info({ req: request, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
  if (!trustProxy) warnOnceOfProxy(app);
  return app;
}

export async function addRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { db, settings } = services;
  await app.register(helmet, securityHeaders(settings));
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await serveOpenApi(app);

  const health = { 200: z.object({ status: z.literal('ok') }), ...refusals('unavailable') };
  app.get(
    '/health',
    { schema: { summary: 'Check that the database answers', response: health } },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );
  await app.register(signInRoute, services);
  await app.register(webRoutes, { webDir: settings.WEB_DIR });
  await app.register(basemapRoutes, { streetMap: settings.STREET_MAP });

  await app.register(async (signedIn) => {
    requireBearer(signedIn, db);
    await signedIn.register(accountRoutes, services);
    await signedIn.register(makerRoutes, services);
    await signedIn.register(recipientRoutes, services);
    await signedIn.register(placesRoutes, { db, placesFile: settings.PLACES });
  });
}
