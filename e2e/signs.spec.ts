import type { Locator } from '@playwright/test';
import { cutToLength, shiftByPixels } from '../core/index.ts';
import { sampleContents } from '../core/testing/index.ts';
import { signAt } from '../core/testing/styled.ts';
import { centreOf, type Device, type Spot } from './support/device.ts';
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

const figure = ({ page }: Device, name: string) => page.getByRole('button', { name, exact: true });

/** The end of the post or the tail, from the route's first point, since the camera may have moved. */
async function expectTipAt(device: Device, sign: Locator, [x, y]: Spot) {
  await expect(async () => {
    const [tip, [[fromX, fromY]]] = [
      await boxOf(sign.locator('svg').last()),
      (await device.line()) as [Spot],
    ];
    expect(Math.hypot(tip.x + tip.width / 2 - fromX - x, tip.y + tip.height - fromY - y)).toBeLessThan(0.5);
  }).toPass({ timeout: 15_000 });
}

/** Uploads, and gives the signs that were sent. */
async function uploadedSigns(maker: Device) {
  const [request, code] = await Promise.all([
    maker.page.waitForRequest((request) => request.method() === 'PUT'),
    maker.upload(),
  ]);
  return { code, signs: request.postDataJSON().payload.annotations };
}

test('check 4: a sign appears at the tap in its styles; field cases: drag and Undo, markup, a live restyle', async ({
  newDevice,
}) => {
  const maker = await newDevice();
  await maker.draw([
    [100, 440],
    [240, 490],
    [160, 560],
  ]);
  await maker.press('Sign');
  await maker.tap([280, 540]);
  await textField(maker).fill('Gate B');
  await choose(maker, 'Red', 'L', 'Sign', 'M');
  const sign = figure(maker, 'Sign: Gate B');
  await expectAboveSheet(maker, sign);
  await expectAccessible(maker, 'Annotation Sheet');
  await maker.press('Save');
  await expect(sign.getByText('Gate B')).toHaveCSS('color', 'rgb(198, 40, 40)');
  await expect(sign.getByText('Gate B')).toHaveCSS('font-size', '22px');
  await expectTipAt(maker, sign, [180, 100]);
  const { code, signs } = await uploadedSigns(maker);
  expect(signs).toMatchObject([{ kind: 'sign', text: 'Gate B', text_size: 'L', sign_size: 'M' }]);

  const [x, y] = await centreOf(sign);
  await maker.page.mouse.move(x, y);
  await maker.page.mouse.down();
  await maker.page.mouse.move(x - 60, y + 40, { steps: 4 });
  await maker.page.mouse.up();
  await expectTipAt(maker, sign, [120, 140]);
  await maker.press('Undo');
  await expectTipAt(maker, sign, [180, 100]);

  const viewer = await view(newDevice, code);
  await expect(figure(viewer, 'Sign: Gate B')).toBeInViewport(WHOLLY);
  await sign.tap();
  await textField(maker).fill('Fish & Chips <2>');
  await choose(maker, 'White', 'Sign', 'Blue');
  await maker.press('Save');
  const [{ lat, lng }] = signs;
  expect((await uploadedSigns(maker)).signs).toMatchObject([{ lat, lng }]);
  const redrawn = figure(viewer, 'Sign: Fish & Chips <2>');
  await expect(redrawn.getByText('Fish & Chips <2>')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(redrawn.locator('rect').first()).toHaveAttribute('fill', '#0066D6');

  const edited = figure(maker, 'Sign: Fish & Chips <2>');
  await edited.click();
  await maker.press('Delete');
  await expect(edited).toBeHidden();
  await maker.press('Undo');
  await expectTipAt(maker, edited, [180, 100]);

  await test.step('a finger drags it too, and a point under its post can still be selected', async () => {
    const finger = await maker.page.context().newCDPSession(maker.page);
    const [x, y] = await centreOf(edited);
    for (const [type, step] of [
      ['touchStart', 0],
      ['touchMove', 0.5],
      ['touchMove', 1],
    ] as const) {
      await finger.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x - 40 * step, y: y - 50 * step }],
      });
    }
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expectTipAt(maker, edited, [140, 50]);
    await maker.press('Route');
    const [pointX, pointY] = (await maker.line())[1]!;
    await maker.tap([pointX, pointY - 5]);
    await expect(maker.text('Point 2 of 3')).toBeVisible();
  });
});

