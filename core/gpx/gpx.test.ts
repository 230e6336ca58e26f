import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contentSchema, routeMetres, titleSchema } from '../index.ts';
import { FULL_MAP, sampleContents } from '../testing/index.ts';
import { GpxError, gpxToMap, MAX_GPX_BYTES, readGpx, writeGpx } from './index.ts';

const gpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">${body}</gpx>`;
const points = (tag, places) =>
  places.map(([lat, lng]) => `<${tag} lat="${lat}" lon="${lng}"><ele>1</ele></${tag}>`).join('\n');
const segment = (...places) => `<trkseg>${points('trkpt', places)}</trkseg>`;
const waypoint = (name) => `<wpt lat="1" lon="2"><name>${name}</name></wpt>`;
const track = (places) => gpx(`<trk>${segment(...places)}</trk>`);

function importFirst(text) {
  const file = readGpx(text);
  const map = gpxToMap(file, file.choices[0], randomUUID);
  titleSchema.parse(map.title);
  contentSchema.parse(map.contents);
  return map;
}

test('each route and each segment is a choice of its own', () => {
  const file = readGpx(
    gpx(`<metadata><name>Holiday</name></metadata><rte>${points('rtept', [
      [0, 0],
      [0, 1],
    ])}</rte>
      <trk><name>Day 1</name>${segment([1, 1], [1, 1.01])}<trkseg/>${segment([5, 5], [5.01, 5], [5.02, 5])}</trk>`),
  );
  expect(
    file.choices.map(({ label, pointCount, metres }) => [label, pointCount, Math.round(metres)]),
  ).toEqual([
    ['Route 1', 2, 111195],
    ['Day 1, part 1 of 2', 2, 1112],
    ['Day 1, part 2 of 2', 3, 2224],
  ]);
  expect(file.choices.map((choice) => gpxToMap(file, choice, randomUUID).title)).toEqual([
    'Holiday',
    'Day 1, part 1 of 2',
    'Day 1, part 2 of 2',
  ]);
});

test('named waypoints become signs, and a file of nothing else says that it has no route', () => {
  const { contents, notices } = importFirst(gpx(`${waypoint('007')}${waypoint(' ')}<wpt lat="3" lon="4"/>`));
  expect(contents.annotations).toMatchObject([
    { kind: 'sign', lat: 1, lng: 2, text: '007', sign_color: '#FFD60A' },
  ]);
  expect(notices).toEqual([expect.stringContaining('no route or track')]);
});

describe('the same file, as other programs save it', () => {
  const clean = gpx(`${waypoint('Café &amp; bar')}<trk>${segment([1.5, 2.5], [3, 4])}</trk>`);
  test.each([
    ['a byte order mark, a blank line and CRLF', `\uFEFF\r\n${clean.replaceAll('\n', '\r\n')}`],
    ['prefixed tags', clean.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['CDATA', clean.replace('Café &amp; bar', '<![CDATA[Café & bar]]>')],
    ['numeric references', clean.replace('é &amp;', '&#233; &#x26;')],
    ['an indented name', clean.replace('Café', '\n\t Café').replace('bar<', 'bar\n<')],
    ['single quotes', clean.replaceAll('"', "'")],
    ['decimal commas', clean.replace('"1.5"', '"1,5"')],
    ['a comment', clean.replace('<trkseg>', '<trkseg><!-- <trkpt lat="9" lon="9"/> -->')],
  ])('%s', (_, text) => expect(readGpx(text)).toEqual(readGpx(clean)));
});

test.each([
  ['', /empty/],
  ['<kml><Document/></kml>', /not a GPX file/],
  ['<!doctype html><html><body>Sign in<br></body></html>', /not a GPX file/],
  ['PK\u0003\u0004', /compressed/],
  [new TextDecoder().decode(Buffer.from(`\uFEFF${track([[1, 2]])}`, 'utf16le')), /UTF-16/],
  [
    track([
      [1, 2],
      [3, 4],
    ]).slice(0, -30),
    /stops before its end/,
  ],
  [gpx('\n<trk><trkseg></trk>'), /damaged at line 3/],
  [gpx('<trk><trkseg/></trk>'), /no route points/],
  [
    track([
      [1, 2],
      [95, 2],
    ]),
    /Point 2 of “Track 1” has the latitude “95”/,
  ],
  [track([[1, '0x10']]), /longitude “0x10”/],
  [gpx('<rte><rtept lat="1"/></rte>'), /Point 1 of “Route 1” has no longitude/],
])('a file that cannot be used names the cause (%#)', (text, message) => {
  expect(() => readGpx(text)).toThrow(GpxError);
  expect(() => readGpx(text)).toThrow(message);
});

test('a file over 20 MB is refused', () => {
  expect(() => readGpx(track([[1, 2]]).padEnd(MAX_GPX_BYTES + 1))).toThrow('larger than 20 MB');
});

test('what does not fit in a map is cut, and each cut is reported', () => {
  const signs = waypoint('𠮷'.repeat(201)) + waypoint('Caf\uFFFD').repeat(100);
  const { title, contents, notices } = importFirst(
    gpx(`${signs}<trk><name>${'x'.repeat(61)}</name>${segment([1, 2])}</trk>`),
  );
  expect([title.length, contents.annotations.length, contents.annotations[0].text]).toEqual([
    60,
    100,
    '𠮷'.repeat(200),
  ]);
  expect(notices).toEqual(
    ['first 100 of the 101', '1 sign was cut', 'title was cut', 'not UTF-8'].map((words) =>
      expect.stringContaining(words),
    ),
  );
});

describe('simplifying', () => {
  test('500 points stay as they are', () => {
    const { contents, notices } = importFirst(writeGpx('Full', sampleContents({ points: 500 })));
    expect([contents.points.length, notices]).toEqual([500, []]);
  });

  test('a long walk keeps its ends, its order and nearly all its length', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 501, max: 1200 }), fc.nat(), (count, seed) => {
        const file = readGpx(writeGpx('Walk', sampleContents({ points: count, seed })));
        const { contents, notices } = gpxToMap(file, file.choices[0], randomUUID);
        const indexOf = new Map(
          file.choices[0].points.map(({ lat, lng }, index) => [`${lat},${lng}`, index]),
        );
        const kept = contents.points.map(({ lat, lng }) => indexOf.get(`${lat},${lng}`));
        expect([kept.length, kept[0], kept.at(-1)]).toEqual([500, 0, count - 1]);
        expect(kept).toEqual(kept.toSorted((a, b) => a - b));
        expect(routeMetres(contents.points) / file.choices[0].metres).toBeGreaterThan(0.96);
        expect(notices).toEqual([expect.stringContaining(`simplified from ${count} points`)]);
      }),
      { numRuns: 15 },
    );
  });

  test('an out-and-back across the antimeridian keeps its turn', () => {
    const out = Array.from({ length: 401 }, (_, step) => [-16.8, ((179.8 + step / 1000 + 180) % 360) - 180]);
    const { contents } = importFirst(track([...out, ...out.toReversed()]));
    expect(contents.points.map(({ lng }) => lng.toFixed(1))).toEqual(['179.8', '-179.8', '179.8']);
  });
});

