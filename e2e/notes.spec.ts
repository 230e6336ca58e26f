import { boxesOverlap, cutToLength, NOTE_POSITIONS, POSITION_NAMES, type Box } from '../core/index.ts';
import { sampleContents } from '../core/testing/index.ts';
import { noteAt } from '../core/testing/styled.ts';
import { centreOf, type Device } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible } from './support/journeys.ts';
import {
  boxOf,
  choose,
  editPrepared,
  expectAboveSheet,
  PHONES,
  radio,
  textField,
  view,
  WHOLLY,
} from './support/prepared.ts';

const cards = ({ page }: Device) => page.getByTestId(/^note-[UL][LCR]$/);
const sheet = ({ page }: Device) => page.getByRole('dialog', { name: 'Note', exact: true });

/** Each note as "UL its text", in the order of the page. A tab has no text. */
const shown = (device: Device) =>
  cards(device).evaluateAll((notes) =>
    notes.map((note) =>
      `${note.dataset.testid!.slice(5)} ${note.textContent.replace(/\p{Co}/gu, '')}`.trim(),
    ),
  );
const expectNotes = (device: Device, ...notes: string[]) => expect.poll(() => shown(device)).toEqual(notes);

async function swipeDown(device: Device) {
  await expectAboveSheet(device, cards(device).first());
  const { mouse } = device.page;
  const { y } = await boxOf(sheet(device));
  await mouse.move(195, y - 5);
  await mouse.down();
  await mouse.move(195, 840, { steps: 8 });
  await mouse.up();
}

/** A banner or a highlight goes after some seconds, which a slow machine could spend on the checks. */
const prolongNews = ({ page }: Device) =>
  page.evaluate(() => {
    const schedule = window.setTimeout;
    Object.assign(window, {
      setTimeout: (run: () => void, ms = 0) => schedule(run, ms < 5000 ? ms : ms * 10),
    });
  });

