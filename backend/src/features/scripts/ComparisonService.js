import { createHash } from 'node:crypto';
import { LIMITS } from '@wingcall/rules/limits.js';
import { compareBooks } from '@wingcall/rules/scripts/carry/compareBooks.js';
import { createPlacer } from '@wingcall/rules/scripts/carry/createPlacer.js';
import { runIsolated } from '../../services/isolation/runIsolated.js';

const CHILD = new URL('./compareInChild.js', import.meta.url);
const SMALL_EDIT_CHARS = 20_000;
const MOST_REMEMBERED = 6;

/** Names a list of pages as it stands: their ids, titles, texts and order. */
export const bookVersionOf = (pages) =>
  createHash('sha256')
    .update(JSON.stringify(pages.map(({ id, scene, version }) => [id, scene, version])))
    .digest('hex')
    .slice(0, 24);

/** Whether comparing costs less than starting a process would. */
function isSmallEdit(before, after) {
  const [was, is] = [before, after].map((pages) => pages.map(({ text }) => text).join('\n'));
  if (was.length + is.length > 2 * LIMITS.sceneChars) return false;
  const shorter = Math.min(was.length, is.length);
  let [head, tail] = [0, 0];
  while (head < shorter && was[head] === is[head]) head += 1;
  while (head + tail < shorter && was.at(-1 - tail) === is.at(-1 - tail)) tail += 1;
  return was.length + is.length - 2 * (head + tail) <= SMALL_EDIT_CHARS;
}

export function createComparisonService() {
  // A draft is compared for its preview and again to apply it, and offline marks arrive in a row.
  const recent = new Map();

  async function compare(before, after) {
    if (isSmallEdit(before, after)) return compareBooks(before, after);
    // The old pages' ids keep productions apart. The new pages may not have theirs yet.
    const key = bookVersionOf([...before, ...after.map((page) => ({ ...page, id: null }))]);
    const comparison = recent.get(key) ?? (await runIsolated(CHILD, { before, after }));
    recent.set(key, comparison);
    if (recent.size > MOST_REMEMBERED) recent.delete(recent.keys().next().value);
    return comparison;
  }

  return {
    compare,
    placerBetween: async (before, after) =>
      before.length > 0 && after.length > 0
        ? createPlacer(before, after, await compare(before, after))
        : () => null,
  };
}
