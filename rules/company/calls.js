import { pick } from '../collections.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

/** What people are told of a call. Changing any of it asks them to confirm again. */
const DETAILS = ['title', 'at', 'endsAt', 'place', 'note', 'isCancelled'];

// Someone who is running late still needs to see where to go.
const LATECOMER_MS = 15 * MINUTE_MS;
const SOON_MS = 7 * DAY_MS;

const isoAt = (ms) => new Date(ms).toISOString();

export const isForWholeCompany = ({ memberIds, departments, roles }) =>
  memberIds.length + departments.length + roles.length === 0;

export const isCalled = (call, member) =>
  isForWholeCompany(call) ||
  call.roles.includes(member.role) ||
  call.memberIds.includes(member.userId) ||
  member.departments.some((key) => call.departments.includes(key));

export const isOver = (call, now) =>
  call.endsAt ? call.endsAt < isoAt(now) : call.at < isoAt(now - LATECOMER_MS);

/** For the person holding the device, whose confirmation may still be in the outbox. */
export const hasConfirmed = (call, viewer) =>
  call.confirmVersion === call.version || call.confirmedIds.includes(viewer.userId);

export const awaitsConfirmation = (call, viewer, now) =>
  !call.isCancelled && isCalled(call, viewer) && !hasConfirmed(call, viewer) && !isOver(call, now);

/** From calls in time order: a person's `next`, and those of the coming seven days. */
export function outlookFor(viewer, calls, now) {
  const [from, until] = [isoAt(now - LATECOMER_MS), isoAt(now + SOON_MS)];
  const ahead = calls.filter((call) => call.at >= from && isCalled(call, viewer));
  const soon = ahead.filter((call) => call.at < until);
  return {
    next: ahead.find((call) => !call.isCancelled),
    soon: soon.filter((call) => !call.isCancelled),
    cancelled: soon.filter((call) => call.isCancelled),
    unconfirmed: soon.filter((call) => awaitsConfirmation(call, viewer, now)),
  };
}

const startsDuring = (call, other) =>
  call.at === other.at || (call.at > other.at && call.at < (other.endsAt ?? other.at));

/** `{ other, people }` for each call that needs some of `members` while this one does. */
export function overlapsOf(call, calls, members) {
  if (call.isCancelled) return [];
  const atOnce = calls.filter(
    (other) =>
      (startsDuring(call, other) || startsDuring(other, call)) &&
      other.id !== call.id &&
      !other.isCancelled
  );
  const called = atOnce.length > 0 ? members.filter((member) => isCalled(call, member)) : [];
  return atOnce
    .map((other) => ({ other, people: called.filter((member) => isCalled(other, member)) }))
    .filter(({ people }) => people.length > 0);
}

export const changedDetails = (was, now) => DETAILS.filter((field) => was[field] !== now[field]);

/** A call's details if this member is expected at it, and otherwise null. */
export const detailsFor = (member, call) =>
  call && !call.isCancelled && isCalled(call, member) ? pick(call, DETAILS) : null;

/** What to tell a member who last knew `was`, given the call as it stands. Null if nothing. */
export function newsFor(member, was, call) {
  const now = detailsFor(member, call);
  if (!was) return now && { kind: 'new', now };
  if (!now) return { kind: call && !call.isCancelled ? 'released' : 'cancelled', was };
  return changedDetails(was, now).length > 0 ? { kind: 'changed', was, now } : null;
}
