import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { samplePayload } from '../../core/testing/index.ts';
import { signIn, succeeded } from '../../server/testing/client.ts';
import type { Device } from './device.ts';

/** Axe finds no serious or critical fault in what is on screen. */
export async function expectAccessible({ page }: Device, screen: string) {
  // Contrast cannot be judged while a dialog fades in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((one) => one.playState !== 'running' || one.effect?.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(faults, screen).toEqual([]);
}

/** "Harbour walk", shared by a maker who has no browser. */
export async function sharedMap(url: string, payload = samplePayload()) {
  const maker = await signIn(url);
  const { id, code } = await maker.share(payload);
  return {
    code,
    payload,
    update: async (next = payload) => succeeded(await maker.upload(id, { payload: next })),
    withdraw: () => maker.call('DELETE', `/snapshots/${code}`),
    recipients: async () => succeeded(await maker.call('GET', `/me/snapshots/${id}`)).recipients,
  };
}

/** A map's row in the Library. */
export const rowOf = ({ page }: Device, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

export const openTab = ({ page }: Device, name: string) => page.getByRole('tab', { name }).click();

export const pinOf = ({ page }: Device, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

export const openUploadSheet = (device: Device) =>
  device.byId('toolbar').getByRole('button', { name: 'Upload' }).click();

export const fill = ({ page }: Device, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

/** Keeps the real notifications that the page raises from now on, to be read and tapped. */
export async function watchNotifications({ page }: Device) {
  const raised = await page.evaluateHandle(() => {
    const all: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        all.push(this);
      }
    };
    return all;
  });
  return {
    tags: () => raised.evaluate((all) => all.map(({ title, tag }) => `${title} ${tag}`)),
    tapLast: () => raised.evaluate((all) => void all.at(-1)!.dispatchEvent(new Event('click'))),
  };
}

/** What a paste gives, which works where the page may not read the clipboard. */
export async function pasted({ page }: Device) {
  const scratch = await page.context().newPage();
  await scratch.setContent('<textarea></textarea>');
  await scratch.getByRole('textbox').press('ControlOrMeta+V');
  const text = await scratch.getByRole('textbox').inputValue();
  await scratch.close();
  return text;
}
