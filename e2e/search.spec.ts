import { metresBetween, type LatLng } from '../core/index.ts';
import type { Device } from './support/device.ts';
import { expect, SAMPLE_DATA, test } from './support/fixtures.ts';
import { expectAccessible, fill } from './support/journeys.ts';

async function search(device: Device, text: string) {
  await device.press('Search');
  await fill(device, 'Address or place', text);
}

async function goTo(device: Device, text: string) {
  await search(device, text);
  await device.page.keyboard.press('Enter');
  await expect(device.page.getByRole('textbox')).toHaveCount(0, { timeout: 45_000 });
}

/** Taps the middle of the map, and a spot beside it, and reads the first from the upload. */
async function middleOf(device: Device): Promise<LatLng> {
  const { x, y, width, height } = (await device.byId('map-free-area').boundingBox())!;
  await device.tap([x + width / 2, y + height / 2], [x + 40, y + 40]);
  const sent = device.page.waitForRequest((request) => request.method() === 'PUT');
  await device.upload();
  await device.press('Clear');
  return (await sent).postDataJSON().payload.points[0];
}

test('without a location a map opens on the world; a search moves the camera, or says why not', async ({
  newDevice,
}) => {
  const maker = await newDevice({ permissions: [] });
  const { page } = maker;
  await maker.press('New map');
  await fill(maker, 'Title', 'Abroad');
  await maker.press('Create');
  await maker.mapIsReady();
  const credits = maker.byId('map-credits');
  await expect(credits).toContainText(/^\d000 km/);

  await search(maker, 'MÜNCHEN');
  await expect(maker.button(/^Munich/).first()).toBeVisible({ timeout: 45_000 });
  await expectAccessible(maker, 'Search');
  await fill(maker, 'Address or place', 'qqqxzzy');
  await expect(maker.text('No place matches')).toBeVisible();

  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/geocode?q=Kyoto*', (route) => resolve(() => route.fulfill({ status: 502 })), {
      times: 1,
    });
  });
  await fill(maker, 'Address or place', 'Kyoto');
  await expect(maker.text('The search is slow')).toBeVisible();
  await (
    await held
  )();
  await expect(maker.text('The search failed')).toBeVisible();
  await expectAccessible(maker, 'failed Search');
  await maker.press(/Search again/);
  await expect(maker.button(/^Kyoto/).first()).toBeVisible();
  await maker.press('Back');
  await expect(credits).toContainText(/^\d000 km/);

  await goTo(maker, 'Kyoto');
  await expect(credits).toContainText(/^[12] km.*no streets for this area/);
  await expect(maker.byId('map-header')).toContainText('Tap the map to start');
  expect(metresBetween(await middleOf(maker), { lat: 35.02, lng: 135.75 })).toBeLessThan(3000);

  await page.context().setOffline(true);
  await goTo(maker, '+015.14440,+120.34964');
  await page.context().setOffline(false);
  expect(metresBetween(await middleOf(maker), { lat: 15.1444, lng: 120.34964 })).toBeLessThan(50);
});

test('the places and addresses of an extract are found', async ({ newDevice, server }) => {
  test.skip(!SAMPLE_DATA, 'Needs SAMPLE_DATA');
  const maker = await newDevice();
  await maker.newMap();
  await expect.poll(server.output, { timeout: 60_000 }).toContain('Places are ready to search');
  for (const [text, lat, lng] of [
    ['musee oceanographique', 43.730771, 7.425545],
    ['4 Avenue de la Madone', 43.740935, 7.427918],
  ] as const) {
    await goTo(maker, text);
    await expect(maker.byId('map-credits')).not.toContainText('no streets');
    expect(metresBetween(await middleOf(maker), { lat, lng }), text).toBeLessThan(100);
  }
});
