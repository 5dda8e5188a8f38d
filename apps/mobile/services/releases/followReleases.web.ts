/** Every tab holds a share of this lock, which is how they are counted. */
const OPEN_TABS = 'fourmost-open-tab';

async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TABS).length === 1;
}

function watchFor(registration: ServiceWorkerRegistration, onFetched: () => void) {
  const watchDownload = () => registration.installing?.addEventListener('statechange', onFetched);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();
  onFetched();
  document.addEventListener('visibilitychange', () => {
    // It fails offline, and is tried again at the next return.
    if (!document.hidden) registration.update().catch(() => {});
  });
}

/**
 * Has the service worker keep the whole app in the browser, and fetch each new release beside it.
 * Changing over deletes the old files and reloads the page, so it waits for a tab that is alone and
 * that the user has not yet touched. Two releases thus never share the device's storage.
 */
export function followReleases() {
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker, locks } = navigator;
  void locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => {}));

  let isTouched = false;
  for (const type of ['pointerdown', 'keydown', 'click', 'input']) {
    window.addEventListener(type, () => (isTouched = true), { capture: true, once: true });
  }

  async function changeOver({ active, waiting }: ServiceWorkerRegistration) {
    if (!active || !waiting || !(await isOnlyTab()) || isTouched) return;
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }

  serviceWorker.register('/sw.js').then(
    (registration) => watchFor(registration, () => void changeOver(registration)),
    // A browser that refuses the worker still runs the app from the network.
    () => {},
  );
}
