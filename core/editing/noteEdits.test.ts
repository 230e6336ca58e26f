import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentSchema, EMPTY_CONTENTS, NOTE_POSITIONS, type MapContents } from '../index.ts';
import { noteAt, PLACE_SETS } from '../testing/styled.ts';
import { deleteNote, freePosition, saveNote } from './noteEdits.ts';

const [left, right] = [noteAt('UL', { text: 'left' }), noteAt('UR', { text: 'right' })];
const both = { ...EMPTY_CONTENTS, notes: [left, right] };
const summary = ({ notes }: MapContents) => notes.map(({ position, text }) => `${position} ${text}`);

test('a note saved on a taken place leaves one note there', () => {
  expect(summary(saveNote(both, noteAt('UR', { text: 'new' }), 'replace'))).toEqual(['UL left', 'UR new']);
  expect(summary(saveNote(both, { ...left, position: 'UR' }, 'replace'))).toEqual(['UR left']);
});

test('a swap exchanges two places, and a move to a free place touches no other note', () => {
  expect(summary(saveNote(both, { ...left, position: 'UR' }, 'swap'))).toEqual(['UL right', 'UR left']);
  expect(summary(saveNote(both, { ...left, position: 'LC' }, 'swap'))).toEqual(['UR right', 'LC left']);
});

test('saving an unchanged note makes no undo step', () => {
  expect(saveNote(both, { ...left }, 'replace')).toBe(both);
});

test('a free place is found unless all six are taken', () => {
  for (const places of PLACE_SETS) {
    const free = NOTE_POSITIONS.filter((position) => !places.includes(position));
    expect(free.length > 0 ? free : [undefined]).toContain(
      freePosition(places.map((place) => noteAt(place))),
    );
  }
});

test('any run of edits keeps the map valid, and loses only a note that was replaced or deleted', async () => {
  const anyEdit = fc.record({
    action: fc.constantFrom('add', 'replace' as const, 'swap' as const, 'delete'),
    position: fc.constantFrom(...NOTE_POSITIONS),
    pick: fc.nat(5),
  });
  await fc.assert(
    fc.property(fc.array(anyEdit, { maxLength: 30 }), (edits) => {
      let map = EMPTY_CONTENTS;
      for (const { action, position, pick } of edits) {
        const before = map.notes;
        const picked = before[pick % before.length];
        let lost = before.find((note) => note.position === position);
        if (!picked || action === 'add') map = saveNote(map, noteAt(position), 'replace');
        else if (action === 'delete') [map, lost] = [deleteNote(map, picked.id), picked];
        else {
          map = saveNote(map, { ...picked, position }, action);
          expect(map.notes).toContainEqual({ ...picked, position });
          if (action === 'swap' || lost === picked) lost = undefined;
        }
        expect(before.filter(({ id }) => !map.notes.some((note) => note.id === id))).toEqual(
          lost ? [lost] : [],
        );
        expect(contentSchema.safeParse(map).error).toBeUndefined();
      }
    }),
  );
});
