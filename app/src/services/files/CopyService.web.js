import { Refusal } from '@wingcall/rules/errors.js';
import { safeMime } from '@wingcall/rules/files/media.js';
import { transport } from './transport.web.js';

const PREFIX = 'offline';
const cacheName = ({ productionId, id }) => `${PREFIX}.${productionId}.${id}`;
const endOf = (request) => Number(request.url.split('/').pop());

/** Offline copies in a browser: a cache for each file, whose pieces are named by where they end. */
export function createCopyService({ api }) {
  const addresses = new Map();

  return {
    async list() {
      const names = (await caches.keys()).filter((name) => name.startsWith(`${PREFIX}.`));
      return Promise.all(
        names.map(async (name) => {
          const [, productionId, id] = name.split('.');
          const pieces = await (await caches.open(name)).keys();
          return { productionId, id, bytes: Math.max(0, ...pieces.map(endOf)) };
        })
      );
    },

    /** Adds the bytes from `from` up to `to`, or nothing. */
    async extend(file, { from, to, signal }) {
      const request = {
        url: `${api.baseUrl}/files/${file.id}/content`,
        headers: { ...api.authHeaders(), Range: `bytes=${from}-${to - 1}` },
      };
      const piece = await transport.download(request, file, { signal });
      if (piece.size !== to - from) throw new Refusal('unreachable');
      try {
        await (await caches.open(cacheName(file))).put(`/${PREFIX}/${to}`, new Response(piece));
      } catch {
        throw new Refusal('device_full');
      }
    },

    async addressOf(file) {
      if (!addresses.has(file.id)) {
        const pieces = await (await caches.open(cacheName(file))).matchAll();
        const parts = await Promise.all(pieces.map((piece) => piece.blob()));
        addresses.set(file.id, URL.createObjectURL(new Blob(parts, { type: safeMime(file) })));
      }
      return addresses.get(file.id);
    },

    async remove(file) {
      URL.revokeObjectURL(addresses.get(file.id));
      addresses.delete(file.id);
      await caches.delete(cacheName(file));
    },
  };
}
