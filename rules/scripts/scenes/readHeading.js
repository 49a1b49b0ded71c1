import { plainLetters } from '../carry/words.js';
import { NUMBER, ORDINAL, valueOf, wordsFor } from './languages.js';

const LONGEST_LABEL = 80;

const pattern = (source) => new RegExp(source, 'u');

/** "Act 2", "Act the second" or "Second act". "Scène 2.III" repeats its act's number first. */
const numbered = (...parts) =>
  pattern(
    `^(?:${wordsFor(...parts)}(?:\\.? ?|[-_]| the | no\\.? ?| #)(?:(?:\\d+|[ivx]+)[.-](?=${NUMBER}))?(?<![a-z](?=[a-z]))(${NUMBER})` +
      `|(?:the )?(${ORDINAL})\\.? ${wordsFor(...parts)}(?!\\p{L}))`
  );

const ACT = numbered('act', 'part');
const SCENE = numbered('scene');
const ENDS_IN_ACT = pattern(` (${ORDINAL}) ${wordsFor('act')}$`);
const FRAME = pattern(
  `^(?:the )?(?:(${wordsFor('prologue')})|${wordsFor('epilogue')})(?= ?(?:$|[-–—.:(]))`
);
const STARTS_WITH_END = pattern(`^${wordsFor('end')} `);
const CONTENTS_ENTRY = /(?:(?:[.…_] ?){3}|\t) ?\d+$/;

/** A line without its indent or the marks that people set around a heading. */
export const undecorated = (line) =>
  line
    .trim()
    .replace(/^[#*_=~>\s-]+|(?<![#*_=~<\s-])[#*_=~<\s-]+$/g, '')
    .replace(/^\[([^\]]*)\]$/, '$1')
    .replace(/\s+/g, ' ');

/** Returns a test of whether a line is one of these parts' words and nothing more. */
export function lineOf(...parts) {
  const whole = pattern(`^\\(?${wordsFor(...parts)}[.:]?\\)?$`);
  return (line) => line.length < 2 * LONGEST_LABEL && whole.test(plainLetters(undecorated(line)));
}

const isEnding = lineOf('end', 'curtain');

/** Splits a leading match off a line. Accents and ligatures make the two differ in length. */
function take(expression, written) {
  const match = expression.exec(plainLetters(written.slice(0, LONGEST_LABEL)));
  if (!match) return null;
  let length = 0;
  while (plainLetters(written.slice(0, length)).length < match[0].length) length += 1;
  return {
    number: match[1] ?? match[2],
    label: written.slice(0, length),
    rest: written.slice(length),
  };
}

/** A title may follow the number, but not the rest of a sentence, a page number or "ends". */
function isTitle(rest) {
  const title = rest.replace(/^[^\p{L}\p{N}]+/u, '');
  return !/^(?:[,;]? \p{Ll}| ?[!?]| \d+$)/u.test(rest) && !isEnding(title);
}

function readNumbered(written) {
  const act = take(ACT, written);
  const scene = take(SCENE, act ? act.rest.replace(/^[^\p{L}\p{N}]+/u, '') : written);
  const { rest } = scene ?? act ?? {};
  if (rest === undefined || !isTitle(rest)) return null;
  return {
    ...(act && { act: valueOf(act.number), actLabel: act.label }),
    ...(scene && { scene: valueOf(scene.number) }),
    label: written.slice(0, written.length - rest.length),
  };
}

/** "AT SEA: THE SECOND ACT". Only capitals tell that from a sentence. */
function readTrailingAct(written) {
  if (written.length > LONGEST_LABEL || /\p{Ll}/u.test(written)) return null;
  const plain = plainLetters(written);
  const number = !STARTS_WITH_END.test(plain) && ENDS_IN_ACT.exec(plain)?.[1];
  const label = written.split(' ').slice(-2).join(' ');
  return number ? { act: valueOf(number), actLabel: label, label } : null;
}

function readFrame(written) {
  const frame = take(FRAME, written);
  return frame && { frame: frame.number ? 'prologue' : 'epilogue', label: frame.label };
}

/**
 * Reads one line as a heading: `{ label, act?, actLabel?, scene?, frame? }`, or null. `act` and
 * `scene` are numbers, and `label` is the line without its title.
 */
export function readHeading(line) {
  const written = undecorated(line.trim().slice(0, 3 * LONGEST_LABEL));
  const heading = readNumbered(written) ?? readFrame(written) ?? readTrailingAct(written);
  const isListed = heading?.label !== written && CONTENTS_ENTRY.test(line.trimEnd().slice(-20));
  return isListed ? null : heading;
}
