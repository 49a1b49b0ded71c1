import { HOUR_MS } from '@wingcall/rules/time.js';
import { createStore } from 'zustand/vanilla';

const LEAST_LIFE_LEFT_MS = 3 * HOUR_MS;
const STILL = { atSec: 0.5, widthPx: 400 };
const STILL_WITHIN_MS = 15_000;

/** Where a player or a picture can read a file. Those asked for together share one request. */
export function createAddressStore({ services: { api, clock, takeStill }, stores }) {
  const signed = new Map();
  const stills = new Map();
  let batch = null;
  let lastStill = Promise.resolve();

  async function signBatch(fileIds) {
    batch = null;
    for (const address of await api.post('/files/addresses', { fileIds: [...fileIds] }))
      signed.set(address.fileId, address);
  }

  function sign(fileId) {
    if (!batch) {
      const fileIds = new Set();
      batch = { fileIds, done: Promise.resolve(fileIds).then(signBatch) };
    }
    batch.fileIds.add(fileId);
    return batch.done;
  }

  const isFresh = (address) => Date.parse(address?.expiresAt) - clock.now() > LEAST_LIFE_LEFT_MS;

  /** The copy on this device if there is one, or else a signed address. */
  async function addressOf(fileId, { thumbnail = false } = {}) {
    const local = !thumbnail && (await stores.copies.getState().addressOf(fileId));
    if (local) return local;
    if (!isFresh(signed.get(fileId))) await sign(fileId);
    return api.baseUrl + signed.get(fileId)[thumbnail ? 'thumbnail' : 'content'];
  }

  async function tryStill(fileId) {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), STILL_WITHIN_MS);
    try {
      return await takeStill(await addressOf(fileId), { ...STILL, signal: stop.signal });
    } catch {
      stills.delete(fileId);
      return null;
    } finally {
      clearTimeout(timer);
    }
  }

  return createStore(() => ({
    addressOf,

    /** A frame of a video, or null. They are taken one at a time, as a phone has few decoders. */
    stillOf(fileId) {
      if (!stills.has(fileId))
        stills.set(fileId, (lastStill = lastStill.then(() => tryStill(fileId))));
      return stills.get(fileId);
    },
  }));
}
