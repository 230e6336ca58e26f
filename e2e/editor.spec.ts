import { centreOf, THREE_SPOTS, type Device, type Spot } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible } from './support/journeys.ts';

const selected = (maker: Device) => centreOf(maker.byId('selected-point').locator('svg'));

function expectNear([x, y]: Spot, [wantedX, wantedY]: Spot, within = 0.05) {
  expect(Math.hypot(x - wantedX, y - wantedY), `${x}, ${y}`).toBeLessThanOrEqual(within);
}

async function expectLine(maker: Device, spots: Spot[]) {
  await expect(async () => {
    const line = await maker.line();
    expect(line).toHaveLength(spots.length);
    line.forEach((corner, index) => expectNear(corner, spots[index]));
  }).toPass({ timeout: 10_000 });
}

const [A, B, C] = THREE_SPOTS;

test('check 2: three taps give three markers, joined in tap order, and the distance', async ({
  newDevice,
}) => {
  const maker = await newDevice();
  await maker.draw();
  for (const [index, spot] of THREE_SPOTS.entries())
    expectNear(await centreOf(maker.button(`Point ${index + 1}`)), spot);
  await expectLine(maker, THREE_SPOTS);
  // 255 pixels of line, at 0.862 m each in Monaco at zoom 17.
  await expect(maker.byId('map-header')).toContainText('220 m · 3 points');
  await expectAccessible(maker, 'Editor');

  await test.step('field case: a pan or a zoom adds no point', async () => {
    const { mouse } = maker.page;
    await mouse.move(300, 500);
    await mouse.down();
    await mouse.move(300, 560, { steps: 4 });
    await mouse.up();
    await mouse.wheel(0, 120);
    await expect.poll(async () => (await maker.line())[0][0]).toBeGreaterThan(A[0] + 5);
    await expect(maker.byId('map-header')).toContainText('3 points');
  });

  await test.step('field case: Clear is undone in one step', async () => {
    await maker.press('Clear');
    await expect(maker.button('Point 1')).toHaveCount(0);
    await maker.press('Undo');
    await expect(maker.byId('map-header')).toContainText('220 m · 3 points');
    await maker.press('Undo');
    await expect(maker.byId('map-header')).toContainText('2 points');
    await maker.press('Redo');
    await expect(maker.byId('map-header')).toContainText('3 points');
  });
});

test('check 3: five presses move the point 10 px, and the line follows', async ({ newDevice }) => {
  const maker = await newDevice({ deviceScaleFactor: 1.5, viewport: { width: 360, height: 640 } });
  await maker.draw();
  await maker.page.touchscreen.tap(B[0] + 12, B[1] - 12);
  await expect(maker.text('Point 2 of 3')).toBeVisible();
  await expect(maker.byId('toolbar')).toHaveCount(0);
  expectNear(await selected(maker), B);

  for (let press = 0; press < 5; press++) await maker.button('Move right').tap();
  const moved: Spot = [B[0] + 10, B[1]];
  await expectLine(maker, [A, moved, C]);
  expectNear(await selected(maker), moved);
  expectNear(await centreOf(maker.byId('point-origin')), B);
  await expect(maker.text('Moved 8.6 m')).toBeVisible();
  await expectAccessible(maker, 'Editor');

  await test.step('the run of presses is one step', async () => {
    await maker.press('Undo');
    await expectLine(maker, THREE_SPOTS);
    await maker.press('Redo');
    await expectLine(maker, [A, moved, C]);
  });

  await test.step('a press survives closing the page at once', async () => {
    const { page } = maker;
    const address = page.url();
    await maker.press('Move down');
    await page.close();
    maker.page = await page.context().newPage();
    await maker.page.goto(address);
    await expectLine(maker, [A, [moved[0], moved[1] + 2], C]);
  });
});

test('the pad reroutes, repeats while held, and follows the keyboard', async ({ newDevice }) => {
  const maker = await newDevice();
  const { keyboard, mouse } = maker.page;
  await maker.draw();

  await test.step('field case: finishing on the first point closes the loop', async () => {
    await maker.tap(A);
    await maker.press('Rejoin');
    await expectLine(maker, [A, B, C, A]);
    await expect(maker.byId('map-header')).toContainText('335 m · 4 points');
    await maker.press('Next point', 'Next point', 'Next point');
    await expect(maker.text('Point 4 of 4')).toBeVisible();
    await maker.press('Delete point');
    await expect(maker.text('Point 3 of 3')).toBeVisible();
  });

  const between: Spot = [(B[0] + C[0]) / 2, (B[1] + C[1]) / 2];
  await maker.press('Insert');
  await expect(maker.text('Point 3 of 4')).toBeVisible();
  await expectLine(maker, [A, B, between, C]);

  await test.step('a held arrow repeats in whole steps until it is let go', async () => {
    await maker.button('Move left').hover();
    await mouse.down();
    await expect.poll(async () => (await selected(maker))[0]).toBeLessThan(between[0] - 10);
    await mouse.up();
    const [x] = await selected(maker);
    expect(Math.abs(x / 2 - Math.round(x / 2))).toBeLessThan(0.025);
    await maker.page.waitForTimeout(400);
    expect((await selected(maker))[0]).toBe(x);
    await keyboard.press('Control+z');
    await expectLine(maker, [A, B, between, C]);
  });

  await keyboard.press('ArrowUp');
  await expectLine(maker, [A, B, [between[0], between[1] - 2], C]);
  await keyboard.press('Delete');
  await expectLine(maker, THREE_SPOTS);
  await keyboard.press('Control+z');
  await keyboard.press('Control+Shift+z');
  await expectLine(maker, THREE_SPOTS);
  await keyboard.press('Escape');
  await expect(maker.byId('toolbar')).toBeVisible();

  await test.step('a tap on empty map closes the pad and adds nothing', async () => {
    await maker.button('Adjust points').press('Enter');
    await expect(maker.text('Point 1 of 3')).toBeVisible();
    await maker.tap([320, 450]);
    await expect(maker.byId('toolbar')).toBeVisible();
    await expectLine(maker, THREE_SPOTS);
  });

  await test.step('the camera moves only to keep the point clear of the pad', async () => {
    await maker.tap([200, 700], [200, 700]);
    await expect(maker.text('Point 4 of 4')).toBeVisible();
    const pad = (await maker.byId('cross-pad').boundingBox())!;
    await expect.poll(async () => (await selected(maker))[1]).toBeLessThan(pad.y - 20);
    expect((await selected(maker))[0]).toBeCloseTo(200, 1);
  });
});
