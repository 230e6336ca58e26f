import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { startServerProcess, type ServerProcess } from '../../server/testing/serverProcess.ts';
import { Device, MONACO } from './device.ts';

export const SAMPLE_DATA = process.env.SAMPLE_DATA;
export const WEB_DIR = process.env.WEB_DIR;

interface Fixtures {
  /** A separate browser profile at phone size, standing in Monaco, with the app open at `path`. */
  newDevice: (options?: BrowserContextOptions & { path?: string }) => Promise<Device>;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const server = await startServerProcess({
        WEB_DIR,
        STREET_MAP: SAMPLE_DATA && `${SAMPLE_DATA}/monaco/monaco.pmtiles`,
        PLACES: SAMPLE_DATA && `${SAMPLE_DATA}/monaco/monaco.osm.pbf`,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  async newDevice({ browser, server }, provide) {
    const devices: Device[] = [];
    const faults: string[] = [];
    await provide(async ({ path = '/', ...options } = {}) => {
      const baseURL = options.baseURL ?? server.url;
      const context = await browser.newContext({
        baseURL,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        geolocation: MONACO,
        permissions: ['geolocation'],
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
        ...options,
      });
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(baseURL)) faults.push(`Asked another host: ${url}`);
      });
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      const device = new Device(await context.newPage());
      devices.push(device);
      await device.page.goto(path);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
