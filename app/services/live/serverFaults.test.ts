import { toPayload } from '@route-map/core';
import { sampleContents, seededRandom } from '@route-map/core/testing';
import { startPostgres, type Postgres } from '../../../server/testing/postgres';
import { startServerProcess, type ServerProcess } from '../../../server/testing/serverProcess';
import { launchPhone, type Phone } from '../../testing/phone';
import {
  downloads,
  movePoint,
  ownMap,
  receivedSummaries,
  share,
  untilViewed,
  uploadAgain,
  viewed,
  watch,
} from '../../testing/scenes';
import { unreliable } from '../../testing/unreliableChannel';
import { until } from '../../testing/until';
import { failedWith } from '../errors';

let postgres: Postgres;
let server: ServerProcess;

beforeAll(async () => {
  postgres = await startPostgres();
  server = await startServerProcess({ DATABASE_URL: postgres.url, USER_UPLOADS_PER_MINUTE: '1000' });
});
afterAll(async () => {
  await server?.kill();
  await postgres?.destroy();
});

const newPhones = (count: number) =>
  Promise.all(Array.from({ length: count }, () => launchPhone(server.url)));
const signIns = (phone: Phone) =>
  phone.network.calls.filter((call) => call === 'POST /auth/anonymous').length;
const endAllSessions = () => postgres.query('delete from sessions');
const backUp = () => postgres.run('pg_dump', '-Fc', '-f', 'backup.dump', postgres.url);

async function restoreBackup() {
  await server.stop();
  await postgres.run(
    'pg_restore',
    '--clean',
    '--if-exists',
    '--single-transaction',
    '-d',
    postgres.url,
    'backup.dump',
  );
  await server.restart();
}

test('field case: the token stops working, and the maker uploads again', async () => {
  const [maker] = await newPhones(1);
  const [first, second] = [await share(maker), await share(maker)];
  await endAllSessions();

  const outcomes = await Promise.all([uploadAgain(maker, first.id), uploadAgain(maker, second.id)]);

  expect(outcomes).toMatchObject([first, second].map(({ code }) => ({ code, version: 2 })));
  expect(signIns(maker)).toBe(2);
});

test('field case: the token is renewed, then the socket drops', async () => {
  const [maker, renewed, unaware] = await newPhones(3);
  const { id, code } = await share(maker);
  await Promise.all([watch(renewed, code), watch(unaware, code)]);
  await endAllSessions();
  await renewed.services.sharing.listUploaded();

  for (const phone of [renewed, unaware]) phone.network.dropConnections();
  await uploadAgain(maker, id);

  for (const phone of [renewed, unaware]) {
    await untilViewed(phone, code, { version: 2, live: true });
    expect(signIns(phone)).toBe(2);
  }
});

test('field case: the server restarts, and the maker uploads before the viewer is back', async () => {
  const [maker, phone] = await newPhones(2);
  const [changed, same] = [await share(maker), await share(maker)];
  await watch(phone, changed.code);
  await watch(phone, same.code);

  phone.network.state = 'cut';
  await server.restart();
  await untilViewed(phone, changed.code, { live: false, problem: 'offline' });
  await uploadAgain(maker, changed.id);
  phone.network.calls = [];
  phone.network.state = 'up';

  await untilViewed(phone, changed.code, { version: 2, live: true });
  await untilViewed(phone, same.code, { version: 1, live: true });
  expect(downloads(phone)).toEqual([`GET /snapshots/by-code/${changed.code}`]);
});

