import type { Box } from '../geo/projection.ts';
import type { Annotation, Size } from '../map/schema.ts';
import { FONT_SIZES, lineHeightFor } from '../map/textSize.ts';

const FRAMES: Record<Size, { padding: number; minWidth: number; textWidth: number; stem: number }> = {
  S: { padding: 4, minWidth: 44, textWidth: 100, stem: 12 },
  M: { padding: 8, minWidth: 72, textWidth: 150, stem: 18 },
  L: { padding: 13, minWidth: 112, textWidth: 210, stem: 26 },
};
const WIDEST_TEXT = 250;
const EXTRA_SIDE_PADDING = 4;

export interface AnnotationShape {
  fontSize: number;
  lineHeight: number;
  paddingX: number;
  paddingY: number;
  minWidth: number;
  maxTextWidth: number;
  /** The height of the sign's post or the bubble's tail, whose end is on the anchor. */
  stem: number;
  /** Where the body lies from the anchor. A generous estimate, for taps and crowding; the text sizes the real one. */
  body: Box;
}

/** A character's width in bold Noto Sans and its usual fallbacks, in ems, rounded up by class. */
function emsOf(character: string): number {
  const codePoint = character.codePointAt(0)!;
  if (codePoint >= 0x1f000) return 1.3;
  if (codePoint >= 0x2000 || 'MWmw@%'.includes(character)) return 1;
  if (" .,:;!'|ijlI".includes(character)) return 0.33;
  return character === character.toLowerCase() ? 0.62 : 0.74;
}

function countLines(wordWidths: number[], width: number): number {
  let [lines, used] = [1, 0];
  for (const word of wordWidths) {
    if (used > 0 && used + word > width) [lines, used] = [lines + 1, 0];
    const spilled = Math.max(0, Math.ceil((used + word) / width) - 1);
    [lines, used] = [lines + spilled, used + word - spilled * width];
  }
  return lines;
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const shapes = new WeakMap<Annotation, AnnotationShape>();

export function annotationShape(annotation: Annotation): AnnotationShape {
  const known = shapes.get(annotation);
  if (known) return known;

  const { padding, minWidth, textWidth, stem } = FRAMES[annotation.sign_size];
  const fontSize = FONT_SIZES[annotation.text_size];
  const lineHeight = lineHeightFor(fontSize);
  const paragraphs = annotation.text
    .split('\n')
    .map((paragraph) =>
      (paragraph.match(/\S*\s*/g) ?? []).map((word) => sum(Array.from(word, emsOf)) * fontSize),
    );
  const lengths = paragraphs.map(sum);
  // Long text widens a small sign, so that it stays a board and does not become a column.
  const maxTextWidth = Math.max(
    textWidth,
    Math.min(WIDEST_TEXT, Math.ceil(Math.sqrt(sum(lengths) * lineHeight * 1.5))),
  );
  const paddingX = padding + EXTRA_SIDE_PADDING;
  const width = Math.max(minWidth, Math.min(maxTextWidth, Math.max(...lengths)) + 2 * paddingX);
  const height = sum(paragraphs.map((words) => countLines(words, maxTextWidth))) * lineHeight + 2 * padding;

  const body = { x: -width / 2, y: -stem - height, width, height };
  const shape = { fontSize, lineHeight, paddingX, paddingY: padding, minWidth, maxTextWidth, stem, body };
  shapes.set(annotation, shape);
  return shape;
}
