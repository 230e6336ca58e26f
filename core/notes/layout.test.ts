import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { boxesOverlap, NOTE_POSITIONS, type Box, type Note } from '../index.ts';
import { anyNotesAt, noteAt, PLACE_SETS } from '../testing/styled.ts';
import { layoutNotes, type NoteLayoutInput } from './layout.ts';

const SLACK = 1e-6;
const HEADER = 68;
const BOTTOM_BARS = { viewer: 22, toolbar: 94, pad: 240 };

const anyScreen = fc
  .record({
    width: fc.oneof(fc.constantFrom(320, 360, 390), fc.integer({ min: 320, max: 1440 })),
    height: fc.integer({ min: 568, max: 900 }),
    safeAreas: fc.constantFrom(0, 20, 93),
    bottom: fc.constantFrom(...Object.values(BOTTOM_BARS)),
    banners: fc.integer({ min: 0, max: 2 }),
    fontScale: fc.oneof(fc.constant(1), fc.double({ min: 0.8, max: 2, noNaN: true })),
    buttonCount: fc.integer({ min: 0, max: 3 }),
  })
  .map(({ width, height, safeAreas, bottom, banners, ...rest }) => ({
    area: { width, height: height - safeAreas - HEADER - bottom - banners * 52 },
    windowWidth: width,
    ...rest,
  }));

function expectTheRules(input: NoteLayoutInput) {
  const { area, windowWidth, fontScale, buttonCount = 0 } = input;
  const { notes, buttons, clear } = layoutNotes(input);
  const boxes = [...notes.map(({ box }) => box), ...buttons];
  const shrunk = ({ x, y, width, height }: Box) => ({
    x: x + SLACK,
    y: y + SLACK,
    width: width - 2 * SLACK,
    height: height - 2 * SLACK,
  });

  expect(notes.map(({ note }) => note.position)).toEqual(
    NOTE_POSITIONS.filter((place) => input.notes.some(({ position }) => position === place)),
  );
  const outside = boxes
    .map(shrunk)
    .filter(
      ({ x, y, width, height }) => x < 0 || y < 0 || x + width > area.width || y + height > area.height,
    );
  expect(outside).toEqual([]);
  const overlapping = [...boxes, clear].filter((box, index) =>
    boxes.slice(0, index).some((other) => boxesOverlap(shrunk(box), other)),
  );
  expect(overlapping).toEqual([]);
  expect(Math.min(clear.width, clear.height)).toBeGreaterThanOrEqual(0);
  if (area.height >= 200) expect(buttons).toHaveLength(buttonCount);

  const inRow = (row: string) => notes.filter(({ note }) => note.position[0] === row).map(({ box }) => box);
  const bandTop = Math.max(0, ...inRow('U').map(({ y, height }) => y + height));
  const bandFoot = Math.min(area.height, ...inRow('L').map(({ y }) => y));
  expect(bandFoot - bandTop).toBeGreaterThanOrEqual(area.height / 3 - SLACK);

  for (const { note, box, lines, isCut, metrics } of notes) {
    const fromItsSide = {
      L: box.x - 8,
      C: box.x + box.width / 2 - area.width / 2,
      R: area.width - 8 - box.x - box.width,
    };
    expect(fromItsSide[note.position[1] as 'L']).toBeCloseTo(0);
    if (lines === 0) continue;
    expect(box.width).toBeCloseTo(Math.min(windowWidth, 600) * { S: 0.3, M: 0.45, L: 0.6 }[note.bg_size]);
    expect(metrics.fontSize).toBeCloseTo({ S: 12, M: 16, L: 22 }[note.text_size] * fontScale);
    expect(Number.isInteger(lines)).toBe(true);
    const needed = lines * metrics.lineHeight + (isCut ? metrics.moreHeight : 0);
    expect(box.height).toBeGreaterThanOrEqual(Math.max(44, needed));
  }
}

test('the rules hold for all 64 sets of places, with any sizes, texts, screens and text scale', async () => {
  for (const places of PLACE_SETS) {
    await fc.assert(
      fc.property(anyNotesAt(places), anyScreen, (notes, screen) => expectTheRules({ notes, ...screen })),
      { numRuns: 40 },
    );
  }
}, 60_000);

