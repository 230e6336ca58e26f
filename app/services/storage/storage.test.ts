import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FULL_MAP, sampleContents } from '@route-map/core/testing';
import { z } from 'zod';
import { createPhone, launchPhone, type Phone } from '../../testing/phone';
import { draw, movePoint, ownMap, ownSummaries, receivedSummaries, share, watch } from '../../testing/scenes';
import { serverForThisFile } from '../../testing/server';
import { until } from '../../testing/until';

const server = serverForThisFile();
const NEVER = 3_600_000;

const ownState = (phone: Phone) => phone.services.ownMaps.store.getState();
const fileOf = (phone: Phone, key: string) =>
  [...phone.system.disk.files.keys()].find((path) => path.includes(key) && path.endsWith('.json'))!;
const contentsOf = async (phone: Phone, id: string) => (await phone.services.ownMaps.open(id)).contents;

describe('autosave', () => {
  test('an edit keeps its identity, leaves the Library alone, and is on disk exactly a moment later', async () => {
    const phone = await launchPhone(server.url);
    const id = await draw(phone, sampleContents(FULL_MAP));
    const summaries = ownSummaries(phone);
    const edited = { ...ownMap(phone, id).contents, notes: [] };
    const stringify = jest.spyOn(JSON, 'stringify');

    phone.services.ownMaps.setContents(id, edited);

    expect(stringify).not.toHaveBeenCalled();
    stringify.mockRestore();
    expect(ownMap(phone, id).contents).toBe(edited);
    expect(ownSummaries(phone)).toBe(summaries);
    await until(() => expect(fileOf(phone, id)).toMatch(/\.2\.json$/));
    phone.kill();
    expect(await contentsOf(await phone.launch(), id)).toEqual(edited);
  });

  test('leaving the foreground right after a press saves it, and the camera', async () => {
    const phone = await launchPhone(server.url, { timing: { save: NEVER } });
    const id = await draw(phone);
    const contents = movePoint(phone, id);
    const camera = { lat: 43.7, lng: 7.4, zoom: 18.5 };
    phone.services.ownMaps.rememberCamera(id, camera);

    phone.setAppState('background');

    await until(() => expect(fileOf(phone, id)).toMatch(/\.2\.json$/));
    await until(() => expect(phone.system.small.get('preferences')).toContain('18.5'));
    phone.kill();
    expect(await (await phone.launch()).services.ownMaps.open(id)).toMatchObject({ contents, camera });
  });

  test('a crash at any step of a save leaves the old map or the new one, listed as it is', async () => {
    const phone = await launchPhone(server.url);
    const id = await draw(phone, sampleContents({ points: 3 }));
    await (await phone.restart()).services.ownMaps.open(id);
    const states: Map<string, string>[] = [];
    const small = new Map(phone.system.small);
    phone.system.disk.onStep = () => void states.push(new Map(phone.system.disk.files));
    phone.services.ownMaps.setContents(id, sampleContents({ points: 4 }));
    await phone.services.ownMaps.retrySave();

    const found = [];
    for (const files of states) {
      const crashed = await createPhone(server.url);
      crashed.system.disk.files = files;
      crashed.system.small = new Map(small);
      await crashed.launch();
      found.push([ownSummaries(crashed)[0].pointCount, (await contentsOf(crashed, id)).points.length].join());
    }
    expect(found).toEqual(['3,3', '3,3', '4,4', '4,4']);
  });

  test('field case: 50 full maps, a restart, then one failing write', async () => {
    const phone = await launchPhone(server.url);
    const maps = Array.from({ length: 50 }, (_, seed) => sampleContents({ ...FULL_MAP, seed }));
    const ids = await Promise.all(maps.map((contents) => phone.services.ownMaps.create('Full', contents)));
    await phone.restart();
    for (const [index, id] of ids.entries()) {
      expect(JSON.stringify(await contentsOf(phone, id))).toBe(JSON.stringify(maps[index]));
    }

    phone.system.disk.failingWrites = 1;
    movePoint(phone, ids[7]);
    await until(() => expect(ownState(phone).saveError).toMatch(/Could not save/));

    phone.kill();
    expect(await contentsOf(await phone.launch(), ids[7])).toEqual(maps[7]);
    expect(ownSummaries(phone)).toHaveLength(50);
  });

  test('an edit that could not be saved stays, even once its map is closed, until a retry saves it', async () => {
    const phone = await launchPhone(server.url);
    const id = await draw(phone);
    phone.system.disk.failingWrites = 1;
    const contents = movePoint(phone, id);
    phone.services.ownMaps.close(id);
    await until(() => expect(ownState(phone).saveError).not.toBeNull());

    await phone.services.ownMaps.retrySave();

    expect(ownState(phone).saveError).toBeNull();
    phone.kill();
    expect(await contentsOf(await phone.launch(), id)).toEqual(contents);
  });
});

