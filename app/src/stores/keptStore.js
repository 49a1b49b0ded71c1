import { omit } from '@wingcall/rules/collections.js';
import { createStore } from 'zustand/vanilla';

/** Small values that outlast a restart. On a full device they last until the app closes. */
export const createKeptStore = (storage) =>
  createStore((set, get) => {
    const beingWritten = new Set();

    /** Writes only the latest value, so that fast typing builds no backlog. */
    async function write(key) {
      if (beingWritten.has(key)) return;
      beingWritten.add(key);
      const value = get().values[key];
      await (value === undefined ? storage.remove(key) : storage.set(key, value)).catch(() => {});
      beingWritten.delete(key);
      if (get().values[key] !== value) write(key);
    }

    return {
      values: {},
      load: async () => set({ values: Object.fromEntries(await storage.entries()) }),
      keep(key, value) {
        set({ values: { ...get().values, [key]: value } });
        write(key);
      },
      forget(key) {
        if (!(key in get().values)) return;
        set({ values: omit(get().values, [key]) });
        write(key);
      },
    };
  });
