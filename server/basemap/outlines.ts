import { readFileSync } from 'node:fs';
import { shortestWay } from '@route-map/core';
import type { Feature, FeatureCollection, MultiLineString, MultiPolygon, Point, Position } from 'geojson';
import polylabel from 'polylabel';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;
type Rings = Position[][];

export interface Outlines {
  land: FeatureCollection<MultiPolygon>;
  borders: MultiLineString;
  countries: FeatureCollection<Point, { name: string; fromZoom: number }>;
}

/** The atlas is spherical, so a line may jump from 180 to -180. Drawn flat, each jump would be a streak. */
function unwrap(line: Position[], near: number): Position[] {
  let previous = near;
  return line.map(([lng, lat]) => [(previous += shortestWay(lng! - previous, 360)), lat!]);
}

/** Antarctica's coast goes all the way round, and becomes a flat shape when closed through the pole. */
function closeRing(ring: Position[]): Position[] {
  const [first, last] = [ring[0]!, ring.at(-1)!];
  return Math.abs(first[0]! - last[0]!) < 180 ? ring : [...ring, [last[0]!, -90], [first[0]!, -90], first];
}

function flatten(rings: Rings): Rings {
  const drawable = rings.filter((ring) => ring.some(([, lat]) => lat! > -89));
  return drawable.map((ring) => closeRing(unwrap(ring, drawable[0]![0]![0]!)));
}

/** A country is named in the roomiest spot of its mainland, from the zoom at which the name fits there. */
function labelOf(name: string, polygons: Rings[]): Outlines['countries']['features'][number] {
  const spot = polygons
    .toSorted((a, b) => b[0]!.length - a[0]!.length)
    .slice(0, 4)
    .map((rings) => polylabel(rings as [number, number][][], 0.1))
    .reduce((best, other) => (other.distance > best.distance ? other : best));
  const fromZoom = Math.min(7, Math.log2(7 / Math.max(spot.distance, 0.01)));
  const coordinates = [shortestWay(spot[0], 360), spot[1]];
  return { type: 'Feature', properties: { name, fromZoom }, geometry: { type: 'Point', coordinates } };
}

/** Natural Earth's countries at a scale of 1:50 or 1:10 million. */
export function readOutlines(scale: '50m' | '10m'): Outlines {
  const file = new URL(import.meta.resolve(`world-atlas/countries-${scale}.json`));
  const atlas = JSON.parse(readFileSync(file, 'utf8')) as Atlas;
  const shapes = feature(atlas, atlas.objects.countries).features.map(({ geometry, properties }) => {
    const polygons =
      geometry.type === 'Polygon' ? [geometry.coordinates] : (geometry as MultiPolygon).coordinates;
    return { name: properties.name, polygons: polygons.map(flatten).filter((rings) => rings.length > 0) };
  });
  const borders = mesh(atlas, atlas.objects.countries, (one, other) => one !== other).coordinates;
  return {
    land: {
      type: 'FeatureCollection',
      features: shapes.map(({ polygons }): Feature<MultiPolygon> => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'MultiPolygon', coordinates: polygons },
      })),
    },
    borders: { type: 'MultiLineString', coordinates: borders.map((line) => unwrap(line, line[0]![0]!)) },
    countries: {
      type: 'FeatureCollection',
      features: shapes.map(({ name, polygons }) => labelOf(name, polygons)),
    },
  };
}
