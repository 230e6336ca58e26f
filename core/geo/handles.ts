import type { LatLng } from '../map/schema.ts';
import {
  boxContains,
  offsetsFrom,
  screenProjection,
  surroundings,
  type Pixel,
  type Viewport,
} from './projection.ts';

export const TAP_RADIUS = 22;
export const HANDLE_SPACING = 30;

/** The index of the place nearest to a tap, if any is within reach. Of equals, the first. */
export function nearestWithinReach(places: readonly LatLng[], tap: LatLng, zoom: number): number | null {
  const offsetOf = offsetsFrom(tap, zoom);
  let [nearest, shortest] = [-1, Infinity];
  places.forEach((place, index) => {
    const { x, y } = offsetOf(place);
    const squared = x * x + y * y;
    if (squared < shortest) [nearest, shortest] = [index, squared];
  });
  return shortest <= TAP_RADIUS ** 2 ? nearest : null;
}

/**
 * The indexes of the points that get a handle: the first, the last, and those around the screen that have
 * room. Crowding is judged along the whole route, so that panning never swaps one handle for another.
 */
export function pickHandles(points: readonly LatLng[], viewport: Viewport): number[] {
  const project = screenProjection(viewport);
  const nearby = surroundings(viewport);
  const offsetOf = offsetsFrom(points[0] ?? viewport.camera, viewport.camera.zoom);
  const last = points.length - 1;
  const taken = new Map<number, Pixel[]>();

  const cellKey = (column: number, row: number): number => (column * 92_821 + row) | 0;
  const claimRoom = (index: number, isForced: boolean): boolean => {
    const spot = offsetOf(points[index]!);
    const [column, row] = [Math.floor(spot.x / HANDLE_SPACING), Math.floor(spot.y / HANDLE_SPACING)];
    const isClose = ({ x, y }: Pixel): boolean => (x - spot.x) ** 2 + (y - spot.y) ** 2 < HANDLE_SPACING ** 2;
    for (let neighbour = 0; neighbour < 9 && !isForced; neighbour++) {
      const key = cellKey(column + (neighbour % 3) - 1, row + Math.floor(neighbour / 3) - 1);
      if (taken.get(key)?.some(isClose)) return false;
    }
    const key = cellKey(column, row);
    taken.set(key, [...(taken.get(key) ?? []), spot]);
    return true;
  };

  const picked = [...new Set([0, last])].filter((index) => points[index] && claimRoom(index, true));
  for (let index = 1; index < last; index++) {
    if (claimRoom(index, false) && boxContains(nearby, project(points[index]!))) picked.push(index);
  }
  return picked.sort((a, b) => a - b);
}

/** Whether the start and the finish would hide each other, as on a loop or an out-and-back route. */
export function endsMeet(start: LatLng, finish: LatLng, zoom: number): boolean {
  const { x, y } = offsetsFrom(start, zoom)(finish);
  return Math.hypot(x, y) < HANDLE_SPACING / 2;
}
