import { inBookOrder } from '../book/marks.js';
import { pick } from '../collections.js';
import { plainLetters } from './carry/words.js';

const MOST_LISTED = 50;

const wordsOf = ({ quote }) => plainLetters(quote).replace(/[^\p{L}\p{N}]/gu, '');

function fateOf(anchor, place) {
  if (place.detached) return 'detached';
  const isAsItWas =
    !anchor.detached && anchor.pageId === place.pageId && wordsOf(anchor) === wordsOf(place);
  return isAsItWas ? 'kept' : 'moved';
}

/**
 * What replacing `pages` with `targets` does, given `[anchor, place]` pairs. An anchor is kept on the
 * same words in the same scene, moved to another scene or wording, or detached.
 */
export function describeRevision(pages, targets, moves) {
  const counts = { kept: 0, moved: 0, detached: 0 };
  for (const [anchor, place] of moves) counts[fateOf(anchor, place)] += 1;

  const loose = moves.filter(([, place]) => place.detached).map(([anchor]) => anchor);
  const versions = new Map(pages.map(({ id, version }) => [id, version]));
  const staying = targets.filter(({ id }) => versions.has(id));
  return {
    ...counts,
    loose: inBookOrder(loose, pages)
      .slice(0, MOST_LISTED)
      .map((anchor) => pick(anchor, ['id', 'kind', 'quote', 'body', 'beatId', 'cardId'])),
    pages: {
      added: targets.length - staying.length,
      rewritten: staying.filter(({ id, version }) => versions.get(id) !== version).length,
      removed: pages.length - staying.length,
    },
  };
}