describe('the Library', () => {
  test('lists 200 maps, newest first, without reading one of them', async () => {
    const phone = await launchPhone(server.url);
    const contents = sampleContents({ points: 60 });
    const ids = await Promise.all(
      Array.from({ length: 200 }, () => phone.services.ownMaps.create('Walk', contents)),
    );
    await until(() => expect(Date.now()).toBeGreaterThan(ownSummaries(phone)[0].updatedAt));
    await phone.services.ownMaps.rename(ids[80], '  Renamed ');

    await phone.restart();

    expect(ownSummaries(phone)).toHaveLength(200);
    expect(ownSummaries(phone)[0]).toMatchObject({
      id: ids[80],
      title: 'Renamed',
      pointCount: 60,
      code: null,
    });
    expect(ownSummaries(phone)[0].outline).toHaveLength(24);
    expect(phone.system.disk.reads).toEqual([]);
  });

  test('rebuilds a damaged index from the maps', async () => {
    const phone = await launchPhone(server.url);
    await draw(phone);
    await phone.quit();
    phone.system.small.set('own-maps-index', '{"format":1,"rows":[[');
    expect(ownSummaries(await phone.launch())).toMatchObject([{ title: 'Harbour walk' }]);
  });

  test('refuses a blank or long title, and counts 𠮷 as one character', async () => {
    const { ownMaps } = (await launchPhone(server.url)).services;
    await expect(ownMaps.create('  ')).rejects.toMatchObject({
      reason: 'invalid',
      message: 'Enter some text',
    });
    const id = await ownMaps.create('𠮷'.repeat(60));
    await expect(ownMaps.rename(id, '𠮷'.repeat(61))).rejects.toMatchObject({ reason: 'invalid' });
    expect(ownMaps.store.getState().summaries).toMatchObject([{ title: '𠮷'.repeat(60) }]);
  });

  test('a map stays open until the last screen that opened it has closed', async () => {
    const phone = await launchPhone(server.url);
    const id = await draw(phone);
    await phone.services.ownMaps.open(id);
    phone.services.ownMaps.close(id);
    expect(ownMap(phone, id)).toBeDefined();
    phone.services.ownMaps.close(id);
    expect(ownMap(phone, id)).toBeUndefined();
  });

  test.each([
    ['cut short', (text: string) => text.slice(0, 100)],
    ['of a later format', (text: string) => text.replace('"format":1', '"format":2')],
  ])('field case: one stored map is damaged (%s)', async (_, damage) => {
    const phone = await launchPhone(server.url);
    const broken = await share(phone);
    const whole = await draw(phone);
    await phone.quit();
    const path = fileOf(phone, broken.id);
    const text = damage(phone.system.disk.files.get(path)!);
    phone.system.disk.files.set(path, text);
    await phone.launch();

    await expect(phone.services.ownMaps.open(broken.id)).rejects.toMatchObject({ reason: 'damaged' });
    expect((await contentsOf(phone, whole)).points).toHaveLength(3);
    expect(ownState(phone)).toMatchObject({ damaged: [broken.id], summaries: [{ id: whole }] });

    const [uploaded] = await phone.services.sharing.listUploaded();
    await phone.services.sharing.restore(uploaded.id);
    await phone.restart();
    expect(ownSummaries(phone).map(({ code }) => code)).toContain(broken.code);
    expect(phone.system.disk.files.get(path)).toBe(text);
  });

  test('a damaged copy of a received map is downloaded again', async () => {
    const { code } = await share(await launchPhone(server.url));
    const phone = await launchPhone(server.url);
    await watch(phone, code);
    await phone.quit();
    phone.system.disk.files.set(fileOf(phone, code), '');
    await phone.launch();

    await expect(phone.services.received.open(code)).rejects.toMatchObject({ reason: 'damaged' });

    await until(() => expect(receivedSummaries(phone)).toMatchObject([{ code, version: 1 }]));
  });

  test('opens a stored library of the first format', async () => {
    const stored = JSON.parse(readFileSync(join(__dirname, 'fixtures/library-format-1.json'), 'utf8'));
    const phone = await createPhone(server.url);
    phone.system.disk.files = new Map(Object.entries(stored.files));
    phone.system.small = new Map(Object.entries(stored.small));
    phone.system.keychain = new Map(Object.entries(stored.keychain));
    phone.setAirplaneMode(true);
    const { ownMaps, received, session, notifications, preferences } = (await phone.launch()).services;

    const [draft, gate] = await Promise.all(ownSummaries(phone).map(({ id }) => ownMaps.open(id)));
    expect(draft).toMatchObject({ title: 'Draft', shared: null, camera: null });
    expect(gate).toMatchObject({
      title: '北口 🚪 مخرج',
      shared: { version: 2 },
      hasChanges: true,
      camera: { zoom: 17.5 },
    });
    expect(Object.values(gate.contents).map(({ length }) => length)).toEqual([5, 2, 2]);
    expect(gate.contents.points[0].lng).toBe(sampleContents().points[0].lng);

    expect(receivedSummaries(phone)).toMatchObject([
      { title: 'Festival', version: 2, unseen: true, removed: false },
      { title: 'Last year', version: 1, unseen: false, removed: true },
    ]);
    expect((await received.open(receivedSummaries(phone)[0].code)).payload.points).toHaveLength(3);
    expect(stored.keychain.accounts).toContain((await session.recoveryKey()).replaceAll(' ', ''));
    expect(notifications.store.getState().enabled).toBe(false);
    expect(preferences.get('example', z.string())).toBe('kept');

    phone.setAirplaneMode(false);
    await until(() =>
      expect(phone.network.calls).toContainEqual(expect.stringMatching(/^DELETE \/subscriptions/)),
    );
  });
});
