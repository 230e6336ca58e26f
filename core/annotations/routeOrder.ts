import { clamp, shortestWay, toWorld, toWorldPath, type Pixel } from '../geo/projection.ts';
import type { Annotation, MapContents } from '../map/schema.ts';

/** The leg's index plus the fraction of it, at the route's closest pass. Of equal passes, the first. */
function progressAlong(path: Pixel[], spot: Pixel): number {
  let [progress, closest] = [0, Infinity];
  for (let leg = 0; leg < path.length - 1; leg++) {
    const [from, to] = [path[leg]!, path[leg + 1]!];
    const [legX, legY] = [to.x - from.x, to.y - from.y];
    const [x, y] = [shortestWay(spot.x - from.x, 1), spot.y - from.y];
    const fraction = clamp((x * legX + y * legY) / (legX ** 2 + legY ** 2) || 0, 0, 1);
    const gap = Math.hypot(x - legX * fraction, y - legY * fraction);
    if (gap < closest - 1e-12) [progress, closest] = [leg + fraction, gap];
  }
  return progress;
}

/** Signs and bubbles in the order in which someone who follows the route passes them. */
export function inRouteOrder({ points, annotations }: MapContents): Annotation[] {
  const path = toWorldPath(points);
  return annotations
    .map((annotation) => ({ annotation, progress: progressAlong(path, toWorld(annotation)) }))
    .sort((a, b) => a.progress - b.progress)
    .map(({ annotation }) => annotation);
}
