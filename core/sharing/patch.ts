import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { annotationSchema, cameraSchema, noteSchema, pointSchema, type Payload } from '../map/schema.ts';

/** `[from, count]`: items to take unchanged from the base version's list. */
const keptRunSchema = z.tuple([z.int().min(0), z.int().min(1)]);
type KeptRun = z.infer<typeof keptRunSchema>;
type ListPatch<Item> = (KeptRun | Item)[];

/** Each list is spelled out as kept runs and new items. A part that is left out has not changed. */
export const patchSchema = z.object({
  points: z.array(z.union([keptRunSchema, pointSchema])).optional(),
  annotations: z.array(z.union([keptRunSchema, annotationSchema])).optional(),
  notes: z.array(z.union([keptRunSchema, noteSchema])).optional(),
  camera: cameraSchema.optional(),
});
export type Patch = z.infer<typeof patchSchema>;

function diffList<Item extends { id: string }>(base: Item[], next: Item[]): ListPatch<Item> | undefined {
  if (dequal(base, next)) return undefined;
  const baseIndexOf = new Map(base.map((item, index) => [item.id, index]));
  const parts: ListPatch<Item> = [];
  for (const item of next) {
    const index = baseIndexOf.get(item.id);
    const last = parts.at(-1);
    if (index === undefined || !dequal(base[index], item)) parts.push(item);
    else if (Array.isArray(last) && last[0] + last[1] === index) last[1] += 1;
    else parts.push([index, 1]);
  }
  return parts;
}

function patchList<Item>(base: Item[], parts: ListPatch<Item> | undefined): Item[] {
  return (
    parts?.flatMap((part) => (Array.isArray(part) ? base.slice(part[0], part[0] + part[1]) : part)) ?? base
  );
}

export function makePatch(base: Payload, next: Payload): Patch {
  return {
    points: diffList(base.points, next.points),
    annotations: diffList(base.annotations, next.annotations),
    notes: diffList(base.notes, next.notes),
    camera: dequal(base.camera, next.camera) ? undefined : next.camera,
  };
}

/** Unchanged items keep their identity, so that screens redraw only what the patch touched. */
export function applyPatch(base: Payload, patch: Patch): Payload {
  return {
    points: patchList(base.points, patch.points),
    annotations: patchList(base.annotations, patch.annotations),
    notes: patchList(base.notes, patch.notes),
    camera: patch.camera ?? base.camera,
  };
}
