import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyPatch, makePatch, patchEventSchema, shiftByPixels, toPayload, type Payload } from '../index.ts';
import { FULL_MAP, sampleContents, samplePayload } from '../testing/index.ts';

/** The event as a viewer gets it: through JSON and the schema. */
function overTheWire(base: Payload, next: Payload, title = 'Station to Gate B') {
  const header = { code: 'ABCD2345', version: 1001, base: 1000, title, updated_at: new Date().toISOString() };
  const text = `42${JSON.stringify(['snapshot:updated', { ...header, patch: makePatch(base, next) }])}`;
  return { bytes: Buffer.byteLength(text), event: patchEventSchema.parse(JSON.parse(text.slice(2))[1]) };
}

const pool = samplePayload({ points: 12, annotations: 6, notes: 6 });

/** Some of the pool's items, in order or shuffled, a few of them changed: two such lists have much in common. */
const listFrom = <Item>(items: Item[], changes: fc.Arbitrary<Partial<Item>>) =>
  fc
    .tuple(
      fc.oneof(fc.subarray(items), fc.shuffledSubarray(items)),
      fc.array(fc.oneof({ arbitrary: fc.constant({}), weight: 3 }, changes), { minLength: items.length }),
    )
    .map(([chosen, edits]) => chosen.map((item, index) => ({ ...item, ...edits[index] })));

// JSON has no negative zero.
const lat = fc.double({ min: -90, max: 90, noNaN: true }).map((value) => value + 0);
const text = fc.constantFrom('北口 🚪 مخرج', 'Fish & Chips <2>', '[0,1]');
const payloads = fc.record(
  {
    points: listFrom(pool.points, fc.record({ lat })),
    annotations: listFrom(
      pool.annotations,
      fc.oneof(fc.record({ text }), fc.constant({ sign_color: '#FF0000' })),
    ),
    notes: listFrom(pool.notes, fc.record({ text })),
    camera: fc.constantFrom(pool.camera, { lat: 1, lng: 2, zoom: 3 }),
  },
  { noNullPrototype: true },
);

test('applying a patch gives exactly the uploaded title and payload, and leaves its base alone', async () => {
  await fc.assert(
    fc.property(payloads, payloads, text, (base, next, title) => {
      const before = structuredClone(base);
      const { event } = overTheWire(base, next, title);
      expect([event.title, applyPatch(base, event.patch)]).toStrictEqual([title, next]);
      expect(base).toStrictEqual(before);
    }),
  );
});

test('items and lists that did not change keep their identity', () => {
  const next = { ...structuredClone(pool), points: structuredClone(pool.points.slice(1)) };
  const patched = applyPatch(pool, overTheWire(pool, next).event.patch);
  expect(patched.points.every((point, index) => point === pool.points[index + 1])).toBe(true);
  expect(patched.annotations).toBe(pool.annotations);
  expect(patched.camera).toBe(pool.camera);
});

test('moving or inserting one point in a full map costs at most 500 bytes', async () => {
  const full = sampleContents(FULL_MAP);
  const offset = fc.record({
    x: fc.integer({ min: -5000, max: 5000 }),
    y: fc.integer({ min: -5000, max: 5000 }),
  });
  await fc.assert(
    fc.property(fc.nat(499), offset, fc.boolean(), (index, by, isInsertion) => {
      const point = full.points[index]!;
      const base = toPayload({
        ...full,
        points: isInsertion ? full.points.toSpliced(index, 1) : full.points,
      });
      const next = toPayload({
        ...full,
        points: full.points.with(index, { ...point, ...shiftByPixels(point, by, 17) }),
      });
      const { bytes, event } = overTheWire(base, next, 'T'.repeat(60));
      expect(bytes).toBeLessThanOrEqual(500);
      expect(JSON.stringify(applyPatch(base, event.patch))).toBe(JSON.stringify(next));
    }),
  );
});
