import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxContains, evenInsets, fromScreen, innerBox, screenProjection, shiftByPixels } from '../index.ts';
import { sampleContents } from '../testing/index.ts';
import { anySignLook, signAt } from '../testing/styled.ts';
import { annotationAt, arrangeAnnotations, fitContents } from './arrange.ts';
import { annotationShape } from './shape.ts';

const SCREEN = { width: 390, height: 844 };
const viewport = { ...SCREEN, camera: { lat: 43.7365, lng: 7.4205, zoom: 17 } };
const onScreen = (x: number, y: number) => fromScreen({ x, y }, viewport);

// At this zoom a pixel is 0.86 m, so these lie within 50 m, and some on the very same spot.
const near = fc.oneof(fc.constant(0), fc.integer({ min: -20, max: 20 }));
const anyCrowd = fc.array(
  fc.tuple(near, near, anySignLook).map(([x, y, look]) => signAt(onScreen(195 + x, 500 + y), look)),
  { minLength: 1, maxLength: 10, size: 'max' },
);

test('a body stands centred above its anchor, and the longest L bubble fits a small phone', () => {
  const bubble = { kind: 'bubble', text: 'Turn left. '.repeat(18), text_size: 'L', sign_size: 'L' } as const;
  const { body, stem } = annotationShape(signAt(viewport.camera, bubble));
  expect([body.x + body.width / 2, body.y + body.height]).toEqual([0, -stem]);
  expect(body.width).toBeLessThan(320);
  expect(body.height + stem).toBeLessThan(400);
});

test('signs apart keep their text, far ones are left out, and a tap on empty map hits none', () => {
  const [upper, lower, far] = [onScreen(100, 200), onScreen(100, 400), onScreen(2000, 0)].map((at) =>
    signAt(at),
  );
  const arranged = arrangeAnnotations([upper!, lower!, far!], viewport, null);
  expect(arranged.map(({ annotation, badgeAt }) => [annotation, badgeAt])).toEqual([
    [upper, null],
    [lower, null],
  ]);
  expect(annotationAt(arranged, onScreen(100, 165), viewport)).toBe(upper);
  expect(annotationAt(arranged, onScreen(100, 280), viewport)).toBeNull();
});

test('field case: in a crowd of signs, each has a spot of its own to tap, and shows its text in front', async () => {
  await fc.assert(
    fc.property(anyCrowd, fc.nat(10), (signs, front) => {
      const arranged = arrangeAnnotations(signs, viewport, signs[front]?.id ?? null);
      expect(arranged).toHaveLength(signs.length);
      for (const { annotation, body, badgeAt } of arranged) {
        const middle = { x: body.x + body.width / 2, y: body.y + body.height / 2 };
        expect(annotationAt(arranged, badgeAt ?? fromScreen(middle, viewport), viewport)).toBe(annotation);
        if (annotation === signs[front]) expect(badgeAt).toBeNull();
      }
    }),
  );
});

test('a sign just above a bubble whose text fits one line keeps its own text', () => {
  const sign = signAt(onScreen(280, 400), { text: 'Gate B' });
  const bubble = signAt(onScreen(200, 440), { kind: 'bubble', text: 'Lift to the station' });
  expect(arrangeAnnotations([sign, bubble], viewport, null).map(({ badgeAt }) => badgeAt)).toEqual([
    null,
    null,
  ]);
});

test('from afar, a heap of signs is one text and one badge, and leaves the route in sight', () => {
  const heap = Array.from({ length: 100 }, (_, index) => signAt(onScreen(150 + index, 400)));
  const afar = { ...viewport, camera: { ...viewport.camera, zoom: 12 } };
  expect(arrangeAnnotations(heap, afar, null).map(({ badgeAt }) => badgeAt !== null)).toEqual([true, false]);
});

test('a fit shows every point and anchor inside the insets', async () => {
  const insets = { top: 200, right: 80, bottom: 150, left: 24 };
  const room = innerBox(SCREEN, { top: 199.9, right: 79.9, bottom: 149.9, left: 23.9 });
  await fc.assert(
    fc.property(fc.integer({ min: 2, max: 60 }), fc.nat(12), fc.nat(), (points, annotations, seed) => {
      const contents = sampleContents({ points, annotations, seed });
      const project = screenProjection({ ...SCREEN, camera: fitContents(contents, SCREEN, insets) });
      const places = [...contents.points, ...contents.annotations];
      expect(places.filter((place) => !boxContains(room, project(place)))).toEqual([]);
    }),
  );
});

test('a fit leaves room for the board of a sign at the route’s edge', () => {
  const end = shiftByPixels(viewport.camera, { x: 400, y: -400 }, 17);
  const sign = signAt(end, { text: 'Main entrance', sign_size: 'L' });
  const points = [viewport.camera, end].map((place) => ({ id: '', ...place }));
  const camera = fitContents({ points, annotations: [sign], notes: [] }, SCREEN, evenInsets(24));
  const { body } = arrangeAnnotations([sign], { ...SCREEN, camera }, null)[0]!;
  expect(body.x + body.width).toBeLessThan(SCREEN.width - 20);
});
