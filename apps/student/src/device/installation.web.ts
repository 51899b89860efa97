const OPEN_TAB = 'open-tab';

/** A browser may put a takeover off for minutes, and by then a reload would interrupt someone. */
const STARTING_MS = 3_000;

/** Each tab holds a share of one lock for as long as it lives. */
async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query();
  void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => undefined));
  return !held.some(({ name }) => name === OPEN_TAB);
}

/** A first visit loads its fonts before the worker is there to see them. */
function reportFonts(worker: ServiceWorker) {
  new PerformanceObserver((loaded) => {
    const urlsToCache = loaded.getEntries().flatMap(({ name }) => name.match(/.*\.ttf$/) ?? []);
    if (urlsToCache.length > 0)
      worker.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}

/**
 * Keeps the app itself in the browser. A new version takes over only as the app starts with no
 * other tab open, since it removes the files that an older page may yet load.
 */
export async function installApp() {
  const isConsolePreview = window.parent !== window;
  // Plain HTTP and some private windows have no service workers.
  if (isConsolePreview || !('serviceWorker' in navigator)) return;

  const { serviceWorker } = navigator;
  const [isAlone, installed] = await Promise.all([isOnlyTab(), serviceWorker.getRegistration()]);
  if (isAlone && installed?.waiting) {
    const signal = AbortSignal.timeout(STARTING_MS);
    serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
    return installed.waiting.postMessage({ type: 'SKIP_WAITING' });
  }

  await serviceWorker.register('/service-worker.js');
  const { active } = await serviceWorker.ready;
  if (active) reportFonts(active);
}

/** Otherwise a browser that is short of space may clear unsent work. */
export async function askToKeepStorage() {
  if (isSecureContext) await navigator.storage.persist();
}
