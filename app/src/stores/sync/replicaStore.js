import { omit } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { hasReached } from '@wingcall/rules/sync/cursor.js';
import { applyChanges } from '@wingcall/rules/sync/replica.js';
import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';
import { createReplicaCache } from './replicaCache.js';

const PULL_WITHIN_MS = 120_000;
const PULL_AGAIN_MS = 2_000;
const LIVE_CHANGE_GRACE_MS = 400;

const isEmpty = ({ reset, rows, gone, shifts, vacated }) =>
  !reset && !shifts && !vacated && Object.keys({ ...rows, ...gone }).length === 0;

/** What the server has confirmed of each open production, kept current by pulls and the socket. */
export function createReplicaStore({ services: { api, socket }, stores, storage }) {
  const opened = new Map();

  return createStore((set, get, store) => {
    const cursorOf = (id) => get().replicas[id]?.cursor;

    function apply(id, changes) {
      const replica = applyChanges(get().replicas[id], changes);
      // Saved first, so that the outbox lets go of an edit only behind its confirmed copy.
      if (!isEmpty(changes))
        opened.get(id).saving = opened
          .get(id)
          .cache.save(changes, replica)
          .catch(stores.feedback.getState().fail);
      set({ replicas: { ...get().replicas, [id]: replica } });
    }

    async function pullOnce(id, entry) {
      await entry.loaded;
      const since = cursorOf(id);
      try {
        const path = `/productions/${id}/changes${since ? `?since=${since}` : ''}`;
        const changes = await api.get(path, {
          timeoutMs: PULL_WITHIN_MS,
          signal: entry.stop.signal,
        });
        if (opened.get(id) !== entry) return;
        if (get().failures[id]) set({ failures: omit(get().failures, [id]) });
        // Shifts must apply exactly once, so an answer that a live change overtook is asked again.
        if (cursorOf(id) === since) apply(id, changes);
        else if (!hasReached(cursorOf(id), changes.cursor)) entry.isBehind = true;
      } catch (error) {
        if (opened.get(id) !== entry || error.name === 'AbortError') return;
        set({ failures: { ...get().failures, [id]: error } });
        if (error.code === 'not_found') get().forget(id);
        else if (stores.link.getState().isLive) entry.retry = setTimeout(pull, PULL_AGAIN_MS, id);
      }
    }

    /** One pull runs at a time, and asking meanwhile adds one more after it. */
    function pull(id) {
      const entry = opened.get(id);
      if (!entry) return Promise.resolve();
      clearTimeout(entry.retry);
      entry.isBehind = true;
      return (entry.pulling ??= (async () => {
        while (entry.isBehind) {
          entry.isBehind = false;
          entry.stop = new AbortController();
          await pullOnce(id, entry);
        }
        entry.pulling = null;
      })());
    }

    async function watch(id) {
      const answer = await socket.request({ type: 'watch', productionId: id }).catch(() => null);
      await opened.get(id)?.loaded;
      if (!answer || answer.cursor !== cursorOf(id)) await pull(id);
    }

    function receive({ productionId: id, from, ...changes }) {
      if (!get().replicas[id]) pull(id);
      else if (hasReached(cursorOf(id), changes.cursor)) return;
      else if (changes.reset || from === cursorOf(id)) apply(id, changes);
      else pull(id);
    }

    function watchAll() {
      for (const [id, entry] of opened) {
        // A pull that began on a dead link would hold up the one that is needed now.
        if (cursorOf(id)) entry.stop?.abort();
        watch(id);
      }
    }

    return {
      replicas: {},
      failures: {},
      pull,

      start: () =>
        together(
          socket.on('open', watchAll),
          socket.on('changes', receive),
          socket.on('removed', ({ productionId }) => pull(productionId)),
          () => opened.forEach((entry) => clearTimeout(entry.retry)),
          () => opened.clear()
        ),

      /** Reads a production from the device, then keeps it current. */
      open(id) {
        if (opened.has(id)) return opened.get(id).loaded;
        const entry = { cache: createReplicaCache(storage.within(`replicas/${id}`)) };
        opened.set(id, entry);
        set({ failures: omit(get().failures, [id]) });
        entry.loaded = entry.cache.read().then((replica) => {
          if (opened.get(id) === entry) set({ replicas: { ...get().replicas, [id]: replica } });
        });
        watch(id);
        return entry.loaded;
      },

      forget(id) {
        const cache = opened.get(id)?.cache ?? createReplicaCache(storage.within(`replicas/${id}`));
        opened.delete(id);
        set({
          replicas: omit(get().replicas, [id]),
          failures: { ...get().failures, [id]: new Refusal('not_found') },
        });
        return cache.erase();
      },

      /** Resolves once what has been applied so far is on disk. */
      saved: async (id) => opened.get(id)?.saving,

      /** Resolves once the write with this cursor shows, or a pull for it has failed. */
      async reach(id, cursor) {
        const isThere = () => hasReached(cursorOf(id), cursor);
        if (!isThere() && stores.link.getState().isLive) {
          await new Promise((resolve) => {
            const timer = setTimeout(() => finish(), LIVE_CHANGE_GRACE_MS);
            const finish = together(
              resolve,
              () => clearTimeout(timer),
              store.subscribe(() => isThere() && finish())
            );
          });
        }
        if (!isThere()) await pull(id);
      },
    };
  });
}
