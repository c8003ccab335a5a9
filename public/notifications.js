// Part of the service worker. A tap on a notification brings Porchnote forward and hands it the
// notification's data. The page hears it on navigator.serviceWorker, which holds messages back
// until the page's script has run.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});

async function openApp(data) {
  // The window that last had the focus comes first.
  const [open] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const page = open ?? (await self.clients.openWindow('/'));
  page?.postMessage({ type: 'notification.opened', data });
  await open?.focus();
}
