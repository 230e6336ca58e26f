import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { stampServiceWorker } from '../../scripts/web/serviceWorker.mjs';
import { CHROMIUM } from '../testing/chromium.ts';
import { removeFolder, temporaryFolder } from '../testing/storage.ts';
import { webRoutes } from './routes.ts';

const PUBLIC = join(import.meta.dirname, '../../app/public');
/** The browser finds this name on loopback, but treats it as any address on a local network. */
const PLAIN_HOST = 'venue.test';

let browser;
beforeAll(async () => {
  browser = await chromium.launch({
    executablePath: CHROMIUM,
    args: [`--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`],
  });
});
afterAll(() => browser.close());

/** The real page and service worker, around an app that only shows the name of its release. */
async function release(webDir, name) {
  removeFolder(webDir);
  cpSync(PUBLIC, webDir, { recursive: true });
  mkdirSync(join(webDir, '_expo'));
  writeFileSync(join(webDir, `_expo/app-${name}.js`), `root.textContent = '${name}'`);
  writeFileSync(join(webDir, `_expo/part-${name}.js`), `part of ${name}`);
  const page = readFileSync(join(PUBLIC, 'index.html'), 'utf8');
  writeFileSync(
    join(webDir, 'index.html'),
    page.replace('</body>', `<script src="/_expo/app-${name}.js"></script></body>`),
  );
  await stampServiceWorker(webDir);
}

async function openSite(host = '127.0.0.1') {
  const webDir = temporaryFolder();
  await release(webDir, 'first');
  const app = Fastify({ forceCloseConnections: true }).register(webRoutes, { webDir });
  for (const path of ['/basemap/*', '/me/snapshots']) app.get(path, async ({ url }) => `reply to ${url}`);
  await app.listen({ host: '127.0.0.1', port: 0 });
  const page = await browser.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  onTestFinished(async () => {
    await Promise.all([page.close(), app.close()]);
    removeFolder(webDir);
  });
  await page.goto(`http://${host}:${app.server.address().port}/m/K7QM2XWD`);
  return {
    page,
    webDir,
    errors,
    stopServer: () => app.close(),
    installed: () => page.waitForFunction('navigator.serviceWorker.controller'),
    get: (path) =>
      page.evaluate(
        (url) =>
          fetch(url).then(
            (reply) => reply.text(),
            () => 'failed',
          ),
        path,
      ),
    reload: () => page.reload().then(() => page.textContent('#root')),
  };
}

test('with the server gone, a reload has the whole app and the last tiles seen, and no API reply', async () => {
  const { page, installed, get, reload, stopServer } = await openSite();
  await installed();
  await page.evaluate(async () => {
    const cache = await caches.open('basemap');
    await Promise.all(
      Array.from({ length: 400 }, (_, index) => cache.put(`/basemap/old/${index}`, new Response(''))),
    );
  });
  await get('/me/snapshots');
  await get('/basemap/world/1/0/0');
  const kept = () =>
    page.evaluate(async () =>
      (await (await caches.open('basemap')).keys()).map(({ url }) => new URL(url).pathname),
    );
  await expect.poll(async () => (await kept()).slice(400)).toEqual(['/basemap/world/1/0/0']);

  await stopServer();
  expect(await reload()).toBe('first');
  expect(await get('/_expo/part-first.js')).toBe('part of first');
  expect(await get('/basemap/config')).toBe('reply to /basemap/config');
  expect(await get('/basemap/world/1/0/0')).toBe('reply to /basemap/world/1/0/0');
  expect(await get('/me/snapshots')).toBe('failed');
});

test('a new release shows at the next reload and then offline, and an open tab keeps its own parts', async () => {
  const { page, webDir, installed, get, reload, stopServer } = await openSite();
  await installed();
  await release(webDir, 'second');
  expect(await reload()).toBe('second');
  const settled = `navigator.serviceWorker.ready.then(async ({ installing, waiting, active }) =>
    Boolean(await caches.match('/_expo/part-second.js')) && !installing && !waiting && active.state === 'activated')`;
  await expect.poll(() => page.evaluate(settled)).toBe(true);

  await stopServer();
  expect(await reload()).toBe('second');
  expect(await get('/_expo/part-first.js')).toBe('part of first');
});

test('over plain HTTP the app opens without a service worker', async () => {
  const { page, reload, errors } = await openSite(PLAIN_HOST);
  expect(await page.evaluate('isSecureContext')).toBe(false);
  expect(await reload()).toBe('first');
  expect(errors).toEqual([]);
});
