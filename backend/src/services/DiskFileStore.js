import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const INCOMING = 'incoming';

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
        await handle.writeFile(source);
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
