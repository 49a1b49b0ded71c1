import { Refusal } from '@wingcall/rules/errors.js';
import { safeMime } from '@wingcall/rules/files/media.js';
import { thumbnailKey } from './FileService.js';

const READ_BYTES = 256 * 1024;

function send(response, { root }, key, { name, mime }) {
  const headers = {
    'Content-Type': mime,
    // Whatever a browser makes of the bytes, they run no script and share no origin with the app.
    'Content-Security-Policy': "default-src 'none'; sandbox",
    // Compression would make byte ranges untrue.
    'Cache-Control': 'no-store, no-transform',
  };
  return new Promise((resolve, reject) => {
    response.download(
      key,
      name.replaceAll('/', '-'),
      { root, headers, highWaterMark: READ_BYTES },
      (error) => {
        if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return resolve();
        if (!response.headersSent) response.removeHeader('Content-Disposition');
        reject(error.status === 404 ? new Refusal('not_found') : error);
      }
    );
  });
}

/** The two things that can be had of a file. Each streams, and honours `Range`. */
export const FILE_PARTS = {
  content: (response, fileStore, file) =>
    send(response, fileStore, file.storageKey, {
      name: file.name,
      mime: safeMime(file),
    }),

  thumbnail: (response, fileStore, file) =>
    send(response, fileStore, thumbnailKey(file.storageKey), {
      name: 'thumbnail.webp',
      mime: 'image/webp',
    }),
};
