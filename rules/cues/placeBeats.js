import { groupBy } from '../collections.js';
import { numberValue, seriesOf } from './cueNumbers.js';
import { cueSheetLines } from './cueSheet.js';

/** Walks down each series of the runsheet's numbers once, as the file's new cues go by. */
function createNumberWalk(steps, departments) {
  const numbered = cueSheetLines(steps)
    .map(({ card, index }) => ({ card, index, value: numberValue(card.cueNumber) }))
    .filter(({ value }) => value !== undefined);
  const remaining = groupBy(numbered.reverse(), ({ card }) => seriesOf(card, departments));

  /** The steps of the nearest lower and higher numbers, looking between `from` and `limit`. */
  return function neighboursOf(cue, from, limit) {
    const value = cue && numberValue(cue.cueNumber);
    const ahead = (value !== undefined && remaining.get(seriesOf(cue, departments))) || [];
    const isBehind = (next) => next.index <= from || (next.index < limit && next.value <= value);
    let lower = from;
    while (ahead.length > 0 && isBehind(ahead.at(-1))) lower = Math.max(lower, ahead.pop().index);
    return { lower, higher: Math.min(limit, ahead.at(-1)?.index ?? limit) };
  };
}

/**
 * For each of a file's beats, `{ cues, step }`, the index of the step that it is or should follow;
 * -1 is the top. A new one follows the beat above it in the file, and any lower numbers that the
 * file leaves out. With nothing to go by, it goes last.
 */
export function placeBeats(groups, steps, departments) {
  const neighboursOf = createNumberWalk(steps, departments);
  const limits = [];
  for (let index = groups.length - 1, limit = steps.length; index >= 0; index -= 1) {
    limit = groups[index].step?.index ?? limit;
    limits.push(limit);
  }

  let place = null;
  return groups.map(({ cues, step }) => {
    const limit = limits.pop();
    if (step) place = step.index;
    else {
      const { lower, higher } = neighboursOf(cues[0], place ?? -1, limit);
      place = place === null && lower < 0 ? higher - 1 : lower;
    }
    return place;
  });
}
