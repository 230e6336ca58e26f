import { expect, test } from 'vitest';
import { deletePoint, findChanges, nudgePoint } from '../index.ts';
import { sampleContents } from '../testing/index.ts';

const before = sampleContents({ points: 5, annotations: 2, notes: 2 });

test('a map downloaded again has no changes', () => {
  expect(findChanges(before, structuredClone(before))).toEqual({ places: [], noteIds: [] });
});

test('a moved point, a restyled sign and a reworded note are found', () => {
  const after = structuredClone(nudgePoint(before, 3, 'left', 20));
  after.annotations[1].sign_color = '#000001';
  after.notes[0].text = 'Gate C';
  expect(findChanges(before, after)).toEqual({
    places: [after.points[3], after.annotations[1]],
    noteIds: [after.notes[0].id],
  });
});

test('a deleted point is marked where it was', () => {
  expect(findChanges(before, deletePoint(before, 2)).places).toEqual([before.points[2]]);
});
