import { omit } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { MB } from '@wingcall/rules/limits.js';
import { filesToKeep } from '@wingcall/rules/music/downloads.js';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../../utils/backoff.js';
import { together } from '../../utils/emitter.js';

const PIECE_BYTES = MB;
const PIECE_WITHIN_MS = 90_000;
const LONGEST_WAIT_MS = 60_000;
const DECIDING_KINDS = ['files', 'tracks', 'download-choices'];

/** Keeps this device's offline copies in line with what its owner chose and may still see. */
export function createCopyStore({ services: { copies, transfers }, stores }) {
  const failuresOf = new Map();
  let wanted = new Map();
  let fetching = null;
  let working = null;
  let hasNews = false;
  let isStopped = false;
  let retryTimer;

  function isUnwanted({ id, productionId }) {
    if (!stores.auth.getState().user) return true;
    if (stores.views.getState()[productionId]?.cursor) return !wanted.has(id);
    // A production that is not open keeps its copies, unless the person is no longer in it.
    return (
      stores.replicas.getState().failures[productionId]?.code === 'not_found' ||
      stores.directory.getState().productions?.every((other) => other.id !== productionId)
    );
  }

  return createStore((set, get) => {
    const bytesHeld = (file) => get().held[file.id]?.bytes ?? 0;
    const failuresFor = (file) => failuresOf.get(file.id) ?? 0;

    /** One file that keeps failing does not hold up the others. A show has the Wi-Fi to itself. */
    function nextFile() {
      if (isStopped || retryTimer || stores.feedback.getState().isPerforming) return null;
      const missing = [...wanted.values()].filter((file) => bytesHeld(file) < file.sizeBytes);
      return missing.sort((a, b) => failuresFor(a) - failuresFor(b))[0];
    }

    async function fetchPiece(file) {
      const { id, productionId, sizeBytes } = file;
      const from = bytesHeld(file);
      const to = Math.min(sizeBytes, from + PIECE_BYTES);
      const stop = new AbortController();
      const timer = setTimeout(() => stop.abort(), PIECE_WITHIN_MS);
      fetching = { file, stop };
      try {
        await copies.extend(file, { from, to, signal: stop.signal });
        failuresOf.delete(id);
        set({ held: { ...get().held, [id]: { id, productionId, bytes: to } }, failure: null });
      } catch (error) {
        if (isStopped || isUnwanted(file)) return;
        failuresOf.set(id, failuresFor(file) + 1);
        set({ failure: error instanceof Refusal ? error : new Refusal('unreachable') });
        retryTimer = setTimeout(get().retry, backoffMs(failuresFor(file), LONGEST_WAIT_MS));
      } finally {
        clearTimeout(timer);
        fetching = null;
      }
    }

    async function work() {
      do {
        hasNews = false;
        const unwanted = Object.values(get().held).filter(isUnwanted);
        await Promise.all(unwanted.map(copies.remove));
        if (unwanted.length > 0)
          set({
            held: omit(
              get().held,
              unwanted.map(({ id }) => id)
            ),
          });
        const file = nextFile();
        if (file) await fetchPiece(file);
        hasNews ||= Boolean(file);
      } while (hasNews);
      working = null;
    }

    function reconcile() {
      if (fetching && isUnwanted(fetching.file)) fetching.stop.abort();
      hasNews = true;
      working ??= work().catch((error) => {
        working = null;
        stores.feedback.getState().fail(error);
      });
    }

    function handleViews(views, previous) {
      const ids = Object.keys({ ...views, ...previous });
      const changed = ids.filter((id) =>
        DECIDING_KINDS.some((kind) => views[id]?.tables[kind] !== previous[id]?.tables[kind])
      );
      if (changed.length === 0 && ids.every((id) => previous[id].cursor)) return;
      const files = Object.values(views).flatMap(({ tables }) => filesToKeep(tables));
      wanted = new Map(files.map((file) => [file.id, file]));
      const hasLostFile = (id) =>
        [...(previous[id]?.tables.files.keys() ?? [])].some(
          (key) => !views[id]?.tables.files.has(key)
        );
      if (changed.some(hasLostFile)) transfers.forgetTemporary();
      reconcile();
    }

    function stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      fetching?.stop.abort();
    }

    function handleSignOut() {
      stop();
      reconcile();
      transfers.forgetTemporary();
    }

    return {
      /** `{ id, productionId, bytes }` by file id, whole or not. */
      held: {},
      failure: null,

      async load() {
        const found = await copies.list().catch(() => []);
        set({ held: Object.fromEntries(found.map((copy) => [copy.id, copy])) });
      },

      start() {
        transfers.forgetTemporary();
        handleViews(stores.views.getState(), {});
        return together(
          stores.views.subscribe(handleViews),
          stores.directory.subscribe(reconcile),
          stores.feedback.subscribe(
            (now, before) => before.isPerforming && !now.isPerforming && reconcile()
          ),
          stores.link.subscribe((now, before) => before.isOffline && now.isLive && get().retry()),
          stores.auth.subscribe(({ user }) => user || handleSignOut()),
          stop
        );
      },

      /** A piece that began on a dead link would never finish, so it is given up. */
      retry() {
        retryTimer = clearTimeout(retryTimer);
        fetching?.stop.abort();
        reconcile();
      },

      isWhole: (file) => Boolean(file) && get().held[file.id]?.bytes === file.sizeBytes,

      /** Null unless the whole file is here. */
      async addressOf(fileId) {
        const file = wanted.get(fileId);
        return get().isWhole(file) ? copies.addressOf(file) : null;
      },
    };
  });
}
