import { dequal } from 'dequal/lite';
import { PALETTE } from '../map/palette.ts';
import { NOTE_POSITIONS, noteSchema, type MapContents, type Note, type NotePosition } from '../map/schema.ts';

export const POSITION_NAMES: Record<NotePosition, string> = {
  UL: 'Upper left',
  UC: 'Upper centre',
  UR: 'Upper right',
  LL: 'Lower left',
  LC: 'Lower centre',
  LR: 'Lower right',
};

export const noteStyleSchema = noteSchema.pick({
  text_color: true,
  text_size: true,
  bg_color: true,
  bg_size: true,
});

export const FIRST_NOTE_STYLE = {
  text_color: PALETTE.Black,
  text_size: 'M',
  bg_color: PALETTE.Cream,
  bg_size: 'M',
} as const;

/** What becomes of a note whose place another one takes. */
export type Displacement = 'replace' | 'swap';

export function inReadingOrder(notes: readonly Note[]): Note[] {
  return NOTE_POSITIONS.flatMap((position) => notes.filter((note) => note.position === position));
}

// Corners first, since they cover the least of the route and rarely push one another aside.
const FILLING_ORDER: NotePosition[] = ['UL', 'LL', 'UR', 'LR', 'UC', 'LC'];

export function freePosition(notes: readonly Note[]): NotePosition | undefined {
  return FILLING_ORDER.find((position) => notes.every((note) => note.position !== position));
}

export function saveNote(contents: MapContents, saved: Note, displacement: Displacement): MapContents {
  const earlier = contents.notes.find(({ id }) => id === saved.id);
  if (dequal(earlier, saved)) return contents;
  const others = contents.notes.flatMap((note) => {
    if (note === earlier) return [];
    if (note.position !== saved.position) return [note];
    return earlier && displacement === 'swap' ? [{ ...note, position: earlier.position }] : [];
  });
  return { ...contents, notes: inReadingOrder([...others, saved]) };
}

export function deleteNote(contents: MapContents, id: string): MapContents {
  return { ...contents, notes: contents.notes.filter((note) => note.id !== id) };
}
