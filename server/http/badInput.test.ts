import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { errorSchema, uploadRequestSchema } from '@route-map/core';
import { samplePayload } from '@route-map/core/testing';
import * as fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { outcome, succeeded, Viewer } from '../testing/client.ts';
import { onEachDatabase, ROUNDS } from '../testing/suite.ts';

const RUNS = { seed: Number(process.env.SEED ?? 1), numRuns: 250 * ROUNDS, endOnFailure: true };
const TIME = { timeout: 120_000 * ROUNDS };

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\uD800',
    '\uDC00x',
    '%',
    '%00',
    '../..',
    "' or 1=1 --",
    '__proto__',
    'x'.repeat(3000),
  ),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, randomUUID()),
);
const latin1 = fc.string({
  unit: fc
    .integer({ min: 32, max: 255 })
    .filter((c) => c !== 127)
    .map((c) => String.fromCharCode(c)),
});

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function replaceAt(value, [key, ...rest]: string[], replacement: unknown) {
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = rest.length > 0 ? replaceAt(value[key], rest, replacement) : replacement;
  return copy;
}

/** Unlike fetch, this sends the path and the headers just as they are given. */
async function send(url: string, options: object, body?: string | Uint8Array) {
  const sent = request(url, options);
  if (body !== undefined) sent.setHeader('content-length', Buffer.byteLength(body));
  const [response] = await once(sent.end(body), 'response');
  return { status: response.statusCode as number, text: await text(response) };
}

function expectClearAnswer({ status, text }: { status: number; text: string }) {
  expect(status, text).toBeLessThan(500);
  if (status >= 400) errorSchema.parse(JSON.parse(text));
}

