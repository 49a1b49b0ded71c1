const SCOPE = '/notifications/';

const statusOf = (permission = 'denied') =>
  permission === 'default' ? 'undetermined' : permission;

/** Phones' browsers show notifications only through a service worker. */
async function startWorker() {
  const registration = await navigator.serviceWorker.register(`${SCOPE}worker.js`);
  while (!registration.active) {
    const worker = registration.installing ?? registration.waiting;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  return registration;
}

async function present(payload) {
  const options = { body: payload.body, tag: payload.id, icon: '/icon-192.png', data: payload };
  await (await startWorker()).showNotification(payload.title, options);
}

export function createNotificationService() {
  // A browser has no way to list a notification without showing it, so quiet ones wait here.
  const waitingForQuietToEnd = [];
  let isQuiet = false;

  return {
    permission: async () => statusOf(window.Notification?.permission),
    askPermission: async () => statusOf(await window.Notification?.requestPermission()),
    // A page cannot open the browser's settings.
    openSettings: null,

    setQuiet(value) {
      isQuiet = value;
      if (!isQuiet) waitingForQuietToEnd.splice(0).forEach((resume) => resume());
    },

    async show(payload) {
      if (isQuiet) await new Promise((resume) => waitingForQuietToEnd.push(resume));
      await present(payload);
    },

    onTap(listener) {
      const taps = new BroadcastChannel('wingcall.taps');
      taps.onmessage = ({ data }) => listener(data);
      return () => taps.close();
    },

    // With no tab open, the worker opens one at the link itself.
    takeEarlyTap: () => null,

    async dismissAll() {
      waitingForQuietToEnd.length = 0;
      const registration = await navigator.serviceWorker?.getRegistration(SCOPE);
      for (const notification of (await registration?.getNotifications?.()) ?? [])
        notification.close();
    },
  };
}
