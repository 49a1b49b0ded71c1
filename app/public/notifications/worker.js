// Hears taps on notifications, which can come after the app's tab has closed.
async function open(tap) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(tap.link);
  new BroadcastChannel('wingcall.taps').postMessage(tap);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
