import { randomUUID } from 'node:crypto';
import { expect, type BrowserContextOptions, type Locator } from '@playwright/test';
import { toPayload, type MapContents } from '../../core/index.ts';
import { succeeded, User } from '../../server/testing/client.ts';
import type { Device } from './device.ts';

type NewDevice = (options?: BrowserContextOptions & { path?: string }) => Promise<Device>;

export const PHONES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 320, height: 568 },
];

/** A maker's device with these contents uploaded, restored and open in the Editor. */
export async function editPrepared(
  newDevice: NewDevice,
  contents: MapContents,
  options?: BrowserContextOptions,
) {
  const maker = await newDevice({ ...options, path: '/health' });
  const { page } = maker;
  const [signIn] = await Promise.all([page.waitForResponse('**/auth/anonymous'), page.goto('/')]);
  const { user_id: id, token } = await signIn.json();
  const user = Object.assign(new User(new URL(page.url()).origin), { id, token });
  const { code } = succeeded(await user.upload(randomUUID(), { payload: toPayload(contents) }));
  await page.reload();
  await maker.press(/Restore$/, /^Harbour walk/);
  await maker.mapIsReady();
  return { maker, code: code as string };
}

export async function view(newDevice: NewDevice, code: string, options?: BrowserContextOptions) {
  const viewer = await newDevice({ ...options, path: `/m/${code}` });
  await viewer.mapIsReady();
  await expect(viewer.byId('map-header')).toContainText('Live');
  return viewer;
}

/** For `toBeInViewport`, whose ratio is rounded. */
export const WHOLLY = { ratio: 0.999 };

export const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

export const textField = ({ page }: Device) => page.getByRole('textbox', { name: 'Text', exact: true });

export const radio = ({ page }: Device, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

export async function choose(device: Device, ...names: (string | RegExp)[]) {
  for (const name of names) await radio(device, name).click();
}

/** Between the header and the open sheet, once that stands on the foot of the window. */
export async function expectAboveSheet(device: Device, preview: Locator) {
  await expect(async () => {
    const [header, { y, height }] = [await boxOf(device.byId('map-header')), await boxOf(preview)];
    expect(y).toBeGreaterThanOrEqual(header.y + header.height);
    const sheet = await boxOf(device.page.getByRole('dialog'));
    expect(y + height).toBeLessThan(sheet.y);
    expect(sheet.y + sheet.height).toBeCloseTo(device.page.viewportSize()!.height, 0);
  }).toPass({ timeout: 15_000 });
}
