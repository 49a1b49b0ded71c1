import { groupBy } from '../collections.js';
import { runsOf, textOf } from './runs.js';
import { findWraps, sourceLines, wrappingOf } from './sourceLines.js';
import { findSpeakers, isInCapitals } from './speakers.js';

const ENTRANCE = /^_?(?:(?:Re-enter|Enter|Exit|Exeunt|Manet|Manent)\b|\[[^\]]*$)/;
const SUNG = /^[~♪♫]\s*(?=\S)/;
const NUMBER_HEADING = /^(?:No\.|#) ?\d+\w?\b[^.!?]*$/i;
const SONG_WORD = /\b(?:SONG|SOLO|DUET|TRIO|QUARTET|QUINTET|CHORUS|ENSEMBLE|ARIA|BALLAD|FINALE)/;

// A list draws whole blocks, so no block may be much taller than a screen.
const LINES_PER_BLOCK = 16;
const CHARS_PER_BLOCK = 2000;

/** Groups lines into passages, which a blank line or a speaker's name begins. */
function passagesOf(lines) {
  const speakers = findSpeakers(lines);
  const passages = [];
  lines.forEach((line, index) => {
    const found = speakers[index];
    const speaker = found && {
      name: found.name,
      start: line.start + found.from,
      end: line.start + found.to,
    };
    if (speaker || line.opens) passages.push({ speaker, lines: [] });
    const rest = found?.rest ?? 0;
    if (rest < line.words.length)
      passages
        .at(-1)
        .lines.push({ ...line, start: line.start + rest, words: line.words.slice(rest) });
  });
  return passages;
}

const bracketBalance = (words) => words.split(/[([]/).length - words.split(/[)\]]/).length;

/** Joins a passage's wrapped lines, and those of a direction in brackets, into `{ start, end }`. */
function unwrap(lines, wrapping) {
  const wraps = findWraps(lines, wrapping);
  const lastClosing = lines.findLastIndex(({ words }) => /[)\]]/.test(words));
  const joined = [];
  let depth = 0;
  lines.forEach(({ words, start, end }, index) => {
    const continues = (depth > 0 && index <= lastClosing) || (wraps[index] && !SUNG.test(words));
    if (continues) Object.assign(joined.at(-1), { end, isWrapped: true });
    else joined.push({ start, end });
    depth = Math.max(0, depth + bracketBalance(words));
  });
  return joined;
}

/** Cuts a very long paragraph after a sentence, or failing that a word. */
function shorten(text, { start, end }) {
  const parts = [];
  let from = start;
  while (end - from > CHARS_PER_BLOCK) {
    const most = text.slice(from, from + CHARS_PER_BLOCK).replace(/[\ud800-\udbff]$/, '');
    const [kept] = /^[^]*[.!?]\s+/.exec(most) ?? /^[^]*\s/.exec(most) ?? [most];
    parts.push({ start: from, end: from + kept.length });
    from += kept.length;
  }
  return [...parts, { start: from, end }];
}

function setLine(text, { start, end }) {
  const source = text.slice(start, end);
  const [tilde = ''] = SUNG.exec(source) ?? [];
  const runs = runsOf(text, start + tilde.length, end);
  const spoken = textOf(runs.filter((run) => !run.isDirection));
  const isBracketed = runs.some((run) => run.isDirection) && !/[\p{L}\d]/u.test(spoken);
  const kind = (tilde && 'lyric') || ((isBracketed || ENTRANCE.test(source)) && 'direction');
  return { kind: kind || 'speech', runs, isInCapitals: isInCapitals(spoken) };
}

const isSaid = (line) => line?.kind === 'speech' || line?.kind === 'lyric';

/** Whether a block's line is one of several that are said in a row. */
export const isVerseAt = (lines, index) =>
  isSaid(lines[index]) && (isSaid(lines[index - 1]) || isSaid(lines[index + 1]));

const isHeading = ({ speaker, lines }) =>
  !speaker &&
  lines.length === 1 &&
  lines[0].kind === 'speech' &&
  (lines[0].isInCapitals || NUMBER_HEADING.test(textOf(lines[0].runs)));

