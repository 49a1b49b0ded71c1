import { LIMITS } from '../limits.js';
import { cleanText } from '../schemas.js';

/** The fields that say where an anchor is. They change together. */
export const PLACE_FIELDS = [
  'pageId',
  'pageVersion',
  'startOffset',
  'endOffset',
  'quote',
  'detached',
];

/**
 * Names a text by its content. A counter would not do: a device that edits a scene offline and then
 * marks it must name a version that the server has not seen yet.
 */
export function versionOf(text) {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let index = 0; index < text.length; index += 1) {
    first = Math.imul(first ^ text.charCodeAt(index), 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ first, 0x2c1b3c6d);
  }
  return [first, second].map((half) => (half >>> 0).toString(16).padStart(8, '0')).join('');
}

/** The marked words. A very long mark quotes only its beginning. */
const quoteOf = (text, { startOffset, endOffset }) =>
  cleanText(text.slice(startOffset, Math.min(endOffset, startOffset + LIMITS.textChars)));

export const holdsQuote = (text, place) =>
  place.endOffset <= text.length && quoteOf(text, place) === place.quote;

/** The place fields for a range of a page as it is shown, unsent edits included. */
export const placeOn = (page, startOffset, endOffset, pageVersion = versionOf(page.text)) => ({
  pageId: page.id,
  pageVersion,
  startOffset,
  endOffset,
  quote: quoteOf(page.text, { startOffset, endOffset }),
  detached: false,
});
