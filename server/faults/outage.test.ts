import { expect, onTestFinished, test } from 'vitest';
import { call, movePoint, outcome, signIn, succeeded } from '../testing/client.ts';
import { Follower } from '../testing/follower.ts';
import { FAULT_TEST, postgresForTest, ROUNDS, serverForTest, times } from '../testing/suite.ts';

const UNLIMITED = { USER_UPLOADS_PER_MINUTE: '1000000', ADDRESS_UPLOADS_PER_MINUTE: '1000000' };

test('PostgreSQL restarts under load: calls get 503, and the process recovers', FAULT_TEST, async () => {
  const postgres = await postgresForTest();
  const server = await serverForTest({ DATABASE_URL: postgres.url, ...UNLIMITED });
  const health = async () => outcome(await call(server.url, 'GET', '/health'));
  const recipient = await signIn(server.url);
  const maps = await times(16, async () => {
    const maker = await signIn(server.url);
    return { maker, ...(await maker.share()), acknowledged: 1 };
  });
  const watched = maps[0]!;
  const viewer = await recipient.follow(watched.code);

  let loading = true;
  onTestFinished(() => void (loading = false));
  const outcomes = new Set<string>();
  const load = Promise.all(
    maps.map(async (map) => {
      while (loading) {
        const reply = await map.maker.upload(map.id, { payload: movePoint(map.payload) });
        if (reply.status === 200) {
          expect(reply.body.version).toBeGreaterThan(map.acknowledged);
          map.acknowledged = reply.body.version;
        }
        outcomes.add(outcome(reply)).add(outcome(await recipient.download(map.code)));
      }
    }),
  );

  for (let round = 0; round < 4 * ROUNDS; round++) {
    await postgres.stop(round % 2 ? 'immediate' : 'fast');
    expect(await health()).toBe('503 unavailable');
    expect(outcome(await call(server.url, 'POST', '/auth/anonymous'))).toBe('503 unavailable');
    expect(await viewer.join(watched.code)).toEqual({ error: 'unavailable' });
    await expect(recipient.connect()).rejects.toThrow('transport close');
    const latecomer = new Follower(recipient, watched.code);
    onTestFinished(() => latecomer.stop());

    await postgres.start();
    await expect.poll(health).toBe('200');
    const before = watched.acknowledged;
    await expect.poll(() => latecomer.held?.version ?? 0).toBeGreaterThan(before);
    latecomer.stop();
  }
  loading = false;
  await load;

  expect([...outcomes].sort()).toEqual(['200', '503 unavailable']);
  const { version } = succeeded(await watched.maker.upload(watched.id));
  await expect.poll(() => viewer.versions).toContain(version);
  // A connection that was never given back to the pool would keep the shutdown from ending.
  expect(await server.stop()).toBe(0);
});