test('after a restore from an older backup, nobody loses a copy and makers reach their viewers again', async () => {
  const [maker, viewer] = await newPhones(2);
  const [old, forked] = [await share(maker), await share(maker, sampleContents({ points: 30 }))];
  await watch(viewer, old.code);
  await watch(viewer, forked.code);
  await backUp();

  const [newMaker, newViewer, collector] = await newPhones(3);
  const newer = await share(newMaker);
  await Promise.all([watch(newViewer, old.code), watch(newViewer, newer.code)]);
  for (let count = 0; count < 12; count++)
    await collector.services.received.add((await share(newMaker)).code);
  await uploadAgain(maker, old.id);
  await uploadAgain(maker, old.id);
  await uploadAgain(maker, forked.id);
  for (const phone of [viewer, newViewer]) await untilViewed(phone, old.code, { version: 3 });
  await untilViewed(viewer, forked.code, { version: 2 });
  const copy = viewed(newViewer, newer.code).payload;
  collector.network.calls = [];

  await restoreBackup();

  await untilViewed(newViewer, newer.code, {
    problem: 'unknown_code',
    live: false,
    removed: false,
    payload: copy,
  });
  for (const phone of [viewer, newViewer]) await untilViewed(phone, old.code, { version: 3, live: true });
  expect(await uploadAgain(maker, old.id)).toMatchObject({ code: old.code, version: 4, previousCode: null });
  for (const phone of [viewer, newViewer]) {
    await untilViewed(phone, old.code, { version: 4, payload: ownMap(maker, old.id).contents });
  }

  const moved = await uploadAgain(newMaker, newer.id);
  expect(moved.previousCode).toBe(newer.code);
  expect(await uploadAgain(newMaker, newer.id)).toMatchObject({ code: moved.code, previousCode: null });

  // Twelve unknown codes, and the server's limit is ten: the user can still add a map.
  await collector.wake();
  expect(downloads(collector)).toHaveLength(5);
  await watch(collector, moved.code);
  expect(receivedSummaries(collector)).toHaveLength(13);

  // A maker who goes on from the backup makes another version 2. A patch to that one must not meet the viewer's.
  await untilViewed(viewer, forked.code, { live: true });
  await maker.services.sharing.takeTheirs(forked.id);
  for (const index of [5, 6]) {
    movePoint(maker, forked.id, index);
    await maker.services.sharing.upload(forked.id);
  }
  await untilViewed(viewer, forked.code, { version: 3, payload: ownMap(maker, forked.id).contents });
});

test('simulation: through every fault, each recipient ends on the maker’s last version', async () => {
  const seed = Number(process.env.SEED ?? 20270106);
  const [random, chance] = [seededRandom(seed), seededRandom(seed + 1)];
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const faults = { dropped: 0, late: 0, repeated: 0, lostReplies: 0 };

  const [maker] = await newPhones(1);
  const maps = [
    await share(maker, sampleContents({ points: 30, notes: 2 })),
    await share(maker, sampleContents({ points: 30 })),
  ];
  const recipients = await Promise.all(
    [1, 2, 3, 4].map(() => launchPhone(server.url, { channel: (real) => unreliable(real, chance, faults) })),
  );
  const phones = [maker, ...recipients];
  for (const phone of recipients) for (const { code } of maps) await watch(phone, code);
  for (const phone of phones) {
    phone.network.onReply = () => (chance() < 0.4 ? ((faults.lostReplies += 1), 'lose') : undefined);
  }

  const uploadsAsked = maps.map(() => 1);
  async function editAndUpload() {
    const { id } = pick(maps);
    const { contents } = await maker.services.ownMaps.open(id);
    const points = [...contents.points];
    const [extra] = sampleContents({ seed: random() * 1e6 }).points;
    points.splice(Math.floor(random() * points.length), pick([0, 1]), extra);
    maker.services.ownMaps.setContents(id, { ...contents, points });
    uploadsAsked[maps.findIndex((map) => map.id === id)] += 1;
    await maker.services.sharing.upload(id).catch((error: unknown) => {
      if (!failedWith(error, 'offline')) throw error;
    });
  }
  const mishaps = [
    () => pick(phones).network.dropConnections(),
    () => pick(phones).setAirplaneMode(true),
    () => phones.forEach((phone) => phone.setAirplaneMode(false)),
    () => phones.forEach((phone) => phone.setAirplaneMode(false)),
    () => pick(phones).setAppState('active'),
    () => {
      const phone = pick(phones);
      phone.kill();
      return phone.launch();
    },
  ];

  for (let step = 1; step <= 120; step++) {
    await editAndUpload();
    if (random() < 0.3) await pick(mishaps)();
    if (step === 40) await server.restart();
    if (step === 80) await Promise.all([editAndUpload(), server.kill().then(() => server.restart())]);
  }

  // The faults go on. Only airplane mode ends, and the maker keeps trying until the last upload is answered.
  for (const phone of phones) if (!phone.system.connected) phone.setAirplaneMode(false);
  for (const [index, { id, code }] of maps.entries()) {
    const last = await until(() => maker.services.sharing.upload(id));
    const payload = toPayload((await maker.services.ownMaps.open(id)).contents);
    expect(last.code).toBe(code);
    expect(last.version).toBeLessThanOrEqual(uploadsAsked[index] + 1);
    for (const phone of recipients) {
      await phone.services.received.open(code);
      await untilViewed(phone, code, { version: last.version, live: true, removed: false });
      expect(viewed(phone, code).payload).toEqual(payload);
    }
  }
  for (const count of Object.values(faults)) expect(count).toBeGreaterThan(0);
});
