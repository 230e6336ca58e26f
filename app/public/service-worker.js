/* global RELEASE -- the build puts `{ id, files }` above this line */
// Keeps the app and the base map at hand for a reload with no network. API calls pass by untouched.

const APP_CACHE = `app-${RELEASE.id}`;
const BASEMAP_CACHE = 'basemap';
const BASEMAP_ENTRIES = 400;
const BASEMAP_CONFIG = '/basemap/config';
const PAGE = '/index.html';
const PATIENCE_MS = 3000;
const APP_PAGES = /^\/($|m\/|edit\/|(received|add|settings)$)/;
const HASHED = /^\/(_expo|assets|maplibre)\//;

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin) return;

  if (request.mode === 'navigate') {
    if (APP_PAGES.test(pathname)) event.respondWith(networkFirst(fetch(request), APP_CACHE, PAGE));
  } else if (pathname.startsWith('/basemap/')) {
    event.respondWith(networkFirst(fetchAndKeep(event), BASEMAP_CACHE, request));
  } else if (HASHED.test(pathname)) {
    event.respondWith(caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  } else if (RELEASE.files.includes(pathname)) {
    event.respondWith(networkFirst(fetch(request), APP_CACHE, pathname));
  }
});

// A phone's browser shows notifications through this worker, so their taps arrive here.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(`/m/${event.notification.data.code}`));
});

async function install() {
  await (await caches.open(APP_CACHE)).addAll(RELEASE.files);
  await (await caches.open(BASEMAP_CACHE)).add(BASEMAP_CONFIG);
  await self.skipWaiting();
}

/** The release before this one stays, since a tab that is still open may yet load one of its parts. */
async function activate() {
  const earlier = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== APP_CACHE);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server's answer, so that a new release shows at once; the kept copy if that fails or is slow. */
async function networkFirst(answer, cacheName, key) {
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const prompt = await Promise.race([answer.catch(() => undefined), tooSlow]);
  if (prompt && prompt.status < 400) return prompt;
  return (await caches.match(key, { cacheName, ignoreVary: true })) ?? answer;
}

async function fetchAndKeep(event) {
  const response = await fetch(event.request);
  if (response.ok) event.waitUntil(keepBasemapPart(event.request, response.clone()));
  return response;
}

/** A cache lists its entries in the order of their last write, so the least recently seen tiles go. */
async function keepBasemapPart(request, response) {
  const cache = await caches.open(BASEMAP_CACHE);
  await cache.put(request, response);
  const tiles = (await cache.keys()).filter(({ url }) => !url.endsWith(BASEMAP_CONFIG));
  await Promise.all(tiles.slice(0, -BASEMAP_ENTRIES).map((tile) => cache.delete(tile)));
}
