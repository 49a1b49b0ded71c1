const BRACKETED = /\[[^[\]]*\]|\([^()]*\)/g;
const EMPHASIS = /(?<![\p{L}\d_*])(\*{1,3}|_)(?=[^\s_*])([^_*]*[^\s_*])\1(?![\p{L}\d])/gu;
// Project Gutenberg also sets a stop, or one end of a word, in italics: "Airily_._", "_every_body".
const PART_OF_A_WORD = /(?<!_)(_)([.,;:!?]+|(?<![\p{L}\d]_)\p{L}+|\p{L}+(?!_[\p{L}\d]))_(?!_)/gu;
const UNSEEN = '\0';

const withoutMarks = (whole, { length }, words) =>
  (UNSEEN.repeat(length) + words).padEnd(whole.length, UNSEEN);

/**
 * A stretch of text as it is shown: `{ start, text, isDirection }`, without emphasis marks or
 * doubled spaces. Each run is as long as its source, so `start` plus a position is an exact offset.
 */
export function runsOf(text, start, end) {
  const shown = text
    .slice(start, end)
    .replace(EMPHASIS, withoutMarks)
    .replace(PART_OF_A_WORD, withoutMarks)
    .replace(/(?<=\p{L}-)\n\s*/gu, ({ length }) => UNSEEN.repeat(length))
    .replace(/\s{2,}|[\n\t]/g, ({ length }) => ' '.padEnd(length, UNSEEN));

  const runs = [];
  let reached = 0;
  function takeUpTo(limit, isDirection) {
    for (const part of shown.slice(reached, limit).matchAll(/[^\0]+/g))
      runs.push({ start: start + reached + part.index, text: part[0], isDirection });
    reached = limit;
  }
  for (const bracket of shown.matchAll(BRACKETED)) {
    takeUpTo(bracket.index, false);
    takeUpTo(bracket.index + bracket[0].length, true);
  }
  takeUpTo(shown.length, false);
  return runs;
}

export const textOf = (runs) => runs.map(({ text }) => text).join('');

export const overlaps = (a, b) => a.startOffset < b.endOffset && b.startOffset < a.endOffset;

const rangeOf = ({ start, text }) => ({
  startOffset: start,
  endOffset: start + text.length,
});

/** Cuts runs wherever a range starts or ends. Each piece lists the `ranges` that cover it. */
export const cutRuns = (runs, ranges) =>
  runs.flatMap((run) => {
    const whole = rangeOf(run);
    const near = ranges.filter((range) => overlaps(range, whole));
    const edges = [whole, ...near]
      .flatMap(({ startOffset, endOffset }) => [startOffset, endOffset])
      .filter((edge) => edge >= whole.startOffset && edge <= whole.endOffset);
    const cuts = [...new Set(edges)].sort((a, b) => a - b);
    return cuts.slice(0, -1).map((start, index) => {
      const text = run.text.slice(start - run.start, cuts[index + 1] - run.start);
      const covered = rangeOf({ start, text });
      return { ...run, start, text, ranges: near.filter((range) => overlaps(range, covered)) };
    });
  });

/** Cuts runs after every space. */
export const cutIntoWords = (runs) =>
  runs.flatMap((run) =>
    [...run.text.matchAll(/[^ ]+ ?| /g)].map((word) => ({
      ...run,
      start: run.start + word.index,
      text: word[0],
    }))
  );
