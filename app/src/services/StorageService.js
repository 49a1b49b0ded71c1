import { Refusal } from '@wingcall/rules/errors.js';

/** JSON on the device. Keep a value under 2 MB, since Android takes no more. */
export function createStorageService(keyValueStore, prefix = '', isOpen = () => true) {
  let closed = false;
  const mayWrite = () => !closed && isOpen();
  const full = (key) => prefix + key;

  const storage = {
    within: (name) => createStorageService(keyValueStore, `${prefix}${name}/`, mayWrite),

    async keys() {
      const own = (await keyValueStore.keys()).filter((key) => key.startsWith(prefix));
      return own.map((key) => key.slice(prefix.length)).sort();
    },

    async getMany(keys) {
      const values = keys.length > 0 ? await keyValueStore.getMany(keys.map(full)) : [];
      return values.map((value) => JSON.parse(value ?? 'null'));
    },

    /** Every `[key, value]`, sorted by key. */
    async entries() {
      const keys = await storage.keys();
      return (await storage.getMany(keys)).map((value, index) => [keys[index], value]);
    },

    async setMany(entries) {
      if (!mayWrite() || entries.length === 0) return;
      try {
        await keyValueStore.setMany(
          entries.map(([key, value]) => [full(key), JSON.stringify(value)])
        );
      } catch {
        throw new Refusal('device_full');
      }
    },

    async remove(...keys) {
      if (mayWrite() && keys.length > 0) await keyValueStore.removeMany(keys.map(full));
    },

    get: async (key) => (await storage.getMany([key]))[0],
    set: (key, value) => storage.setMany([[key, value]]),
    clear: async () => storage.remove(...(await storage.keys())),
    /** Drops later writes, so that work still in flight leaves nothing behind a sign-out. */
    close: () => void (closed = true),
  };
  return storage;
}
