import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';

/** The person's productions. Those still running are kept on the device without being asked for. */
export function createDirectoryStore({ services: { api, socket }, stores, storage }) {
  let latestRequest = 0;

  return createStore((set, get) => {
    function openRunning() {
      for (const { id, archived } of get().productions ?? [])
        if (!archived) stores.replicas.getState().open(id);
    }

    function clearFromDevice(productionId) {
      stores.replicas.getState().forget(productionId);
      stores.outbox.getState().forgetProduction(productionId);
      const { values, forget } = stores.drafts.getState();
      Object.keys(values)
        .filter((key) => key.startsWith(productionId))
        .forEach(forget);
    }

    return {
      /** Null until first known. */
      productions: null,
      failure: null,

      load: async () => set({ productions: await storage.get('productions') }),

      start() {
        const { refresh } = get();
        openRunning();
        refresh();
        // A browser hides why a socket was refused. This request finds out if we were signed out.
        const stops = ['open', 'refused', 'productions'].map((type) => socket.on(type, refresh));
        return together(...stops, () => (latestRequest += 1));
      },

      async refresh() {
        const request = ++latestRequest;
        try {
          const productions = await api.get('/productions');
          if (request !== latestRequest) return;
          const left = (get().productions ?? []).filter(
            (old) => !productions.some(({ id }) => id === old.id)
          );
          set({ productions, failure: null });
          for (const { id } of left) clearFromDevice(id);
          openRunning();
          await storage.set('productions', productions);
        } catch (failure) {
          if (request === latestRequest) set({ failure });
        }
      },
    };
  });
}
