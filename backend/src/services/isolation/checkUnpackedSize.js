import { promisify } from 'node:util';
import { Refusal } from '@wingcall/rules/errors.js';
import { MB } from '@wingcall/rules/limits.js';
import yauzl from 'yauzl';

async function drain(bytes, onChunk) {
  const zip = await promisify(yauzl.fromBuffer)(Buffer.from(bytes), { lazyEntries: true });
  const open = promisify(zip.openReadStream.bind(zip));

  async function drainEntry(entry) {
    for await (const chunk of await open(entry)) onChunk(chunk);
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

/** Refuses an .xlsx or .docx that unpacks past the limit. It counts, because stated sizes can lie. */
export async function checkUnpackedSize(bytes, maxBytes) {
  let unpacked = 0;
  try {
    await drain(bytes, (chunk) => {
      unpacked += chunk.length;
      if (unpacked > maxBytes)
        throw new Refusal('too_large', {
          message: `That file unpacks to more than the limit of ${maxBytes / MB} MB.`,
        });
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('unreadable', { message: 'That file is damaged. Save it again and retry.' });
  }
}
