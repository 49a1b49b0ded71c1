import { SIZE, TYPE } from '../../constants/tokens.js';

// Sizes on the desk at 100% text. A frame is what surrounds the words, with the gap above it.
const LABEL_HEIGHT = TYPE.heading.lineHeight;
const CARD = { frame: 26, line: TYPE.body.lineHeight, inset: 38, charWidth: 7.6 };
const LINE = { frame: 14, line: TYPE.small.lineHeight };
const NUMBERS = { perRow: 3, mostRows: 3 };

/** On a small desk, any more next cues than this are set smaller. */
export const MOST_LARGE_NUMBERS = 4;

/** The height that a beat's cue numbers keep, however full the desk is. */
export function roomForNumbers({ length }, rowHeight = LABEL_HEIGHT) {
  const rows = Math.min(NUMBERS.mostRows, Math.ceil(length / NUMBERS.perRow));
  return rows && Math.max(SIZE.target, rows * rowHeight);
}

/** The fullest `form` in which every card fits a room: whole `cards`, cut `lines`, or `numbers`. */
export function fitCues(cards, { width, height }, scale) {
  const charsPerLine = (width - CARD.inset) / (CARD.charWidth * scale);
  const heightOf = ({ text }) =>
    CARD.frame + scale * (LABEL_HEIGHT + CARD.line * Math.ceil(text.length / charsPerLine));
  if (cards.reduce((sum, card) => sum + heightOf(card), 0) <= height) return { form: 'cards' };

  const share = (height / cards.length - LINE.frame) / scale;
  return share >= LABEL_HEIGHT
    ? { form: 'lines', numberOfLines: Math.floor(share / LINE.line) }
    : { form: 'numbers' };
}
