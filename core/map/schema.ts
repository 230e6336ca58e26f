import { z } from 'zod';
import { LIMITS } from './limits.ts';
import { userText } from './text.ts';

export const SIZES = ['S', 'M', 'L'] as const;
export const NOTE_POSITIONS = ['UL', 'UC', 'UR', 'LL', 'LC', 'LR'] as const;

const id = z.guid('Expected a uuid');
const size = z.enum(SIZES);
const colour = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Expected a colour as #RRGGBB');
const place = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

export const titleSchema = userText(LIMITS.titleLength);
export const latLngSchema = z.object(place);
/** `zoom` counts 256-pixel tiles: at zoom z the world is 256 × 2^z dp wide. */
export const cameraSchema = z.object({ ...place, zoom: z.number().min(0).max(24) });
export const pointSchema = z.object({ id, ...place });

export const annotationSchema = z.object({
  id,
  kind: z.enum(['sign', 'bubble']),
  ...place,
  text: userText(LIMITS.annotationLength),
  text_color: colour,
  text_size: size,
  sign_color: colour,
  sign_size: size,
});

export const noteSchema = z.object({
  id,
  text: userText(LIMITS.noteLength),
  text_color: colour,
  text_size: size,
  bg_color: colour,
  bg_size: size,
  position: z.enum(NOTE_POSITIONS),
});

const allDiffer = (values: string[]): boolean => new Set(values).size === values.length;

const points = z.array(pointSchema).max(LIMITS.points, `A map holds at most ${LIMITS.points} points`);

/** What a maker edits. It may have fewer than two points; a payload may not. */
export const contentSchema = z.object({
  points,
  annotations: z
    .array(annotationSchema)
    .max(LIMITS.annotations, `A map holds at most ${LIMITS.annotations} signs and bubbles`),
  notes: z
    .array(noteSchema)
    .refine((notes) => allDiffer(notes.map((note) => note.position)), 'A position holds only one note'),
});

export const payloadSchema = contentSchema
  .extend({
    points: points.min(LIMITS.minPoints, `A map needs at least ${LIMITS.minPoints} points`),
    camera: cameraSchema,
  })
  .refine(
    (map) => allDiffer([...map.points, ...map.annotations, ...map.notes].map((item) => item.id)),
    'Ids must be unique in a map',
  );

export type Size = (typeof SIZES)[number];
export type NotePosition = (typeof NOTE_POSITIONS)[number];
export type LatLng = z.infer<typeof latLngSchema>;
export type Camera = z.infer<typeof cameraSchema>;
export type RoutePoint = z.infer<typeof pointSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
export type Note = z.infer<typeof noteSchema>;
export type MapContents = z.infer<typeof contentSchema>;
export type Payload = z.infer<typeof payloadSchema>;

export const EMPTY_CONTENTS: MapContents = { points: [], annotations: [], notes: [] };
