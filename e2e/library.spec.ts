import { centreOf, Device, THREE_SPOTS } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible, fill, pinOf, rowOf, sharedMap } from './support/journeys.ts';

async function swipeLeft(device: Device, title: string) {
  const [x, y] = await centreOf(rowOf(device, title));
  const touch = await device.page.context().newCDPSession(device.page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 100, y }] });
  for (const offset of [80, 50, 10, -40, -80]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x + offset, y }] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a map reopens where it was left, is renamed, and goes with a swipe after a question', async ({
  newDevice,
  server,
}) => {
  const maker = await newDevice();
  await maker.draw(THREE_SPOTS, 'First');
  await maker.press('Back', 'Options for First');
  await expectAccessible(maker, 'map options');
  await maker.press('Rename');
  await fill(maker, 'Title', 'Fish & Chips <2>');
  await maker.press('Save');
  await rowOf(maker, 'Fish & Chips <2>').click();
  await expect(maker.byId('map-header')).toContainText('Fish & Chips <2>');
  await maker.page.reload();
  await maker.mapIsReady();
  const [x, y] = await centreOf(pinOf(maker, 'Point 1'));
  expect(Math.hypot(x - THREE_SPOTS[0]![0], y - THREE_SPOTS[0]![1])).toBeLessThan(1);
  await maker.upload();
  await maker.tap([200, 200]);
  await maker.press('Back');
  await expect(rowOf(maker, 'Fish')).toContainText('Changes not uploaded');
  await expectAccessible(maker, 'Library');

  await swipeLeft(maker, 'Fish');
  await expectAccessible(maker, 'deleting');
  await maker.press('Cancel');
  await expect.poll(async () => (await rowOf(maker, 'Fish').boundingBox())!.x).toBe(0);
  await swipeLeft(maker, 'Fish');
  await maker.press('Delete');
  await expect(maker.text('No maps yet')).toBeVisible();

  const received = await sharedMap(server.url);
  await maker.enterCode(received.code);
  await expect(maker.byId('map-header')).toContainText('Live');
  await maker.press('Back');
  await swipeLeft(maker, 'Harbour walk');
  await maker.press('Remove');
  await expect.poll(received.recipients).toBe(0);
});

test('field case: two tabs edit maps, and neither erases the other’s work', async ({ newDevice }) => {
  const first = await newDevice();
  await first.draw(THREE_SPOTS.slice(0, 2), 'Both');
  const second = new Device(await first.page.context().newPage());
  await second.page.goto('/');
  await expect(rowOf(second, 'Both')).toContainText('2 points');
  await rowOf(second, 'Both').click();
  await second.mapIsReady();
  await Promise.all([first.tap([60, 320]), second.tap([300, 340])]);
  for (const tab of [first, second]) await expect(tab.byId('map-header')).toContainText('4 points');

  await second.press('Back');
  await second.draw(THREE_SPOTS, 'Second only');
  await first.press('Back');
  await expect(rowOf(first, 'Second only')).toContainText('3 points');
  await first.page.reload();
  await expect(rowOf(first, 'Both')).toContainText('4 points');
  await expect(rowOf(first, 'Second only')).toContainText('3 points');
});

test('when sign-in fails, editing goes on under a banner until a retry works', async ({ newDevice }) => {
  const maker = await newDevice({ path: '/health' });
  let isDown = true;
  await maker.page.route('**/auth/anonymous', (route) => (isDown ? route.abort() : route.continue()));
  await maker.page.goto('/');
  await expect(maker.button(/Not connected.*Retry/)).toBeVisible();
  await maker.draw();
  await maker.press(/Not connected.*Retry/);
  isDown = false;
  await expect(maker.text('Not connected')).toHaveCount(0);
  expect(await maker.upload()).toHaveLength(8);
});
