import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { toWorld } from '@route-map/core';
import Fastify from 'fastify';
import { PbfReader } from 'pbf';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { removeFolder, temporaryFolder } from '../testing/storage.ts';
import { basemapRoutes } from './routes.ts';

const folder = temporaryFolder();
afterAll(() => removeFolder(folder));

async function serve(streetMap?) {
  const app = Fastify();
  onTestFinished(() => app.close());
  await app.register(basemapRoutes, { streetMap });
  return app;
}

/** The layers of the tile that holds a place, and where in it the place is. */
async function tileAt(app, template, z, place) {
  const [x, y] = [toWorld(place).x * 2 ** z, toWorld(place).y * 2 ** z];
  const reply = await app.inject(template.replace('{z}/{x}/{y}', `${z}/${Math.floor(x)}/${Math.floor(y)}`));
  const { layers } = new VectorTile(new PbfReader(gunzipSync(reply.rawPayload)));
  const features = (name) =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, index) => layers[name].feature(index));
  return { features, spot: { x: (x % 1) * 4096, y: (y % 1) * 4096 } };
}

/** A PMTiles archive with one tile, 0/0/0, in a directory that is not compressed. */
function writeArchive(tile) {
  const directory = Buffer.from([1, 0, 1, tile.length, 1]);
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  const tilesAt = 127 + directory.length;
  [127, directory.length, 0, 0, 0, 0, tilesAt, tile.length].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + 8 * index),
  );
  header.set([1, 1, 2, 1, 0, 14], 96);
  [7, 43, 8, 44].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index));
  return Buffer.concat([header, directory, tile]);
}

describe('world outlines', () => {
  const app = Fastify().register(basemapRoutes, {});
  afterAll(() => app.close());
  const world = (z, lat, lng) => tileAt(app, '/basemap/world/{z}/{x}/{y}', z, { lat, lng });

  async function isLand(z, lat, lng) {
    const { features, spot } = await world(z, lat, lng);
    const crossesRay = (a, b) =>
      a.y > spot.y !== b.y > spot.y && spot.x < a.x + ((spot.y - a.y) * (b.x - a.x)) / (b.y - a.y);
    const crossings = (ring) => ring.filter((point, index) => crossesRay(point, ring.at(index - 1))).length;
    return features('land').some(
      (country) => country.loadGeometry().reduce((sum, ring) => sum + crossings(ring), 0) % 2,
    );
  }

  test('the style is valid and names no host', async () => {
    const { style, streets, credits } = (await app.inject('/basemap/config')).json();
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toContain('//');
    expect({ streets, credits }).toEqual({ streets: null, credits: 'Natural Earth · GeoNames' });
  });

  test.each([1, 6])(
    'at zoom %i, land that crosses the antimeridian is whole and leaves no streak',
    async (z) => {
      const land = {
        Paris: [48.8, 2.3],
        'west of 180°': [67, 178],
        'east of 180°': [67, -178],
        Antarctica: [-80, 60],
      };
      const sea = {
        'level with Fiji': [-16.6, -20],
        'level with Chukotka': [67, 0],
        'level with Wrangel': [71.2, 0],
        'off Antarctica': [-60, 60],
      };
      for (const [name, place] of Object.entries(land)) expect(await isLand(z, ...place), name).toBe(true);
      for (const [name, place] of Object.entries(sea)) expect(await isLand(z, ...place), name).toBe(false);
    },
  );

  test('countries and large cities are named from afar, and villages close up', async () => {
    const names = (tile, layer) => tile.features(layer).map(({ properties }) => properties.name);
    const europe = await world(3, 48.8, 2.3);
    expect(names(europe, 'countries')).toContain('France');
    expect(names(europe, 'cities')).toContain('Paris');
    expect(europe.features('borders')).not.toEqual([]);
    expect(names(await world(10, 42.577, 1.668), 'cities')).toContain('Soldeu');
  });

  test.each(['11/0/0', '1/2/0', '1/0/-1', 'a/b/c'])('there is no tile %s', async (address) => {
    expect((await app.inject(`/basemap/world/${address}`)).statusCode).toBe(404);
  });
});

describe('streets', () => {
  const archive = writeArchive(gzipSync('the only tile'));
  const saved = (name, bytes) => (writeFileSync(join(folder, name), bytes), join(folder, name));

  test('an archive gives its bounds, its credits and its tiles', async () => {
    const app = await serve(saved('good.pmtiles', archive));
    const { style, streets, credits } = (await app.inject('/basemap/config')).json();
    expect(validateStyleMin(style)).toEqual([]);
    expect(streets).toEqual([7, 43, 8, 44]);
    expect(credits).toContain('© OpenStreetMap · OpenMapTiles');
    const tile = (address) => app.inject(style.sources.streets.tiles[0].replace('{z}/{x}/{y}', address));
    expect(gunzipSync((await tile('0/0/0')).rawPayload).toString()).toBe('the only tile');
    expect((await tile('1/0/0')).statusCode).toBe(204);
  });

  test('a file that is no archive, or only part of one, stops the start', async () => {
    await expect(serve(saved('page.pmtiles', '<html>Not found</html>'))).rejects.toThrow(
      /^STREET_MAP: .*page/,
    );
    await expect(serve(saved('part.pmtiles', archive.subarray(0, -5)))).rejects.toThrow(
      /^STREET_MAP: .*cut short/,
    );
  });

  test("an operator's style is passed on, and covers the world", async () => {
    const app = await serve('https://tiles.example.org/style.json');
    expect((await app.inject('/basemap/config')).json()).toMatchObject({
      style: 'https://tiles.example.org/style.json',
      streets: [-180, -90, 180, 90],
    });
  });

  test.skipIf(!process.env.SAMPLE_DATA)("Monaco's archive has its street names", async () => {
    const app = await serve(`${process.env.SAMPLE_DATA}/monaco/monaco.pmtiles`);
    const { features } = await tileAt(app, '/basemap/streets/{z}/{x}/{y}', 14, { lat: 43.7345, lng: 7.4195 });
    expect(features('transportation_name').map(({ properties }) => properties['name:latin'])).toContain(
      'Rue Grimaldi',
    );
  });
});
