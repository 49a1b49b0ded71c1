// All zone arithmetic lives here, on Luxon: dayjs's timezone plugin misreads Hermes's Intl.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DateTime, IANAZone, SystemZone } from 'luxon';

dayjs.extend(utc);

export const isTimeZone = (name) => IANAZone.isValidZone(name);
export const deviceTimeZone = () => SystemZone.instance.name;

const inZone = (instant, zone) => DateTime.fromMillis(new Date(instant).getTime(), { zone });

/** An instant as the clocks in a zone show it, by a dayjs pattern. */
export function formatInZone(instant, zone, pattern) {
  const local = inZone(instant, zone);
  return dayjs.utc(local.toMillis()).add(local.offset, 'minute').format(pattern);
}

/** The date ("2027-03-14") that a zone's calendars show at an instant. */
export const dateInZone = (instant, zone) => inZone(instant, zone).toISODate();

/** The time ("18:55") that a zone's clocks show at an instant. */
export const timeInZone = (instant, zone) => formatInZone(instant, zone, 'HH:mm');

/** The ISO instant of a date and time in a zone. A time that a clock change skips moves forward. */
export const instantInZone = (date, time, zone) =>
  DateTime.fromISO(`${date}T${time}`, { zone }).toUTC().toISO();

export const addDays = (date, days) => dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');

/** When the clocks next show `time` after an instant: up at 23:30 is down at 00:45 the day after. */
export function nextTimeInZone(instant, time, zone) {
  const date = dateInZone(instant, zone);
  const sameDay = instantInZone(date, time, zone);
  return new Date(sameDay) > new Date(instant)
    ? sameDay
    : instantInZone(addDays(date, 1), time, zone);
}

/** "America/New_York" is "New York time". */
export function zoneName(zone) {
  const place = zone.split('/').at(-1).replaceAll('_', ' ');
  return zone.includes('/') && !zone.startsWith('Etc/') ? `${place} time` : zone;
}

/** The zone's name where its clocks differ from the device's at that instant, and otherwise ''. */
export const zoneNameIfForeign = (instant, zone, ownZone = deviceTimeZone()) =>
  zone === ownZone || inZone(instant, zone).offset === inZone(instant, ownZone).offset
    ? ''
    : zoneName(zone);
