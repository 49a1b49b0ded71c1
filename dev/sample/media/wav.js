const HEADER_BYTES = 44;

/** A mono, 16-bit WAV file of samples from -1 to 1. */
export function toWav(samples, sampleRate) {
  const data = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index += 1)
    data[index] = Math.max(-1, Math.min(1, samples[index])) * 32_767;

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + data.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.byteLength, 40);
  return Buffer.concat([header, Buffer.from(data.buffer)]);
}
