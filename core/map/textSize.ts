import type { Size } from './schema.ts';

export const FONT_SIZES: Record<Size, number> = { S: 12, M: 16, L: 22 };

export function lineHeightFor(fontSize: number): number {
  return Math.ceil(fontSize * 1.3);
}

/** A character's width in bold Noto Sans and its usual fallbacks, in ems, rounded up by class. */
function emsOf(character: string): number {
  const codePoint = character.codePointAt(0)!;
  if (codePoint >= 0x1f000) return 1.3;
  if (codePoint >= 0x2000 || 'MWmw@%'.includes(character)) return 1;
  if (" .,:;!'|ijl".includes(character)) return 0.3;
  if ('frtI-()'.includes(character)) return 0.44;
  if ('cszEFJLST'.includes(character)) return 0.55;
  return character === character.toLowerCase() ? 0.62 : 0.74;
}

/** A generous guess at the width of one unbroken line. */
export function estimateWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * fontSize;
}

/** A generous guess at the number of lines, for use until the screen has measured the text. */
export function estimateLines(text: string, fontSize: number, width: number): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = 0;
    lines += 1;
    for (const word of paragraph.match(/\S*\s*/g) ?? []) {
      // Spaces after a word may hang over the line's end.
      const length = estimateWidth(word.trimEnd(), fontSize);
      const whole = estimateWidth(word, fontSize);
      if (used > 0 && length > 0 && used + length > width) [lines, used] = [lines + 1, 0];
      const spilled = used > 0 ? 0 : Math.max(0, Math.ceil(length / width) - 1);
      [lines, used] = [lines + spilled, used + whole - spilled * width];
    }
  }
  return lines;
}
