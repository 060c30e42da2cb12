// Keeps the web build on the device, so that it opens without waiting for the network.
// It never touches the API, whose address is outside its scope.

const CACHE_NAME = "gym-check-app";
const PAGE_URL = new URL("./", self.location).href;
const SCOPE_PATH = new URL(PAGE_URL).pathname;

// The export lists its files nowhere, but the page and its scripts name each one in quotes.
const FILE_NAME = new RegExp(`"(${SCOPE_PATH}[^"\\s]+\\.\\w+)"`, "g");

function filesNamedIn(text) {
  return [...text.matchAll(FILE_NAME)].map(
    ([, path]) => new URL(path, PAGE_URL).href,
  );
}

/** Every file of the version whose page is `html`. `store` puts each in the cache first. */
async function filesOf(html, cache, store) {
  const files = new Set(filesNamedIn(html));
  for (const url of files) {
    await store?.(url);
    const script = url.endsWith(".js") && (await cache.match(url));
    if (!script) continue;
    for (const named of filesNamedIn(await script.text())) files.add(named);
  }
  return files;
}

/** Stores the page last, so that a download which breaks off leaves the old version whole. */
async function storeCurrentVersion() {
  const cache = await caches.open(CACHE_NAME);
  const page = await fetch(PAGE_URL, { cache: "no-cache" });
  const html = await page.clone().text();
  // A Wi-Fi sign-in page also answers 200, but names none of the app's files.
  if (!page.ok || filesNamedIn(html).length === 0)
    throw new Error("This is not the app");
  const oldHtml = (await (await cache.match(PAGE_URL))?.text()) ?? "";
  if (html === oldHtml) return;

  const files = await filesOf(html, cache, (url) => cache.add(url));
  await cache.put(PAGE_URL, page);
  // The old version is still running, and the server no longer has its files.
  const kept = new Set([
    PAGE_URL,
    ...files,
    ...(await filesOf(oldHtml, cache)),
  ]);
  for (const { url } of await cache.keys()) {
    if (!kept.has(url)) await cache.delete(url);
  }
}

async function storedOrFetched(key, request) {
  const stored = await caches.match(key, { ignoreVary: true });
  return stored ?? fetch(request);
}

self.addEventListener("install", (event) => {
  event.waitUntil(storeCurrentVersion().then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  event.waitUntil(self.clients.claim());
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const isOfTheApp = `${origin}${pathname}/`.startsWith(PAGE_URL);
  if (request.method !== "GET" || !isOfTheApp) return;
  if (request.mode !== "navigate") {
    event.respondWith(storedOrFetched(request.url, request));
    return;
  }
  // Every screen's address is the same page. A newer version opens on the load after this one.
  event.respondWith(storedOrFetched(PAGE_URL, request));
  event.waitUntil(storeCurrentVersion().catch(() => undefined));
});

async function openTappedAlert(id) {
  const tabs = await self.clients.matchAll({ type: "window" });
  if (tabs.length === 0) return self.clients.openWindow(`${PAGE_URL}workout`);
  // Only one of them holds the workout, and the others ignore this.
  for (const tab of tabs) tab.postMessage({ tappedAlertId: id });
  return tabs[0].focus();
}

// Browsers on phones show the rest alert through this worker, and leave its tap to it too.
self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openTappedAlert(event.notification.tag));
});
