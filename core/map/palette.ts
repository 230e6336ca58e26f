import type { Size } from './schema.ts';

export const PALETTE = {
  Black: '#000000',
  White: '#FFFFFF',
  Grey: '#666666',
  Red: '#C62828',
  Orange: '#FF9500',
  Yellow: '#FFD60A',
  Cream: '#FFF3B0',
  Green: '#1B873B',
  Teal: '#00A3A3',
  Blue: '#0066D6',
  Purple: '#7B3FC4',
  Pink: '#FF6FA5',
} as const;

function luminance(colour: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** WCAG's contrast ratio, from 1 to 21. */
export function contrastRatio(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function isHardToRead(text: string, background: string, size: Size): boolean {
  return contrastRatio(text, background) < (size === 'L' ? 3 : 4.5);
}

/** Black or white, whichever stands out more. It is never hard to read. */
export function readableOn(background: string): string {
  const { Black, White } = PALETTE;
  return contrastRatio(Black, background) > contrastRatio(White, background) ? Black : White;
}
