import { promisify } from 'node:util';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatCount, MB } from '@wingcall/rules/limits.js';
import yauzl from 'yauzl';

// Reading costs by the tag, and this many take a quarter of a minute. A play has about 100,000.
const MOST_TAGS = 2_000_000;

function countTags(xml) {
  let count = 0;
  for (let at = xml.indexOf('<'); at >= 0; at = xml.indexOf('<', at + 1)) count += 1;
  return count;
}

async function drain(bytes, onChunk) {
  const zip = await promisify(yauzl.fromBuffer)(Buffer.from(bytes), { lazyEntries: true });
  const open = promisify(zip.openReadStream.bind(zip));

  async function drainEntry(entry) {
    for await (const chunk of await open(entry)) onChunk(chunk, entry.fileName);
    zip.readEntry();
  }
  await new Promise((resolve, reject) => {
    zip
      .on('entry', (entry) => drainEntry(entry).catch(reject))
      .on('end', resolve)
      .on('error', reject);
    zip.readEntry();
  });
}

/** Refuses an .xlsx or .docx that unpacks past the limits. It counts, because stated sizes can lie. */
export async function checkUnpackedSize(bytes, maxBytes) {
  let unpacked = 0;
  let tags = 0;
  try {
    await drain(bytes, (chunk, name) => {
      unpacked += chunk.length;
      if (unpacked > maxBytes)
        throw new Refusal('too_large', {
          message: `That file unpacks to more than the limit of ${maxBytes / MB} MB.`,
        });
      if (name.endsWith('.xml')) tags += countTags(chunk.toString('latin1'));
      if (tags > MOST_TAGS)
        throw new Refusal('too_large', {
          message: `That file has too much text and formatting: over ${formatCount(MOST_TAGS)} XML tags. Copy what you need into a new file.`,
        });
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('unreadable', { message: 'That file is damaged. Save it again and retry.' });
  }
}
