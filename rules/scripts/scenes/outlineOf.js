import { groupBy } from '../../collections.js';

/**
 * Decides which of a document's `{ at, level, text }` headings are acts and which are scenes. A
 * lone top heading is the play's title, and a level that keeps repeating itself names speakers.
 */
export function outlineOf(headings) {
  const namesSpeakers = (ofLevel) =>
    new Set(ofLevel.map(({ at, text }) => text || at)).size * 3 < ofLevel.length;
  const levels = [...groupBy(headings, ({ level }) => level)]
    .sort(([a], [b]) => a - b)
    .map(([, ofLevel]) => ofLevel)
    .filter((ofLevel) => !namesSpeakers(ofLevel));
  if (levels.length > 1 && levels[0].length === 1 && levels[0][0].text) levels.shift();
  const [outer = [], inner] = levels.map((ofLevel) => ofLevel.map(({ at }) => at));
  return inner ? { acts: outer, scenes: inner } : { acts: [], scenes: outer };
}
