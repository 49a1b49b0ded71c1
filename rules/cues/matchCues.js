import { groupBy } from '../collections.js';
import { bareNumber } from '../runsheets/cardTypes.js';
import { numberKey } from './cueNumbers.js';

const isOnlyOne = (ours, theirs) => ours.length === 1 && theirs.length === 1;
const areAsMany = (ours, theirs) => ours.length === theirs.length;

/**
 * From surest to least sure. Within a department, cues and cards with the same key pair off in
 * order. `after` is the nearest card above that has been matched.
 */
const PASSES = [
  { keyOf: ({ number, text }) => [number, number ? '' : text], when: isOnlyOne },
  { keyOf: ({ number, type, text }) => [number, type, text], when: areAsMany },
  { keyOf: ({ after, number, type, text }) => [after, number, type, text] },
  { keyOf: ({ number, text }) => [number, text] },
  { keyOf: ({ after, number, type }) => [after, number, type], when: areAsMany },
  { keyOf: ({ number, type }) => number && [number, type] },
  { keyOf: ({ number }) => number && [number] },
];

/** A Map from each of a file's cues that the runsheet already has to its card. */
export function matchCues(cues, cards, departments) {
  const entryOf = (source) => ({
    source,
    department: source.department,
    type: source.type,
    number: numberKey(bareNumber(source, departments)),
    text: source.text.trim(),
    card: null,
  });
  const [fromFile, fromRunsheet] = [cues.map(entryOf), cards.map(entryOf)];

  function unmatchedBy(keyOf, entries) {
    const lastMatched = new Map();
    const keyed = [];
    for (const entry of entries) {
      const { department, card } = entry;
      const key = !card && keyOf({ ...entry, after: lastMatched.get(department) });
      if (card) lastMatched.set(department, card.id);
      else if (key) keyed.push({ entry, key: [department, ...key].join('\n') });
    }
    return groupBy(keyed, ({ key }) => key);
  }

  for (const { keyOf, when = () => true } of PASSES) {
    const candidates = unmatchedBy(keyOf, fromRunsheet);
    for (const [key, ours] of unmatchedBy(keyOf, fromFile)) {
      const theirs = candidates.get(key) ?? [];
      if (!when(ours, theirs)) continue;
      theirs.slice(0, ours.length).forEach(({ entry }, index) => {
        entry.card = entry.source;
        ours[index].entry.card = entry.source;
      });
    }
  }
  return new Map(fromFile.filter(({ card }) => card).map(({ source, card }) => [source, card]));
}
