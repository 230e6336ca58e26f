import { randomInt, randomUUID } from 'node:crypto';
import { generateCode } from '@route-map/core';
import { samplePayload } from '@route-map/core/testing';
import { expect, test } from 'vitest';
import { call, outcome, type Reply } from '../testing/client.ts';
import { onEachDatabase, times } from '../testing/suite.ts';
import { addressOf } from './address.ts';

const LIMITS = {
  TRUST_PROXY: 'loopback',
  ADDRESS_GUESSES_PER_MINUTE: '15',
  ADDRESS_NEW_USERS_PER_HOUR: '25',
  USER_UPLOADS_PER_MINUTE: '6',
  ADDRESS_UPLOADS_PER_MINUTE: '8',
  MAX_USER_MAPS: '3',
  MAX_USER_SUBSCRIPTIONS: '2',
};

let addresses = 0;
const newAddress = () => ({ headers: { 'x-forwarded-for': `192.0.2.${++addresses}` } });
const unknownCode = () => generateCode((limit) => randomInt(limit));
const tally = (replies: Reply[]) =>
  Object.fromEntries(
    Object.entries(Object.groupBy(replies, outcome)).map(([name, group]) => [name, group!.length]),
  );

function expectRateLimit(reply: Reply, words: string, windowSeconds = 60) {
  expect(outcome(reply)).toBe('429 rate_limited');
  expect(reply.body.message).toContain(words);
  expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(Number(reply.headers.get('retry-after'))).toBeLessThanOrEqual(windowSeconds);
}

test.each([
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['192.0.2.1:5000', '192.0.2.1:5001', true],
  ['2001:db8:1:2::5', '[2001:db8:1:2:ffff::9]:443', true],
  ['nonsense', 'other nonsense', true],
  ['192.0.2.1:5000', '192.0.2.2:5000', false],
  ['2001:db8:1:2::5', '2001:db8:1:3::5', false],
])('%s and %s count as one address: %s', (one, other, same) => {
  expect(addressOf({ ip: one }) === addressOf({ ip: other })).toBe(same);
});