/** Settles what each plain line is, and who says it, from what came before it. */
function attribute(passages) {
  const hasSpeakers = passages.some(({ speaker }) => speaker);
  // Where directions are bracketed, a plain paragraph goes on with the speech. Elsewhere it is action.
  const marksDirections = passages.some(
    (passage) => !passage.speaker && passage.lines[0].kind === 'direction'
  );
  let speaker = null;
  let hasSpoken = true;
  let isInSong = false;

  return passages.map((passage) => {
    const { lines } = passage;
    const plain = lines.filter(({ kind }) => kind === 'speech');
    if (passage.speaker) [speaker, hasSpoken] = [passage.speaker.name, false];
    if (passage.speaker && passage.isProse) isInSong = false;
    // A script that marks its lyrics leaves no doubt about its other lines.
    if (lines.some(({ kind }) => kind === 'lyric')) isInSong = false;
    const singsInCapitals = plain.filter((line) => line.isInCapitals).length > 1;
    if (singsInCapitals) isInSong = false;

    let kindOf = (line) =>
      isInSong || (singsInCapitals && line.isInCapitals) ? 'lyric' : 'speech';
    if (hasSpoken && isHeading(passage)) {
      const title = textOf(lines[0].runs);
      isInSong ||= SONG_WORD.test(title) || NUMBER_HEADING.test(title);
      kindOf = () => 'heading';
    } else if (hasSpoken && hasSpeakers && !singsInCapitals && !isInSong) {
      const isAction = speaker
        ? !marksDirections && lines.length === 1
        : lines.length <= LINES_PER_BLOCK;
      if (isAction) kindOf = () => 'direction';
    }
    if (lines.some(({ kind }) => kind !== 'direction')) hasSpoken = true;

    const settled = lines.map((line) => ({
      kind: line.kind === 'speech' ? kindOf(line) : line.kind,
      runs: line.runs,
    }));
    const isSpeech = passage.speaker || settled.some(isSaid);
    return { speaker: isSpeech ? speaker : null, lines: [...passage.label, ...settled] };
  });
}

function toBlocks({ speaker, lines }) {
  const blocks = [];
  for (const line of lines.filter(({ runs }) => runs.length > 0)) {
    const last = line.runs.at(-1);
    const endOffset = last.start + last.text.length;
    const block = blocks.at(-1);
    const fits =
      block?.lines.length < LINES_PER_BLOCK && endOffset - block.startOffset < 2 * CHARS_PER_BLOCK;
    if (fits) Object.assign(block, { endOffset, lines: [...block.lines, line] });
    else {
      const startOffset = line.runs[0].start;
      blocks.push({ speaker, startOffset, endOffset, continues: Boolean(block), lines: [line] });
    }
  }
  return blocks;
}

/**
 * Sets a scene's text as blocks: `{ speaker, startOffset, endOffset, continues, lines }`. A line is
 * `{ kind, runs }`, of the kind speaker, speech, lyric, direction or heading, and flows to any width.
 */
export function setScene(text) {
  const lines = sourceLines(text);
  const wrapping = wrappingOf(lines);
  const passages = passagesOf(lines).map(({ speaker, lines: own }) => {
    const joined = unwrap(own, wrapping);
    return {
      speaker,
      label: speaker ? [{ kind: 'speaker', runs: runsOf(text, speaker.start, speaker.end) }] : [],
      isProse: joined.length === 1 && joined[0].isWrapped,
      lines: joined.flatMap((span) => shorten(text, span)).map((span) => setLine(text, span)),
    };
  });
  return attribute(passages).flatMap(toBlocks);
}

/** The characters in a name such as "NELL & ARLO". */
export const charactersIn = (speaker) => speaker?.split(/,? (?:AND|ET|UND|[&EY]) |, | ?\/ ?/) ?? [];

/** Everyone who speaks in these blocks, as `{ name, speeches }`, the busiest first. */
export function listCharacters(blocks) {
  const names = blocks
    .filter(({ lines }) => lines[0].kind === 'speaker')
    .flatMap(({ speaker }) => charactersIn(speaker));
  return [...groupBy(names, (name) => name)]
    .map(([name, { length }]) => ({ name, speeches: length }))
    .sort((a, b) => b.speeches - a.speeches);
}
