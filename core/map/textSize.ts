import type { Size } from './schema.ts';

export const FONT_SIZES: Record<Size, number> = { S: 12, M: 16, L: 22 };

/** Whole dp, and tall enough for Noto Sans's accents and for Arabic. */
export function lineHeightFor(fontSize: number): number {
  return Math.ceil(fontSize * 1.35);
}
