import { samplePayload } from '../core/testing/index.ts';
import { centreOf, MONACO } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible, pinOf, rowOf, sharedMap } from './support/journeys.ts';

test('a link opens the Viewer: fit, where am I, the list, a change off screen, and Remove', async ({
  newDevice,
  server,
}) => {
  const map = await sharedMap(server.url, samplePayload({ points: 8, annotations: 2, notes: 1 }));
  const { annotations, notes } = map.payload;
  const viewer = await newDevice({ path: `/m/${map.code}` });
  const [start, finish] = [pinOf(viewer, 'Start'), pinOf(viewer, 'Finish')];
  await expect(viewer.byId('map-header')).toContainText('Live');
  await viewer.mapIsReady();
  await expect(start).toBeInViewport({ ratio: 1 });
  await expect(finish).toBeInViewport({ ratio: 1 });
  await expectAccessible(viewer, 'Viewer');
  await viewer.press('Fit route');
  const fitted = await centreOf(start);
  const distanceFromFit = async () => {
    const [x, y] = await centreOf(start);
    return Math.hypot(x - fitted[0], y - fitted[1]);
  };

  const here = pinOf(viewer, 'You are here');
  await expect(here).toHaveCount(0);
  await viewer.press('Where am I');
  await expect(here).toBeInViewport();
  await expect.poll(distanceFromFit).toBeGreaterThan(20);
  await viewer.page.context().setGeolocation({ ...MONACO, latitude: MONACO.latitude + 0.01 });
  await expect(here).not.toBeInViewport();
  await viewer.press('Fit route');
  await expect.poll(distanceFromFit).toBeLessThan(1);

  const moved = { ...annotations[0]!, lat: 43.73, lng: 7.416, text: 'Gate C <2> & on' };
  await map.update({ ...map.payload, annotations: [moved, annotations[1]!] });
  await expect(viewer.text('Updated just now')).toBeVisible();
  expect(await distanceFromFit()).toBeLessThan(1);
  await viewer.press(/Updated just now.*Show/);
  await expect(viewer.byId('change-mark')).toBeInViewport();
  await expect(start).not.toBeInViewport();
  await expectAccessible(viewer, 'updated Viewer');

  await viewer.press('Signs and notes');
  const list = viewer.page.getByRole('dialog', { name: 'Signs and notes' });
  await expect(list).toContainText(notes[0]!.text);
  await expect(list.getByRole('button', { name: /show on the map/ })).toContainText([
    moved.text,
    annotations[1]!.text,
  ]);
  await expectAccessible(viewer, 'Signs and notes');
  await viewer.press(/^2\. Bubble/);
  await expect(start).toBeInViewport();

  await viewer.press('More');
  await expect(viewer.text('Version 2')).toBeVisible();
  await expectAccessible(viewer, 'More');
  await viewer.page.context().setOffline(true);
  await viewer.press('Remove', 'Remove');
  // With no service worker, as over plain HTTP, the Library's code is not on the device yet.
  await expect(viewer.text('This screen could not be loaded')).toBeVisible();
  expect(await map.recipients()).toBe(1);
  await viewer.page.context().setOffline(false);
  await expect(viewer.text('No maps yet')).toBeVisible();
  await expect.poll(map.recipients).toBe(0);
});

test('field case: a reload offline shows the saved copy with its age, and the return catches up', async ({
  newDevice,
  server,
}) => {
  const map = await sharedMap(server.url, samplePayload({ points: 4, annotations: 1, notes: 1 }));
  const viewer = await newDevice({ path: `/m/${map.code}`, serviceWorkers: 'allow', permissions: [] });
  const { page } = viewer;
  await expect(viewer.byId('map-header')).toContainText('Live');
  await viewer.press('Where am I');
  await expect(viewer.text('Your location is not available')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await expect(viewer.text('Offline – showing saved version')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 150 * 60_000);
  await page.reload();
  await expect(viewer.text('Offline – showing saved version')).toBeVisible();
  await expect(viewer.text('Last checked 2 h ago')).toBeVisible();
  await expect(viewer.byId('map-header')).toContainText('Not live');
  await expect(viewer.byId('note-UL')).toBeVisible();
  await expect(viewer.text(map.payload.annotations[0]!.text.slice(0, 4)).first()).toBeVisible();
  expect(await viewer.line()).toHaveLength(4);
  await expectAccessible(viewer, 'offline Viewer');

  await map.update({ ...map.payload, points: map.payload.points.slice(0, 3) });
  await page.context().setOffline(false);
  await expect(viewer.text('Updated just now')).toBeVisible();
  await expect(viewer.text('Offline – showing saved version')).toHaveCount(0);
  expect(await viewer.line()).toHaveLength(3);

  await page.context().setOffline(true);
  await map.withdraw();
  await viewer.press('Back');
  await expect(rowOf(viewer, 'Harbour walk')).toHaveText(/3 points · 2 h ago$/);
  await page.context().setOffline(false);
  await expect(rowOf(viewer, 'Harbour walk')).toContainText('Removed by its maker');
});
