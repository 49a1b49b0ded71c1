import { overlaps } from './runs.js';

// Chinese and Japanese put no space between words, so each character counts as one.
const WORD = /[\u3040-\u9fff]|[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;
const REACH = 80;

const spanning = (a, b) => ({
  startOffset: Math.min(a.startOffset, b.startOffset),
  endOffset: Math.max(a.endOffset, b.endOffset),
});

/** The word at an offset or nearest to it, without its punctuation. Null if none is near. */
export function wordAt(text, offset) {
  const from = Math.max(0, offset - REACH);
  const distance = (word) => Math.max(word.startOffset - offset, offset - word.endOffset + 0.5, 0);
  const words = [...text.slice(from, offset + REACH).matchAll(WORD)].map((word) => ({
    startOffset: from + word.index,
    endOffset: from + word.index + word[0].length,
  }));
  return words.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** What lies between two offsets in either order, less the space at its ends. Null if nothing. */
export function rangeBetween(text, one, other) {
  const [from, to] = [Math.min(one, other), Math.max(one, other)];
  const words = text.slice(from, to);
  if (!words.trim()) return null;
  return { startOffset: to - words.trimStart().length, endOffset: from + words.trimEnd().length };
}

/** Widens a range that starts or ends inside a word. */
export function toWholeWords(text, range) {
  const touched = [wordAt(text, range.startOffset), wordAt(text, range.endOffset - 1)];
  return touched.filter((word) => word && overlaps(word, range)).reduce(spanning, range);
}

/** A first tap takes a word, a second reaches to another, and a tap on the selection drops it. */
export function afterTap(selection, word) {
  if (!word) return selection;
  if (selection && overlaps(selection, word)) return null;
  if (!selection?.awaitsLastWord) return { ...word, awaitsLastWord: true };
  return spanning(selection, word);
}
