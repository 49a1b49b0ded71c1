import { HOUR_MS } from '@wingcall/rules/time.js';
import { createStore } from 'zustand/vanilla';

const LEAST_LIFE_LEFT_MS = 3 * HOUR_MS;

/** Where a player or a picture can read a file. Those asked for together share one request. */
export function createAddressStore({ services: { api, clock } }) {
  const signed = new Map();
  let batch = null;

  async function signBatch(fileIds) {
    await new Promise((resolve) => setTimeout(resolve));
    batch = null;
    for (const address of await api.post('/files/addresses', { fileIds: [...fileIds] }))
      signed.set(address.fileId, address);
  }

  function sign(fileId) {
    if (!batch) {
      const fileIds = new Set();
      batch = { fileIds, done: signBatch(fileIds) };
    }
    batch.fileIds.add(fileId);
    return batch.done;
  }

  const isFresh = (address) => Date.parse(address?.expiresAt) - clock.now() > LEAST_LIFE_LEFT_MS;

  return createStore(() => ({
    async addressOf(fileId, { thumbnail = false } = {}) {
      if (!isFresh(signed.get(fileId))) await sign(fileId);
      return api.baseUrl + signed.get(fileId)[thumbnail ? 'thumbnail' : 'content'];
    },
  }));
}
