import { parseFile } from 'music-metadata';

function playableMime({ container, codec = '', hasVideo }) {
  if (container === 'WAVE') return /^(PCM|IEEE_FLOAT)$|65534/.test(codec) && 'audio/wav';
  if (container === 'MPEG') return codec.endsWith('Layer 3') && 'audio/mpeg';
  return !hasVideo && /^(MPEG-4\/AAC|ALAC)/.test(codec) && 'audio/mp4';
}

/** Stored files have no extension, so the parser goes by content alone. */
export default async function readAudio({ source }) {
  const { format } = await parseFile(source, { duration: true, skipCovers: true });
  const mime = playableMime(format);
  const isPlausible = format.duration > 0 && format.duration < 1_000_000;
  return mime && isPlausible ? { mime, durationSec: Math.max(1, Math.round(format.duration)) } : {};
}
