import { fold } from './runsheets/search.js';

/** The different words of a search, folded. */
export const searchWords = (query) => [...new Set(fold(query).split(/\s+/).filter(Boolean))];

/** Whether each of `words` is somewhere in `texts`. */
export function holdsWords(texts, words) {
  const prose = fold(texts.join('\n'));
  return words.every((word) => prose.includes(word));
}
