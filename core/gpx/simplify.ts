import { clamp, toWorldPath, type Pixel } from '../geo/projection.ts';
import type { LatLng } from '../map/schema.ts';

/** A stretch of the path that one straight leg stands for, and the point that strays farthest from it. */
interface Leg {
  from: number;
  to: number;
  farthest: number;
  squaredGap: number;
}

/** A few millimetres, in world units. */
const NEGLIGIBLE = 1e-10;

/** Gaps are measured to the leg and not to its endless line, so that an out-and-back keeps its turn. */
function measureLeg(path: Pixel[], from: number, to: number): Leg {
  const start = path[from]!;
  const [dx, dy] = [path[to]!.x - start.x, path[to]!.y - start.y];
  const squaredLength = dx * dx + dy * dy;
  const leg = { from, to, farthest: from, squaredGap: 0 };
  for (let index = from + 1; index < to; index++) {
    const x = path[index]!.x - start.x;
    const y = path[index]!.y - start.y;
    const along = squaredLength === 0 ? 0 : clamp((x * dx + y * dy) / squaredLength, 0, 1);
    const squaredGap = (x - along * dx) ** 2 + (y - along * dy) ** 2;
    if (squaredGap > leg.squaredGap) {
      leg.farthest = index;
      leg.squaredGap = squaredGap;
    }
  }
  return leg;
}

/** Douglas–Peucker, worst leg first, so that it stops at a number of points and needs no tolerance. */
export function simplifyTo(limit: number, places: LatLng[]): LatLng[] {
  if (places.length <= limit) return places;
  const path = toWorldPath(places);
  const legs = [measureLeg(path, 0, path.length - 1)];
  while (legs.length + 1 < limit) {
    const worst = legs.reduce((one, other) => (other.squaredGap > one.squaredGap ? other : one));
    if (worst.squaredGap <= NEGLIGIBLE ** 2) break;
    const halves = [measureLeg(path, worst.from, worst.farthest), measureLeg(path, worst.farthest, worst.to)];
    legs.splice(legs.indexOf(worst), 1, ...halves);
  }
  return [places[0]!, ...legs.map(({ to }) => places[to]!)];
}