test('they hold with measured lines and with some notes folded or favoured', async () => {
  const anyState = fc.record({
    lines: fc.integer({ min: 1, max: 300 }),
    folded: fc.boolean(),
    favoured: fc.boolean(),
  });
  const anyStates = fc.array(anyState, { minLength: 6, maxLength: 6 });
  const anyNotes = fc.constantFrom(...PLACE_SETS).chain(anyNotesAt);
  await fc.assert(
    fc.property(anyNotes, anyScreen, anyStates, (notes, screen, states) => {
      const idsOf = (flag: 'folded' | 'favoured') =>
        notes.filter((_, index) => states[index]![flag]).map(({ id }) => id);
      const measuredLines = Object.fromEntries(notes.map(({ id }, index) => [id, states[index]!.lines]));
      const input = {
        notes,
        ...screen,
        measuredLines,
        foldedIds: idsOf('folded'),
        favouredIds: idsOf('favoured'),
      };
      expectTheRules(input);
      for (const { note, lines, isCut } of layoutNotes(input).notes) {
        if (input.foldedIds.includes(note.id)) expect(lines).toBe(0);
        expect(lines).toBeLessThanOrEqual(measuredLines[note.id]!);
        expect(isCut).toBe(lines > 0 && lines < measuredLines[note.id]!);
      }
    }),
  );
}, 60_000);

describe('on a phone', () => {
  const large = {
    text: 'Bring your ticket. '.repeat(16).slice(0, 300),
    text_size: 'L',
    bg_size: 'L',
  } as const;
  const sixLarge = NOTE_POSITIONS.map((position) => noteAt(position, large));
  const lay = (notes: Note[], height: number, more: Partial<NoteLayoutInput> = {}) =>
    layoutNotes({ notes, area: { width: 360, height }, windowWidth: 360, fontScale: 1, ...more });
  const linesOf = (...input: Parameters<typeof lay>) => lay(...input).notes.map(({ lines }) => lines);
  const EDITOR = 640 - HEADER - BOTTOM_BARS.toolbar;

  test('corners are placed first, left before right, and then the centre', () => {
    const [UL, UC, UR, LL, LC, LR] = lay(sixLarge, EDITOR).notes.map(({ box }) => box.y);
    expect([UL, UC, UR, LL, LC, LR].sort((a, b) => a! - b!)).toEqual([UL, UR, UC, LC, LR, LL]);
  });

  test('notes that do not collide stay side by side at their edge', () => {
    const small = NOTE_POSITIONS.slice(0, 3).map((position) => noteAt(position, { bg_size: 'S' }));
    expect(lay(small, EDITOR).notes.map(({ box }) => box.y)).toEqual([5, 5, 5]);
  });

  test('six large notes each keep a line at 360×640', () => {
    expect(Math.min(...linesOf(sixLarge, EDITOR))).toBeGreaterThanOrEqual(1);
  });

  test('a long note does not starve a short one', () => {
    const notes = [noteAt('UL', large), noteAt('LL', { text: 'One\nTwo\nThree' })];
    expect(lay(notes, EDITOR).notes.map(({ isCut }) => isCut)).toEqual([true, false]);
  });

  test('where a line each will not fit they fold, a favoured one last', () => {
    const underPad = 640 - HEADER - BOTTOM_BARS.pad;
    expect(linesOf(sixLarge, underPad)).toEqual([0, 0, 0, 0, 0, 0]);
    expect(linesOf(sixLarge, EDITOR, { fontScale: 2 })).toEqual([0, 0, 0, 0, 0, 0]);
    const favoured = linesOf(sixLarge, underPad, { favouredIds: [sixLarge[0]!.id] });
    expect(favoured.map((lines) => lines > 0)).toEqual([true, false, false, false, false, false]);
  });

  test('round buttons rise above a note at the lower right, and ignore one at the left', () => {
    const lowest = (notes: Note[]) => lay(notes, EDITOR, { buttonCount: 2 }).buttons[0]!;
    expect(lowest([noteAt('LL')])).toEqual(lowest([]));
    expect(lowest([noteAt('LR')]).y).toBeLessThan(lowest([]).y - 44);
  });
});
