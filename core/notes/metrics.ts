import type { Note, Size } from '../map/schema.ts';
import { FONT_SIZES, lineHeightFor } from '../map/textSize.ts';

const WIDTH_SHARES: Record<Size, number> = { S: 0.3, M: 0.45, L: 0.6 };
const WIDEST_WINDOW = 600;
const PADDING = 8;
const MORE_FONT_SIZE = 11;

/** A note and a folded tab are both controls, so neither is lower than a thumb. */
export const SMALLEST_NOTE = 44;

export interface NoteMetrics {
  width: number;
  textWidth: number;
  fontSize: number;
  lineHeight: number;
  moreFontSize: number;
  moreHeight: number;
}

export function noteMetrics(note: Note, windowWidth: number, fontScale: number): NoteMetrics {
  const width = Math.min(windowWidth, WIDEST_WINDOW) * WIDTH_SHARES[note.bg_size];
  const fontSize = FONT_SIZES[note.text_size] * fontScale;
  const moreFontSize = MORE_FONT_SIZE * fontScale;
  return {
    width,
    textWidth: width - 2 * PADDING,
    fontSize,
    lineHeight: lineHeightFor(fontSize),
    moreFontSize,
    moreHeight: Math.ceil(moreFontSize) + 2,
  };
}

export function noteHeight({ lineHeight, moreHeight }: NoteMetrics, lines: number, isCut: boolean): number {
  // A single cut line is kept tight, so that six large notes still fit a small phone.
  const around = isCut ? moreHeight + (lines === 1 ? 3 : PADDING) : 2 * PADDING;
  return Math.max(SMALLEST_NOTE, lines * lineHeight + around);
}
