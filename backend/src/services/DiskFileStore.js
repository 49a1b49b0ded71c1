import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';

/** Uploads on a disk that every server process shares. */
export async function createDiskFileStore(folder) {
  const root = path.resolve(folder);
  await mkdir(root, { recursive: true });
  await access(root, constants.W_OK);
  return { root };
}
