import { departmentName } from '../departments.js';
import { cueLabel } from '../runsheets/cardTypes.js';
import { ANCHOR_KIND_NAMES } from './resources.js';

export const VISIBILITY_NAMES = {
  private: 'Only me',
  department: 'Department',
  company: 'Company',
};

export const audienceOf = ({ visibility, department }, departments) =>
  visibility === 'department' && department
    ? departmentName(departments, department)
    : VISIBILITY_NAMES[visibility];

export const NO_FILTER = { kinds: [], departments: [], visibilities: [] };

export const isFiltering = (filter) => Object.values(filter).some(({ length }) => length > 0);

export const inTextOrder = (a, b) =>
  a.startOffset - b.startOffset || (a.beat?.order ?? Infinity) - (b.beat?.order ?? Infinity) || 0;

/** Marks from the first scene to the last. Those whose scene has gone are last. */
export function inBookOrder(marks, pages) {
  const orders = new Map(pages.map(({ id }, index) => [id, index]));
  const orderOf = ({ pageId }) => orders.get(pageId) ?? pages.length;
  return [...marks].sort((a, b) => orderOf(a) - orderOf(b) || inTextOrder(a, b));
}

/**
 * A mark is an anchor with what it links to: its `beat`, which calls `beatCards`, the `cards` that it
 * names, and whether that cue `isDeleted`. Takes Maps of beats and cards by id, and of cards by beat.
 */
export function toMark(anchor, { beats, cards, cardsByBeat }) {
  const card = cards.get(anchor.cardId);
  const linked = beats.get(card?.beatId ?? anchor.beatId);
  // A beat is still called on its line once the card that was linked there has gone.
  const beat = card || !anchor.cardId || linked?.bookAnchorId === anchor.id ? linked : undefined;
  const beatCards = (cardsByBeat.get(beat?.id) ?? []).filter(({ isCut }) => !isCut);
  return {
    ...anchor,
    beat,
    beatCards,
    cards: card ? [card] : beatCards,
    runsheetId: beat?.runsheetId ?? anchor.runsheetId,
    isDeleted: !beat && Boolean(anchor.beatId ?? anchor.cardId),
  };
}

/** The margin shows one runsheet's cues, and every mark that belongs to no runsheet. */
export const belongsWith = (mark, runsheetId) => !mark.runsheetId || mark.runsheetId === runsheetId;

/**
 * The marks that pass a filter, in which an empty list allows everything. A cue's department is its
 * cards'; another mark's is the one it is shared with, or else its author's.
 */
export function filterMarks(marks, { kinds, departments, visibilities }, members) {
  const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);
  return marks.flatMap((mark) => {
    if (!allows(kinds, mark.kind) || !allows(visibilities, mark.visibility)) return [];
    if (departments.length === 0) return [mark];
    if (mark.cards.length > 0) {
      const cards = mark.cards.filter((card) => departments.includes(card.department));
      return cards.length > 0 ? [{ ...mark, cards }] : [];
    }
    const own = mark.department ? [mark.department] : members.get(mark.authorId)?.departments;
    return own?.some((key) => departments.includes(key)) ? [mark] : [];
  });
}

/** "LX 47, SQ 19", a beat's title, or the mark's kind. */
export function markTitle(mark, departments) {
  if (mark.isDeleted) return `${mark.cueName || 'Cue'} (deleted)`;
  const labels = mark.cards.map(
    (card) => cueLabel(card, departments) + (card.isCut ? ' (cut)' : '')
  );
  return labels.join(', ') || mark.beat?.title || ANCHOR_KIND_NAMES[mark.kind];
}

/** The index of the block that holds an offset, or of the first one after it. */
function blockIndexAt(blocks, offset) {
  let [low, high] = [0, blocks.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (blocks[middle].endOffset <= offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** For each block, the marks that `cover` some of it, and those that `start` in its margin. */
export function marksByBlock(blocks, marks) {
  const spread = blocks.map(() => ({ covering: [], starting: [] }));
  for (const mark of blocks.length > 0 ? marks : []) {
    const first = blockIndexAt(blocks, mark.startOffset);
    spread[first].starting.push(mark);
    for (let index = first; blocks[index]?.startOffset < mark.endOffset; index += 1)
      spread[index].covering.push(mark);
  }
  return spread;
}
