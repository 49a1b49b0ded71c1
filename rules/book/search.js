import { fold, namesCue } from '../runsheets/search.js';
import { inBookOrder } from './marks.js';
import { plainWords } from './trigger.js';

export const MOST_RESULTS = 200;
const CONTEXT_CHARS = 48;

/** `fold`, keeping every character at its offset. */
const foldInPlace = (text) =>
  text
    .replace(/[\u00c0-\u04ff\u1e00-\u1fff]/g, (letter) => fold(letter)[0] ?? letter)
    .toLowerCase();

/** Matches the words in order, whatever their case, accents, punctuation or wrapping. */
function patternFor(query) {
  const words = foldInPlace(query.normalize('NFC')).match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!words) return null;
  const spelt = words.map((word) => [...word].join("[\\u0300-\\u036f'’]{0,2}"));
  return new RegExp(spelt.join('[^\\p{L}\\p{N}]{1,80}'), 'gu');
}

function findWords(pages, pattern) {
  const hits = [];
  for (const page of pages) {
    for (const { 0: words, index } of foldInPlace(page.text).matchAll(pattern)) {
      if (hits.length === MOST_RESULTS) return hits;
      hits.push({ page, startOffset: index, endOffset: index + words.length });
    }
  }
  return hits;
}

/** The `marks` that a query names by cue number or text, the `scenes` by title, and its `lines`. */
export function searchBook(query, { pages, marks, departments }) {
  const pattern = patternFor(query);
  if (!pattern) return { marks: [], scenes: [], lines: [] };
  const mentions = (text = '') => foldInPlace(text).search(pattern) >= 0;
  const named = marks.filter(({ cards }) =>
    cards.some((card) => namesCue(query, card, departments))
  );
  const isMentioned = ({ body, beat }) => mentions(body) || mentions(beat?.title);
  return {
    marks: inBookOrder(named.length > 0 ? named : marks.filter(isMentioned), pages),
    scenes: pages.filter(({ scene }) => mentions(scene)),
    lines: findWords(pages, pattern),
  };
}

/** Found words with what stands `before` and `after` them in their paragraph. */
export function excerptOf({ page: { text }, startOffset, endOffset }) {
  const lead = text.slice(Math.max(0, startOffset - CONTEXT_CHARS), startOffset);
  const before = lead.split(/\n\s*\n/).at(-1);
  const [after] = text.slice(endOffset, endOffset + CONTEXT_CHARS).split(/\n\s*\n/);
  return {
    before: plainWords(before.length < CONTEXT_CHARS ? before : before.replace(/^\S*\s+/, '…')),
    words: plainWords(text.slice(startOffset, endOffset)),
    after: plainWords(after.length < CONTEXT_CHARS ? after : after.replace(/\s+\S*$/, '…')),
  };
}
