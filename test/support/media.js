import sharp from 'sharp';
import { toWav } from '../../dev/sample/media/wav.js';
import { upload } from './uploads.js';

const WAV_RATE = 8_000;

/** A steady tone, at 16 KB a second. */
export const wavOf = (seconds) =>
  toWav(
    Float32Array.from({ length: seconds * WAV_RATE }, (_, index) => Math.sin(index / 3) / 10),
    WAV_RATE
  );

/** Silent frames of 44.1 kHz, 128 kbit/s MPEG layer 3. */
export function mp3Of(seconds) {
  const frame = Buffer.concat([Buffer.from('fffb9000', 'hex')], 417);
  return Buffer.concat(Array(Math.round((seconds * 44_100) / 1152)).fill(frame));
}

function box(name, ...parts) {
  const word = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const body = Buffer.concat(
    parts.map((part) => (typeof part === 'number' ? word(part) : Buffer.from(part)))
  );
  return Buffer.concat([word(body.length + 8), Buffer.from(name), body]);
}

/** The boxes that describe one AAC track, without its sound. */
export function m4aOf(seconds, brand = 'M4A ') {
  const timing = [0, 0, 0, 44_100, seconds * 44_100];
  const description = box('stsd', 0, 1, box('mp4a', 0, 1, 0, 0, 0x2_0010, 0, 44_100 * 0x1_0000));
  const media = box(
    'mdia',
    box('mdhd', ...timing, 0),
    box('hdlr', 0, 0, 'soun', 0, 0, 0, 0),
    box('minf', box('stbl', description, box('stsz', 0, 0, 0)))
  );
  const track = box('trak', box('tkhd', 0, 0, 0, 1, Buffer.alloc(68)), media);
  return Buffer.concat([
    box('ftyp', brand, 0, brand),
    box('moov', box('mvhd', ...timing, Buffer.alloc(80)), track),
  ]);
}

export const pictureOf = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Uploads audio and makes it a track, with only the fields that an outside program knows. */
export async function addTrack(
  company,
  number,
  { seconds = 30, allowedRoles = [], ...fields } = {}
) {
  const file = await upload(company.admin, company, {
    name: 'take.wav',
    bytes: wavOf(seconds),
    allowedRoles,
  });
  return company.admin.post(`${company.at}/tracks`, {
    numberId: number.id,
    kind: 'full',
    fileId: file.id,
    ...fields,
  });
}

export const addNumber = ({ admin, at }, title) => admin.post(`${at}/numbers`, { title });
