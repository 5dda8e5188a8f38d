// Each release is stored whole in a cache of its own. A page that loads gets the newest, and a tab
// that runs an older one still finds its files. No worker skips waiting, as a precaching library
// would need it to: Chrome can put that off for minutes, and would then delete a live tab's files.

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE: { files: string[]; pageIntegrity: string };

const PAGE = '/index.html';
const SERVER_PATHS = /^\/(api|health|socket\.io|\.well-known)(\/|$)/;

async function storeRelease() {
  const name = crypto.randomUUID();
  // During a deployment the page could come from a server that runs another release.
  const page = new Request(PAGE, { integrity: RELEASE.pageIntegrity });
  try {
    await (await caches.open(name)).addAll([page, ...RELEASE.files]);
  } catch (error) {
    await caches.delete(name);
    throw error;
  }
}

/** Caches are listed oldest first, and `addAll` fills one at once or not at all. */
async function findNewest(path: string) {
  const names = await caches.keys();
  for (const [index, cacheName] of [...names.entries()].reverse()) {
    const response = await caches.match(path, { cacheName, ignoreVary: true });
    if (response) return { response, older: names.slice(0, index) };
  }
  return undefined;
}

/** A worker is activated only once every tab of the one before it has closed. */
async function takeOver() {
  for (const name of (await findNewest(PAGE))?.older ?? []) await caches.delete(name);
  await self.clients.claim();
}

self.addEventListener('install', (event) => event.waitUntil(storeRelease()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || SERVER_PATHS.test(pathname)) return;
  const stored = findNewest(request.mode === 'navigate' ? PAGE : pathname);
  event.respondWith(stored.then((found) => found?.response ?? fetch(request)));
});

export {};