test('field cases: composing 北门, the keyboard at 360×640, a right-to-left locale, the largest bubble', async ({
  newDevice,
}) => {
  const maker = await newDevice({ viewport: PHONES[1], locale: 'ar-EG' });
  const { page } = maker;
  await page.evaluate(() => (document.dir = 'rtl'));
  await maker.draw();
  const keyboard = await page.context().newCDPSession(page);

  async function composeWithKeyboardOpen(preview: Locator) {
    await textField(maker).click();
    await page.setViewportSize({ width: 360, height: 360 });
    const field = await textField(maker).elementHandle();
    for (const text of ['b', 'bei', 'beimen']) {
      await keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
      await expect(preview).toHaveText(text);
    }
    await keyboard.send('Input.insertText', { text: '北门' });
    await expect(textField(maker)).toHaveValue('北门');
    expect(await field!.evaluate((input) => input === document.activeElement)).toBe(true);
    for (const part of [textField(maker), maker.button('Save')]) await expect(part).toBeInViewport(WHOLLY);
    await expectAboveSheet(maker, preview.getByText('北门'));
    await maker.press('Save');
    await page.setViewportSize(PHONES[1]!);
    await expect(preview).toHaveText('北门');
  }

  await maker.press('Note');
  await expect(async () => {
    const [left, right] = [await boxOf(radio(maker, 'Upper left')), await boxOf(radio(maker, 'Upper right'))];
    expect(left.x).toBeLessThan(right.x);
  }).toPass({ timeout: 15_000 });
  await composeWithKeyboardOpen(maker.byId('note-UL'));
  expect((await boxOf(maker.byId('note-UL'))).x).toBe(8);

  await maker.press('Bubble');
  await maker.tap([200, 480]);
  const bubble = page.getByRole('button', { name: /^Bubble: / });
  await composeWithKeyboardOpen(bubble);
  await expectTipAt(maker, bubble, [100, 260]);

  const text = cutToLength('Turn left at the bakery, then climb the stairs. '.repeat(5), 200);
  await bubble.click();
  await textField(maker).fill(text);
  await choose(maker, 'L', 'Bubble', 'L');
  await expectAboveSheet(maker, bubble.locator('svg').last());
  await maker.press('Save');
  await expectTipAt(maker, bubble, [100, 260]);

  const viewer = await view(newDevice, await maker.upload(), { viewport: PHONES[1] });
  const received = figure(viewer, `Bubble: ${text}`);
  await expect(received).toBeInViewport(WHOLLY);
  const [words, body] = [await boxOf(received.getByText(text)), await boxOf(received.locator('rect'))];
  expect(Math.min(words.x - body.x, words.y - body.y)).toBeGreaterThan(0);
  expect(Math.min(body.width - words.width, body.height - words.height)).toBeGreaterThan(16);
  expect(body.y).toBeGreaterThan(68);
});

test('field case: ten L signs within 50 m can each be reached; the 101st is refused', async ({
  newDevice,
}) => {
  const contents = sampleContents({ points: 7 });
  const middle = shiftByPixels(contents.points[3]!, { x: -50, y: 60 }, 17);
  const crowd = Array.from({ length: 10 }, (_, index) =>
    signAt(shiftByPixels(middle, { x: (index % 3) * 8, y: Math.floor(index / 4) * 8 }, 17), {
      text: `Stall ${index}`,
      text_size: 'L',
      sign_size: 'L',
    }),
  );
  const { maker, code } = await editPrepared(newDevice, { ...contents, annotations: crowd });
  // In Route mode a tap near a point selects that instead.
  await maker.press('Sign');
  for (const { text } of crowd) {
    await figure(maker, `Sign: ${text}`).click();
    await expect(textField(maker)).toHaveValue(text);
    await maker.press('Close');
  }
  const viewer = await view(newDevice, code);
  for (const { text } of crowd) {
    await viewer.tap(await centreOf(figure(viewer, `Sign: ${text}`)));
    await expect(viewer.text(text)).toBeVisible();
  }

  const { maker: full } = await editPrepared(newDevice, sampleContents({ annotations: 100 }));
  await full.press('Bubble');
  await full.tap([30, 700]);
  await expect(full.text('A map holds at most 100 signs and bubbles.')).toBeVisible();
  await expect(textField(full)).toBeHidden();
});
