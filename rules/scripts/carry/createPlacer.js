import { placeOn } from '../places.js';
import { createCarrier } from './createCarrier.js';

/**
 * `createCarrier` for anchors, between lists of `{ id, scene, text, version }`. The function that it
 * returns gives an anchor's new place, or null.
 */
export function createPlacer(before, after, comparison) {
  const carry = createCarrier(before, after, comparison);
  const indexes = new Map(before.map(({ id, version }, index) => [`${id} ${version}`, index]));

  return function placeOf({ pageId, pageVersion, startOffset, endOffset }) {
    const page = indexes.get(`${pageId} ${pageVersion}`);
    const range = page === undefined ? null : carry({ page, startOffset, endOffset });
    const target = after[range?.page];
    return range && placeOn(target, range.startOffset, range.endOffset, target.version);
  };
}
