import { deletionDate } from '@wingcall/rules/account/deletion.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';

dayjs.extend(relativeTime);

// The server notes that a device is in use once a minute.
const IN_USE_MS = 2 * MINUTE_MS;

export const lastSeen = ({ lastSeenAt }, now) =>
  now - Date.parse(lastSeenAt) < IN_USE_MS
    ? 'Active now'
    : `Last seen ${dayjs(lastSeenAt).from(now)}`;

export const deletionDay = (user) => dayjs(deletionDate(user)).format('dddd D MMMM YYYY');
