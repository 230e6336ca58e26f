import 'fake-indexeddb/auto';
import type { MapContents } from '@route-map/core';
import { sampleContents } from '@route-map/core/testing';
import { IDBFactory } from 'fake-indexeddb';
import { TIMING } from '../../config/timing';
import { afterThisTest } from '../../testing/cleanUp';
import { fakeModules, PhoneSystem } from '../../testing/fakeModules';
import { launchPhone } from '../../testing/phone';
import { share, untilRecipients, uploadAgain } from '../../testing/scenes';
import { serverForThisFile } from '../../testing/server';
import { until } from '../../testing/until';
import { createServices, type Services } from '../createServices';
import {
  createBrowserKeychain,
  createBrowserShelf,
  createBrowserSmallStorage,
  openBrowserDatabase,
} from './browserDatabase';
import { createDevice } from './createDevice';

const server = serverForThisFile();

globalThis.BroadcastChannel = class extends BroadcastChannel {
  constructor(name: string) {
    super(name);
    afterThisTest(() => this.close());
  }
};
beforeEach(() => void (globalThis.indexedDB = new IDBFactory()));

/** A tab saves only when it is told to, so that a test can make two tabs' edits overlap. */
async function openTab() {
  const database = openBrowserDatabase();
  const device = {
    ...createDevice(fakeModules(new PhoneSystem(), { alive: true }) as never),
    ownShelf: createBrowserShelf(database, 'own-maps'),
    receivedShelf: createBrowserShelf(database, 'received-maps'),
    small: createBrowserSmallStorage(database),
    keychain: createBrowserKeychain(database),
  };
  const tab = createServices({ serverUrl: server.url, device, timing: { ...TIMING, save: 3_600_000 } });
  afterThisTest(tab.stop);
  await tab.start();
  return tab;
}

async function oneMapInTwoTabs() {
  const tabs = await Promise.all([openTab(), openTab()]);
  const contents = sampleContents({ points: 3, annotations: 1 });
  const id = await tabs[0].ownMaps.create('Walk', contents);
  await Promise.all(tabs.map((tab) => tab.ownMaps.open(id)));
  const shownIn = (tab: Services) => tab.ownMaps.store.getState().opened[id];
  async function editAtOnce(...edits: Partial<MapContents>[]) {
    edits.forEach((edit, index) => tabs[index].ownMaps.setContents(id, { ...contents, ...edit }));
    await Promise.all(tabs.map((tab) => tab.ownMaps.retrySave()));
  }
  return { tabs, id, contents, shownIn, editAtOnce };
}

const titles = (tab: Services) =>
  tab.ownMaps.store
    .getState()
    .summaries.map(({ title }) => title)
    .sort();

test('field case: two browser tabs edit different maps', async () => {
  const tabs = await Promise.all([openTab(), openTab()]);
  await Promise.all(tabs.map((tab, index) => tab.ownMaps.create(`Map ${index}`, sampleContents())));
  for (const tab of tabs) await until(() => expect(titles(tab)).toEqual(['Map 0', 'Map 1']));
  await Promise.all(tabs.map((tab) => tab.stop()));
  expect(titles(await openTab())).toEqual(['Map 0', 'Map 1']);
});

test('field case: two browser tabs edit the same map', async () => {
  const { tabs, id, contents, shownIn, editAtOnce } = await oneMapInTwoTabs();
  const [a, b, c] = contents.points;
  const [d, e] = sampleContents({ seed: 2 }).points;
  const moved = { ...a, lat: 43 };

  await editAtOnce({ points: [moved, b, c, d] }, { points: [a, c, e], annotations: [] });

  const merged = { points: [moved, c, d, e], annotations: [], notes: [] };
  for (const tab of tabs) await until(() => expect(shownIn(tab).contents).toEqual(merged));
  expect((await (await openTab()).ownMaps.open(id)).contents).toEqual(merged);
  expect(titles(tabs[0])).toEqual(['Walk']);
});

test('where two tabs change the same point, the other tab’s work becomes a map of its own', async () => {
  const { tabs, contents, editAtOnce } = await oneMapInTwoTabs();
  await editAtOnce(...[41, 42].map((lat) => ({ points: [{ ...contents.points[0], lat }] })));

  await until(() => expect(titles(tabs[0])).toEqual(['Walk', 'Walk (other tab)']));
  const { ownMaps } = await openTab();
  const maps = await Promise.all(ownMaps.store.getState().summaries.map(({ id }) => ownMaps.open(id)));
  expect(maps.map((map) => map.contents.points[0].lat).sort()).toEqual([41, 42]);
});

test('tabs are one user: an upload in one keeps the other’s unsaved edit, and both go on with its code', async () => {
  const { tabs, id, contents, shownIn } = await oneMapInTwoTabs();
  tabs[1].ownMaps.setContents(id, { ...contents, annotations: [] });
  const { code } = await tabs[0].sharing.upload(id);

  await until(() => expect(shownIn(tabs[1])).toMatchObject({ shared: { code }, hasChanges: true }));
  expect(await tabs[1].sharing.upload(id)).toMatchObject({ code, version: 2 });
  await until(() =>
    expect(shownIn(tabs[0])).toMatchObject({ contents: { annotations: [] }, hasChanges: false }),
  );

  await tabs[0].sharing.deleteMap(id);
  await until(() => expect(shownIn(tabs[1])).toBeUndefined());
});

test('a map that one tab receives or removes is followed or dropped by the other', async () => {
  const maker = await launchPhone(server.url);
  const { id, code } = await share(maker);
  const [first, second] = await Promise.all([openTab(), openTab()]);
  const listed = (tab: Services) => tab.received.store.getState().summaries;
  await first.received.add(code);
  await until(() => expect(listed(second)).toHaveLength(1));

  await uploadAgain(maker, id);
  for (const tab of [first, second]) await until(() => expect(listed(tab)).toMatchObject([{ version: 2 }]));

  await first.received.remove(code);
  await until(() => expect(listed(second)).toEqual([]));
  await untilRecipients(maker, 0);
});
