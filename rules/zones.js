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
