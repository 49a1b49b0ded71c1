import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { mediaKindOf, PLAIN_BYTES } from '@wingcall/rules/files/media.js';
import { fileTypeFromBuffer } from 'file-type';
import { runIsolated } from '../../services/isolation/runIsolated.js';

const READ_PICTURE = new URL('./isolated/readPicture.js', import.meta.url);
const READ_AUDIO = new URL('./isolated/readAudio.js', import.meta.url);
const SIGNATURE_BYTES = 4100;
const MIME = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/;
// Many recorders give an m4a the signature of a video.
const MAY_BE_AUDIO = /^audio\/|^video\/(mp4|3gpp)$/;

/** Only a signature makes a picture, so that an SVG under another name is never drawn. */
function readerFor(mime, signature) {
  if (signature && mediaKindOf(signature) === 'image') return READ_PICTURE;
  return MAY_BE_AUDIO.test(mime) ? READ_AUDIO : null;
}

/**
 * What a file is, judged by its content: `mime`, with `durationSec` for playable audio, or `width`,
 * `height` and the `thumbnail` bytes for a picture. A damaged one is still a file, without those.
 */
export async function inspectFile(path, { declaredMime, isPersonal }) {
  const start = await buffer(createReadStream(path, { end: SIGNATURE_BYTES }));
  const signature = await fileTypeFromBuffer(start).catch(() => null);
  const mime = signature?.mime ?? (MIME.test(declaredMime) ? declaredMime : PLAIN_BYTES);
  const reader = readerFor(mime, signature);
  if (!reader) return { mime };
  try {
    return { mime, ...(await runIsolated(reader, { source: path, isPersonal })) };
  } catch (error) {
    if (error.code === 'too_fast') throw error;
    return { mime };
  }
}
