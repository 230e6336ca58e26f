import { inReadingOrder } from '../editing/noteEdits.ts';
import type { Box, Dimensions } from '../geo/projection.ts';
import type { Note } from '../map/schema.ts';
import { estimateLines } from '../map/textSize.ts';
import { placeButtons } from './buttons.ts';
import { noteHeight, noteMetrics, SMALLEST_NOTE, type NoteMetrics } from './metrics.ts';

const SIDE_MARGIN = 8;
const GAP = 5;
const SIDE_ORDER = 'LRC';

export interface NoteLayoutInput {
  notes: readonly Note[];
  /** The room between the screen's bars. Every box of the result lies in it, and counts from its corner. */
  area: Dimensions;
  windowWidth: number;
  fontScale: number;
  /** The lines that each whole text takes, by note id. An estimate stands in for a missing one. */
  measuredLines?: Readonly<Record<string, number>>;
  foldedIds?: readonly string[];
  /** These are the last to be folded for lack of room. */
  favouredIds?: readonly string[];
  buttonCount?: number;
  /** The part of the height that notes may take. */
  share?: number;
}

export interface PlacedNote {
  note: Note;
  metrics: NoteMetrics;
  box: Box;
  /** Zero for a note that is folded into a tab. */
  lines: number;
  isCut: boolean;
}

export interface NoteLayout {
  /** In reading order. */
  notes: PlacedNote[];
  /** Empty where there is no room for them. */
  buttons: Box[];
  /** The band of map that nothing covers. */
  clear: Box;
}

interface Entry {
  note: Note;
  metrics: NoteMetrics;
  allLines: number;
  lines: number;
}

interface Stacks {
  notes: PlacedNote[];
  upper: number;
  lower: number;
}

/** Places the notes in turn, each as near its edge as those before it allow. */
function stack(entries: Entry[], area: Dimensions, tabHeight: number): Stacks {
  const depths = { U: 0, L: 0 };
  const earlier: { row: string; left: number; right: number; depth: number }[] = [];
  const notes = entries.map(({ note, metrics, allLines, lines }): PlacedNote => {
    const row = note.position.charAt(0) as 'U' | 'L';
    const side = note.position.charAt(1) as 'L' | 'C' | 'R';
    const isCut = lines > 0 && lines < allLines;
    const width = lines > 0 ? metrics.width : SMALLEST_NOTE;
    const height = lines > 0 ? noteHeight(metrics, lines, isCut) : tabHeight;
    const x = { L: SIDE_MARGIN, C: (area.width - width) / 2, R: area.width - SIDE_MARGIN - width }[side];
    const inTheWay = earlier.filter(
      (other) => other.row === row && other.left < x + width && x < other.right,
    );
    const depth = Math.max(0, ...inTheWay.map((other) => other.depth)) + GAP + height;
    earlier.push({ row, left: x, right: x + width, depth });
    depths[row] = Math.max(depths[row], depth);
    const y = row === 'U' ? depth - height : area.height - depth;
    return { note, metrics, lines, isCut, box: { x, y, width, height } };
  });
  return { notes, upper: depths.U, lower: depths.L };
}

/** Where each note and round button goes, for the Editor and the Viewer alike. */
export function layoutNotes(input: NoteLayoutInput): NoteLayout {
  const {
    area,
    windowWidth,
    fontScale,
    measuredLines,
    foldedIds,
    favouredIds,
    buttonCount = 0,
    share = 2 / 3,
  } = input;
  const budget = area.height * share;
  const tabHeight = Math.max(0, Math.min(SMALLEST_NOTE, budget / 2 - GAP));
  const sideRank = ({ position }: Note): number => SIDE_ORDER.indexOf(position.charAt(1));

  const entries = inReadingOrder(input.notes)
    .sort((a, b) => sideRank(a) - sideRank(b))
    .map((note): Entry => {
      const metrics = noteMetrics(note, windowWidth, fontScale);
      const allLines =
        measuredLines?.[note.id] ?? estimateLines(note.text, metrics.fontSize, metrics.textWidth);
      return { note, metrics, allLines, lines: foldedIds?.includes(note.id) ? 0 : 1 };
    });
  const fits = (): boolean => {
    const { upper, lower } = stack(entries, area, tabHeight);
    return upper + lower <= budget;
  };

  for (const spared of [favouredIds, undefined]) {
    if (fits()) break;
    for (const entry of entries) if (!spared?.includes(entry.note.id)) entry.lines = 0;
  }
  // Lines are dealt out in rounds, so that a long note cannot starve a short one.
  const grow = (entry: Entry): boolean => {
    if (entry.lines === 0 || entry.lines >= entry.allLines) return false;
    entry.lines += 1;
    if (fits()) return true;
    entry.lines -= 1;
    return false;
  };
  for (let growing = entries; growing.length > 0;) growing = growing.filter(grow);

  const { notes, upper, lower } = stack(entries, area, tabHeight);
  const band = { x: 0, y: upper, width: area.width, height: area.height - upper - lower };
  const order = inReadingOrder(input.notes);
  return {
    notes: notes.sort((a, b) => order.indexOf(a.note) - order.indexOf(b.note)),
    ...placeButtons(
      buttonCount,
      area,
      band,
      notes.map(({ box }) => box),
    ),
  };
}
