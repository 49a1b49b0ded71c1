import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { isEditor } from '../roles.js';
import { cleanText, departmentKey, id, line, text } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';
import { CARD_TYPES, cueLabel } from './cardTypes.js';

export const editorsOnly = { canCreate: isEditor, canUpdate: isEditor, canDelete: isEditor };

export const CUE_NUMBER_CHARS = 24;
export const LONGEST_BEAT_SEC = 86_400;
export const TRIGGER_CHARS = 500;

const title = line(LIMITS.titleChars, { required: true });

export const runsheets = defineResource({
  kind: 'runsheets',
  noun: 'runsheet',
  fields: { title },
  ...editorsOnly,
});

export const beats = defineResource({
  kind: 'beats',
  noun: 'beat',
  parent: { kind: 'runsheets', field: 'runsheetId' },
  maxPerParent: LIMITS.beatsPerRunsheet,
  ordered: true,
  keepsPlace: true,
  fixed: ['runsheetId'],
  fields: {
    runsheetId: id,
    title,
    durationSec: z.int().min(0).max(LONGEST_BEAT_SEC, 'A beat lasts at most 24 hours.').nullable(),
    // A beat that names an act or scene starts it; the beats after it inherit the heading.
    act: line(LIMITS.nameChars),
    scene: line(LIMITS.nameChars),
    trigger: line(TRIGGER_CHARS),
    isInterval: z.boolean(),
    bookAnchorId: id.nullable(),
  },
  initial: () => ({
    durationSec: null,
    act: '',
    scene: '',
    trigger: '',
    isInterval: false,
    bookAnchorId: null,
  }),
  ...editorsOnly,
});

export const cards = defineResource({
  kind: 'cards',
  noun: 'cue',
  describe: (card) => (card.type ? cueLabel(card, []) : ''),
  parent: { kind: 'beats', field: 'beatId' },
  maxPerParent: LIMITS.cardsPerBeat,
  ordered: true,
  fields: {
    beatId: id,
    type: z.enum(Object.keys(CARD_TYPES), 'Choose a card type.'),
    cueNumber: line(CUE_NUMBER_CHARS),
    text: text(),
    department: departmentKey,
    isFollowOn: z.boolean(),
    isCut: z.boolean(),
  },
  initial: ({ type }) => ({
    cueNumber: '',
    text: '',
    department: CARD_TYPES[type]?.department,
    isFollowOn: false,
    isCut: false,
  }),
  ...editorsOnly,
});

export const copyTitle = (original) =>
  `${cleanText(original.slice(0, LIMITS.titleChars - 7))} (copy)`;
