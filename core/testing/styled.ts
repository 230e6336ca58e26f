import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import {
  FIRST_NOTE_STYLE,
  LIMITS,
  NEW_ANNOTATIONS,
  NOTE_POSITIONS,
  SIZES,
  type Annotation,
  type LatLng,
  type Note,
  type NotePosition,
} from '../index.ts';

export const noteAt = (position: NotePosition, fields: Partial<Note> = {}): Note => ({
  id: randomUUID(),
  text: `At ${position}`,
  ...FIRST_NOTE_STYLE,
  position,
  ...fields,
});

export const signAt = ({ lat, lng }: LatLng, fields: Partial<Annotation> = {}): Annotation => ({
  ...NEW_ANNOTATIONS.sign,
  id: randomUUID(),
  lat,
  lng,
  text: 'Gate B',
  ...fields,
});

/** All 64 sets of places. */
export const PLACE_SETS = Array.from({ length: 64 }, (_, bits) =>
  NOTE_POSITIONS.filter((_, index) => bits & (1 << index)),
);

const anySize = fc.constantFrom(...SIZES);

export const anyText = (maxLength: number) =>
  fc
    .string({
      unit: fc.constantFrom(...'aeiW.   \n北口مخ🚪𠮷'),
      maxLength: maxLength - 1,
      size: 'max',
    })
    .map((text) => `x${text}`);

export const anyNotesAt = (places: NotePosition[]): fc.Arbitrary<Note[]> =>
  fc.tuple(
    ...places.map((position) =>
      fc
        .record({
          text: fc.oneof(anyText(12), anyText(LIMITS.noteLength)),
          text_size: anySize,
          bg_size: anySize,
        })
        .map((fields) => noteAt(position, fields)),
    ),
  );

export const anySignLook = fc.record({
  kind: fc.constantFrom('sign' as const, 'bubble' as const),
  text: anyText(40),
  text_size: anySize,
  sign_size: anySize,
});
