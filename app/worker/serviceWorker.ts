// Keeps each release of the web app whole, in a cache of its own. It stores no API reply.
import { PrecacheController, type PrecacheEntry } from 'workbox-precaching';
import { createPartialResponse } from 'workbox-range-requests';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE: { id: string; files: PrecacheEntry[] };

const CACHE_PREFIX = 'morning-board-';
const cacheName = CACHE_PREFIX + RELEASE.id;
/** Files whose name changes with their content. `/assets` itself is a route of the API. */
const VERSIONED = /^\/(_expo|assets)\/./;
const START_UP_SCRIPT = /\/index-\w+\.js$/;

/** What the browser's HTTP cache has under any other name may be out of date. */
const requestWillFetch = async ({ request }: { request: Request }) =>
  VERSIONED.test(new URL(request.url).pathname)
    ? request
    : new Request(request, { cache: 'no-cache' });

const release = new PrecacheController({ cacheName, plugins: [{ requestWillFetch }] });
release.addToCacheList(RELEASE.files);

self.addEventListener('install', (event) => {
  event.waitUntil(release.install(event).then(() => self.skipWaiting()));
});

/**
 * Chromium compiles all of a script that is stored during an install. For one stored later it keeps
 * what a real open compiled, which is smaller and runs sooner.
 */
async function storeStartUpScriptAgain() {
  const cache = await caches.open(cacheName);
  for (const url of release.getCachedURLs().filter((url) => START_UP_SCRIPT.test(url))) {
    const script = await cache.match(url);
    if (script) await cache.put(url, script);
  }
}

// Once claimed, the first visit's tab finds its map here too, whatever becomes of the server.
self.addEventListener('activate', (event) => {
  event.waitUntil(storeStartUpScriptAgain().finally(() => self.clients.claim()));
});

async function answer(request: Request, kept: Promise<Response | undefined>) {
  const file = await kept;
  if (!file) return fetch(request);
  // The map reads its tiles in parts.
  return request.headers.has('range') ? createPartialResponse(request, file) : file;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (VERSIONED.test(pathname)) {
    // From any release's cache, since the tab may have been opened before this one came.
    event.respondWith(answer(request, caches.match(request)));
  } else if (release.getCacheKeyForURL(pathname)) {
    event.respondWith(answer(request, release.matchPrecache(pathname)));
  }
});

async function dropEarlierReleases() {
  const tabs = await self.clients.matchAll({ type: 'window' });
  // Caches are listed oldest first.
  const names = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));
  if (tabs.length > 1 || self.registration.installing || !names.includes(cacheName)) return;
  await Promise.all(names.slice(0, names.indexOf(cacheName)).map((name) => caches.delete(name)));
}

// A tab sends the address of its script. Once the only tab runs this release, none needs another.
self.addEventListener('message', (event) => {
  if (release.getCacheKeyForURL(event.data)) event.waitUntil(dropEarlierReleases());
});
