import { dequal } from 'dequal/lite';
import type { LatLng, MapContents } from '../map/schema.ts';

export interface Changes {
  /** Where something was added, moved, restyled or taken away. */
  places: LatLng[];
  /** Notes that are new or different. */
  noteIds: string[];
}

function compare<Item extends { id: string }>(
  before: Item[],
  after: Item[],
): { changed: Item[]; gone: Item[] } {
  if (before === after) return { changed: [], gone: [] };
  const left = new Map(before.map((item) => [item.id, item]));
  const changed = after.filter((item) => {
    const earlier = left.get(item.id);
    left.delete(item.id);
    return !dequal(earlier, item);
  });
  return { changed, gone: [...left.values()] };
}

export function findChanges(before: MapContents, after: MapContents): Changes {
  const onMap = [compare(before.points, after.points), compare(before.annotations, after.annotations)];
  return {
    // What is there now matters more; the place of a removal is marked only when nothing replaced it.
    places: onMap.flatMap(({ changed, gone }): LatLng[] => (changed.length > 0 ? changed : gone)),
    noteIds: compare(before.notes, after.notes).changed.map(({ id }) => id),
  };
}
