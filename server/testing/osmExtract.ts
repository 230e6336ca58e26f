import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export type OsmElement = { id: number; tags?: Record<string, string> } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

const TYPES = ['node', 'way', 'relation'];
const BLOCK_SIZE = 8000;

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function blob(type: string, data: Uint8Array) {
  const body = message(
    (pbf) => (pbf.writeVarintField(2, data.length), pbf.writeBytesField(3, deflateSync(data))),
  );
  const header = message((pbf) => (pbf.writeStringField(1, type), pbf.writeVarintField(3, body.length)));
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, body]);
}

const deltas = (ids: number[]) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function writeElement(pbf: PbfWriter, element: OsmElement, indexOf: (text: string) => number) {
  pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(indexOf));
  pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(indexOf));
  if (element.type === 'node') {
    pbf.writeSVarintField(1, element.id);
    pbf.writeSVarintField(8, Math.round(element.lat * 1e7));
    pbf.writeSVarintField(9, Math.round(element.lon * 1e7));
    return;
  }
  pbf.writeVarintField(1, element.id);
  if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
  pbf.writePackedVarint(
    8,
    element.members.map(() => 0),
  );
  pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
  pbf.writePackedVarint(
    10,
    element.members.map(({ type }) => TYPES.indexOf(type)),
  );
}

function block(elements: OsmElement[]) {
  const strings = new Map([['', 0]]);
  const indexOf = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((pbf) => {
    for (const element of elements) {
      const field = { node: 1, way: 3, relation: 4 }[element.type];
      pbf.writeBytesField(
        field,
        message((inner) => writeElement(inner, element, indexOf)),
      );
    }
  });
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return message((pbf) => (pbf.writeBytesField(1, table), pbf.writeBytesField(2, group)));
}

/** Writes an .osm.pbf file: nodes first, then ways, then relations. */
export function writeExtract(file: string, elements: OsmElement[]) {
  const parts = [
    blob(
      'OSMHeader',
      message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
    ),
  ];
  for (const type of TYPES) {
    const ofType = elements.filter((element) => element.type === type);
    for (let start = 0; start < ofType.length; start += BLOCK_SIZE) {
      parts.push(blob('OSMData', block(ofType.slice(start, start + BLOCK_SIZE))));
    }
  }
  writeFileSync(file, Buffer.concat(parts));
  return file;
}
