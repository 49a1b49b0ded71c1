import { z } from 'zod';
import { omit } from '../collections.js';
import { excerpt } from '../excerpt.js';
import { LIMITS } from '../limits.js';
import { chosenDepartments, chosenPeople } from '../notes/resources.js';
import { isEditor } from '../roles.js';
import { editorsOnly } from '../runsheets/resources.js';
import { date, departmentKey, id, line, setOf, text } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';
import { INCIDENT_TYPE_NAMES, TEMPLATES, TIMING_KIND_NAMES } from './templates.js';

const BODY_CHARS = 50_000;
export const MOST_ENTRIES = 500;

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/, 'Use a time like 19:30.');

export const timing = z.object({
  kind: z.enum(Object.keys(TIMING_KIND_NAMES), 'Choose what was timed.'),
  label: line(LIMITS.titleChars, { required: true }),
  start: clockTime.default(''),
  end: clockTime.default(''),
  durationSec: z.int().min(0).max(1e9, 'That is too long.').nullable().default(null),
});

/** `readerIds` is empty until publishing fixes it, on the report and on each of its parts. */
const isReader = (viewer, row) => isEditor(viewer) || row.readerIds.includes(viewer.userId);

export const reports = defineResource({
  kind: 'reports',
  noun: 'report',
  fixed: ['sessionId'],
  fields: {
    template: z.enum(Object.keys(TEMPLATES), 'Choose rehearsal or performance.'),
    title: line(),
    date,
    body: text(BODY_CHARS),
    timings: z.array(timing).max(MOST_ENTRIES, `A report has at most ${MOST_ENTRIES} timings.`),
    recipientIds: chosenPeople,
    toDepartments: chosenDepartments,
    sessionId: id.nullable(),
  },
  groups: [['recipientIds', 'toDepartments']],
  initial: (input, viewer) => ({
    authorId: viewer?.userId,
    title: '',
    date: null,
    body: '',
    timings: [],
    recipientIds: [],
    toDepartments: [],
    sessionId: null,
    status: 'draft',
    publishedAt: null,
    correctedAt: null,
    readerIds: [],
    delivery: null,
  }),
  audience: ['readerIds'],
  canSee: isReader,
  redact: (viewer, report) => (isEditor(viewer) ? report : omit(report, ['readerIds', 'delivery'])),
  ...editorsOnly,
});

// Parts are rows of their own, so that two people can write one report at once.
const partOfReport = {
  parent: { kind: 'reports', field: 'reportId' },
  maxPerParent: MOST_ENTRIES,
  describe: (part) => excerpt(part.text ?? '', 60),
  // `sentPoints` may hold words that were taken out before publishing.
  redact: (viewer, { readerIds, ...part }) =>
    isEditor(viewer) ? part : omit(part, ['sentPoints']),
  ...editorsOnly,
};

export const reportSections = defineResource({
  ...partOfReport,
  kind: 'report-sections',
  noun: 'report section',
  fixed: ['reportId', 'department'],
  fields: {
    reportId: id,
    department: departmentKey,
    text: text(),
    sentPoints: setOf(text(), MOST_ENTRIES),
  },
  initial: () => ({ text: '', sentPoints: [] }),
  audience: ['readerIds'],
  canSee: isReader,
});

/** A caller's mark was written in haste for editors only, and may well name an injury. */
export const startsConfidential = (type) => type === 'injury' || type === 'mark';

export const incidents = defineResource({
  ...partOfReport,
  kind: 'incidents',
  noun: 'incident',
  fixed: ['reportId'],
  fields: {
    reportId: id,
    type: z.enum(Object.keys(INCIDENT_TYPE_NAMES), 'Choose a kind of incident.'),
    time: clockTime,
    text: text(LIMITS.textChars, { required: true }),
    isConfidential: z.boolean(),
  },
  // Words written in confidence must never merge with someone else's choice to show the incident.
  groups: [['text', 'type', 'isConfidential']],
  initial: ({ type }) => ({ type: 'other', time: '', isConfidential: startsConfidential(type) }),
  audience: ['readerIds', 'isConfidential'],
  canSee: (viewer, incident) =>
    incident.isConfidential ? isEditor(viewer) : isReader(viewer, incident),
});

export const PART_KINDS = [reportSections.kind, incidents.kind];
export const reportResources = [reports, reportSections, incidents];
