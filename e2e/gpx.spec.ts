import { readFile } from 'node:fs/promises';
import { MAX_GPX_BYTES, readGpx } from '../core/gpx/index.ts';
import type { Device } from './support/device.ts';
import { expect, SAMPLE_DATA, test } from './support/fixtures.ts';
import { expectAccessible, rowOf } from './support/journeys.ts';

async function importFile(device: Device, contents: string | Buffer) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.press('Import GPX')]);
  await chooser.setFiles({ name: 'walk.gpx', mimeType: 'text/xml', buffer: Buffer.from(contents) });
}

function track(name: string, count: number, lat = 43.73) {
  const points = Array.from(
    { length: count },
    (_, index) => `<trkpt lat="${lat + index / 1e5}" lon="${7.42 + Math.sin(index / 9) / 1e3}"/>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

test('a GPX file becomes a map, or the reason is named; a map is exported', async ({ newDevice }) => {
  const maker = await newDevice();
  await importFile(maker, '<html>Sign in</html>');
  await expect(maker.text('This is not a GPX file.')).toBeVisible();
  await maker.press('OK');
  await importFile(maker, Buffer.alloc(MAX_GPX_BYTES + 1));
  await expect(maker.text('larger than 20 MB')).toBeVisible();
  await maker.press('OK');

  const sign = '<wpt lat="43.733" lon="7.421"><name>Fish &amp; Chips &lt;2&gt;</name></wpt>';
  const file = `<gpx>${sign}${track('Short', 3)}${track('Long', 900)}</gpx>`;
  await importFile(maker, file);
  await expect(maker.text('Which part of the file?')).toBeVisible();
  await expectAccessible(maker, 'choice of track');
  await maker.press('Cancel');
  await expect(maker.text('No maps yet')).toBeVisible();
  await importFile(maker, file);
  await maker.press(/^2\. Long.*900 points/);
  await expect(maker.text('simplified from 900 points')).toBeVisible();
  await maker.press('OK');
  await expect(maker.byId('map-header')).toContainText(/Long.*500 points/);
  await expect(maker.page.getByLabel('Fish & Chips <2>')).toBeInViewport();

  await maker.press('Back', 'Options for Long');
  const [download] = await Promise.all([maker.page.waitForEvent('download'), maker.press('Export GPX')]);
  expect(download.suggestedFilename()).toBe('Long.gpx');
  expect(readGpx(await readFile(await download.path(), 'utf8'))).toMatchObject({
    choices: [{ pointCount: 500 }],
    waypoints: [{ name: 'Fish & Chips <2>', lat: 43.733, lng: 7.421 }],
  });

  await importFile(maker, `<gpx>${track('Twin', 2, 10)}${track('Twin', 2, 10)}</gpx>`);
  await maker.press(/^2\. Twin/);
  await maker.mapIsReady();
  await maker.press('Back');
  await expect(rowOf(maker, 'Twin')).toContainText('2 points');

  await importFile(maker, `<gpx>${track('', 3)}</gpx>`);
  await expect(maker.byId('map-header').getByRole('heading')).toHaveText('walk');
});

test('a route that another program saved is imported whole', async ({ newDevice }) => {
  test.skip(!SAMPLE_DATA, 'Needs SAMPLE_DATA');
  const maker = await newDevice();
  await importFile(maker, await readFile(`${SAMPLE_DATA}/gpx/opencpn.gpx`));
  await expect(maker.byId('map-header')).toContainText('62.6 km · 16 points');
});
