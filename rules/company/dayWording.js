import { addDays, dateInZone, formatInZone, timeInZone, zoneNameIfForeign } from '../zones.js';

export const DAY = 'ddd D MMM';

/** "Today", "Tomorrow" or "Yesterday", and undefined for any other date. */
export const nearDayName = (date, today) =>
  ({ [today]: 'Today', [addDays(today, 1)]: 'Tomorrow', [addDays(today, -1)]: 'Yesterday' })[date];

/** A date by a dayjs pattern, with its year unless that is today's. */
export const formatDay = (date, today, pattern = DAY) =>
  formatInZone(date, 'UTC', date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} YYYY`);

/** Ways to write an instant in a production's zone, as seen on the date `today`. */
export function dayTimes(zone, today) {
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
      `until ${formatInZone(instant, zone, `${DAY}, HH:mm`)} ${zoneAt(instant)}`.trim(),
  };
}
