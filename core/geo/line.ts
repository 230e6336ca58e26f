import type { LatLng } from '../map/schema.ts';
import {
  fromScreen,
  fromWorld,
  surroundings,
  toWorld,
  toWorldPath,
  worldWidth,
  type Box,
  type Pixel,
  type Viewport,
} from './projection.ts';

/** A leg on screen. The fractions `enters` to `leaves` of it lie in the viewport's surroundings. */
interface Leg {
  from: Pixel;
  to: Pixel;
  enters: number;
  leaves: number;
}

function along({ from, to }: Pick<Leg, 'from' | 'to'>, fraction: number): Pixel {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function clipLeg(from: Pixel, to: Pixel, box: Box): Leg | null {
  // An upright or level leg divides by zero, and the infinities give the right answer.
  const [left, right] = [(box.x - from.x) / (to.x - from.x), (box.x + box.width - from.x) / (to.x - from.x)];
  const [top, bottom] = [(box.y - from.y) / (to.y - from.y), (box.y + box.height - from.y) / (to.y - from.y)];
  const enters = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const leaves = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  return enters <= leaves ? { from, to, enters, leaves } : null;
}

function visibleLegs(places: readonly LatLng[], viewport: Viewport): Leg[] {
  const scale = worldWidth(viewport.camera.zoom);
  const centre = toWorld(viewport.camera);
  const box = surroundings(viewport);
  const onScreen = ({ x, y }: Pixel, turns: number): Pixel => ({
    x: (x - turns - centre.x) * scale + viewport.width / 2,
    y: (y - centre.y) * scale + viewport.height / 2,
  });
  const path = toWorldPath(places);
  const legs: Leg[] = [];
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1]!, path[index]!];
    const turns = Math.round((from.x + to.x) / 2 - centre.x);
    const leg = clipLeg(onScreen(from, turns), onScreen(to, turns), box);
    if (leg) legs.push(leg);
  }
  return legs;
}

/** Lines as an SVG path in screen coordinates, clipped because far points at street zoom overflow a renderer. */
export function screenPath(lines: readonly (readonly LatLng[])[], viewport: Viewport): string {
  // Whole hundredths print several times faster than fractions; the caller scales them back.
  const print = ({ x, y }: Pixel): string => `${Math.round(x * PATH_UNITS)} ${Math.round(y * PATH_UNITS)}`;
  let path = '';
  for (const line of lines) {
    let pen: Pixel | null = null;
    for (const leg of visibleLegs(line, viewport)) {
      if (pen?.x !== leg.from.x || pen.y !== leg.from.y) path += `M${print(along(leg, leg.enters))}`;
      path += `L${print(along(leg, leg.leaves))}`;
      pen = leg.leaves === 1 ? leg.to : null;
    }
  }
  return path;
}

/** `screenPath` counts this many units to a dp. */
export const PATH_UNITS = 100;

/** Cuts a line where it crosses ±180°, since a native map may otherwise draw that leg round the world. */
export function splitAtAntimeridian(places: readonly LatLng[]): LatLng[][] {
  const runs: LatLng[][] = [[]];
  places.forEach((place, index) => {
    const previous = places[index - 1];
    if (previous && Math.abs(place.lng - previous.lng) > 180) {
      const [from, to] = toWorldPath([previous, place]) as [Pixel, Pixel];
      const edge = previous.lng > 0 ? 180 : -180;
      const fraction = ((edge > 0 ? 1 : 0) - from.x) / (to.x - from.x) || 0;
      const { lat } = fromWorld(along({ from, to }, fraction));
      runs.at(-1)!.push({ lat, lng: edge });
      runs.push([{ lat, lng: -edge }]);
    }
    runs.at(-1)!.push(place);
  });
  return runs;
}

const ARROW_SPACING = 90;
const SHORTEST_LEG_WITH_OWN_ARROW = 44;
const MOST_ARROWS = 40;
// Off centre, so that the two arrows of an out-and-back leg do not cover each other.
const ARROW_PHASE = 0.4;
const ARROW_ARM = 2.8;

/** Small chevrons that point the way along the route, each as a line of three places. */
export function directionArrows(places: readonly LatLng[], viewport: Viewport): LatLng[][] {
  const spots: { leg: Leg; length: number; fraction: number }[] = [];
  let sinceLast = 0;
  for (const leg of visibleLegs(places, viewport)) {
    const length = Math.sqrt((leg.to.x - leg.from.x) ** 2 + (leg.to.y - leg.from.y) ** 2);
    sinceLast += length;
    if (length < SHORTEST_LEG_WITH_OWN_ARROW && sinceLast < ARROW_SPACING) continue;
    sinceLast = 0;
    const count = Math.max(1, Math.round(length / ARROW_SPACING));
    for (
      let step = Math.ceil(leg.enters * count - ARROW_PHASE);
      step + ARROW_PHASE <= leg.leaves * count;
      step++
    ) {
      spots.push({ leg, length, fraction: (step + ARROW_PHASE) / count });
    }
  }
  const stride = Math.ceil(spots.length / MOST_ARROWS);
  return spots
    .filter((_, index) => index % stride === 0)
    .map(({ leg, length, fraction }) => {
      const { x, y } = along(leg, fraction);
      const dx = ((leg.to.x - leg.from.x) / length) * ARROW_ARM;
      const dy = ((leg.to.y - leg.from.y) / length) * ARROW_ARM;
      return [
        { x: x - dx - dy, y: y - dy + dx },
        { x: x + dx, y: y + dy },
        { x: x - dx + dy, y: y - dy - dx },
      ].map((corner) => fromScreen(corner, viewport));
    });
}
