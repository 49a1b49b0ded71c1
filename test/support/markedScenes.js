import { placeOn } from '../../rules/scripts/places.js';
import { markWords, rangeOf } from './scripts.js';

export function placeOfWords(page, words) {
  const { startOffset, endOffset } = rangeOf(page.text, words);
  return placeOn(page, startOffset, endOffset);
}

/** Adds scenes from an object of texts by title. `mark` links a cue unless given another kind. */
export async function addScenes({ admin, at }, texts) {
  const pages = [];
  for (const [scene, text] of Object.entries(texts))
    pages.push(await admin.post(`${at}/pages`, { scene, text }));
  const pageWith = (words) => pages.find(({ text }) => text.includes(words));
  const mark = (person, words, fields) =>
    markWords(person, pageWith(words), words, { kind: 'cue', body: '', ...fields });
  return { pages, mark };
}