test('check 5: a taken place asks to replace; moving, swapping and deleting are one undo step each', async ({
  newDevice,
}) => {
  const maker = await newDevice();
  await maker.draw();
  await maker.press('Note', 'Save');
  await expect(maker.text('Enter some text')).toBeVisible();
  await textField(maker).fill('𠮷'.repeat(301));
  await expect(sheet(maker)).toContainText('301 / 300');
  await maker.press('Save');
  await expect(maker.text('Use at most 300 characters')).toBeVisible();

  await test.step('the draft shows live, at its real size and on its side', async () => {
    await textField(maker).fill('Doors open\n18:30');
    await choose(maker, 'Upper right', 'L', 'Background', 'Blue', 'L');
    await expectNotes(maker, 'UR Doors open\n18:30');
    await expect.poll(() => boxOf(maker.byId('note-UR'))).toMatchObject({ x: 148, width: 234, height: 74 });
    await choose(maker, 'Black');
    await maker.press(/^Hard to read/);
    await expect(maker.byId('note-UR').getByText('Doors')).toHaveCSS('color', 'rgb(255, 255, 255)');
    await expect(maker.text('Hard to read')).toBeHidden();
    await expectAccessible(maker, 'Note Sheet');
  });

  await test.step('every way out asks about unsaved text, and a swipe closes only a sheet without any', async () => {
    await maker.press('Close', 'Keep editing', 'Back', 'Keep editing');
    await swipeDown(maker);
    await maker.page.keyboard.press('Escape');
    await maker.press('Keep editing', 'Save');
    await maker.byId('note-UR').click();
    await swipeDown(maker);
    await expect(sheet(maker)).toBeHidden();
  });

  await test.step('a new note starts on a free place, in the last style', async () => {
    await maker.press('Note');
    await expect(radio(maker, 'Upper left')).toBeChecked();
    await expect(maker.byId('note-UL')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
    await textField(maker).fill('Gate B');
    await choose(maker, 'Upper right, taken');
    await expect(maker.text('Replace the note at upper right?')).toBeVisible();
    await expect(maker.button('Swap places')).toBeHidden();
    await maker.press('Cancel');
    await expectNotes(maker, 'UL Gate B', 'UR Doors open\n18:30');
    await choose(maker, 'Upper right, taken');
    await maker.press('Replace', 'Save');
    await expect(sheet(maker)).toBeHidden();
    await expectNotes(maker, 'UR Gate B');
    await maker.press('Undo');
    await expectNotes(maker, 'UR Doors open\n18:30');
    await maker.press('Redo');
  });

  await test.step('discarding a draft brings back the note that it would replace', async () => {
    await maker.press('Note');
    await textField(maker).fill('Never mind');
    await choose(maker, 'Upper right, taken');
    await maker.press('Replace', 'Cancel', 'Discard');
    await expectNotes(maker, 'UR Gate B');
  });

  await maker.press('Note');
  await textField(maker).fill('Lift');
  await choose(maker, 'Lower left');
  await expectAboveSheet(maker, maker.byId('note-LL'));
  await maker.press('Save');
  await maker.byId('note-LL').click();
  await choose(maker, 'Upper right, taken');
  await maker.press('Swap places', 'Save');
  await maker.byId('note-LL').click();
  await choose(maker, 'Lower centre');
  await maker.press('Save');
  await maker.byId('note-UR').click();
  await maker.press('Delete');
  await expectNotes(maker, 'LC Gate B');
  for (const before of [
    ['UR Lift', 'LC Gate B'],
    ['UR Lift', 'LL Gate B'],
    ['UR Gate B', 'LL Lift'],
    ['UR Gate B'],
  ]) {
    await maker.press('Undo');
    await expectNotes(maker, ...before);
  }
});

const SCRIPTS = [
  'Doors open at 18:30, bring your ticket. ',
  '北口から入って階段を上ってください。',
  'مخرج الطوارئ على اليمين ',
  '🚪🎫',
  'W',
  'Step-free\nall the way.\n',
];
const SIX_LARGE = NOTE_POSITIONS.map((position, index) =>
  noteAt(position, { text: cutToLength(SCRIPTS[index]!.repeat(300), 300), text_size: 'L', bg_size: 'L' }),
);

/** Everything over the map, with the lines of text that lie wholly inside each note. */
const measure = ({ page }: Device) =>
  page.getByTestId('map-frame').evaluate((frame) => {
    const controls = '[data-testid=map-free-area] > button';
    const bars =
      '[data-testid=map-header], [data-testid=map-credits], [data-testid=toolbar], [data-testid=cross-pad]';
    return [...frame.querySelectorAll<HTMLElement>(`${controls}, ${bars}, [role=alert]`)].map((element) => {
      const box = element.getBoundingClientRect();
      const name = element.dataset.testid ?? element.ariaLabel ?? element.textContent;
      const hasText = name.startsWith('note-') && element.textContent.endsWith('more');
      const parts = [...element.children].map((child) => child.getBoundingClientRect());
      const isInside = parts.every(
        ({ top, bottom, right }) => top >= box.top && bottom <= box.bottom && right <= box.right,
      );
      return { name, box: box.toJSON() as Box, lines: hasText && isInside ? parts[0]!.height / 29 : 0 };
    });
  });

async function expectTidy(
  device: Device,
  size: (typeof PHONES)[number],
  fewestLines: number,
  ...present: string[]
) {
  await device.page.setViewportSize(size);
  await expect(async () => {
    const parts = await measure(device);
    expect(parts.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['map-header', 'map-credits', ...present]),
    );
    const clashes = parts.flatMap((a, index) =>
      parts.slice(0, index).flatMap((b) => (boxesOverlap(a.box, b.box) ? `${a.name} on ${b.name}` : [])),
    );
    expect(clashes).toEqual([]);
    const notes = parts.filter(({ name }) => name.startsWith('note-'));
    expect(notes).toHaveLength(6);
    for (const { box, lines } of notes) {
      expect(box.width).toBeCloseTo(lines > 0 ? size.width * 0.6 : 44, 1);
      expect(box.x >= 0 && box.x + box.width <= size.width && box.y + box.height <= size.height).toBe(true);
      expect(lines).toBeCloseTo(Math.max(fewestLines, Math.round(lines)));
    }
  }).toPass({ timeout: 15_000 });
}

