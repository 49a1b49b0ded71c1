import { lettersOf, wordsOf } from './words.js';

const LEADING = 1.36;
const ASCENT = 0.928;
const THICKENING = 0.035;

const widthOf = (parts) => parts.reduce((sum, { width }) => sum + width, 0);

/** A space that ends a word may hang past the end of its line. */
function inkOf(word, size) {
  const { text, face } = word.at(-1);
  if (!text.endsWith(' ')) return widthOf(word);
  const { typeface } = face;
  return widthOf(word) - (size * typeface.glyphForCodePoint(32).advanceWidth) / typeface.unitsPerEm;
}

function joinAlike(parts) {
  const joined = [];
  for (const part of parts) {
    const last = joined.at(-1);
    const isAlike = last?.piece === part.piece && last.face === part.face;
    if (!isAlike || last.isApart || part.isApart) joined.push(part);
    else Object.assign(last, { text: last.text + part.text, width: last.width + part.width });
  }
  return joined;
}

/** The letters of a word that was too long for a line share its place, and follow its direction. */
const inPlaces = (parts) =>
  parts
    .map((part, index) => ({ ...part, turn: part.level % 2 ? -index : index }))
    .sort((a, b) => a.place - b.place || a.turn - b.turn);

/**
 * Wraps a paragraph's pieces, each `{ text, font }`, into lines of `{ parts, size, width, height }`.
 * A part is `{ piece, text, face, x, width }`. pdfkit wraps too, but in one face and one direction,
 * and does not say where a word has landed.
 */
export function wrap(doc, pieces, { size, width, indent = 0, hang = 0, align }) {
  const { words, isPlain, isRightToLeft } = wordsOf(pieces);
  const measured = (part, text = part.text) => ({
    ...part,
    text,
    width: doc.font(part.face.typeface, size).widthOfString(text),
  });
  const spelledOut = (part) => lettersOf(part.text).map((letter) => [measured(part, letter)]);

  const lines = [[]];
  let used = indent;
  for (const parts of words) {
    const whole = parts.map((part) => measured(part));
    const fitsALine = inkOf(whole, size) <= width - indent - hang;
    for (const word of fitsALine ? [whole] : whole.flatMap(spelledOut)) {
      if (used + inkOf(word, size) > width && lines.at(-1).length > 0) {
        lines.push([]);
        used = indent + hang;
      }
      lines.at(-1).push(...word);
      used += widthOf(word);
    }
  }

  const fromRight = align ? align === 'right' : isRightToLeft;
  return lines.map((line, index) => {
    const parts = joinAlike(isPlain ? line : inPlaces(line));
    const inset = indent + (index > 0 ? hang : 0);
    let x = fromRight ? width - inset - widthOf(parts) : inset;
    for (const part of parts) {
      part.x = x;
      x += part.width;
    }
    return { parts, size, width: widthOf(parts), height: size * LEADING };
  });
}

/** The same for a text in one `font`, which may have line breaks. */
export const wrapText = (doc, text, { font, ...setting }) =>
  text.split('\n').flatMap((paragraph) => wrap(doc, [{ text: paragraph, font }], setting));

export const heightOf = (lines) => lines.reduce((sum, { height }) => sum + height, 0);

export function drawLine(doc, { parts, size }, left, top, colour = 'black') {
  doc.fillColor(colour);
  for (const { text, x, face } of parts) {
    if (text === ' ') continue;
    if (face.isThickened) doc.lineWidth(size * THICKENING).strokeColor(colour);
    doc.font(face.typeface, size).text(text, left + x, top + size * ASCENT, {
      lineBreak: false,
      baseline: 'alphabetic',
      fill: true,
      stroke: face.isThickened,
      oblique: face.isSlanted,
    });
  }
}

/** Draws as much of a text as fits on one line, with an ellipsis if there is more. */
export function drawOneLine(doc, text, left, top, { font, colour, ...setting }) {
  const linesOf = (shown) => wrap(doc, [{ text: shown, font }], { align: 'left', ...setting });
  let lines = linesOf(text);
  const kept = [...text.slice(0, lines[0].parts.map((part) => part.text).join('').length)];
  for (; lines.length > 1; kept.pop()) lines = linesOf(`${kept.join('').trimEnd()}…`);
  drawLine(doc, lines[0], left, top, colour);
}
