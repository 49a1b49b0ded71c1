import createBidi from 'bidi-js';
import { faceFor, hanFamilyOf, ownFace } from './faces.js';

// Every face has these, and they run left to right.
const PLAIN = /^[ -~\u00a0-\u017fΑ-Ρά-ώΣ-ΩЀ-џ–—‘’“”…•]*$/;
// Shaping and segmenting slow down with the square of a stretch, so a long one is cut.
const STRETCH = /[^ ]{1,200} ?| /gu;
const UNSPACED =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const MAY_START_LINE = /^[\p{L}\p{N}\p{Ps}\p{Pi}]/u;
const OPENS = /[\p{Ps}\p{Pi}]$/u;
const RIGHT_TO_LEFT = /^[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}\u0640]/u;

const bidi = createBidi();
const byLetter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const byWord = new Intl.Segmenter('en', { granularity: 'word' });

export const lettersOf = (text) => Array.from(byLetter.segment(text), ({ segment }) => segment);

/** Some languages put no spaces between words. Punctuation stays with its word. */
function divide(stretch) {
  if (!UNSPACED.test(stretch)) return [stretch];
  const words = [];
  for (const { segment } of byWord.segment(stretch)) {
    const isNew = words.length === 0 || (MAY_START_LINE.test(segment) && !OPENS.test(words.at(-1)));
    words.push(isNew ? segment : words.pop() + segment);
  }
  return words;
}

/** Cuts each next stretch of a paragraph where its face or its direction changes. */
function createCutter(paragraph) {
  const han = hanFamilyOf(paragraph);
  const embedding = bidi.getEmbeddingLevels(paragraph);
  const places = [];
  bidi.getReorderedIndices(paragraph, embedding).forEach((at, place) => (places[at] = place));
  let at = 0;

  function cut(stretch, piece) {
    const parts = [];
    let open = null;
    for (const letter of lettersOf(stretch)) {
      const level = embedding.levels[at];
      const isBackwards = level % 2 === 1;
      const text = (isBackwards && bidi.getMirroredCharacter(letter)) || letter;
      const face = faceFor(text, piece.font, han);
      // fontkit turns text round by its script alone, so what runs against its script goes singly.
      const joins = isBackwards === RIGHT_TO_LEFT.test(text);
      if (joins && open?.face === face && open.level === level) open.text += text;
      else
        parts.push({ piece, text, face, level, place: places[at], isApart: isBackwards || !joins });
      open = joins ? parts.at(-1) : null;
      at += letter.length;
    }
    return parts;
  }
  return { cut, isRightToLeft: embedding.paragraphs[0].level === 1 };
}

const PLAIN_CUTTER = { cut: (text, piece) => [{ piece, text, face: ownFace(piece.font) }] };

/**
 * A paragraph's pieces as `words`, each a list of the parts between two places where a line may
 * break. A part is `{ piece, text, face }`, with its `place` from the left unless all `isPlain`.
 */
export function wordsOf(pieces) {
  const texts = pieces.map(({ text }) => text.replace(/[\p{Cc}\u2028\u2029]/gu, ' ').normalize());
  const paragraph = texts.join('');
  const isPlain = PLAIN.test(paragraph);
  const { cut, isRightToLeft } = isPlain ? PLAIN_CUTTER : createCutter(paragraph);

  const words = [];
  pieces.forEach((piece, index) => {
    const stretches = texts[index].match(STRETCH) ?? [];
    (isPlain ? stretches : stretches.flatMap(divide)).forEach((text, at) => {
      const runsOn = at === 0 && words.length > 0 && !words.at(-1).at(-1).text.endsWith(' ');
      if (runsOn) words.at(-1).push(...cut(text, piece));
      else words.push(cut(text, piece));
    });
  });
  return { words, isPlain, isRightToLeft };
}