test('six L notes of 300 characters overlap nothing on three phones, and each can be read', async ({
  newDevice,
}) => {
  const { maker, code } = await editPrepared(newDevice, {
    ...sampleContents({ points: 7 }),
    notes: SIX_LARGE,
  });
  for (const size of PHONES)
    await expectTidy(maker, size, size.width >= 360 ? 1 : 0, 'toolbar', 'Where am I');
  await maker.press('Adjust points');
  for (const size of PHONES) await expectTidy(maker, size, 0, 'cross-pad');

  await test.step('under the pad they are tabs, which open; the Note button offers the six', async () => {
    await expectNotes(maker, ...NOTE_POSITIONS);
    await maker.byId('note-UC').click();
    await expect(textField(maker)).toHaveValue(SIX_LARGE[1]!.text);
    await expect(maker.byId('note-UC')).toContainText('北口');
    await maker.press('Close', 'Note', /^Lower right/);
    await textField(maker).fill(`Changed. ${'Mind the step. '.repeat(19)}`);
    await maker.press('Save');
  });

  const viewer = await view(newDevice, code);
  const ends = viewer.page.getByRole('img', { name: /^(Start|Finish)/ });
  for (const size of PHONES) {
    await expectTidy(viewer, size, 1, 'Fit route', 'Fold notes');
    await viewer.press('Fit route');
    await expect(async () => {
      const covers = await measure(viewer);
      for (const end of [await boxOf(ends.first()), await boxOf(ends.last())])
        expect(covers.filter(({ box }) => boxesOverlap(box, end))).toEqual([]);
    }).toPass({ timeout: 15_000 });
  }
  expect(await cards(viewer).evaluateAll((notes) => notes.map((note) => note.ariaLabel))).toEqual(
    SIX_LARGE.map(({ position, text }) => `${POSITION_NAMES[position]} note: ${text} (more)`),
  );

  await viewer.byId('note-LC').getByText('more').click();
  const whole = viewer.page.getByRole('dialog').getByText(SIX_LARGE[4]!.text);
  await expect(viewer.button('Close')).toBeInViewport(WHOLLY);
  expect(await whole.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  await expectAccessible(viewer, 'a whole note');
  await viewer.press('Close');

  await prolongNews(viewer);
  await maker.upload();
  for (const size of PHONES) {
    await expect(viewer.text('Updated just now')).toBeVisible();
    await expectTidy(viewer, size, size.width >= 360 ? 1 : 0);
    await expect(viewer.byId('note-LR')).toContainText('Changed.');
  }
});

test('notes arrive live, highlighted and unfolded, and touches between them reach the map', async ({
  newDevice,
}) => {
  const notes = [noteAt('UL', { text: 'Left', bg_size: 'S' }), noteAt('UR', { text: 'Right', bg_size: 'S' })];
  const { maker, code } = await editPrepared(newDevice, { ...sampleContents(), notes });
  const [, level] = await centreOf(maker.byId('note-UL'));
  await maker.tap([195, level]);
  await expect(maker.byId('map-header')).toContainText('4 points');

  const viewer = await view(newDevice, code);
  await prolongNews(viewer);
  await viewer.press('Fold notes');
  await expectNotes(viewer, 'UL', 'UR');
  await expect(viewer.byId('note-UL')).toHaveCSS('background-color', 'rgb(255, 243, 176)');

  await maker.byId('note-UR').click();
  await textField(maker).fill('北口 🚪 مخرج <b>');
  await choose(maker, 'Purple', 'S');
  await maker.press('Save', 'Note');
  await textField(maker).fill('New');
  await maker.press('Save');
  await maker.upload();
  await expectNotes(viewer, 'UL', 'UR 北口 🚪 مخرج <b>', 'LL New');
  await expect(viewer.byId('note-UR')).toHaveAccessibleName(/^Upper right note, updated/);
  await expect(viewer.byId('note-LL')).toHaveCSS('box-shadow', /rgb\(255, 149, 0\)/);
  await expect(viewer.byId('note-UL')).toHaveAccessibleName('Upper left note: Left');
  await viewer.press('Fold notes');
  await expectNotes(viewer, 'UL', 'UR', 'LL');
  await viewer.press('Unfold notes');
  await expectNotes(viewer, ...(await shown(maker)));
  await expect(viewer.byId('note-UR').getByText('北口')).toHaveCSS('color', 'rgb(123, 63, 196)');
  await expect(viewer.byId('note-UR').getByText('北口')).toHaveCSS('font-size', '12px');
});
