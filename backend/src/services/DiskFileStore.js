import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MB } from '@wingcall/rules/limits.js';

const INCOMING = 'incoming';
const FLUSH_BYTES = MB;
const FLUSH_EVERY_MS = 16;

/**
 * Flushes a stream as it is written, at about 60 MB a second or less. One flush of a whole film
 * would hold up PostgreSQL's log on the same disk, and with it a GO, for most of a second.
 */
async function* gently(source, handle) {
  let unflushed = 0;
  let pace;
  for await (const chunk of source) {
    yield chunk;
    unflushed += chunk.length;
    if (unflushed < FLUSH_BYTES) continue;
    await Promise.all([handle.datasync(), pace]);
    pace = sleep(FLUSH_EVERY_MS);
    unflushed = 0;
  }
}

/** Uploads on a disk that every server process shares. A key is a path within its folder. */
export async function createDiskFileStore(folder) {
  const root = path.resolve(folder);
  const pathOf = (key) => path.join(root, key);
  const remove = (key) => rm(pathOf(key), { recursive: true, force: true });
  await mkdir(pathOf(INCOMING), { recursive: true });
  await access(root, constants.W_OK);

  return {
    root,
    pathOf,
    remove,

    /** Writes a stream or buffer under a temporary key. A failure leaves nothing behind. */
    async receive(source) {
      const key = `${INCOMING}/${randomUUID()}`;
      const handle = await open(pathOf(key), 'wx');
      try {
        await handle.writeFile(ArrayBuffer.isView(source) ? source : gently(source, handle));
        await handle.sync();
        return { key, sizeBytes: (await handle.stat()).size };
      } catch (error) {
        await remove(key);
        throw error;
      } finally {
        await handle.close();
      }
    },

    async move(from, to) {
      await mkdir(path.dirname(pathOf(to)), { recursive: true });
      await rename(pathOf(from), pathOf(to));
    },

    /** Removes what a process was receiving when it died. */
    async removeAbandoned(untouchedSince) {
      for (const name of await readdir(pathOf(INCOMING))) {
        const key = `${INCOMING}/${name}`;
        const found = await stat(pathOf(key)).catch(() => null);
        if (found?.mtimeMs < untouchedSince) await remove(key);
      }
    },
  };
}
