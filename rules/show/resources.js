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

/**
 * A call means nothing once its show has ended, nor does a usual one once an act has gone up. Of
 * several shows, it is for the one that its author calls, or else for whichever is still waiting.
 */
export function isOvertaken({ text, createdAt, authorId }, shows) {
  const live = shows.filter(({ endedAt }) => !endedAt || endedAt > createdAt);
  const own = live.filter(({ callerId }) => callerId === authorId);
  const hasGoneOn = ({ startedAt, movedAt, endedAt }) =>
    endedAt || (USUAL_COMPANY_CALLS.includes(text) && (movedAt ?? startedAt) > createdAt);
  return live.length > 0 && (own.length > 0 ? own : live).every(hasGoneOn);
}

/** A production keeps only its latest. */
export const companyCalls = defineResource({
  kind: 'company-calls',
  noun: 'call',
  fields: { text: line(120, { required: true }) },
  initial: (input, viewer) => ({ authorId: viewer.userId }),
  canCreate: isEditor,
});

export const showResources = [sessions, companyCalls];
