/** Has the service worker store the whole app, and each new release for the next start. */
export function followReleases() {
  if (!('serviceWorker' in navigator)) return;

  function look() {
    navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      // It fails offline, and is tried again at the next return.
      .catch(() => {});
  }
  window.addEventListener('load', look);
  document.addEventListener('visibilitychange', () => document.hidden || look());
}
