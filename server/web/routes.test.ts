import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { call, outcome } from '../testing/client.ts';
import { startServerProcess } from '../testing/serverProcess.ts';
import { removeFolder, temporaryFolder } from '../testing/storage.ts';

const PAGE = '<!doctype html><title>The app</title>';
const SCRIPT = '/_expo/static/js/web/index-0123abcd.js';
const MAP_WORKER = '/maplibre/1.0.0/maplibre-gl-worker.mjs';
const FILES = {
  '/index.html': PAGE,
  '/service-worker.js': 'worker',
  [MAP_WORKER]: 'map worker',
  [SCRIPT]: 'plain',
  [`${SCRIPT}.br`]: brotliCompressSync('from the Brotli file'),
  [`${SCRIPT}.gz`]: gzipSync('from the gzip file'),
};

const folder = temporaryFolder();
let server;
const get = (path, headers?) => call(server.url, 'GET', path, undefined, headers);

beforeAll(async () => {
  for (const [name, bytes] of Object.entries(FILES)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
  server = await startServerProcess({ WEB_DIR: folder });
});
afterAll(async () => {
  await server.kill();
  removeFolder(folder);
});

test.each([
  '/',
  '/m/K7QM2XWD',
  '/m/k7qm%202xwd?from=poster',
  '/received',
  '/edit/some-id',
  '/add',
  '/settings',
])('%s is the app, with no token, and is never kept unchecked', async (path) => {
  const { body, headers } = await get(path);
  expect([body, headers.get('cache-control')]).toEqual([PAGE, 'no-cache']);
});

test.each([
  ['gzip, deflate, br, zstd', 'from the Brotli file'],
  ['gzip, deflate', 'from the gzip file'],
  ['identity', 'plain'],
])('a browser that accepts %s gets the file made for it', async (accepted, body) => {
  const reply = await get(SCRIPT, { 'accept-encoding': accepted });
  expect(reply.body).toBe(body);
  expect(reply.headers.get('content-type')).toContain('javascript');
  expect(reply.headers.get('vary')).toMatch(/accept-encoding/i);
});

test('only files with a hash or a version in their path are kept for good', async () => {
  const caching = async (path) => (await get(path)).headers.get('cache-control');
  expect(await caching(SCRIPT)).toContain('immutable');
  expect(await caching(MAP_WORKER)).toContain('immutable');
  expect(await caching('/service-worker.js')).toBe('no-cache');
});

test('a missing file is not answered with the page', async () => {
  const reply = await get('/_expo/static/js/web/gone.js');
  expect([outcome(reply), reply.headers.get('cache-control')]).toEqual(['404 not_found', 'no-store']);
});

test('without a build, the page says how to make one', async () => {
  renameSync(join(folder, 'index.html'), join(folder, 'away'));
  const { status, body } = await get('/');
  renameSync(join(folder, 'away'), join(folder, 'index.html'));
  expect([status, body.message]).toEqual([503, expect.stringContaining('npm start')]);
});
