import { join } from 'node:path';
import { metresBetween } from '@route-map/core';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { call, outcome, signIn, succeeded } from '../testing/client.ts';
import { writeExtract } from '../testing/osmExtract.ts';
import { startServerProcess } from '../testing/serverProcess.ts';
import { removeFolder, temporaryFolder } from '../testing/storage.ts';
import { onEachDatabase } from '../testing/suite.ts';

const READY = 'Places are ready to search';
const ask = (user, q, near?) =>
  user.call('GET', `/geocode?${new URLSearchParams(near ? { q, near } : { q })}`);
const search = async (user, q, near?) => succeeded(await ask(user, q, near));
const labels = async (user, q, near?) => (await search(user, q, near)).map(({ label }) => label);

const node = (id, lat, lon, tags?) => ({ type: 'node', id, lat, lon, tags });
const folder = temporaryFolder();
afterAll(() => removeFolder(folder));

/** An invented quarter of Lyon. */
const PLACES = writeExtract(join(folder, 'lyon.osm.pbf'), [
  node(1, 45.76, 4.83),
  node(2, 45.76, 4.832),
  node(3, 45.762, 4.832),
  node(4, 45.762, 4.83),
  node(5, 45.7599, 4.831, { name: 'Musée des Œufs', highway: 'bus_stop' }),
  node(6, 45.7601, 4.8315, { 'addr:housenumber': '12', 'addr:street': 'Avenue des Tisseurs' }),
  node(7, 45.7602, 4.8318, { 'addr:housenumber': '120', 'addr:street': 'Avenue des Tisseurs' }),
  node(8, 45.75, 4.84, { name: "Fish & Chips <2> l'Été", amenity: 'fast_food' }),
  node(9, 45.751, 4.841, { name: '北門食堂', amenity: 'restaurant' }),
  // More than one search looks at, in a row going north.
  ...Array.from({ length: 300 }, (_, index) =>
    node(100 + index, 45 + index * 0.003, 5, { name: 'Pain Quotidien', shop: 'bakery' }),
  ),
  { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
  { type: 'way', id: 2, refs: [1, 2], tags: { name: 'Avenue des Tisseurs', highway: 'residential' } },
  { type: 'way', id: 3, refs: [2, 3], tags: { name: 'Avenue des Tisseurs', highway: 'residential' } },
  { type: 'way', id: 4, refs: [998, 999], tags: { name: 'Impasse Coupée', highway: 'residential' } },
  {
    type: 'relation',
    id: 1,
    members: [{ type: 'way', ref: 1 }],
    tags: { type: 'multipolygon', name: 'Musée des Œufs', 'name:en': 'Egg Museum', tourism: 'museum' },
  },
  {
    type: 'relation',
    id: 2,
    members: [{ type: 'way', ref: 2 }],
    tags: { type: 'route', route: 'bus', name: 'Navette Zébrée' },
  },
]);

describe('with an extract', () =>
  onEachDatabase(
    (setup) => {
      let user;
      beforeAll(async () => {
        user = await setup.user();
        await vi.waitUntil(() => setup.server.output().includes(READY), 60_000);
      });

      test('a landmark is found at its middle, ahead of the bus stop named after it', async () => {
        const found = await search(user, 'MUSEE DES OEUFS');
        expect(found.map(({ label }) => label)).toEqual([
          'Musée des Œufs (museum)',
          'Musée des Œufs (bus stop)',
        ]);
        expect(metresBetween(found[0], { lat: 45.761, lng: 4.831 })).toBeLessThan(1);
      });

      test.each([
        ['12 Avenue des Tisseurs', ['12 Avenue des Tisseurs']],
        ['avenue des tisseurs 12', ['12 Avenue des Tisseurs']],
        ['12, av. des Tisseurs, 69002 Lyon, France', ['12 Avenue des Tisseurs']],
        ['Avenue des Tisseurs', ['Avenue des Tisseurs']],
        ['77 Avenue des Tisseurs', ['Avenue des Tisseurs']],
        ['avenue des tiss', ['Avenue des Tisseurs']],
        ['egg museum', ['Musée des Œufs (museum)']],
        ['北門食', ['北門食堂 (restaurant)']],
        ['Fish & Chips <2> l’ete', ["Fish & Chips <2> l'Été (fast food)"]],
        ['Avenue des Tisseurs, Paris', []],
        ['Impasse Coupée', []],
        ['Navette Zébrée', []],
        ["':* | !(\\", []],
      ])('%s', async (text, expected) => {
        expect(await labels(user, text)).toEqual(expected);
      });

      test('of many matches, the nearest eight come, nearest first', async () => {
        const found = await search(user, 'pain quotidien', '45.7505,5');
        expect(found.map(({ lat }) => Math.round((lat - 45) / 0.003))).toEqual([
          250, 251, 249, 252, 248, 253, 247, 254,
        ]);
      });
    },
    { PLACES },
  ));

function serverWith(env) {
  const running = {};
  beforeAll(async () => {
    running.server = await startServerProcess(env);
    running.user = await signIn(running.server.url);
  });
  afterAll(() => running.server.kill());
  return running;
}

describe('with no extract', () => {
  const plain = serverWith({});

  test.each([
    ['MÜNCHEN', 'Munich, Germany'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['lodz', 'Łódź, Poland'],
    ['東京', 'Tokyo, Japan'],
    ['москва', 'Moscow, Russia'],
    ['القاهرة', 'Cairo, Egypt'],
    ['amsterd', 'Amsterdam, Netherlands'],
    ['Portland, Maine', 'Portland, Maine, United States'],
    ['50667 Köln, Deutschland', 'Köln, Germany'],
  ])('%s is %s', async (text, label) => {
    expect((await labels(plain.user, text))[0]).toBe(label);
  });

  test('a large city does not win on the strength of a name in some other language', async () => {
    expect((await labels(plain.user, 'san')).filter((label) => !label.startsWith('San'))).toEqual([]);
  });

  test('the nearer of two cities comes first', async () => {
    expect((await labels(plain.user, 'Paris'))[0]).toBe('Paris, France');
    expect((await labels(plain.user, 'Paris', '33.66,-95.55'))[0]).toBe('Paris, Texas, United States');
  });

  test('coordinates are their own answer, and nonsense has none', async () => {
    expect(await search(plain.user, '43.5N 7.25W')).toEqual([
      { lat: 43.5, lng: -7.25, label: '43.5N 7.25W' },
    ]);
    expect(await search(plain.user, 'qqxyzzy')).toEqual([]);
  });

  test('a bad search is refused, and so is a stranger', async () => {
    const bad = [[' '], ['a\0'], ['a'.repeat(201)], ['Paris', '91,0'], ['Paris', '1,2,3'], ['Paris', '-,-']];
    for (const [text, near] of bad) expect(outcome(await ask(plain.user, text, near))).toBe('400 invalid');
    expect((await call(plain.server.url, 'GET', '/geocode?q=Paris')).status).toBe(401);
  });
});

describe.skipIf(!process.env.SAMPLE_DATA)('with the Monaco extract', () => {
  const monaco = serverWith({ PLACES: `${process.env.SAMPLE_DATA}/monaco/monaco.osm.pbf` });

  test.each([
    ['Casino de Monte Carlo', 43.73916, 7.428023],
    ['musee oceanographique', 43.730771, 7.425545],
    ['4 Avenue de la Madone', 43.740935, 7.427918],
    ['Rue du Gabian 24', 43.730091, 7.416232],
  ])('%s is found within 100 m', async (text, lat, lng) => {
    await expect.poll(monaco.server.output).toContain(READY);
    expect(metresBetween((await search(monaco.user, text))[0], { lat, lng })).toBeLessThan(100);
  });
});
