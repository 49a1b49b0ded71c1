import ical, { escape } from 'ical-generator';

const REFRESH_SEC = 3600;

// A calendar must hold at least one component, so one with no calls describes its time zone.
const UTC = {
  name: 'Etc/UTC',
  generator: (name) => `BEGIN:VTIMEZONE
TZID:${name}
BEGIN:STANDARD
DTSTART:19700101T000000
TZOFFSETFROM:+0000
TZOFFSETTO:+0000
END:STANDARD
END:VTIMEZONE`,
};

// The format allows no others, and text pasted from a word processor can hold them.
const STRAY_CONTROLS = /[^\P{Cc}\t\r\n]/gu;

/** Calls as an iCalendar file. Times go out in UTC, which every calendar shows in its own zone. */
export default function writeCalendar({ name, calls, callsUrl }) {
  const calendar = ical({
    // The library escapes every text but this one.
    name: escape(name, false),
    prodId: { company: 'Wingcall', product: 'Call times' },
    timezone: calls.length > 0 ? null : UTC,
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
  });
  return `${calendar.toString().replace(STRAY_CONTROLS, ' ')}\r\n`;
}
