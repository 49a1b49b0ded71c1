import { Refusal } from '@wingcall/rules/errors.js';
import { AUDIO_FORMATS, PDF } from '@wingcall/rules/files/media.js';
import { Directory, File, Paths } from 'expo-file-system';
import { explainDownloadFailure } from './transport.js';

// An iPhone chooses its decoder by the extension.
const EXTENSIONS = { ...AUDIO_FORMATS, [PDF]: 'pdf' };

const folder = () => new Directory(Paths.document, 'offline');
const fileOf = ({ productionId, id, mime }) =>
  new File(folder(), `${productionId}.${id}.${EXTENSIONS[mime] ?? 'data'}`);
const stored = () => (folder().exists ? folder().list() : []);

/** Offline copies on a phone. A copy grows piece by piece, and is whole once it has the file's size. */
export const createCopyService = ({ api }) => ({
  list: async () =>
    stored().map(({ name, size }) => {
      const [productionId, id] = name.split('.');
      return { productionId, id, bytes: size };
    }),

  /** Adds the bytes from `from` up to `to`, or nothing. */
  async extend(file, { from, to, signal }) {
    const piece = new File(Paths.cache, 'offline-piece');
    const copy = fileOf(file);
    try {
      await File.downloadFileAsync(`${api.baseUrl}/files/${file.id}/content`, piece, {
        headers: { ...api.authHeaders(), Range: `bytes=${from}-${to - 1}` },
        idempotent: true,
        signal,
      });
      if (piece.size !== to - from) throw new Refusal('unreachable');
      const bytes = await piece.bytes();
      if (from === 0) copy.create({ intermediates: true, overwrite: true });
      // Written at its place, since a write that failed earlier may have left part of this piece.
      const handle = copy.open();
      try {
        handle.offset = from;
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    } catch (error) {
      throw explainDownloadFailure(error);
    } finally {
      if (piece.exists) piece.delete();
    }
  },

  addressOf: async (file) => fileOf(file).uri,

  async remove({ productionId, id }) {
    stored()
      .find(({ name }) => name.startsWith(`${productionId}.${id}.`))
      ?.delete();
  },
});
