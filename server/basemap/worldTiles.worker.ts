import { gzipSync } from 'node:zlib';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { toWorld } from '@route-map/core';
import { readCities } from '../geodata/cities.ts';
import { readOutlines } from './outlines.ts';
import { WORLD_MAX_ZOOM, type TileAddress } from './tile.ts';

const EXTENT = 4096;
const DETAILED_FROM_ZOOM = 5;
const CITIES_FROM_ZOOM = 3;
const CITIES_A_TILE = 20;
/** The whole tile, for the land to be drawn on. */
const SEA: Feature = {
  type: 3,
  tags: {},
  geometry: [
    [
      [0, 0],
      [EXTENT, 0],
      [EXTENT, EXTENT],
      [0, EXTENT],
      [0, 0],
    ],
  ],
};

function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

function indexOutlines(scale: '50m' | '10m'): Record<'land' | 'borders' | 'countries', GeoJSONVT> {
  const { land, borders, countries } = readOutlines(scale);
  const options = { maxZoom: WORLD_MAX_ZOOM, indexMaxZoom: 0, extent: EXTENT, tolerance: 4 };
  return {
    land: new GeoJSONVT(land, options),
    borders: new GeoJSONVT(borders, options),
    countries: new GeoJSONVT(countries, options),
  };
}

const coarse = lazy(() => indexOutlines('50m'));
const detailed = lazy(() => indexOutlines('10m'));
const citiesBySize = lazy(() =>
  Array.from(readCities(), (city) => ({
    name: city.name,
    population: city.minor ? 0 : city.population,
    ...toWorld(city),
  })).sort((a, b) => b.population - a.population),
);

/** The largest few; and all of them in the last tiles, which serve every closer zoom too. */
function citiesIn({ z, x, y }: TileAddress): Feature[] {
  if (z < CITIES_FROM_ZOOM) return [];
  const smallest = z === WORLD_MAX_ZOOM ? 0 : 2e7 / 3.5 ** z;
  const features: Feature[] = [];
  for (const city of citiesBySize()) {
    if (city.population < smallest || (z < WORLD_MAX_ZOOM && features.length === CITIES_A_TILE)) break;
    const [across, down] = [city.x * 2 ** z - x, city.y * 2 ** z - y];
    if (across < 0 || across >= 1 || down < 0 || down >= 1) continue;
    features.push({
      type: 1,
      tags: { name: city.name, population: city.population },
      geometry: [[Math.floor(across * EXTENT), Math.floor(down * EXTENT)]],
    });
  }
  return features;
}

export default function cutWorldTile({ z, x, y }: TileAddress): Uint8Array {
  const outlines = z < DETAILED_FROM_ZOOM ? coarse() : detailed();
  const layers = Object.entries(outlines).map(([name, index]) => [
    name,
    { features: index.getTile(z, x, y)?.features ?? [] },
  ]);
  const cities = { features: citiesIn({ z, x, y }) };
  return gzipSync(
    fromGeojsonVt(
      { ...Object.fromEntries(layers), cities, sea: { features: [SEA] } },
      { version: 2, extent: EXTENT },
    ),
  );
}