describe('export', () => {
  test('a full map comes back with its title, route and signs', () => {
    const original = sampleContents(FULL_MAP);
    const { title, contents } = importFirst(writeGpx('北口 🚪', original));
    const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 8), lng: expect.closeTo(lng, 8) });
    expect(title).toBe('北口 🚪');
    expect(contents.points).toMatchObject(original.points.map(near));
    expect(contents.annotations).toMatchObject(
      original.annotations.map((sign) => ({ ...near(sign), kind: sign.kind, text: sign.text })),
    );
  });

  const withSign = (text) => {
    const contents = sampleContents({ annotations: 1 });
    return writeGpx(text, { ...contents, annotations: [{ ...contents.annotations[0], text }] });
  };

  test('field case: a sign "Fish & Chips <2>" stays text in an export', () => {
    expect(withSign('Fish & Chips <2>')).toContain('<name>Fish &amp; Chips &lt;2&gt;</name>');
    expect(readGpx(withSign('Fish & Chips <2>')).waypoints[0].name).toBe('Fish & Chips <2>');
  });

  test('any text comes back', async () => {
    const piece = fc.constantFrom(
      '&amp;',
      '&#65;',
      '<![CDATA[',
      ']]>',
      '</name>',
      '"',
      "'",
      '$&',
      'a b',
      'a\nb',
      '0x1F',
      'مخرج',
      '𠮷',
    );
    await fc.assert(
      fc.property(fc.string({ unit: piece, minLength: 1 }), (text) => {
        expect(readGpx(withSign(text)).waypoints[0].name).toBe(text);
      }),
    );
  });

  test('nothing that GPX forbids is written', () => {
    const xml = writeGpx('Bell\u0007', {
      points: [
        { id: '', lat: 1e-7, lng: 180 },
        { id: '', lat: 0, lng: 100 },
      ],
      annotations: [],
      notes: [],
    });
    expect(xml).toMatch(/<name>Bell<\/name>[^]*lat="0.0000001" lon="-180"[^]*lat="0" lon="100"/);
  });
});

describe.skipIf(!process.env.SAMPLE_DATA)('files from other programs', () => {
  const read = (name) => readFileSync(`${process.env.SAMPLE_DATA}/gpx/${name}`, 'utf8');

  test.each([
    ['Austria.gpx', 0, 0, 82],
    ['Mojstrovka.gpx', 1, 2697.6, 0],
    ['caltopo-export.gpx', 2, 10970.4, 0],
    ['korita-zbevnica.gpx', 3, 14897.1, 2],
    ['mousehole_to_paul.gpx', 1, 991.4, 2],
    ['opencpn.gpx', 1, 62606, 0],
    ['unicode_with_bom.gpx', 0, 0, 1],
  ])('%s has %i choices, %d m in all, and %i signs', (name, count, metres, signs) => {
    const { choices } = readGpx(read(name));
    expect(choices).toHaveLength(count);
    expect(choices.reduce((sum, choice) => sum + choice.metres, 0)).toBeCloseTo(metres, 0);
    expect(importFirst(read(name)).contents.annotations).toHaveLength(signs);
  });

  test('unicode2.gpx has no points, and says so', () => {
    expect(() => readGpx(read('unicode2.gpx'))).toThrow('no route points');
  });
});
