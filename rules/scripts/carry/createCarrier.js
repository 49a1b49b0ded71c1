import { compareBooks } from './compareBooks.js';
import { NO_MATCH } from './matchWords.js';

/** A mark stretches over an insertion of up to this many words. Past that it takes one side. */
const LONGEST_INSERTION = 100;

/** The first index from `low` up to `high` that passes a test which, once passed, stays passed. */
function firstWhere(low, high, passes) {
  let [from, to] = [low, high];
  while (from < to) {
    const middle = (from + to) >> 1;
    if (passes(middle)) to = middle;
    else from = middle + 1;
  }
  return from;
}

const pageOf = ({ firsts }, word) => firstWhere(0, firsts.length, (at) => firsts[at] > word) - 1;

/** The words that a range touches. */
function wordsIn({ starts, ends, firsts }, { page, startOffset, endOffset }) {
  const from = firstWhere(firsts[page], firsts[page + 1], (at) => ends[at] > startOffset);
  const to = firstWhere(from, firsts[page + 1], (at) => starts[at] >= endOffset);
  return { from, to };
}

/** The largest part of a range's words that is still in one piece, if enough of them are. */
function survivorsOf({ oldWords, newWords, targets }, { from, to }) {
  const pieces = [];
  let total = 0;
  for (let word = from; word < to; word += 1) {
    const letters = oldWords.ends[word] - oldWords.starts[word];
    total += letters;
    if (targets[word] === NO_MATCH) continue;
    const piece = pieces.at(-1);
    const step = piece ? targets[word] - targets[piece.last] : 0;
    if (step > 0 && step <= LONGEST_INSERTION && targets[word] < newWords.firsts[piece.page + 1])
      Object.assign(piece, { last: word, letters: piece.letters + letters });
    else pieces.push({ page: pageOf(newWords, targets[word]), first: word, last: word, letters });
  }
  const [largest] = pieces.sort((a, b) => b.letters - a.letters);
  const hasBothEnds = largest?.first === from && largest.last === to - 1;
  const surviving = pieces.reduce((sum, piece) => sum + piece.letters, 0);
  return hasBothEnds || surviving * 2 >= total ? largest : null;
}

const isPunctuation = (character = '') => /\p{P}/u.test(character);

/** How much of the punctuation that a mark took in beside its word is there in the new text. */
function fringeLength(length, oldAt, newAt) {
  const agrees = (at) =>
    oldAt(at) === newAt(at) || (isPunctuation(oldAt(at)) && isPunctuation(newAt(at)));
  let kept = 0;
  while (kept < length && agrees(kept)) kept += 1;
  return kept;
}

/**
 * Returns the function that carries a range `{ page, startOffset, endOffset }` from one list of
 * `{ scene, text }` to another, where `page` is an index. It goes by words, ignoring case,
 * punctuation, spelling and wrapping, and answers null where they are gone or the place is in doubt.
 */
export function createCarrier(before, after, comparison = compareBooks(before, after)) {
  const { oldWords, newWords, targets, unchanged } = comparison;
  const untouched = new Set(unchanged.values());

  /** One end of a range. `side` holds the words' offsets on that side, and `way` points outwards. */
  function carryEnd(offset, word, { side, way, oldText, newText }) {
    const [edge, newEdge] = [oldWords[side][word], newWords[side][targets[word]]];
    const reach = (offset - edge) * way;
    if (reach < 0) {
      const lengthOf = ({ starts, ends }, at) => ends[at] - starts[at];
      const isSameLength = lengthOf(oldWords, word) === lengthOf(newWords, targets[word]);
      return isSameLength ? newEdge + offset - edge : newEdge;
    }
    const beside = (text, from) => (at) => text[way > 0 ? from + at : from - at - 1];
    return newEdge + way * fringeLength(reach, beside(oldText, edge), beside(newText, newEdge));
  }

  /** A mark on a dash or a row of dots goes with the word before it, or else the one after. */
  function carryWordless({ page, startOffset, endOffset }, nextWord) {
    const beside = [
      [nextWord - 1, 'ends'],
      [nextWord, 'starts'],
    ];
    for (const [word, side] of beside) {
      if (pageOf(oldWords, word) !== page || targets[word] === NO_MATCH) continue;
      const newPage = pageOf(newWords, targets[word]);
      const shift = newWords[side][targets[word]] - oldWords[side][word];
      const there = after[newPage].text.substring(startOffset + shift, endOffset + shift);
      if (there === before[page].text.slice(startOffset, endOffset))
        return { page: newPage, startOffset: startOffset + shift, endOffset: endOffset + shift };
    }
    return null;
  }

  return function carry(range) {
    const { page, startOffset, endOffset } = range;
    if (unchanged.has(page)) return { page: unchanged.get(page), startOffset, endOffset };
    const words = wordsIn(oldWords, range);
    if (words.from === words.to) return carryWordless(range, words.from);

    const piece = survivorsOf(comparison, words);
    if (!piece || untouched.has(piece.page)) return null;
    const texts = { oldText: before[page].text, newText: after[piece.page].text };
    const start = piece.first === words.from ? startOffset : oldWords.starts[piece.first];
    const end = piece.last === words.to - 1 ? endOffset : oldWords.ends[piece.last];
    return {
      page: piece.page,
      startOffset: carryEnd(start, piece.first, { side: 'starts', way: -1, ...texts }),
      endOffset: carryEnd(end, piece.last, { side: 'ends', way: 1, ...texts }),
    };
  };
}
