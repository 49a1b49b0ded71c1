import { RESOURCES } from '@wingcall/rules/resources.js';
import { hasReached } from '@wingcall/rules/sync/cursor.js';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../../utils/backoff.js';
import { together } from '../../utils/emitter.js';

const LONGEST_RETRY_MS = 15_000;
const METHODS = { create: 'POST', update: 'PATCH', delete: 'DELETE' };

const keyOf = (entry) => String(entry.number).padStart(10, '0');

function pathOf({ productionId, kind, verb, rowId }) {
  if (kind === 'productions') return `/productions/${productionId}`;
  return `/productions/${productionId}/${kind}${verb === 'create' ? '' : `/${rowId}`}`;
}

const headersOf = ({ id, baseSeq, editedAt }) => ({
  'Idempotency-Key': id,
  'Edited-At': editedAt,
  ...(baseSeq !== undefined && { 'Base-Seq': String(baseSeq) }),
});

/**
 * Edits on their way to the server, one at a time and in order. An entry stays in `waiting` until
 * the replica holds its result; meanwhile it has the `cursor` to wait for.
 */
export function createOutboxStore({
  services: { api, socket, network, clock, newId },
  stores,
  storage,
}) {
  const disk = storage.within('outbox');
  const { feedback, replicas } = stores;
  let lastNumber = 0;
  let queuing = Promise.resolve();
  let sending = null;
  let inFlight = null;
  let retryTimer = null;
  let retryToast = null;
  let failures = 0;
  let isRunning = false;

  return createStore((set, get) => {
    function drop(list, isDropped, ready) {
      const dropped = get()[list].filter(isDropped);
      if (dropped.length === 0) return;
      set({ [list]: get()[list].filter((entry) => !isDropped(entry)) });
      // An entry left on disk is harmless: its key makes the server answer from the receipt.
      Promise.all(dropped.map((entry) => ready?.(entry)))
        .then(() => disk.remove(...dropped.map(keyOf)))
        .catch(() => {});
    }

    function dropConfirmed() {
      const { replicas: copies, saved } = replicas.getState();
      const isConfirmed = ({ cursor, productionId }) =>
        cursor && hasReached(copies[productionId]?.cursor, cursor);
      drop('waiting', isConfirmed, ({ productionId }) => saved(productionId));
    }

    async function setAside(entry, { code, message }) {
      const refused = { ...entry, refusal: { code, message } };
      if (!get().waiting.includes(entry)) return;
      set({
        waiting: get().waiting.filter((other) => other !== entry),
        refused: [...get().refused, refused],
      });
      feedback.getState().say(`Couldn’t save. ${message}`, { tone: 'danger' });
      await disk.set(keyOf(entry), refused).catch(() => {});
    }

    async function sendOne(entry) {
      inFlight = new AbortController();
      try {
        const options = { body: entry.body, headers: headersOf(entry), signal: inFlight.signal };
        const { cursor } = await api.request(METHODS[entry.verb], pathOf(entry), options);
        set({
          waiting: get().waiting.map((other) => (other === entry ? { ...entry, cursor } : other)),
        });
        dropConfirmed();
        replicas.getState().reach(entry.productionId, cursor);
      } catch (error) {
        if (error.name === 'AbortError') return;
        if (error.isTemporary !== false || error.code === 'signed_out') throw error;
        const isAlreadyGone = entry.verb === 'delete' && error.status === 404;
        // An answer holds no words to rescue, and its row shows what is asked now.
        const isAnswer = entry.verb === 'update' && RESOURCES[entry.kind].isAnswer?.(entry.body);
        if (isAnswer && error.status !== 404)
          feedback.getState().say(error.message, { tone: 'warning' });
        if (isAlreadyGone || isAnswer) drop('waiting', (other) => other === entry);
        else await setAside(entry, error);
      }
    }

    function retryLater(error) {
      if (failures === 0) {
        const action = { label: 'Retry', run: get().retryNow };
        feedback.getState().say('Saved on this device. It will be sent when the server answers.', {
          tone: 'warning',
          action,
        });
        retryToast = feedback.getState().toast;
      }
      const waitMs = error.details?.retryAfterSec * 1000 || backoffMs(failures, LONGEST_RETRY_MS);
      failures += 1;
      set({ isStuck: true });
      retryTimer = setTimeout(get().flush, waitMs);
    }

    async function sendAll() {
      const nextEntry = () => isRunning && get().waiting.find(({ cursor }) => !cursor);
      try {
        await queuing;
        for (let entry = nextEntry(); entry; entry = nextEntry()) {
          await sendOne(entry);
          if (failures > 0) feedback.getState().dismiss(retryToast);
          failures = 0;
          if (get().isStuck) set({ isStuck: false });
        }
      } catch (error) {
        if (isRunning) retryLater(error);
      } finally {
        sending = null;
      }
    }

    async function persistAndQueue(edit) {
      // An edit made on top of a queued one never saw what arrived beneath it.
      const earlier = get().waiting.find(
        ({ rowId, baseSeq }) => rowId === edit.rowId && baseSeq < edit.baseSeq
      );
      const entry = {
        ...edit,
        ...(earlier && { baseSeq: earlier.baseSeq }),
        id: newId(),
        number: ++lastNumber,
      };
      await disk.set(keyOf(entry), entry);
      set({ waiting: [...get().waiting, entry] });
      if (failures === 0) get().flush();
    }

    return {
      waiting: [],
      refused: [],
      /** The last attempt to send got no usable answer. */
      isStuck: false,
      countUnsent: () =>
        get().waiting.filter(({ cursor }) => !cursor).length + get().refused.length,

      async load() {
        const entries = (await disk.entries()).map(([, entry]) => entry);
        lastNumber = entries.at(-1)?.number ?? 0;
        set({
          waiting: entries.filter(({ refusal }) => !refusal),
          refused: entries.filter(({ refusal }) => refusal),
        });
      },

      start() {
        isRunning = true;
        get().flush();
        return together(
          replicas.subscribe(dropConfirmed),
          socket.on('open', get().retryNow),
          network.onMaybeBack(get().flush),
          () => {
            isRunning = false;
            inFlight?.abort();
            clearTimeout(retryTimer);
          }
        );
      },

      /** Resolves once `{ productionId, verb, kind, rowId, body?, row?, baseSeq? }` is on disk. */
      add(edit) {
        const editedAt = new Date(clock.now()).toISOString();
        const added = queuing.then(() => persistAndQueue({ ...edit, editedAt }));
        queuing = added.catch(() => {});
        return added;
      },

      flush() {
        clearTimeout(retryTimer);
        return (sending ??= sendAll());
      },

      /** Does not wait for a request that may be stuck on a dead link. */
      retryNow() {
        // A restored server may never reach these cursors. Asking again is harmless.
        set({
          waiting: get().waiting.map((entry) =>
            entry.cursor ? { ...entry, cursor: null } : entry
          ),
        });
        inFlight?.abort();
        return get().flush();
      },

      async sendAgain({ refusal, ...entry }) {
        await get().add(entry);
        get().discard(entry);
      },

      discard: ({ id }) => drop('refused', (entry) => entry.id === id),

      forgetProduction(id) {
        for (const list of ['waiting', 'refused']) drop(list, (entry) => entry.productionId === id);
      },
    };
  });
}
