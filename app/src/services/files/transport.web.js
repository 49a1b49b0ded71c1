import { Refusal } from '@wingcall/rules/errors.js';
import { PLAIN_BYTES } from '@wingcall/rules/files/media.js';
import { readAnswer } from '../ApiService.js';

const SAVE_WITHIN_MS = 60_000;

function save(file) {
  // As plain bytes, so that the address can never open as a page of ours.
  const href = URL.createObjectURL(new Blob([file], { type: PLAIN_BYTES }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVE_WITHIN_MS);
}

/** Transfers in a browser. Only XMLHttpRequest tells how far an upload has got. */
export const transport = {
  sizeOf: (picked) => picked.blob.size,

  async fromText(name, text) {
    const blob = new Blob([text], { type: 'text/plain' });
    return { name, size: blob.size, mime: blob.type, blob };
  },

  upload: ({ url, headers }, picked, { fields, onProgress, signal }) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', picked.blob, picked.name);

      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = reject;
      request.onabort = () => reject(signal?.reason);
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    }),

  async download({ url, headers }, file, { signal }) {
    try {
      const response = await fetch(url, { headers, signal });
      return response.ok
        ? await response.blob()
        : readAnswer(response.status, await response.text());
    } catch (error) {
      throw signal?.aborted || error instanceof Refusal ? error : new Refusal('unreachable');
    }
  },

  lend(blob) {
    const address = URL.createObjectURL(blob);
    return { address, release: () => URL.revokeObjectURL(address) };
  },

  copy: async (address) => (await fetch(address)).blob(),

  /** A browser refuses its share sheet for some types, and once the tap is a few seconds old. */
  async share(blob, { name, mime }) {
    const files = [new File([blob], name, { type: mime })];
    if (!navigator.canShare?.({ files })) return save(files[0]);
    await navigator
      .share({ files })
      .catch((error) => error.name === 'AbortError' || save(files[0]));
  },

  /** A browser keeps nothing of what it shared. */
  forgetTemporary() {},
};
