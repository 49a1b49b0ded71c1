import { Refusal } from '../errors.js';
import { LIMITS, MB } from '../limits.js';

/** The audio that every phone and browser plays, with its file extension. */
export const AUDIO_FORMATS = { 'audio/mpeg': 'mp3', 'audio/mp4': 'm4a', 'audio/wav': 'wav' };

export const PDF = 'application/pdf';
export const PLAIN_BYTES = 'application/octet-stream';

// SVG is left out because it can hold scripts.
const PICTURE = /^image\/(jpeg|a?png|gif|webp|avif|hei[cf]|bmp|tiff)$/;
const VIDEO = /^video\/(mp4|quicktime|x-m4v|webm|3gpp)$/;

/** How a file is previewed: `image`, `video`, `audio` or `pdf`. An `other` is only downloaded. */
export function mediaKindOf({ mime, durationSec }) {
  if (PICTURE.test(mime)) return 'image';
  if (VIDEO.test(mime)) return 'video';
  // Only audio that the server could read has a duration.
  if (mime in AUDIO_FORMATS && durationSec > 0) return 'audio';
  return mime === PDF ? 'pdf' : 'other';
}

/** The type to give a browser, so that no upload can run as a page. */
export const safeMime = (file) => (mediaKindOf(file) === 'other' ? PLAIN_BYTES : file.mime);

export const uploadTooLarge = () =>
  new Refusal('too_large', { message: `A file can be ${LIMITS.uploadBytes / MB} MB at most.` });

const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** 1536 is "1.5 KB". */
export function formatBytes(bytes) {
  if (bytes < 1000) return `${bytes} B`;
  let amount = bytes / 1024;
  let unit = 0;
  for (; amount >= 999.5 && unit < UNITS.length - 1; unit += 1) amount /= 1024;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[unit]}`;
}
