import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyText } from '../testing/styled.ts';
import { estimateLines, estimateWidth } from './textSize.ts';

test('lines break between words, at line breaks, and inside a word that is too long', () => {
  expect(estimateLines('Gate B', 16, 200)).toBe(1);
  expect(estimateLines('WWW WWW WWW', 16, 90)).toBe(3);
  expect(estimateLines('One\n\nThree', 16, 200)).toBe(3);
  expect(estimateLines('北'.repeat(300), 20, 200)).toBe(30);
});

test('a space at the end of a full line starts no new one', () => {
  expect(estimateLines('北北北北北 北北北北北', 20, 100)).toBe(2);
});

test('the estimated lines have room for all of the text', async () => {
  await fc.assert(
    fc.property(anyText(300), fc.integer({ min: 60, max: 400 }), (text, width) => {
      const ink = estimateWidth(text.replace(/\s/g, ''), 22);
      expect(estimateLines(text, 22, width) * width).toBeGreaterThanOrEqual(ink - 1e-6);
    }),
  );
});
