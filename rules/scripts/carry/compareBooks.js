import { groupBy } from '../../collections.js';
import { matchWords, NO_MATCH } from './matchWords.js';
import { createSpellingTest } from './spelling.js';
import { createVocabulary, splitWords } from './words.js';

/** Pairs, in order, the pages not yet in `pairs` of which both Books have as many under one key. */
function pairAlike(pairs, before, after, keyOf) {
  const taken = new Set(pairs.values());
  const groupsOf = (pages, isPaired) =>
    groupBy(
      [...pages.keys()].filter((index) => !isPaired(index)),
      (index) => keyOf(pages[index])
    );
  const candidates = groupsOf(after, (index) => taken.has(index));
  for (const [key, indexes] of groupsOf(before, (index) => pairs.has(index))) {
    if (candidates.get(key)?.length === indexes.length)
      indexes.forEach((index, at) => pairs.set(index, candidates.get(key)[at]));
  }
}

/** Adds to `pairs` the pages that share the most words. */
function pairBySharedWords(pairs, { oldWords, newWords, targets }) {
  const pageOfWord = new Int32Array(newWords.starts.length);
  newWords.firsts.forEach((first, page) => pageOfWord.fill(page, first, newWords.firsts[page + 1]));

  const shares = oldWords.firsts.slice(0, -1).flatMap((first, page) => {
    const counts = new Map();
    for (const target of targets.subarray(first, oldWords.firsts[page + 1])) {
      if (target !== NO_MATCH)
        counts.set(pageOfWord[target], (counts.get(pageOfWord[target]) ?? 0) + 1);
    }
    return [...counts].map(([newPage, count]) => ({ page, newPage, count }));
  });

  const taken = new Set(pairs.values());
  for (const { page, newPage } of shares.sort((a, b) => b.count - a.count)) {
    if (pairs.has(page) || taken.has(newPage)) continue;
    pairs.set(page, newPage);
    taken.add(newPage);
  }
}

/**
 * The slow half of carrying ranges between two lists of `{ scene, text }`. The result is plain data,
 * so another process can work it out. `unchanged` and `successors` map old page indexes to new.
 */
export function compareBooks(before, after) {
  const vocabulary = createVocabulary();
  const [oldWords, newWords] = [before, after].map((pages) =>
    splitWords(
      pages.map((page) => page.text),
      vocabulary
    )
  );
  const targets = matchWords(oldWords, newWords, createSpellingTest(vocabulary));
  const words = { oldWords: oldWords.layout, newWords: newWords.layout, targets };

  const unchanged = new Map();
  pairAlike(unchanged, before, after, (page) => `${page.scene}\n${page.text}`);
  pairAlike(unchanged, before, after, (page) => page.text);

  const successors = new Map(unchanged);
  pairBySharedWords(successors, words);
  pairAlike(successors, before, after, (page) => page.scene);
  return { ...words, unchanged, successors };
}
