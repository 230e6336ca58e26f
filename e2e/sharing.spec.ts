import { THREE_SPOTS } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import {
  expectAccessible,
  fill,
  openTab,
  openUploadSheet,
  pasted,
  rowOf,
  sharedMap,
  watchNotifications,
} from './support/journeys.ts';

const TITLE = 'Station to Gate B';
const NOTIFIED = { permissions: ['geolocation', 'notifications'] };

test('check 1: no maps yet; check 6: one point cannot be uploaded; check 7: two give a code at version 1; check 10: it is the maker’s own', async ({
  newDevice,
  server,
}) => {
  const maker = await newDevice();
  await expect(maker.text('No maps yet')).toBeVisible();
  await expect(maker.button('Enter code')).toBeVisible();
  await expectAccessible(maker, 'empty Library');

  await maker.press('New map', 'Create');
  await expect(maker.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await fill(maker, 'Title', 'x'.repeat(61));
  await maker.press('Create');
  await expect(maker.page.getByRole('dialog').getByRole('alert')).toContainText('60');
  await expectAccessible(maker, 'New map');
  await maker.press('Cancel');

  await maker.draw(THREE_SPOTS.slice(0, 1));
  await openUploadSheet(maker);
  await expect(maker.byId('upload-now')).toBeDisabled();
  await expect(maker.text('at least 2 points')).toBeVisible();
  await maker.press('Close');

  await maker.tap(THREE_SPOTS[1]!);
  const code = await maker.upload();
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  await openUploadSheet(maker);
  await expect(maker.text('Version 1')).toBeVisible();
  await expect(maker.text('0 recipients')).toBeVisible();
  await expect(maker.text('work only on this computer')).toBeVisible();
  await expect(maker.page.getByRole('img', { name: `${server.url}/m/${code}` })).toBeVisible();
  await expectAccessible(maker, 'Upload Sheet');
  await maker.press('Copy');
  await expect(maker.text('Code copied')).toBeVisible();
  expect(await pasted(maker)).toBe(code);
  await maker.press('Share code');
  await expect(maker.text('Title, code and link copied')).toBeVisible();
  expect(await pasted(maker)).toMatch(new RegExp(`^${TITLE}\n.+\n${server.url}/m/${code}$`));

  await maker.press('Close', 'Back');
  await expect(rowOf(maker, TITLE)).toContainText(`2 points · just now`);
  await expect(rowOf(maker, TITLE)).toContainText(`Uploaded · ${code}`);
  await maker.enterCode(code);
  await expect(maker.text('This is your own map')).toBeVisible();
  await expectAccessible(maker, 'Add by Code');

  await maker.page.goto(`/m/${code}`);
  await expect(maker.text('This is your own map')).toBeVisible();
  await maker.press('Open in the Editor');
  await expect(maker.byId('map-header')).toContainText('2 points');
});

test('check 8: a code opens the map; check 9: a moved point arrives, with a notification; check 12: a deleted map shows as removed', async ({
  newDevice,
}) => {
  const [maker, recipient] = await Promise.all([newDevice(NOTIFIED), newDevice(NOTIFIED)]);
  const [toMaker, toRecipient] = await Promise.all([maker, recipient].map(watchNotifications));
  await maker.draw();
  const code = await maker.upload();

  await openUploadSheet(maker);
  await recipient.enterCode(code.toLowerCase());
  await expect(recipient.byId('map-header')).toContainText(new RegExp(`${TITLE}.*Live`));
  await expect(recipient.byId('toolbar')).toHaveCount(0);
  await expect(maker.text('1 recipient')).toBeVisible();
  await maker.press('Close');
  await recipient.mapIsReady();
  const before = await recipient.line();
  expect(before).toHaveLength(3);

  await maker.tap(THREE_SPOTS[1]!);
  await maker.press('Move left', 'Move left', 'Done');
  await openUploadSheet(maker);
  await expect(maker.text('Changes since version 1 are not uploaded yet.')).toBeVisible();
  await maker.byId('upload-now').click();
  await expect(recipient.text('Updated just now')).toBeVisible({ timeout: 5000 });
  await expect(recipient.byId('change-mark')).toHaveCount(1);
  const after = await recipient.line();
  expect([after[0], after[2]]).toEqual([before[0], before[2]]);
  expect(after[1]![0]).toBeLessThan(before[1]![0] - 3);
  await expect.poll(toRecipient!.tags).toEqual([`${TITLE} ${code}/2`]);

  await recipient.press('Back');
  await expect(rowOf(recipient, TITLE)).toHaveText(`${TITLE}3 points · just now`);
  await maker.byId('upload-now').click();
  await expect(rowOf(recipient, TITLE)).toContainText('New changes');
  await expectAccessible(recipient, 'Received');
  await expect.poll(toRecipient!.tags).toEqual([`${TITLE} ${code}/2`, `${TITLE} ${code}/3`]);
  await toRecipient!.tapLast();
  await expect(recipient.byId('map-header')).toContainText('Live');
  expect(await toMaker!.tags()).toEqual([]);

  await maker.press('Close', 'Back', `Options for ${TITLE}`, 'Delete');
  await expect(maker.text(`The code ${code} will never work again`)).toBeVisible();
  await maker.press('Delete');
  await expect(recipient.text('This map was removed by its maker')).toBeVisible();
  expect(await recipient.line()).toHaveLength(3);
  await expectAccessible(recipient, 'removed map');
  await recipient.press('Back');
  await expect(rowOf(recipient, TITLE)).toContainText('Removed by its maker');
});

test('check 11: offline, an edit is kept and the upload says so; Stop sharing withdraws the code', async ({
  newDevice,
}) => {
  const maker = await newDevice();
  await maker.draw(THREE_SPOTS.slice(0, 2));
  await maker.page.context().setOffline(true);
  await maker.tap(THREE_SPOTS[2]!);
  await openUploadSheet(maker);
  await maker.byId('upload-now').click();
  await expect(maker.text('Offline – try again')).toBeVisible();
  await maker.press('Close', 'Back');
  await expect(rowOf(maker, TITLE)).toContainText('3 points');
  await maker.enterCode('K7QM2XWD');
  await expect(maker.text('Offline – try again')).toBeVisible();

  await maker.page.context().setOffline(false);
  await maker.page.goto('/');
  await rowOf(maker, TITLE).click();
  await expect(maker.byId('map-header')).toContainText('3 points');
  const code = await maker.upload();
  await openUploadSheet(maker);
  await maker.press('Stop sharing');
  await expect(maker.text('will never work again')).toBeVisible();
  await maker.press('Withdraw the code');
  await expect(maker.text('Uploading gives this map a route code')).toBeVisible();
  await maker.press('Close');
  expect(await maker.upload()).not.toBe(code);
  await maker.page.goto(`/m/${code}`);
  await expect(maker.text('This map was removed by its maker')).toBeVisible();
});

test('a code is taken as people paste it, and a wrong one says why', async ({ newDevice, server }) => {
  const { code } = await sharedMap(server.url);
  const recipient = await newDevice({ path: '/m/K7QM2XWD' });
  await expect(recipient.text('Code not found')).toBeVisible();
  await fill(recipient, 'Route code', 'K7QM2XW0');
  await recipient.page.keyboard.press('Enter');
  await expect(recipient.text('Codes never have 0, O, 1, I or L')).toBeVisible();
  await recipient.press('Back');

  const fullWidth = code.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  const link = `${server.url}/m/${code}`;
  for (const text of [
    `Harbour walk\nRoute code: ${code.slice(0, 4)} ${code.slice(4)}\n${link}`,
    ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `,
    fullWidth,
  ]) {
    await recipient.enterCode(text);
    await expect(recipient.byId('map-header')).toContainText('Harbour walk');
    await recipient.press('Back');
  }
  await expect(rowOf(recipient, 'Harbour walk')).toHaveCount(1);
  await openTab(recipient, 'My maps');
  await expect(recipient.text('No maps yet')).toBeVisible();
});
