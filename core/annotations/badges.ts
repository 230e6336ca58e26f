import { boxesOverlap, type Box, type Pixel } from '../geo/projection.ts';

const PITCH = 28;
/** In slots: enough to get out from under the widest sign. */
const REACH = 6;

const STEPS = Array.from({ length: 2 * REACH + 1 }, (_, index) => (index - REACH) * PITCH);
const NEAREST_FIRST = STEPS.flatMap((y) => STEPS.map((x) => ({ x, y: -y }))).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

/** Gives each badge in turn its offset from its anchor: the nearest slot clear of signs and other badges. */
export function badgeSpreader(signs: readonly Box[]): (anchor: Pixel) => Pixel | undefined {
  const taken = [...signs];
  const size = PITCH - 1;
  return (anchor) =>
    NEAREST_FIRST.find(({ x, y }) => {
      const slot = { x: anchor.x + x - size / 2, y: anchor.y + y - size / 2, width: size, height: size };
      const isFree = !taken.some((box) => boxesOverlap(slot, box));
      if (isFree) taken.push(slot);
      return isFree;
    });
}

/** Leaves each badge on its anchor, but has no place for one that would crowd an earlier one. */
export function badgeThinner(): (anchor: Pixel) => Pixel | undefined {
  const kept: Pixel[] = [];
  return (anchor) => {
    if (kept.some(({ x, y }) => (x - anchor.x) ** 2 + (y - anchor.y) ** 2 < (2 * PITCH) ** 2))
      return undefined;
    kept.push(anchor);
    return { x: 0, y: 0 };
  };
}
