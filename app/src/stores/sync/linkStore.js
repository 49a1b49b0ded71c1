import { HEARTBEAT } from '@wingcall/rules/link.js';
import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';

const WORTH_SAVING_MS = 250;

/** Whether the server is answering. `isOffline` stays false while the first attempt is young. */
export function createLinkStore({ services: { socket, network, clock }, stores }) {
  function saveClockOffset() {
    const { values, keep } = stores.preferences.getState();
    if (Math.abs((values.clockOffsetMs ?? 0) - clock.offsetMs) > WORTH_SAVING_MS)
      keep('clockOffsetMs', clock.offsetMs);
  }

  let lastHeardAt = null;

  return createStore((set, get) => ({
    isLive: false,
    isOffline: false,
    lastHeardAt: () => lastHeardAt,

    start() {
      clock.offsetMs = stores.preferences.getState().values.clockOffsetMs ?? 0;
      const judge = () => set({ isOffline: !get().isLive });
      const firstAttempt = setTimeout(judge, HEARTBEAT.staleAfterMs);
      socket.open(stores.auth.getState().token);
      return together(
        socket.on('link', (link) => set({ isLive: link === 'live', isOffline: link !== 'live' })),
        socket.on('refused', judge),
        socket.on('pong', ({ now }) => {
          lastHeardAt = now;
          saveClockOffset();
        }),
        network.onMaybeBack(socket.nudge),
        () => clearTimeout(firstAttempt),
        socket.close
      );
    },
  }));
}
