import { randomInt } from 'node:crypto';
import { applyPatch, generateCode, patchEventSchema } from '@route-map/core';
import { FULL_MAP, samplePayload } from '@route-map/core/testing';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { movePoint, outcome, signIn, succeeded, type Viewer } from '../testing/client.ts';
import { Follower } from '../testing/follower.ts';
import { startPostgres, type Postgres } from '../testing/postgres.ts';
import { startServerProcess, type ServerProcess } from '../testing/serverProcess.ts';
import { FAULT_TEST, ROUNDS, times } from '../testing/suite.ts';

const LISTENERS = `from pg_stat_activity where query like 'LISTEN%'`;

let postgres: Postgres;
let servers: ServerProcess[];
let [a, b] = ['', ''];

const allListening = () =>
  expect.poll(async () => (await postgres.query(`select ${LISTENERS}`)).length).toBe(3);

beforeAll(async () => {
  postgres = await startPostgres();
  const env = { DATABASE_URL: postgres.url, ADDRESS_UPLOADS_PER_MINUTE: '1000000' };
  servers = await times(3, () => startServerProcess(env));
  [a, b] = [servers[0]!.url, servers[1]!.url];
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.kill()));
  await postgres.destroy();
});

async function sharedAtA(payload = samplePayload()) {
  await allListening();
  const maker = await signIn(a);
  return { maker, ...(await maker.share(payload)) };
}

const viewerAtB = async (code: string, patches = false) => (await signIn(b)).follow(code, { patches });
const reaches = (viewer: Viewer, version: number) => expect.poll(() => viewer.versions).toContain(version);

test('processes that start together on an empty database migrate it once', async () => {
  const applied = await postgres.query(
    'select count(*)::int from drizzle.__drizzle_migrations group by hash',
  );
  expect(new Set(applied.map(({ count }) => count))).toEqual(new Set([1]));
});

test('whole maps, patches, pushes and removals cross processes', async () => {
  const { maker, id, code, payload } = await sharedAtA(samplePayload(FULL_MAP));
  const [plain, patched] = [await viewerAtB(code), await viewerAtB(code, true)];
  const next = movePoint(payload, 9);
  await maker.upload(id, { payload: next });
  await maker.call('DELETE', `/snapshots/${code}`);

  for (const viewer of [plain, patched]) {
    await expect.poll(() => viewer.removals).toEqual([code]);
    expect(viewer.pushes).toEqual([{ code, version: 2, title: 'Harbour walk' }]);
  }
  expect(plain.updates).toMatchObject([{ version: 2, payload: next }]);
  expect(applyPatch(payload, patchEventSchema.parse(patched.updates[0]).patch)).toEqual(next);
});

test('unsubscribing and erasing at one process take effect at another', async () => {
  const { maker, id, code } = await sharedAtA();
  const [leaver, erased] = await times(2, () => signIn(b));
  const [left, gone, staying] = [
    await leaver!.follow(code),
    await erased!.follow(code),
    await viewerAtB(code),
  ];
  await leaver!.at(a).call('DELETE', `/subscriptions/${code}`);
  await erased!.at(a).call('DELETE', '/me');
  await maker.upload(id);

  await expect.poll(() => staying.pushes).toHaveLength(1);
  expect((await left.drained()).everything).toEqual([]);
  await expect.poll(() => gone.socket.connected).toBe(false);
  expect(gone.everything).toEqual([]);
});

test('versions and the limit on guessing count across processes', async () => {
  const { maker, id, code } = await sharedAtA();
  const viewer = await viewerAtB(code);
  const uploads = await times(12, (index) => maker.at(servers[index % 3]!.url).upload(id));
  const expected = uploads.map((_, index) => index + 2);
  expect(uploads.map(({ body }) => body.version).sort((x, y) => x - y)).toEqual(expected);
  for (const version of expected) await reaches(viewer, version);

  const guesser = await signIn(a);
  const guesses = await times(30, (index) =>
    guesser.at(servers[index % 3]!.url).download(generateCode((limit) => randomInt(limit))),
  );
  expect(guesses.filter((reply) => outcome(reply) === '404 code_not_found')).toHaveLength(10);
  expect(outcome(await guesser.at(b).download(code))).toBe('429 rate_limited');
});

test("viewers who stay connected catch up after the adapter's connection was lost", FAULT_TEST, async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { maker, id, code } = await sharedAtA();
    const doomed = await maker.share();
    const leaver = await signIn(b);
    const [viewer, bereft, left] = [
      await viewerAtB(code, true),
      await viewerAtB(doomed.code),
      await leaver.follow(code),
    ];

    await postgres.query(`select pg_terminate_backend(pid, 5000) ${LISTENERS}`);
    await leaver.at(a).call('DELETE', `/subscriptions/${code}`);
    await maker.call('DELETE', `/snapshots/${doomed.code}`);
    await maker.upload(id);

    await reaches(viewer, 2);
    await expect.poll(() => bereft.removals).toEqual([doomed.code]);
    expect((await left.drained()).everything).toEqual([]);
    await allListening();
    await maker.upload(id);
    await expect.poll(() => viewer.pushes.at(-1)?.version).toBe(3);
  }
});

test('a version whose process died before announcing it still reaches viewers', async () => {
  const { code } = await sharedAtA();
  const viewer = await viewerAtB(code, true);
  await postgres.query(`update snapshots set version = 2, title = 'Unannounced' where code = $1`, [code]);
  // A viewer who joins at the new version must not hide that the first one is behind.
  await viewerAtB(code, true);
  await expect.poll(() => viewer.updates).toMatchObject([{ version: 2, title: 'Unannounced' }]);
});

test('when a process dies, its viewers come back on another at the newest version', FAULT_TEST, async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { maker, id, code, payload } = await sharedAtA();
    const followers = await times(20, async () => new Follower(await signIn(b), code, [b, a]));
    const stopAll = () => followers.forEach((follower) => follower.stop());
    onTestFinished(stopAll);
    await expect.poll(() => followers.every((follower) => follower.joined)).toBe(true);

    const dying = servers[1]!.kill();
    let newest = payload;
    for (let step = 0; step < 5; step++)
      succeeded(await maker.upload(id, { payload: (newest = movePoint(newest)) }));
    await dying;

    for (const follower of followers) {
      await expect.poll(() => follower.held).toMatchObject({ version: 6, payload: newest });
      await expect.poll(() => follower.joined && follower.connections > 1).toBe(true);
    }
    stopAll();
    await servers[1]!.restart();
  }
});
