import { uploadTooLarge } from '@wingcall/rules/files/media.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { readAnswer, whyNoAnswer } from '../ApiService.js';

const asFormValue = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Files to and from the server, over the platform's `transport`. Failures are as the API's are. */
export function createTransferService({ api, transport, presenter }) {
  const requestFor = (path) => ({ url: api.baseUrl + path, headers: api.authHeaders() });
  const offer = (content, file) => presenter.present(() => transport.share(content, file));

  return {
    fromText: transport.fromText,
    forgetTemporary: transport.forgetTemporary,

    /** `onProgress` gets a fraction from 0 to 1. A field that is not text is sent as JSON. */
    async upload(path, picked, { fields, onProgress, signal } = {}) {
      if (transport.sizeOf(picked) > LIMITS.uploadBytes) throw uploadTooLarge();
      // A phone names the part after its temporary copy, so the true name travels as a field.
      const given = Object.entries({ name: picked.name, ...fields })
        .filter(([, value]) => value !== undefined)
        .map(([field, value]) => [field, asFormValue(value)]);
      const { status, body } = await transport
        .upload(requestFor(path), picked, {
          fields: Object.fromEntries(given),
          onProgress: (sent, total) => total > 0 && onProgress?.(Math.min(1, sent / total)),
          signal,
        })
        .catch(() => {
          throw whyNoAnswer(signal);
        });
      return readAnswer(status, body);
    },

    /** Fetches a path, then opens the share sheet. */
    share: async (path, file, { signal } = {}) =>
      offer(await transport.download(requestFor(path), file, { signal }), file),

    /** Fetches a path to a local address, which lasts until the signal aborts. */
    async borrow(path, file, { signal }) {
      const fetched = await transport.download(requestFor(path), file, { signal });
      const { address, release } = transport.lend(fetched);
      if (signal.aborted) release();
      else signal.addEventListener('abort', release);
      return address;
    },

    /** Shares a copy that is already on the device. */
    shareCopy: async (address, file) => offer(await transport.copy(address, file), file),
  };
}
