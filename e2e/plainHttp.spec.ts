import config from '../playwright.config.ts';
import { expect, test } from './support/fixtures.ts';
import { openUploadSheet, pasted } from './support/journeys.ts';

// Under any name but localhost, a browser withholds its secure-only features from plain HTTP.
const HOST = 'venue.test';
const launch = config.use!.launchOptions!;
test.use({
  launchOptions: {
    ...launch,
    args: [...launch.args!, '--no-proxy-server', `--host-resolver-rules=MAP ${HOST} 127.0.0.1`],
  },
});

test('over plain HTTP on a local network, a map is drawn, copied, received and updated', async ({
  newDevice,
  server,
}) => {
  const local = { baseURL: server.url.replace(/\/\/[^:]+/, `//${HOST}`), permissions: [] };
  const maker = await newDevice(local);
  expect(await maker.page.evaluate(() => isSecureContext)).toBe(false);
  await maker.press('New map');
  await maker.page.keyboard.type('Over the sea');
  await maker.page.keyboard.press('Enter');
  await maker.mapIsReady();
  await maker.tap([100, 220], [240, 270]);
  const code = await maker.upload();
  await openUploadSheet(maker);
  await expect(maker.page.getByRole('img', { name: `${local.baseURL}/m/${code}` })).toBeVisible();
  await expect(maker.text('work only on this computer')).toHaveCount(0);
  await maker.press('Copy', 'Close');
  expect(await pasted(maker)).toBe(code);

  const recipient = await newDevice({ ...local, path: `/m/${code}` });
  await expect(recipient.byId('map-header')).toContainText('Live');
  await maker.tap([160, 260]);
  await maker.upload();
  await expect.poll(() => recipient.line()).toHaveLength(3);

  await maker.press('Back', 'Settings');
  await expect(maker.text('Not available in this browser')).toBeVisible();
  await maker.press(/^Show recovery key/);
  const key = await maker.byId('recovery-key').innerText();
  await maker.press('Copy');
  await expect(maker.text('Recovery key copied')).toBeVisible();
  expect(await pasted(maker)).toBe(key);
});
