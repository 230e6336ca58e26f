import type { LatLng } from '../map/schema.ts';

export const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIANS = Math.PI / 180;

export function metresBetween(from: LatLng, to: LatLng): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function routeMetres(points: readonly LatLng[]): number {
  let total = 0;
  for (let index = 1; index < points.length; index++) {
    total += metresBetween(points[index - 1]!, points[index]!);
  }
  return total;
}

export function describeLength(metres: number): string {
  const whole = Math.round(metres);
  return whole < 1000 ? `${whole} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** Finer than a route's length, since one press can be a few centimetres. */
export function describeShift(metres: number): string {
  if (metres < 0.995) return `${Math.round(metres * 100)} cm`;
  return metres < 99.95 ? `${metres.toFixed(1)} m` : describeLength(metres);
}
