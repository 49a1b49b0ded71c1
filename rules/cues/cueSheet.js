import { markedLine, triggerOf } from '../book/trigger.js';
import { departmentName } from '../departments.js';
import { LIMITS } from '../limits.js';
import { CARD_TYPES, cueLabel, usualType } from '../runsheets/cardTypes.js';
import { cleanText } from '../schemas.js';

/** A line for each card that passes the filter, in show order: its step, narrowed to that `card`. */
export const cueSheetLines = (steps, { department, type } = {}) =>
  steps.flatMap((step) =>
    step.cards
      .filter((card) => !department || card.department === department)
      .filter((card) => !type || card.type === type)
      .map((card) => ({ ...step, card, cards: [card] }))
  );

/** A beat's trigger for an operator, who needs the lead-in as well as the words marked on `page`. */
export function triggerInLine(beat, anchor, page) {
  if (!page) return triggerOf(beat, anchor);
  const { lead, words, stop } = markedLine(page.text, anchor);
  return triggerOf(beat, { ...anchor, quote: lead + words + stop });
}

/** "Lighting cues", "Stage cues (Preset)" or "All cues". */
export function cueSheetName({ department, type }, departments) {
  const typeName = CARD_TYPES[type]?.name;
  if (!department) return `${typeName ?? 'All'} cues`;
  return `${departmentName(departments, department)} cues${typeName ? ` (${typeName})` : ''}`;
}

/** One line of at most `max` characters. */
export function shortened(text, max) {
  const line = text.replace(/\n+/g, ' ').trim();
  return line.length > max ? cleanText(`${line.slice(0, max - 1).trimEnd()}…`) : line;
}

export const titleFromText = (text) => shortened(text.trim().split('\n')[0], LIMITS.nameChars);

/** The title of a beat that was made for one cue. */
export const titleFromCue = (card, departments) =>
  titleFromText(card.text) || cueLabel(card, departments);

/** "Full show - Lighting cues.pdf", without the characters that a file system refuses. */
export const exportName = (runsheet, sheetName, extension) =>
  `${shortened(runsheet.title, 40)} - ${sheetName}.${extension}`.replace(/[\\/:*?"<>|%#\t]/g, '-');

/** The department and type of a cue that is added to a filtered sheet. */
export function kindOnSheet({ department, type = department ? usualType(department) : 'light' }) {
  return { type, department: department ?? CARD_TYPES[type].department };
}
