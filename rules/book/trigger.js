import { LIMITS } from '../limits.js';
import { runsOf, textOf } from './runs.js';

const LEAD_WORDS = 4;
const QUOTED_WORDS = 24;
const TITLE_WORDS = 6;

/** Script text on one line, as it reads. */
export const plainWords = (text) => textOf(runsOf(text, 0, text.length)).replace(/(^| )~/g, '$1');

function lastWords(text, count) {
  const words = plainWords(text).trimStart().split(' ');
  return words.length > count ? `…${words.slice(-count).join(' ')}` : words.join(' ');
}

/** A mark's words, short enough for a row. The end is kept, since that is where a cue goes. */
export const quoted = ({ quote }) => `“${lastWords(quote, QUOTED_WORDS)}”`;

/** What a beat is called on, as plain text: its marked words, its free trigger, or both. */
export const triggerOf = (beat, anchor) =>
  [anchor?.quote && !anchor.detached && quoted(anchor), beat.trigger].filter(Boolean).join(' · ');

/** A marked line for the caller: the `lead` up to the marked `words`, and the stop that follows. */
export function markedLine(text, { startOffset, endOffset, quote }) {
  const words = lastWords(quote, QUOTED_WORDS);
  if (text.slice(startOffset, endOffset) !== quote || words.startsWith('…'))
    return { lead: '', words, stop: '' };
  // The first marked letter tells a new line of verse from prose that was only wrapped.
  const sentence = text
    .slice(Math.max(0, startOffset - 120), startOffset + 1)
    .split(/[[(]|[.!?:)\]]_?\s+|\n\s*(?=[^\p{Ll}\s])/u)
    .at(-1)
    .slice(0, -1);
  const [stop] = /^[\p{L}'’]*[.!?…]*/u.exec(text.slice(endOffset, endOffset + 40));
  return { lead: lastWords(sentence, LEAD_WORDS + 1), words, stop };
}

/** A title for a beat that is made on a mark's words. */
export const titleFromWords = ({ quote }) =>
  lastWords(quote, TITLE_WORDS)
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase())
    .slice(0, LIMITS.titleChars);
