const NARROWEST_WRAP = 50;
const WIDEST_WRAP = 140;
const PAGE_BREAK = /^={3,}$/;

const startsSmall = ({ words }) => /^\p{Ll}/u.test(words);

/** The lines that hold something: `{ words, start, end, indent, width, opens }`. */
export function sourceLines(text) {
  const lines = [];
  let offset = 0;
  let opens = true;
  for (const raw of text.split('\n')) {
    const words = raw.trim().replace(PAGE_BREAK, '');
    if (words) {
      const indent = raw.length - raw.trimStart().length;
      const width = indent + words.length;
      lines.push({ words, start: offset + indent, end: offset + width, indent, width, opens });
    }
    opens = !words;
    offset += raw.length + 1;
  }
  return lines;
}

/**
 * How a scene was wrapped, judged by its sentences that run over a line's end: at what `width`,
 * and whether it `isProse` on the whole.
 */
export function wrappingOf(lines) {
  const broken = lines.flatMap((line, index) =>
    line.opens ? [] : [{ width: lines[index - 1].width, runsOn: startsSmall(line) }]
  );
  const long = broken.filter(({ width }) => width >= NARROWEST_WRAP && width <= WIDEST_WRAP);
  const widths = long.flatMap(({ width, runsOn }) => (runsOn ? [width] : [])).sort((a, b) => a - b);
  return {
    width: widths[Math.floor(widths.length * 0.8)] ?? Infinity,
    isProse: widths.length > Math.max(2, long.length / 2),
  };
}

/** For each line of a passage, whether it only continues the line above, which had no room for it. */
export function findWraps(lines, { width, isProse }) {
  const fullness = lines.map((line, index) =>
    index === 0 ? 0 : (lines[index - 1].width + 1 + line.words.search(/\s|$/)) / width
  );
  const overflows = lines.map((line, index) => startsSmall(line) && fullness[index] > 0.75);
  // Prose that was wrapped twice leaves a stub of a line in mid-sentence.
  const runsOn = lines.map(
    (line, index) => overflows[index] || (startsSmall(line) && index > 0 && overflows[index - 1])
  );
  const looksWrapped = runsOn.map((isRunOn, index) => isRunOn || fullness[index] > 0.95);
  const isMostlyFull = looksWrapped.filter(Boolean).length > (lines.length - 1) / 2;
  return isMostlyFull && (isProse || runsOn.includes(true)) ? looksWrapped : runsOn;
}
