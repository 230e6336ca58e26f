import * as fc from 'fast-check';

export const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);

/** Half of these lie beside the antimeridian. */
export const anyPlace = fc.record({
  lat: between(-80, 80),
  lng: fc.oneof(between(-180, 180), between(-180, 180), between(179.99999, 180), between(-180, -179.99999)),
});

export const anyScreen = fc.record({
  width: fc.integer({ min: 320, max: 1440 }),
  height: fc.integer({ min: 568, max: 900 }),
});

/** Web Mercator in its textbook form, so that core's projection is not judged by itself. */
export function pixelsApart(
  from: { lat: number; lng: number },
  to: { lat: number; lng: number },
  zoom: number,
) {
  const north = (lat: number) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  const east = to.lng - from.lng - 360 * Math.round((to.lng - from.lng) / 360);
  const world = 256 * 2 ** zoom;
  return { x: (east / 360) * world, y: (north(from.lat) - north(to.lat)) * world };
}
