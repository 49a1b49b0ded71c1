const ACTION =
  '(?:(?:re-)?enter|exit|exeunt|alarums?|flourish|sennet|hautboys|thunder(?= and|\\.|$)|at rise|' +
  '(?:the )?(?:lights?|curtain) (?:up|rises?|fades?|comes? up))(?![\\p{L}-])';

// A word or two in round brackets, like "(reprise)", belongs to the title.
const IN_BRACKETS = `_?(?:\\[|\\((?=_?${ACTION}|[^ )]+ [^ )]+ |[^)]*(?:\\p{L}{5}[.!]_?\\)|$)))`;
const DIRECTION = new RegExp(`${IN_BRACKETS}|(?<=[.:;–—-] ?)_?${ACTION}`, 'iu');

/** Parts a heading's `title`, which starts with its `label`, from a stage `direction` after it. */
export function splitDirection(heading, label) {
  const from = heading.indexOf(label) + label.length;
  const found = heading.slice(from).search(DIRECTION);
  if (found < 0) return { title: heading, direction: '' };
  return {
    title: heading.slice(0, from + found).replace(/[ ,;–—-]+$/, ''),
    direction: heading.slice(from + found),
  };
}