onEachDatabase((setup, kind) => {
  const newUser = () => setup.user(newAddress());

  test('past ten unknown codes, only codes that the user holds are answered', async () => {
    const maker = await newUser();
    const [held, real, removed] = await times(3, () => maker.share());
    await maker.call('DELETE', `/snapshots/${removed!.code}`);
    const guesser = await newUser();
    const own = await guesser.share();
    await guesser.download(held!.code);

    const typo = unknownCode();
    expect(tally(await times(12, () => guesser.download(removed!.code)))).toEqual({ '404 code_removed': 12 });
    expect(tally(await times(12, () => guesser.download(typo)))).toEqual({ '404 code_not_found': 12 });
    const guesses = await times(30, () => guesser.download(unknownCode()));
    expect(tally(guesses)).toEqual({ '404 code_not_found': 9, '429 rate_limited': 21 });

    for (const code of [real!.code, removed!.code, typo, unknownCode()]) {
      expectRateLimit(await guesser.download(code), '10 unknown codes a minute');
    }
    expect(outcome(await guesser.download(held!.code))).toBe('200');
    expect(outcome(await guesser.download(own.code))).toBe('409 own_map');
    // The refused guesses were not charged to the address.
    const neighbour = await setup.user({ headers: guesser.headers });
    expect(outcome(await neighbour.download(real!.code))).toBe('200');
  });

  test('an address has its own count, in which a misprint that everyone tries counts once', async () => {
    const { code } = await (await newUser()).share();
    const venue = newAddress();
    const crowd = await times(20, () => setup.user(venue));
    const misprint = unknownCode();
    expect(tally(await times(20, (index) => crowd[index]!.download(misprint)))).toEqual({
      '404 code_not_found': 20,
    });
    const guesses = await times(20, (index) => crowd[index]!.download(unknownCode()));
    expect(tally(guesses)).toEqual({ '404 code_not_found': 14, '429 rate_limited': 6 });
    expectRateLimit(await crowd[0]!.download(code), '15 unknown codes a minute from one address');
    expect(outcome(await (await newUser()).download(code))).toBe('200');
  });

  test('new users are limited by address, and returning ones are not', async () => {
    const venue = newAddress();
    const first = await setup.user(venue);
    const signUp = () => call(setup.url, 'POST', '/auth/anonymous', {}, venue.headers);
    expect(tally(await times(30, signUp))).toEqual({ '200': 24, '429 rate_limited': 6 });
    expectRateLimit(await signUp(), '25 new users an hour', 3600);
    expect((await setup.user({ ...venue, secret: first.secret })).id).toBe(first.id);
  });

  test('uploads are limited by user and by address, and a retry still gets its answer', async () => {
    const office = newAddress();
    const [busy, other] = await times(2, () => setup.user(office));
    const [id, otherId, payload] = [randomUUID(), randomUUID(), samplePayload()];
    await busy!.upload(id, { payload }, 'key');
    expect(tally(await times(9, () => busy!.upload(id)))).toEqual({ '200': 5, '429 rate_limited': 4 });
    expectRateLimit(await busy!.upload(id), '6 uploads a minute');
    expect((await busy!.upload(id, { payload }, 'key')).body.version).toBe(1);
    expect(tally(await times(2, () => other!.upload(otherId)))).toEqual({ '200': 2 });
    expectRateLimit(await other!.upload(otherId), '8 uploads a minute from one address');
  });

  test('a user holds only so many maps and subscriptions, and can make room', async () => {
    const maker = await newUser();
    const uploads = await times(5, () => maker.upload(randomUUID()));
    expect(tally(uploads)).toEqual({ '200': 3, '403 limit_reached': 2 });
    const [first, second, third] = uploads.flatMap(({ body }) => body.code ?? []);

    const recipient = await newUser();
    await recipient.download(first);
    await recipient.download(second);
    expect((await recipient.download(third)).body).toEqual({
      error: 'limit_reached',
      message: expect.stringContaining('2 received maps'),
    });
    expect(outcome(await recipient.download(second))).toBe('200');

    await maker.call('DELETE', `/snapshots/${first}`);
    expect(outcome(await recipient.download(third))).toBe('200');
    expect(outcome(await maker.upload(randomUUID()))).toBe('200');
  });

  test('the largest valid map fits the body limit, and a larger body is refused', async () => {
    const maker = await newUser();
    const payload = samplePayload({ points: 500, annotations: 100, notes: 6 });
    for (const sign of payload.annotations) sign.text = '𠮷'.repeat(200);
    for (const note of payload.notes) note.text = '𠮷'.repeat(300);
    const escaped = JSON.stringify({ owner_id: maker.id, title: 'Large', payload }).replaceAll(
      '𠮷',
      '\\ud842\\udfb7',
    );
    expect(outcome(await maker.call('PUT', `/snapshots/${randomUUID()}`, escaped))).toBe('200');

    const reply = await maker.upload(randomUUID(), { padding: 'x'.repeat(512 * 1024) });
    expect(outcome(reply)).toBe('413 too_large');
    expect(reply.body.message).toContain('512 KB');
  });

  test('a client that sends far more joins than it can hold maps is cut off', async () => {
    const viewer = await (await newUser()).connect();
    const flood = await Promise.allSettled(Array.from({ length: 3000 }, () => viewer.join('22222222')));
    expect(flood.at(-1)!.status).toBe('rejected');
  });

  if (kind === 'PostgreSQL') {
    test('a count starts again when its window has passed', async () => {
      const guesser = await newUser();
      await times(10, () => guesser.download(unknownCode()));
      expect((await guesser.download(unknownCode())).status).toBe(429);
      await setup.postgres!.query(`update rate_counters set resets_at = resets_at - interval '61 seconds'`);
      const again = await times(11, () => guesser.download(unknownCode()));
      expect(tally(again)).toEqual({ '404 code_not_found': 10, '429 rate_limited': 1 });
    });
  }
}, LIMITS);
