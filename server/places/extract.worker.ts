import { createReadStream, statSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { pipeline } from 'node:stream/promises';
import { parentPort } from 'node:worker_threads';
import { shortestWay, type LatLng } from '@route-map/core';
import { OSMTransform } from 'osm-pbf-parser-node';
import { isFindable, placesOf, type Tags } from './osmTags.ts';
import { termsOf } from './terms.ts';

type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

const OUTLINE_SAMPLES = 6;

// Ways and relations refer to nodes that came earlier, too many for memory. This nameless database is a
// temporary file with a small cache, which the system removes even after a crash.
const scratch = new DatabaseSync('');
scratch.exec(`
  PRAGMA journal_mode = OFF;
  CREATE TABLE nodes (id INTEGER PRIMARY KEY, lat INTEGER, lng INTEGER);
  CREATE TABLE ways (id INTEGER PRIMARY KEY, nodes TEXT);
  CREATE TABLE found (number INTEGER PRIMARY KEY, key TEXT UNIQUE, importance REAL, row TEXT);
  BEGIN;
`);
const addNode = scratch.prepare('INSERT OR REPLACE INTO nodes VALUES (?, round(? * 1e7), round(? * 1e7))');
const getNode = scratch.prepare('SELECT lat / 1e7 AS lat, lng / 1e7 AS lng FROM nodes WHERE id = ?');
const addWay = scratch.prepare('INSERT OR REPLACE INTO ways VALUES (?, ?)');
const getWay = scratch.prepare('SELECT nodes FROM ways WHERE id = ?');
const addFound = scratch.prepare(`
  INSERT INTO found (key, importance, row) VALUES (?, ?, ?)
  ON CONFLICT (key) DO UPDATE SET importance = excluded.importance, row = excluded.row
  WHERE excluded.importance > importance
`);

function sample<Item>(items: Item[]): Item[] {
  const step = Math.ceil(items.length / OUTLINE_SAMPLES);
  return items.filter((_, index) => index % step === 0);
}

/** An extract leaves out the nodes beyond its edge. */
function locate(nodeIds: number[]): LatLng[] {
  return nodeIds.flatMap((id) => (getNode.get(id) as LatLng | undefined) ?? []);
}

function middleOf(outline: LatLng[]): LatLng | undefined {
  const first = outline[0];
  if (!first) return undefined;
  const midway = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const east = midway(outline.map(({ lng }) => shortestWay(lng - first.lng, 360)));
  return { lat: midway(outline.map(({ lat }) => lat)), lng: shortestWay(first.lng + east, 360) };
}

const isLine = (element: OsmElement): boolean =>
  element.type === 'way' && element.refs[0] !== element.refs.at(-1);

/** The middle of an area, and a node halfway along a line, so that a curved street is met on the street. */
function positionOf(element: OsmElement): LatLng | undefined {
  if (element.type === 'node') return { lat: element.lat, lng: element.lon };
  if (element.type === 'way') {
    const outline = locate(sample(element.refs));
    return isLine(element) ? outline[outline.length >> 1] : middleOf(outline);
  }
  if (!['multipolygon', 'building', 'site', 'boundary'].includes(element.tags?.type ?? '')) return undefined;
  const nodeIds = sample(element.members).flatMap(({ type, ref }) => {
    if (type === 'way') return (getWay.get(ref)?.nodes as string | undefined)?.split(',').map(Number) ?? [];
    return type === 'node' ? [ref] : [];
  });
  return middleOf(locate(nodeIds));
}

function take(element: OsmElement): void {
  if (element.type === 'node') addNode.run(element.id, element.lat, element.lon);
  if (element.type === 'way') addWay.run(element.id, sample(element.refs).join());
  const at = element.tags && isFindable(element.tags) && positionOf(element);
  if (!at) return;
  for (const place of placesOf(element.tags!, at, isLine(element))) {
    const { lat, lng, label, importance } = place;
    const names = place.names.map((words) => words.join(' '));
    addFound.run(
      place.key,
      importance,
      JSON.stringify({ lat, lng, label, importance, names, terms: termsOf(place) }),
    );
  }
}

/** Gives the number of places in the file, and posts the share of it that has been read as it goes. */
export async function readExtract(file: string): Promise<number> {
  const { size } = statSync(file);
  const bytes = createReadStream(file);
  await pipeline(
    bytes,
    new OSMTransform({}, { readableHighWaterMark: 1 }),
    async (blocks: AsyncIterable<OsmElement[]>) => {
      for await (const block of blocks) {
        block.forEach(take);
        parentPort?.postMessage(bytes.bytesRead / size);
      }
    },
  );
  return scratch.prepare('SELECT count(*) AS total FROM found').get()!.total as number;
}

/** Places as a JSON list. A file always gives the same ones in the same order, so any process can carry on. */
export function takeBatch({ after, count }: { after: number; count: number }): string {
  const rows = scratch
    .prepare('SELECT row FROM found WHERE number > ? ORDER BY number LIMIT ?')
    .all(after, count);
  return `[${rows.map(({ row }) => row).join()}]`;
}
