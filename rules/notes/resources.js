import { z } from 'zod';
import { excerpt } from '../excerpt.js';
import { LIMITS } from '../limits.js';
import { everyone } from '../roles.js';
import { departmentKey, id, setOf, text } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';
import { asSeenBy, isAuthor, isRecipient, NOTE_STATUS_NAMES } from './responses.js';

export const QUOTE_CHARS = 500;
const MOST_PEOPLE = 1_000;
const ANSWER_FIELDS = ['status', 'isRead'];

const isAnswer = (patch) => Object.keys(patch).every((field) => ANSWER_FIELDS.includes(field));

export const chosenPeople = setOf(id, MOST_PEOPLE);
export const chosenDepartments = setOf(departmentKey, LIMITS.departments);
export const CHOOSE_SOMEONE = 'Choose at least one person or department.';

export const notes = defineResource({
  kind: 'notes',
  noun: 'note',
  describe: (note) => excerpt(note.text ?? '', 60),
  fields: {
    text: text(LIMITS.textChars, { required: true }),
    toUserIds: chosenPeople,
    toDepartments: chosenDepartments,
    status: z.enum(Object.keys(NOTE_STATUS_NAMES), 'Choose open, acknowledged or done.'),
    isRead: z.boolean(),
    beatId: id.nullable(),
    cardId: id.nullable(),
    pageId: id.nullable(),
    quote: text(QUOTE_CHARS),
    reportId: id.nullable(),
  },
  groups: [
    ['toUserIds', 'toDepartments'],
    ['beatId', 'cardId', 'pageId', 'quote'],
  ],
  initial: (input, viewer) => ({
    authorId: viewer?.userId,
    toUserIds: [],
    toDepartments: [],
    status: 'open',
    isRead: true,
    responses: {},
    askedSeq: 0,
    beatId: null,
    cardId: null,
    pageId: null,
    quote: '',
    reportId: null,
  }),
  problems: ({ toUserIds, toDepartments }) =>
    toUserIds.length + toDepartments.length === 0 ? { toUserIds: CHOOSE_SOMEONE } : undefined,
  audience: ['authorId', 'toUserIds', 'toDepartments'],
  canSee: (viewer, note) => isAuthor(viewer, note) || isRecipient(viewer, note),
  redact: (viewer, note) => (note.responses ? asSeenBy(viewer, note) : note),
  isAnswer,
  canCreate: everyone,
  canUpdate: (viewer, note, patch) => isAuthor(viewer, note) || isAnswer(patch),
  canDelete: isAuthor,
});

export const noteResources = [notes];
