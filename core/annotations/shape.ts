import type { Box } from '../geo/projection.ts';
import type { Annotation, Size } from '../map/schema.ts';
import { estimateLines, estimateWidth, FONT_SIZES, lineHeightFor } from '../map/textSize.ts';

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

const shapes = new WeakMap<Annotation, AnnotationShape>();

export function annotationShape(annotation: Annotation): AnnotationShape {
  const known = shapes.get(annotation);
  if (known) return known;

  const { padding, minWidth, textWidth, stem } = FRAMES[annotation.sign_size];
  const fontSize = FONT_SIZES[annotation.text_size];
  const lineHeight = lineHeightFor(fontSize);
  const lengths = annotation.text.split('\n').map((line) => estimateWidth(line, fontSize));
  const area = lengths.reduce((total, length) => total + length * lineHeight, 0);
  // Long text widens a small sign, so that it stays a board and does not become a column.
  const maxTextWidth = Math.max(textWidth, Math.min(WIDEST_TEXT, Math.ceil(Math.sqrt(area * 1.5))));
  const paddingX = padding + EXTRA_SIDE_PADDING;
  const width = Math.max(minWidth, Math.min(maxTextWidth, Math.max(...lengths)) + 2 * paddingX);
  const height = estimateLines(annotation.text, fontSize, maxTextWidth) * lineHeight + 2 * padding;

  const body = { x: -width / 2, y: -stem - height, width, height };
  const shape = { fontSize, lineHeight, paddingX, paddingY: padding, minWidth, maxTextWidth, stem, body };
  shapes.set(annotation, shape);
  return shape;
}
