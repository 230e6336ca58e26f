import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cameraToReveal,
  describeLength,
  describeShift,
  directionArrows,
  evenInsets,
  fitCamera,
  fromScreen,
  HANDLE_SPACING,
  metresBetween,
  nearestWithinReach,
  pickHandles,
  routeMetres,
  scaleBar,
  screenPath,
  screenProjection,
  shiftByPixels,
  splitAtAntimeridian,
} from '../index.ts';
import { anyPlace, anyScreen, between, pixelsApart } from '../testing/arbitraries.ts';

const FIJI = [
  { lat: -16.8, lng: 179.999 },
  { lat: -16.8, lng: -179.999 },
];
const PHONE = { width: 360, height: 640 };
const MONACO = { ...PHONE, camera: { lat: 43.7, lng: 7.4, zoom: 17 } };
const at = (x, y) => fromScreen({ x, y }, MONACO);

/** A view, and a route that wanders in and out of it. */
const anyScene = fc
  .tuple(
    anyPlace,
    between(6, 21),
    anyScreen,
    fc.array(fc.record({ x: between(-900, 900), y: between(-900, 900) }), {
      minLength: 2,
      maxLength: 200,
      size: 'max',
    }),
  )
  .map(([place, zoom, screen, offsets]) => ({
    viewport: { ...screen, camera: { ...place, zoom } },
    points: offsets.map((offset) => shiftByPixels(place, offset, zoom)),
  }));

describe('distance', () => {
  test('a degree of the equator is 111,195 m, and legs add up', () => {
    const places = [0, 1, 0].map((lng) => ({ lat: 0, lng }));
    expect(routeMetres(places)).toBeCloseTo(2 * 111_195.08, 1);
    expect(metresBetween({ lat: 90, lng: 0 }, { lat: -90, lng: 0 })).toBeCloseTo(180 * 111_195.08, -1);
  });

  test('field case: 999.6 m is 1.0 km', () => {
    expect([0, 999.4, 999.6, 12_345].map(describeLength)).toEqual(['0 m', '999 m', '1.0 km', '12.3 km']);
    expect([0.11, 0.996, 5, 250].map(describeShift)).toEqual(['11 cm', '1.0 m', '5.0 m', '250 m']);
  });

  test('the scale bar is as long as it says', async () => {
    await fc.assert(
      fc.property(anyPlace, between(8, 21), (place, zoom) => {
        const { width, label } = scaleBar({ ...place, zoom }, 64);
        const said = parseFloat(label) * (label.endsWith('km') ? 1000 : 1);
        expect(metresBetween(place, shiftByPixels(place, { x: width, y: 0 }, zoom)) / said).toBeCloseTo(1, 3);
        expect(width).toBeLessThanOrEqual(64);
        expect(label).toMatch(/^(0\.)?[125]0* k?m$/);
      }),
    );
  });
});

test('field case: a leg across the antimeridian is 213 m, a short line and a close fit', () => {
  expect(describeLength(routeMetres(FIJI))).toBe('213 m');
  const camera = fitCamera(FIJI, PHONE, evenInsets(40));
  expect(camera.zoom).toBeGreaterThan(17);
  expect(screenPath([FIJI], { ...PHONE, camera })).toBe('M4000 32000L32000 32000');
  const runs = splitAtAntimeridian(FIJI);
  expect(runs.map((run) => run.map(({ lng }) => lng))).toEqual([
    [179.999, 180],
    [-180, -179.999],
  ]);
  expect(routeMetres(runs[0]) + routeMetres(runs[1])).toBeCloseTo(routeMetres(FIJI), 3);
});

describe('the camera', () => {
  test('a fit shows every point inside the insets', async () => {
    const insets = { top: 100, right: 70, bottom: 200, left: 20 };
    await fc.assert(
      fc.property(anyScene, ({ viewport, points }) => {
        const project = screenProjection({ ...viewport, camera: fitCamera(points, viewport, insets) });
        const gaps = points
          .map(project)
          .flatMap(({ x, y }) => [x - 20, y - 100, viewport.width - 70 - x, viewport.height - 200 - y]);
        expect(Math.min(...gaps)).toBeGreaterThan(-0.01);
      }),
    );
  });

  test('revealing pans only where it must, and only as far as it must', () => {
    expect(cameraToReveal(at(100, 100), MONACO, evenInsets(24))).toBeNull();
    const { x, y } = pixelsApart(MONACO.camera, cameraToReveal(at(100, 630), MONACO, evenInsets(24)), 17);
    expect([x, y]).toEqual([expect.closeTo(0), expect.closeTo(14)]);
  });
});

describe('handles', () => {
  test('a tap selects the nearest point within 22 dp', () => {
    const points = [at(100, 100), at(130, 100)];
    const taps = [at(78.1, 100), at(77.9, 100), at(116, 100), at(116, 118)];
    expect(taps.map((tap) => nearestWithinReach(points, tap, 17))).toEqual([0, null, 1, null]);
  });

  test('both ends have one, the rest do not crowd, and a point with room in view has one', async () => {
    await fc.assert(
      fc.property(anyScene, ({ viewport, points }) => {
        const picked = pickHandles(points, viewport);
        const spots = points.map(screenProjection(viewport));
        const last = points.length - 1;
        const isCrowded = (index, among) =>
          among.some(
            (other) =>
              other !== index &&
              Math.hypot(spots[other].x - spots[index].x, spots[other].y - spots[index].y) <
                HANDLE_SPACING - 0.01,
          );
        const isWithin = ({ x, y }, margin) =>
          x > -margin && y > -margin && x < viewport.width + margin && y < viewport.height + margin;

        expect([picked[0], picked.at(-1)]).toEqual([0, last]);
        expect(
          picked.slice(1, -1).filter((index) => isCrowded(index, picked) || !isWithin(spots[index], 121)),
        ).toEqual([]);
        expect(
          [...spots.keys()].filter(
            (index) => isWithin(spots[index], 0) && !picked.includes(index) && !isCrowded(index, picked),
          ),
        ).toEqual([]);
      }),
    );
  });
});

describe('the line', () => {
  test('it passes through every point in view, and never far outside it', async () => {
    await fc.assert(
      fc.property(anyScene, ({ viewport, points }) => {
        const corners = [...screenPath([points], viewport).matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => [
          x / 100,
          y / 100,
        ]);
        const inView = points
          .map(screenProjection(viewport))
          .filter(({ x, y }) => x > 0 && y > 0 && x < viewport.width && y < viewport.height);
        expect(
          inView.filter((spot) => !corners.some(([x, y]) => Math.hypot(x - spot.x, y - spot.y) < 0.02)),
        ).toEqual([]);
        expect(
          corners.filter(
            ([x, y]) => x < -121 || y < -121 || x > viewport.width + 121 || y > viewport.height + 121,
          ),
        ).toEqual([]);
      }),
    );
  });

  test('a leg whose ends are far away still crosses the screen', () => {
    expect(screenPath([[at(-1e6, 300), at(1e6, 300)]], MONACO)).toBe('M-12000 30000L48000 30000');
  });

  test('field case: an out-and-back route has arrows both ways that do not cover each other', () => {
    const arrows = directionArrows([at(50, 300), at(150, 300), at(50, 300)], MONACO).map((arrow) =>
      arrow.map(screenProjection(MONACO)),
    );
    expect(arrows.map(([arm, tip]) => Math.sign(tip.x - arm.x))).toEqual([1, -1]);
    expect(Math.abs(arrows[0][1].x - arrows[1][1].x)).toBeGreaterThan(10);
  });
});
