import { Workbox } from 'workbox-window';

import type * as Phone from './offlineCopy';

export const keepOfflineCopy: typeof Phone.keepOfflineCopy = (onNewVersion) => {
  // Only an export has a service worker, and browsers allow one only over https or on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox(`${process.env.EXPO_BASE_URL ?? ''}/service-worker.js`);
  workbox.addEventListener('waiting', ({ sw, wasWaitingBeforeRegister = false }) =>
    onNewVersion({
      wasWaiting: wasWaitingBeforeRegister,
      activate: () => activate(workbox, sw),
      restart: () => location.reload(),
    }),
  );
  // Offline or in a private window these fail, and the app goes on as it is.
  const ignore = (): void => {};
  workbox.register().then(() => {
    // An installed app is brought to the front for weeks, and never loaded.
    document.addEventListener('visibilitychange', () => document.hidden || workbox.update().catch(ignore));
  }, ignore);
};

function activate(workbox: Workbox, worker: ServiceWorker | undefined): Promise<void> {
  return new Promise((resolve) => {
    // Another tab may have done it already.
    if (worker?.state !== 'installed') return resolve();
    worker.addEventListener('statechange', () => resolve());
    workbox.messageSkipWaiting();
  });
}
