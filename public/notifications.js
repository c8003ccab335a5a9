// Part of the service worker. A click on a notification brings Porchnote forward and hands it the
// notification's data, or opens the page that the notification is about.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});

async function openApp(data) {
  // The window that last had the focus comes first.
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(data.path);
  page.postMessage(data);
  return page.focus();
}