onEachDatabase(
  (setup) => {
    afterEach(() => expect(setup.server.output()).not.toContain('"level":50'));

    test(
      'an upload with any one value replaced is stored whole, or refused and not stored',
      TIME,
      async () => {
        const { maker, id, payload } = await setup.sharedMap(
          samplePayload({ points: 2, annotations: 1, notes: 1 }),
        );
        const valid = { owner_id: maker.id, title: 'Harbour walk', payload };
        const read = async () => succeeded(await maker.call('GET', `/me/snapshots/${id}`));
        let before = await read();

        const paths = fc.constantFrom(...pathsIn(valid), ['known_version'], ['payload', 'extra']);
        const property = fc.asyncProperty(paths, oddValue, async (path, value) => {
          const body = JSON.stringify(replaceAt(valid, path, value));
          const reply = await maker.call('PUT', `/snapshots/${id}`, body);
          expectClearAnswer({ status: reply.status, text: JSON.stringify(reply.body) });
          const after = await read();
          if (reply.status === 200) {
            const { title, payload } = uploadRequestSchema.parse(JSON.parse(body));
            expect(after).toEqual({ ...before, ...reply.body, title, payload });
          } else {
            expect(after).toEqual(before);
          }
          before = after;
        });
        await fc.assert(property, RUNS);
      },
    );

    test('no path, header or body gives a 500 or stores a map', TIME, async () => {
      const user = await setup.user();
      const segment = fc.oneof(
        oddText.map((odd) => encodeURIComponent(odd.toWellFormed())),
        fc.constantFrom('%', '%zz', '%ff', '..', '22222222', randomUUID()),
      );
      const routes = fc.constantFrom(
        'POST /auth/anonymous?x=',
        'PATCH /me?x=',
        'PUT /snapshots/',
        `PUT /snapshots/${randomUUID()}?x=`,
        'DELETE /snapshots/',
        'GET /snapshots/by-code/',
        'DELETE /subscriptions/',
        'GET /me/snapshots/',
        'GET /geocode?q=',
        'GET /geocode?q=1,1&near=',
        'GET /basemap/world/0/0/9',
        'GET /x',
        'POST /health/',
      );
      const names = [
        'content-type',
        'content-encoding',
        'accept-encoding',
        'idempotency-key',
        'if-none-match',
      ];
      const headers = fc.dictionary(
        fc.constantFrom(
          ...names,
          'authorization',
          'x-forwarded-for',
          'x-forwarded-host',
          'x-forwarded-proto',
        ),
        latin1,
        { maxKeys: 2 },
      );
      const fields = fc.dictionary(
        fc.constantFrom('device_secret', 'notify', 'push_token', 'title'),
        oddValue,
      );
      const bodies = fc.oneof(
        fields.map((body) => JSON.stringify(body)),
        fc.json(),
        fc.uint8Array(),
        fc.constantFrom(
          undefined,
          '{',
          '{"__proto__":{"notify":false}}',
          '['.repeat(50_000) + ']'.repeat(50_000),
        ),
      );

      const usual = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
      const property = fc.asyncProperty(routes, segment, headers, bodies, async (route, end, odd, body) => {
        const [method, start] = route.split(' ');
        expectClearAnswer(
          await send(setup.url, { method, path: start + end, headers: { ...usual, ...odd } }, body),
        );
      });
      await fc.assert(property, { ...RUNS, numRuns: 2 * RUNS.numRuns });
      expect((await user.call('GET', '/me/snapshots')).body).toEqual([]);
    });

    test('odd headers on a valid upload and download are refused or harmless', TIME, async () => {
      const { maker, id, code } = await setup.sharedMap();
      const recipient = await setup.user();
      const property = fc.asyncProperty(latin1, async (odd) => {
        const forwarded = { 'x-forwarded-for': odd, 'x-forwarded-host': odd, 'x-forwarded-proto': odd };
        Object.assign(maker.headers, forwarded);
        expect(['200', '400 invalid', '422 key_reused']).toContain(outcome(await maker.upload(id, {}, odd)));
        const reply = await recipient.download(code, {
          ...forwarded,
          'accept-encoding': odd,
          'if-none-match': odd,
        });
        expect(reply.body.code).toBe(code);
      });
      await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns / 5 });
    });

    test.each([
      ['NONSENSE\r\n\r\n', 400],
      [`GET /health HTTP/1.1\r\nHost: a\r\nX-Long: ${'x'.repeat(20_000)}\r\n\r\n`, 431],
    ])('a request that is not usable HTTP gets an error too (%#)', async (bytes, status) => {
      const socket = connect(Number(new URL(setup.url).port), '127.0.0.1');
      socket.write(bytes);
      const [head, body] = String(await once(socket, 'data')).split('\r\n\r\n');
      socket.destroy();
      expect(head).toContain(`HTTP/1.1 ${status}`);
      errorSchema.parse(JSON.parse(body!));
    });

    test('no socket message or handshake disturbs the server or another viewer', TIME, async () => {
      const { maker, id, code } = await setup.sharedMap();
      const bystander = await (await setup.user()).follow(code);
      const user = await setup.user();
      let client = await user.connect();

      const event = fc.constantFrom(
        'join',
        'leave',
        'error',
        'disconnect',
        'news',
        'newListener',
        '__proto__',
        7,
      );
      const argument = fc.oneof(
        oddValue,
        oddValue.map((code) => ({ code })),
      );
      const packets = fc.oneof(
        fc
          .tuple(
            fc.constantFrom('2', '25', '3', '51-', '2/other,'),
            event,
            fc.array(argument, { maxLength: 3 }),
          )
          .map(([type, name, args]) => type + JSON.stringify([name, ...args])),
        fc.tuple(fc.nat(9), oddText).map(([type, rest]) => type + rest),
        fc.uint8Array(),
      );
      const property = fc.asyncProperty(packets, async (packet) => {
        client.socket.io.engine.write(packet);
        // A packet that ends the session may also leave this acknowledgement unsent.
        await client.socket
          .timeout(200)
          .emitWithAck('join', {})
          .catch(async () => {
            client.socket.close();
            client = await user.connect();
          });
      });
      await fc.assert(property, RUNS);

      const handshakes = fc.asyncProperty(oddValue, oddValue, async (token, patches) => {
        const refused = new Viewer(setup.url, { token, patches });
        await expect(refused.connected()).rejects.toThrow();
        refused.socket.close();
      });
      await fc.assert(handshakes, { ...RUNS, numRuns: RUNS.numRuns / 5 });

      await maker.upload(id);
      expect((await bystander.drained()).versions).toEqual([2]);
    });
  },
  { TRUST_PROXY: 'loopback', USER_UPLOADS_PER_MINUTE: '1000000', ADDRESS_UPLOADS_PER_MINUTE: '1000000' },
);
