import { isActive } from '../company/members.js';
import { Refusal } from '../errors.js';
import { isEditor } from '../roles.js';

export function isInRoom(viewer, room) {
  if (room.kind === 'direct') return room.memberIds.includes(viewer.userId);
  return (
    room.kind === 'company' || isEditor(viewer) || viewer.departments.includes(room.department)
  );
}

export const peopleIn = (room, members) =>
  members.filter((member) => isActive(member) && isInRoom(member, room));

/** The other person in a direct conversation. Other rooms have none. */
export const partnerIdIn = (room, userId) => room.memberIds.find((id) => id !== userId);

/** Why this person may not add to this room now, or null if they may. */
export function whyNotSpeak(
  room,
  { userId, archived, silencedUntil, blockedIds, partnerLeft },
  now
) {
  if (archived) return new Refusal('archived');
  if (room.closed || partnerLeft) return new Refusal('room_closed');
  if (blockedIds.includes(partnerIdIn(room, userId))) return new Refusal('you_blocked');
  const until = new Date(silencedUntil ?? 0);
  return until > now ? new Refusal('silenced', { until: until.toISOString() }) : null;
}
