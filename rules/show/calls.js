import { z } from 'zod';
import { isAdmin, isEditor } from '../roles.js';
import { id, instant, line, text } from '../schemas.js';
import { leftRunningSince } from './timing.js';

export const MOST_STANDBY_BEATS = 8;
export const HOLD_REASON = line(200);
export const MARK_TEXT = text();

const epochMs = z
  .number()
  .min(0)
  .max(1e13)
  .transform((ms) => new Date(ms).toISOString());

// `n` numbers a device's calls from 1, so that each applies once however often it is sent.
const call = (fields) =>
  z.object({
    ...fields,
    at: z.union([instant, epochMs]).optional(),
    n: z.int32().min(1).optional(),
  });

/** What the caller's device may send, by frame type. */
export const CALLS = {
  next: call({
    beatId: id.nullable(),
    fromBeatId: id.nullable().optional(),
    kind: z.enum(['next', 'back', 'jump']).default('next'),
  }),
  standby: call({ beatIds: z.array(id).max(MOST_STANDBY_BEATS) }),
  hold: call({ reason: HOLD_REASON.default('') }),
  resume: call({}),
  // Words for a mark come later, as a second mark that names the first one's time.
  mark: call({ text: MARK_TEXT.default(''), markedAt: instant.optional() }),
  end: call({}),
};

export const numberedCall = z.discriminatedUnion(
  'type',
  Object.entries(CALLS).map(([type, schema]) =>
    schema.required({ n: true, at: true }).extend({ type: z.literal(type) })
  )
);

export const mayHandOver = (viewer, show) =>
  isAdmin(viewer) || (isEditor(viewer) && viewer.userId === show.callerId);

const isUnattended = (show, now) =>
  show.linkLost || !show.callerDeviceId || Boolean(leftRunningSince(show, now));
export const mayTakeCall = (viewer, show, now) =>
  mayHandOver(viewer, show) || (isEditor(viewer) && isUnattended(show, now));

/** Crew cover for each other. Cast and musicians answer only for their own departments. */
export const mayAnswerFor = (viewer, department) =>
  isEditor(viewer) || viewer.role === 'crew' || viewer.departments.includes(department);
