import { fromWorld, shiftByPixels, toWorldPath, type Pixel } from '../geo/projection.ts';
import { LIMITS } from '../map/limits.ts';
import { EMPTY_CONTENTS, type LatLng, type MapContents, type RoutePoint } from '../map/schema.ts';

export const NUDGE_PIXELS = 2;

export type Direction = 'up' | 'down' | 'left' | 'right';

const NUDGES: Record<Direction, Pixel> = {
  up: { x: 0, y: -NUDGE_PIXELS },
  down: { x: 0, y: NUDGE_PIXELS },
  left: { x: -NUDGE_PIXELS, y: 0 },
  right: { x: NUDGE_PIXELS, y: 0 },
};

export function pointRefusal({ points }: MapContents): string | null {
  return points.length < LIMITS.points ? null : `A route holds at most ${LIMITS.points} points.`;
}

function splicePoints(
  contents: MapContents,
  index: number,
  removed: number,
  ...added: RoutePoint[]
): MapContents {
  const points = [...contents.points];
  points.splice(index, removed, ...added);
  return { ...contents, points };
}

export function appendPoint(contents: MapContents, id: string, { lat, lng }: LatLng): MapContents {
  return splicePoints(contents, contents.points.length, 0, { id, lat, lng });
}

export function nudgePoint(
  contents: MapContents,
  index: number,
  direction: Direction,
  zoom: number,
): MapContents {
  const point = contents.points[index]!;
  return splicePoints(contents, index, 1, { id: point.id, ...shiftByPixels(point, NUDGES[direction], zoom) });
}

/** Adds a point halfway along the drawn leg after `index`, or along the last leg from the last point. */
export function insertPoint(contents: MapContents, index: number, id: string): MapContents {
  const leg = Math.min(index, contents.points.length - 2);
  const [from, to] = toWorldPath(contents.points.slice(leg, leg + 2)) as [Pixel, Pixel];
  const middle = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  return splicePoints(contents, leg + 1, 0, { id, ...middle });
}

/** False where the route already ends on that spot. */
export function canRejoin({ points }: MapContents, index: number): boolean {
  const [point, end] = [points[index]!, points.at(-1)!];
  return point.lat !== end.lat || point.lng !== end.lng;
}

export function deletePoint(contents: MapContents, index: number): MapContents {
  return splicePoints(contents, index, 1);
}

export function isEmpty({ points, annotations, notes }: MapContents): boolean {
  return points.length + annotations.length + notes.length === 0;
}

export function clearMap(contents: MapContents): MapContents {
  return isEmpty(contents) ? contents : EMPTY_CONTENTS;
}
