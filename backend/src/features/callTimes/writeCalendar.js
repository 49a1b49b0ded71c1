import ical, { escape } from 'ical-generator';

const REFRESH_SEC = 3600;

/** Calls as an iCalendar file. Times go out in UTC, which every calendar shows in its own zone. */
export default function writeCalendar({ name, calls, callsUrl }) {
  return ical({
    // The library escapes every text but this one.
    name: escape(name, false),
    prodId: { company: 'Wingcall', product: 'Call times' },
    ttl: REFRESH_SEC,
    events: calls.map((call) => ({
      id: call.id,
      sequence: call.version,
      stamp: call.updatedAt,
      start: call.at,
      end: call.endsAt,
      // Some calendars ignore the status.
      summary: call.isCancelled ? `Cancelled: ${call.title}` : call.title,
      status: call.isCancelled ? 'CANCELLED' : 'CONFIRMED',
      location: call.place || null,
      description: call.note || null,
      url: `${callsUrl}/${call.id}`,
    })),
  }).toString();
}
