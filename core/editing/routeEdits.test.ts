import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  appendPoint,
  canRejoin,
  EMPTY_CONTENTS,
  insertPoint,
  nudgePoint,
  payloadSchema,
  pointRefusal,
  toPayload,
  type Direction,
} from '../index.ts';
import { anyPlace, between, pixelsApart } from '../testing/arbitraries.ts';
import { sampleContents } from '../testing/index.ts';

const WAYS = {
  up: [0, -1, 'down'],
  down: [0, 1, 'up'],
  left: [-1, 0, 'right'],
  right: [1, 0, 'left'],
} as const;
const anyDirection = fc.constantFrom(...(Object.keys(WAYS) as Direction[]));

const routeThrough = (...places) =>
  places.reduce((contents, place) => appendPoint(contents, crypto.randomUUID(), place), EMPTY_CONTENTS);

function press(contents, direction, zoom, times) {
  for (let count = 0; count < times; count++) contents = nudgePoint(contents, 0, direction, zoom);
  return contents;
}

test('five presses are 10 px in that direction, at any place and zoom', async () => {
  await fc.assert(
    fc.property(anyPlace, anyDirection, between(0, 21), (place, direction, zoom) => {
      const [moved] = press(routeThrough(place), direction, zoom, 5).points;
      const { x, y } = pixelsApart(place, moved, zoom);
      expect(Math.hypot(x - 10 * WAYS[direction][0], y - 10 * WAYS[direction][1])).toBeLessThan(0.001);
      expect(Math.abs(moved.lng)).toBeLessThanOrEqual(180);
    }),
    { numRuns: 2000 },
  );
});

// Below zoom 3, 200 px from latitude 80 is past the top of the map.
test('100 presses out and 100 back return within 0.01 px', async () => {
  await fc.assert(
    fc.property(anyPlace, anyDirection, between(3, 21), (place, direction, zoom) => {
      const out = press(routeThrough(place), direction, zoom, 100);
      const { x, y } = pixelsApart(place, press(out, WAYS[direction][2], zoom, 100).points[0], zoom);
      expect(Math.hypot(x, y)).toBeLessThan(0.01);
    }),
  );
});

test('a point stops at the edge of the map', () => {
  expect(press(routeThrough({ lat: 80, lng: 0 }), 'up', 0, 100).points[0].lat).toBeCloseTo(85.0511, 4);
});

test('field case: a nudge across the antimeridian keeps the longitude within ±180', () => {
  const [moved] = press(routeThrough({ lat: -16.8, lng: 179.99999 }), 'right', 17, 1).points;
  expect(moved.lng).toBeCloseTo(-179.9999885, 6);
  expect(moved.lat).toBe(-16.8);
});

test('a nudge is whole in the payload, and leaves everything else as it was', () => {
  const before = sampleContents({ points: 5, annotations: 2 });
  const after = nudgePoint(before, 2, 'up', 21);
  expect(after.points.map((point, index) => point === before.points[index])).toEqual([
    true,
    true,
    false,
    true,
    true,
  ]);
  expect(after.annotations).toBe(before.annotations);
  expect(payloadSchema.parse(JSON.parse(JSON.stringify(toPayload(after)))).points).toEqual(after.points);
});

test('Insert halves the drawn leg, from either end of the last one', async () => {
  await fc.assert(
    fc.property(anyPlace, anyPlace, fc.constantFrom(0, 1), (from, to, index) => {
      const { points } = insertPoint(routeThrough(from, to), index, 'new');
      const [first, second] = [pixelsApart(from, points[1], 10), pixelsApart(points[1], to, 10)];
      expect(points[1].id).toBe('new');
      expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeLessThan(0.001);
      expect(Math.abs(first.x)).toBeLessThanOrEqual((256 * 2 ** 10) / 4 + 0.001);
    }),
  );
});

test('Rejoin is offered only where it would lengthen the route', () => {
  const loop = routeThrough({ lat: 1, lng: 1 }, { lat: 2, lng: 2 }, { lat: 1, lng: 1 });
  expect([0, 1, 2].map((index) => canRejoin(loop, index))).toEqual([false, true, false]);
});

test('the 501st point is refused', () => {
  expect(pointRefusal(sampleContents({ points: 499 }))).toBeNull();
  expect(pointRefusal(sampleContents({ points: 500 }))).toContain('500');
});
