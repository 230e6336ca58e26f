import { contentSchema, type MapContents } from '@route-map/core';
import { dequal } from 'dequal/lite';
import type { StoredOwnMap } from '../storage/formats';

interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

const part = <Value, Key extends keyof Value>(versions: Versions<Value>, key: Key): Versions<Value[Key]> => ({
  base: versions.base[key],
  mine: versions.mine[key],
  theirs: versions.theirs[key],
});

/** The side that changed, and mine where both did. */
const changed = <Value>({ base, mine, theirs }: Versions<Value>): Value =>
  dequal(base, mine) && !dequal(base, theirs) ? theirs : mine;

const clash = <Value>({ base, mine, theirs }: Versions<Value>): boolean =>
  !dequal(base, mine) && !dequal(base, theirs) && !dequal(mine, theirs);

/** Null where both sides changed one item in different ways. */
function mergeList<Item extends { id: string }>(lists: Versions<Item[]>): Item[] | null {
  const [base, mine, theirs] = [lists.base, lists.mine, lists.theirs].map(
    (list) => new Map(list.map((item) => [item.id, item])),
  );
  const order = lists.theirs.map(({ id }) => id);
  let place = 0;
  for (const { id } of lists.mine) {
    if (order.includes(id)) {
      place = order.indexOf(id) + 1;
      continue;
    }
    // Theirs were stored first, so what they added here comes first.
    while (place < order.length && !base?.has(order[place]!)) place += 1;
    order.splice(place++, 0, id);
  }
  const items = order.map((id) => ({ base: base?.get(id), mine: mine?.get(id), theirs: theirs?.get(id) }));
  return items.some(clash) ? null : items.flatMap((item) => changed(item) ?? []);
}

function mergeContents(contents: Versions<MapContents>): MapContents | null {
  if (!clash(contents)) return changed(contents);
  const merged = {
    points: mergeList(part(contents, 'points')),
    annotations: mergeList(part(contents, 'annotations')),
    notes: mergeList(part(contents, 'notes')),
  };
  return contentSchema.safeParse(merged).data ?? null;
}

/** Joins two tabs' work on one map. Where the two cannot both stand, `leftOver` is the other tab's. */
export function mergeTabs(maps: Versions<StoredOwnMap>): { map: StoredOwnMap; leftOver: MapContents | null } {
  const { mine, theirs } = maps;
  const merged = mergeContents(part(maps, 'contents'));
  const contents = merged ?? mine.contents;
  const title = changed(part(maps, 'title'));
  const remote = changed(part(maps, 'remote'));
  const isUploaded = [theirs, mine].some(
    (side) => !side.hasChanges && dequal([side.title, side.contents, side.remote], [title, contents, remote]),
  );
  const updatedAt = Math.max(mine.updatedAt, theirs.updatedAt);
  return {
    map: { ...mine, title, contents, remote, updatedAt, hasChanges: !isUploaded },
    leftOver: merged ? null : theirs.contents,
  };
}
