import { z } from 'zod';
import { isEditor } from '../roles.js';
import { id, line } from '../schemas.js';
import { defineResource } from '../sync/defineResource.js';

export const SESSION_KINDS = { performance: 'Performance', rehearsal: 'Rehearsal' };

/** A row is sent again when its show starts, changes hands or ends. Moves travel as `beat` frames. */
export const sessions = defineResource({
  kind: 'sessions',
  noun: 'run',
  fields: { runsheetId: id, kind: z.enum(Object.keys(SESSION_KINDS)) },
  initial: () => ({ kind: 'performance' }),
});

export const USUAL_COMPANY_CALLS = ['Half hour', 'Quarter', 'Five minutes', 'Beginners'];

/** A call means nothing once a show has ended since, nor does a usual one once an act has gone up. */
export const isOvertaken = ({ text, createdAt }, { startedAt, movedAt, endedAt }) =>
  endedAt > createdAt || (USUAL_COMPANY_CALLS.includes(text) && (movedAt ?? startedAt) > createdAt);

/** A production keeps only its latest. */
export const companyCalls = defineResource({
  kind: 'company-calls',
  noun: 'call',
  fields: { text: line(120, { required: true }) },
  initial: (input, viewer) => ({ authorId: viewer.userId }),
  canCreate: isEditor,
});

export const showResources = [sessions, companyCalls];
