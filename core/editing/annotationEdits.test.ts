import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleContents } from '../testing/index.ts';
import { signAt } from '../testing/styled.ts';
import { annotationRefusal, deleteAnnotation, moveAnnotation, saveAnnotation } from './annotationEdits.ts';
import { recordStep, startHistory, undoStep } from './history.ts';

const map = sampleContents({ annotations: 3 });
const [first, second, third] = [map.annotations[0]!, map.annotations[1]!, map.annotations[2]!];

test('a new sign goes last, an edited one keeps its turn, and a deleted one goes alone', () => {
  const [added, edited] = [signAt(first), { ...second, text: 'Gate C' }];
  expect(saveAnnotation(map, added).annotations).toEqual([first, second, third, added]);
  expect(saveAnnotation(map, edited).annotations).toEqual([first, edited, third]);
  expect(deleteAnnotation(map, second.id).annotations).toEqual([first, third]);
});

test('an edit that changes nothing makes no undo step', () => {
  expect(saveAnnotation(map, { ...second })).toBe(map);
  expect(moveAnnotation(map, second.id, second)).toBe(map);
  expect(moveAnnotation(map, 'gone', first)).toBe(map);
});

test('field case: a drag changes only the anchor, and Undo gives the exact one back', async () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  await fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const history = recordStep(startHistory(map), moveAnnotation(map, second.id, { lat, lng }));
      expect(history.present).toEqual({ ...map, annotations: [first, { ...second, lat, lng }, third] });
      expect(undoStep(history).present).toBe(map);
    }),
  );
});

test('the hundredth sign is allowed, and the next is refused with the limit', () => {
  expect(annotationRefusal(sampleContents({ annotations: 99 }))).toBeNull();
  expect(annotationRefusal(sampleContents({ annotations: 100 }))).toMatch(/at most 100 signs/);
});
