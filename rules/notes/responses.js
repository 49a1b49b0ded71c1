// Each person answers a note for themselves, in `responses`: `{ [userId]: { status, at } }`.
// An entry that is still open means that they have read it.
import { omit } from '../collections.js';
import { isActive } from '../company/members.js';

export const NOTE_STATUS_NAMES = { open: 'Open', acknowledged: 'Acknowledged', done: 'Done' };

export const isAuthor = (viewer, note) => note.authorId === viewer.userId;

/** Writing to your own department does not make a note for yourself, but naming yourself does. */
export const isRecipient = (viewer, note) =>
  note.toUserIds.includes(viewer.userId) ||
  (!isAuthor(viewer, note) && note.toDepartments.some((key) => viewer.departments.includes(key)));

export const recipientsOf = (note, members) =>
  members.filter((member) => isActive(member) && isRecipient(member, note));

/** The author marked it done, which ends it for everyone. */
export const isClosed = (note) => note.responses[note.authorId]?.status === 'done';

export const isUnreadBy = ({ userId }, note) =>
  userId !== note.authorId && !note.responses[userId] && !isClosed(note);

export const UNANSWERED = { responses: {}, status: 'open' };

function furthestStatus(responses) {
  const given = Object.values(responses).map(({ status }) => status);
  return ['done', 'acknowledged'].find((status) => given.includes(status)) ?? 'open';
}

/**
 * A note's `responses` and `status` after one person's answer. Without a `status` they only read it.
 * Answers may arrive in any order: each person's latest stands. The author's "open" asks again.
 */
export function withResponse(note, { userId, status, at }) {
  if (userId === note.authorId && status === 'open') return UNANSWERED;
  const earlier = note.responses[userId];
  const given = status ? { status, at } : { status: 'open', at: null };
  const isOutdated = earlier && (!status || (earlier.at !== null && at < earlier.at));
  const responses = isOutdated ? note.responses : { ...note.responses, [userId]: given };
  return { responses, status: furthestStatus(responses) };
}

/** A note's `responses` and `status` without those of people who are no longer asked. */
export function withoutResponses(note, userIds) {
  const responses = omit(note.responses, userIds);
  return { responses, status: furthestStatus(responses) };
}

/** The author sees every answer. A recipient sees their own status, and who has done it. */
export function asSeenBy(viewer, note) {
  if (isAuthor(viewer, note)) return { ...note, isRead: true };
  const shown = Object.entries(note.responses).filter(
    ([userId, { status }]) => userId === viewer.userId || status === 'done'
  );
  return {
    ...note,
    responses: Object.fromEntries(shown),
    status: isClosed(note) ? 'done' : (note.responses[viewer.userId]?.status ?? 'open'),
    isRead: !isUnreadBy(viewer, note),
  };
}
