import { isVisible, previewOf } from '@wingcall/rules/chat/messages.js';
import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import { formatDay, nearDayName } from '@wingcall/rules/company/callWording.js';
import { dateInZone, formatInZone, timeInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { memberName } from '../wording.js';

export const STATE_WORDS = {
  hidden: 'Hidden while an admin reviews it',
  removed: 'Removed by an admin',
  deleted: 'Message deleted',
};

export const gistOf = (message) =>
  isVisible(message) ? previewOf(message) : STATE_WORDS[message.state];

export const roomTitle = (room, members, userId) =>
  room.kind === 'direct' ? memberName(members.get(partnerIdIn(room, userId))) : room.name;

/** Ways to write an instant in a production's zone, as seen on the date `today`. */
export function chatTimes(zone, today) {
  const time = (instant) => timeInZone(instant, zone);
  const zoneAt = (instant) => zoneNameIfForeign(instant, zone);

  function day(instant) {
    const date = dateInZone(instant, zone);
    return nearDayName(date, today) ?? formatDay(date, today);
  }

  return {
    day,
    time,
    zoneAt,
    brief: (instant) => (dateInZone(instant, zone) === today ? time(instant) : day(instant)),
    full: (instant) => `${day(instant)}, ${time(instant)} ${zoneAt(instant)}`.trim(),
    until: (instant) =>
      `until ${formatInZone(instant, zone, 'ddd D MMM, HH:mm')} ${zoneAt(instant)}`.trim(),
  };
}
