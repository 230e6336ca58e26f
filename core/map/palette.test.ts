import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrastRatio, isHardToRead, PALETTE, readableOn } from './palette.ts';

const anyColour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('there are twelve different swatches', () => {
  expect(new Set(Object.values(PALETTE)).size).toBe(12);
});

test('contrast agrees with WCAG’s known ratios, either way round', () => {
  expect(contrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(contrastRatio('#ff0000', '#FFFFFF')).toBeCloseTo(4);
  expect(contrastRatio('#0066D6', '#0066D6')).toBe(1);
});

test('large text may have less contrast than small text', () => {
  expect(isHardToRead('#FF0000', '#FFFFFF', 'M')).toBe(true);
  expect(isHardToRead('#FF0000', '#FFFFFF', 'L')).toBe(false);
  expect(isHardToRead(PALETTE.Yellow, PALETTE.Cream, 'L')).toBe(true);
});

test('the one-tap fix is readable on any background, at the smallest size', async () => {
  await fc.assert(
    fc.property(fc.oneof(anyColour, fc.constantFrom(...Object.values(PALETTE))), (background) => {
      expect(isHardToRead(readableOn(background), background, 'S')).toBe(false);
    }),
  );
});
