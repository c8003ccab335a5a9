// Keeps the browser build on the device, and offers a new release once it has been fetched.
// The page never reloads by itself, since someone may be typing.
import { t } from '../src/i18n';
import { ignore } from '../src/lib/errors';
import { showToast } from '../src/ui';

function offerReload(): void {
  const reload = { label: t.sync.release.reload, onPress: () => window.location.reload() };
  showToast({ key: 'release', text: t.sync.release.ready, actions: [reload], sticky: true });
}

export function registerServiceWorker(): void {
  // A page served over plain HTTP has none.
  if (!('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  let installed = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (installed) offerReload();
    installed = true;
  });

  // After the fonts, so that the worker finds them in the browser's cache.
  const register = () => document.fonts.ready.then(() => workers.register('/sw.js'));
  window.addEventListener('load', () => register().catch(ignore));

  // A browser looks for a release only when a page loads, and this one may stay open for weeks.
  const check = (): void => {
    if (!document.hidden && navigator.onLine)
      register()
        .then((own) => own.update())
        .catch(ignore);
  };
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}
