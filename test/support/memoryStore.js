/** A device's key-value store, which outlives an app restart within a test. */
export function createMemoryStore() {
  const values = new Map();
  const store = {
    values,
    isFull: false,
    keys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key)),
    async setMany(entries) {
      if (store.isFull) throw new Error('No space left');
      for (const [key, value] of entries) values.set(key, value);
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return store;
}
