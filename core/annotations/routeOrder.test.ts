import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_CONTENTS, type Annotation, type LatLng } from '../index.ts';
import { signAt } from '../testing/styled.ts';
import { inRouteOrder } from './routeOrder.ts';

const order = (route: LatLng[], annotations: Annotation[]) =>
  inRouteOrder({ ...EMPTY_CONTENTS, points: route.map((place) => ({ id: '', ...place })), annotations });
const at = (lat: number, lng: number) => ({ lat, lng });

test('signs come in the order in which a U-shaped walk passes them, however they were added', async () => {
  const route = [at(0, 0), at(0, 0.01), at(0, 0.01), at(0.01, 0.01), at(0.01, 0)];
  const passed = [
    at(0, -0.001),
    at(0.001, 0.002),
    at(-0.001, 0.008),
    at(0.005, 0.011),
    at(0.009, 0.007),
    at(0.01, 0.001),
  ];
  const signs = passed.map((place) => signAt(place));
  await fc.assert(
    fc.property(fc.shuffledSubarray(signs, { minLength: signs.length }), (added) => {
      expect(order(route, added)).toEqual(signs);
    }),
  );
});

test('out and back, a sign counts on the way out', () => {
  const [near, far] = [signAt(at(0, 0.002)), signAt(at(0, 0.008))];
  expect(order([at(0, 0), at(0, 0.01), at(0, 0)], [far, near])).toEqual([near, far]);
});

test('the order holds across the antimeridian', () => {
  const [west, east] = [signAt(at(0, 179.9995)), signAt(at(0, -179.9995))];
  expect(order([at(0, 179.999), at(0, -179.999)], [east, west])).toEqual([west, east]);
});
