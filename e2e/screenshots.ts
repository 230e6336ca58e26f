// Retakes the manual's pictures from a server that has Monaco's streets: node e2e/screenshots.ts <its address>
import { join } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { CHROMIUM } from '../server/testing/chromium.ts';
import { centreOf, Device, MONACO, type Spot } from './support/device.ts';

const browser = await chromium.launch({ executablePath: CHROMIUM });

async function open() {
  const context = await browser.newContext({
    baseURL: process.argv[2],
    viewport: { width: 390, height: 844 },
    geolocation: MONACO,
    permissions: ['geolocation'],
  });
  const device = new Device(await context.newPage());
  await device.page.goto('/');
  return device;
}

async function shoot({ page }: Device, name: string) {
  await page.waitForTimeout(2000);
  await page.screenshot({ path: join(import.meta.dirname, `../docs/images/${name}.png`) });
}

async function panLastPointTo(device: Device, [x, y]: Spot) {
  const { page } = device;
  await page.waitForTimeout(1000);
  await page.mouse.move(...(await centreOf(device.button('Point 6'))));
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 5 });
  // Held still, or the map would glide on.
  await page.waitForTimeout(500);
  await page.mouse.up();
}

const write = ({ page }: Device, text: string) => page.getByRole('textbox', { name: 'Text' }).fill(text);

const maker = await open();
await maker.draw([
  [340, 348],
  [240, 364],
  [204, 410],
  [206, 520],
  [240, 672],
  [122, 690],
]);
await maker.press('Sign');
await maker.tap([300, 610]);
await write(maker, 'Gate B');
await maker.press('Save', 'Bubble');
await panLastPointTo(maker, [130, 600]);
await maker.tap([130, 590]);
await write(maker, 'Step-free way');
await maker.press('Save', 'Route', 'Note');
await write(maker, 'Doors open 18:30.\nBring your ticket.');
await shoot(maker, 'note');
await maker.press('Save');
const code = await maker.upload();

const recipient = await open();
await recipient.enterCode(code);
await expect(recipient.byId('map-header')).toContainText('Live', { timeout: 15_000 });

await panLastPointTo(maker, [130, 600]);
await shoot(maker, 'editor');
await maker.press('Adjust points', 'Next point', 'Next point', ...Array(3).fill('Move left'));
await shoot(maker, 'pad');
await maker.press('Insert', 'Done', 'Upload');
await maker.byId('upload-now').click();
await expect(recipient.text('Updated just now')).toBeVisible();
await shoot(recipient, 'viewer');
await shoot(maker, 'upload');
await maker.press('Close', 'Back');
await shoot(maker, 'library');
await browser.close();
