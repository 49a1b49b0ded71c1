import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';

/** Permission for notifications, this device's registration, and the tap that waits to be opened. */
export function createPushStore({ services, stores }) {
  const { api, socket, network, notifications, pushGateway } = services;
  const tappedIds = new Set();
  let isRegistered = false;

  return createStore((set) => {
    async function register() {
      if (isRegistered) return;
      const { deviceId } = stores.auth.getState();
      await api.patch(`/devices/${deviceId}`, { pushToken: await pushGateway.getToken(deviceId) });
      isRegistered = true;
    }

    /** Runs again at each reconnection and each return from the system's settings. */
    async function catchUp() {
      const permission = await notifications.permission();
      const { refusedNotifications } = stores.preferences.getState().values;
      const wasRefused = permission === 'undetermined' && refusedNotifications;
      set({ permission: wasRefused ? 'denied' : permission });
      await register().catch(() => {});
    }

    /** A system may report a tap again long after it. That must not undo a newer one. */
    function hearTap(tap) {
      if (!tap?.link || tappedIds.has(tap.id)) return;
      tappedIds.add(tap.id);
      set({ tap: { ...tap, cameDuringShow: stores.feedback.getState().isPerforming } });
    }

    async function show(payload) {
      if ((await notifications.permission()) === 'granted') await notifications.show(payload);
    }

    const keepQuietInShows = ({ isPerforming }) => notifications.setQuiet(isPerforming);

    return {
      /** Null until known, and for good when no gateway was handed in. */
      permission: null,
      tap: null,

      start() {
        if (!pushGateway) return undefined;
        catchUp();
        keepQuietInShows(stores.feedback.getState());
        hearTap(notifications.takeEarlyTap());
        return together(
          notifications.onTap(hearTap),
          pushGateway.listen(show),
          stores.feedback.subscribe(keepQuietInShows),
          socket.on('open', catchUp),
          network.onMaybeBack(catchUp)
        );
      },

      async askPermission() {
        const answer = await notifications.askPermission();
        stores.preferences.getState().keep('refusedNotifications', answer === 'denied');
        await catchUp();
      },

      forgetTap: () => set({ tap: null }),
    };
  });
}
