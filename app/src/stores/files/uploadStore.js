import { createStore } from 'zustand/vanilla';

const AT_ONCE = 2;

/** Uploads that carry on while their owner looks at other screens. */
export function createUploadStore({ services: { transfers, newId }, stores }) {
  const running = new Map();

  return createStore((set, get) => {
    const drop = (id) => set({ uploads: get().uploads.filter((upload) => upload.id !== id) });
    const change = (id, values) =>
      set({
        uploads: get().uploads.map((upload) =>
          upload.id === id ? { ...upload, ...values } : upload
        ),
      });

    async function send({ id, picked, fields, onUploaded }) {
      const stop = new AbortController();
      running.set(id, stop);
      try {
        // The same id on a retry keeps one file, even if only the answer was lost.
        const file = await transfers.upload('/files', picked, {
          fields: { ...fields, id },
          signal: stop.signal,
          onProgress: (progress) => change(id, { progress }),
        });
        await stores.replicas.getState().pull(fields.productionId);
        await onUploaded?.(file);
        drop(id);
      } catch (failure) {
        change(id, { failure, progress: 0 });
        stores.feedback.getState().fail(failure, retryAll);
      } finally {
        running.delete(id);
        sendWaiting();
      }
    }

    function sendWaiting() {
      const waiting = get().uploads.filter(({ id, failure }) => !failure && !running.has(id));
      waiting.slice(0, AT_ONCE - running.size).forEach(send);
    }

    function retryAll() {
      for (const { id, failure } of get().uploads) if (failure?.isTemporary) get().retry(id);
    }

    return {
      uploads: [],
      countUnsent: () => get().uploads.length,

      start: () => () => {
        set({ uploads: [] });
        running.forEach((stop) => stop.abort());
      },

      /** `place` names the list that shows them. `fields` are those of `POST /files`. */
      add(files, { place, fields, onUploaded }) {
        const added = files.map((picked) => ({
          id: newId(),
          picked,
          place,
          fields,
          onUploaded,
          progress: 0,
        }));
        set({ uploads: [...get().uploads, ...added] });
        sendWaiting();
      },

      retry(id) {
        change(id, { failure: null });
        sendWaiting();
      },

      cancel(id) {
        drop(id);
        running.get(id)?.abort();
      },
    };
  });
}
