import { expect, test } from './support/fixtures.ts';
import {
  expectAccessible,
  fill,
  openTab,
  openUploadSheet,
  rowOf,
  sharedMap,
  watchNotifications,
} from './support/journeys.ts';

const TITLE = 'Station to Gate B';

test('a recovery key updates the same code from a second device, and the one behind must choose', async ({
  newDevice,
}) => {
  const [laptop, phone] = await Promise.all([newDevice(), newDevice({ path: '/settings' })]);
  await laptop.draw();
  const code = await laptop.upload();
  await laptop.press('Back', 'Settings', /^Show recovery key/);
  const key = await laptop.byId('recovery-key').innerText();
  await expectAccessible(laptop, 'recovery key');
  await laptop.press('Close', 'Back');

  await phone.press(/^Enter a recovery key/);
  await fill(phone, 'Recovery key', (key.startsWith('A') ? 'B' : 'A') + key.slice(1));
  await phone.press('Use key');
  await expect(phone.text('That key has a mistake in it')).toBeVisible();
  await expectAccessible(phone, 'entering a key');
  await fill(phone, 'Recovery key', key.toLowerCase());
  await phone.press('Use key');
  await expect(phone.text('1 map restored')).toBeVisible();
  await phone.press('Back');
  await rowOf(phone, TITLE).click();
  await phone.mapIsReady();
  await phone.tap([200, 130]);
  expect(await phone.upload()).toBe(code);

  await rowOf(laptop, TITLE).click();
  await openUploadSheet(laptop);
  await expect(laptop.text('Another device has uploaded version 2')).toBeVisible();
  await laptop.byId('upload-now').click();
  await expect(laptop.text('Which one do you want to keep?')).toBeVisible();
  await expectAccessible(laptop, 'conflict');
  await laptop.press('Take the other version');
  await expect(laptop.byId('map-header')).toContainText('4 points');
  await laptop.byId('upload-now').click();
  await expect(laptop.text('Version 3')).toBeVisible();
  await openUploadSheet(phone);
  await phone.byId('upload-now').click();
  await phone.press('Upload mine over it');
  await expect(phone.text('Version 4')).toBeVisible();

  await phone.press('Close', 'Back');
  await laptop.press('Close', 'Back');
  await laptop.draw(undefined, 'Later');
  const later = await laptop.upload();
  await phone.page.reload();
  await expect(phone.button(/1 map that you uploaded is not on this device.*Restore/)).toBeVisible();
  await phone.enterCode(later);
  await expect(phone.text('This is your own map')).toBeVisible();
  await phone.press('Restore it to this device');
  await expect(phone.byId('map-header')).toContainText(/Later.*3 points/);
  await phone.press('Back');
  await expect(rowOf(phone, 'Later')).toContainText(later);
  await expect(phone.text('not on this device')).toHaveCount(0);
});

test('the switch silences notifications, and Delete all my data needs the server', async ({
  newDevice,
  server,
}) => {
  const received = await sharedMap(server.url);
  const user = await newDevice({
    path: `/m/${received.code}`,
    permissions: ['geolocation', 'notifications'],
  });
  const notifications = await watchNotifications(user);
  await expect(user.byId('map-header')).toContainText('Live');
  await user.press('Back', 'Settings');
  await expect(user.text(/^Version \d/)).toBeVisible();
  await expect(user.text('GeoNames')).toBeVisible();
  await expectAccessible(user, 'Settings');
  const toggle = user.page.getByRole('switch', { name: 'Notifications' });
  await toggle.uncheck();
  await user.press(/^System permission settings/, 'OK', 'Back');
  await received.update();
  await expect(rowOf(user, 'Harbour walk')).toContainText('New changes');
  await user.press('Settings');
  await toggle.check();
  await received.update();
  await expect.poll(notifications.tags).toEqual([`Harbour walk ${received.code}/3`]);

  await user.press('Back');
  await openTab(user, 'My maps');
  await user.draw();
  const code = await user.upload();
  await user.press('Back', 'Settings');
  await user.page.context().setOffline(true);
  await user.press('Delete all my data', 'Delete everything');
  await expect(user.text('Offline – try again')).toBeInViewport();
  await user.press('Back');
  await expect(rowOf(user, TITLE)).toBeVisible();

  await user.page.context().setOffline(false);
  await user.press('Settings', 'Delete all my data', 'Delete everything');
  await expect(user.text('No maps yet')).toBeVisible();
  expect(await received.recipients()).toBe(0);
  await user.page.goto('/received');
  await expect(user.text('No maps yet')).toBeVisible();
  await user.enterCode(code);
  await expect(user.text('This map was removed by its maker')).toBeVisible();
});
