import { omit } from '@wingcall/rules/collections.js';
import { createStore } from 'zustand/vanilla';

/** Small values that outlast a restart. On a full device they last until the app closes. */
export const createKeptStore = (storage) =>
  createStore((set, get) => ({
    values: {},
    load: async () => set({ values: Object.fromEntries(await storage.entries()) }),
    keep(key, value) {
      set({ values: { ...get().values, [key]: value } });
      storage.set(key, value).catch(() => {});
    },
    forget(key) {
      if (!(key in get().values)) return;
      set({ values: omit(get().values, [key]) });
      storage.remove(key).catch(() => {});
    },
  }));
