import { Refusal } from '@wingcall/rules/errors.js';
import { MB } from '@wingcall/rules/limits.js';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const LONGEST_NAME = 60;
const REFUSALS = {
  401: 'signed_out',
  403: 'forbidden',
  404: 'not_found',
  422: 'over_limit',
  429: 'too_fast',
};

const temporaryFolder = () => new Directory(Paths.cache, 'transfers');

/** A place for a file that other apps will see under its own name, as far as a disk allows it. */
function temporaryFile(name) {
  const folder = new Directory(temporaryFolder(), randomUUID());
  folder.create({ intermediates: true });
  const letters = [...name.replace(/[/\\:*?"<>|%#[\]{}^`]|^\.+/g, '_')];
  if (letters.length > LONGEST_NAME)
    letters.splice(LONGEST_NAME - 10, letters.length - LONGEST_NAME);
  return new File(folder, letters.join(''));
}

/** The native downloader tells the server's status only in the words of its error. */
export function explainDownloadFailure(error) {
  if (error.name === 'AbortError') return error;
  if (Paths.availableDiskSpace < 5 * MB) return new Refusal('device_full');
  const status = /status:? (\d{3})/.exec(error.message)?.[1];
  return new Refusal(status ? (REFUSALS[status] ?? 'server_error') : 'unreachable');
}

/** Transfers on a phone, which stream between the disk and the network. */
export const transport = {
  sizeOf: (picked) => picked.size ?? new File(picked.uri).size,

  async fromText(name, text) {
    const file = temporaryFile(name);
    file.write(text);
    return { name, size: file.size, mime: 'text/plain', uri: file.uri };
  },

  upload: async ({ url, headers }, picked, { fields, onProgress, signal }) =>
    new File(picked.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // An iPhone's background session would wait days for an unreachable server, and never fail.
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: picked.mime,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),

  download: ({ url, headers }, { name }, { signal }) =>
    File.downloadFileAsync(url, temporaryFile(name), { headers, signal }).catch((error) => {
      throw explainDownloadFailure(error);
    }),

  async copy(address, { name }) {
    const file = temporaryFile(name);
    await new File(address).copy(file);
    return file;
  },

  lend: (file) => ({ address: file.uri, release: () => file.exists && file.delete() }),

  share: (file, { name, mime }) => shareAsync(file.uri, { mimeType: mime, dialogTitle: name }),

  /** Another app may still be reading a file when its share sheet closes, so this comes later. */
  forgetTemporary() {
    if (temporaryFolder().exists) temporaryFolder().delete();
  },
};
