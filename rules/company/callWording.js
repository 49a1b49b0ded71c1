import { dateInZone, formatInZone, timeInZone } from '../zones.js';
import { DAY, dayTimes } from './dayWording.js';

/** "Today, 18:00" or "Fri 12 Mar, 18:00". */
export function callStart({ at }, zone, now) {
  const { day, time } = dayTimes(zone, dateInZone(now, zone));
  return `${day(at)}, ${time(at)}`;
}

export const callHours = ({ at, endsAt }, zone) =>
  endsAt ? `${timeInZone(at, zone)}–${timeInZone(endsAt, zone)}` : timeInZone(at, zone);

/** "Fri 12 Mar 2027, 18:00–19:30". */
export const callWhen = (call, zone) =>
  `${formatInZone(call.at, zone, `${DAY} YYYY`)}, ${callHours(call, zone)}`;

/** "Moved from 18:30", "New place", both, or '' for a call that has never moved. */
export function movedLabel({ at, previous }, zone) {
  if (!previous.at) return previous.place ? 'New place' : '';
  const isSameDay = dateInZone(previous.at, zone) === dateInZone(at, zone);
  const moved = `Moved from ${formatInZone(previous.at, zone, isSameDay ? 'HH:mm' : DAY)}`;
  return previous.place ? `${moved}, new place` : moved;
}

/** A call as `{ label, value }` lines. Those that differ from `earlier` also have `was`. */
export function callLines(call, earlier, zone) {
  const wordsOf = (details) => ({
    What: details.title,
    When: callWhen(details, zone),
    Where: details.place,
    Note: details.note,
  });
  const before = wordsOf(earlier ?? call);
  return Object.entries(wordsOf(call))
    .map(([label, value]) => ({ label, value, was: before[label] === value ? '' : before[label] }))
    .filter(({ value, was }) => value || was);
}
