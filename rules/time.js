export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const secondsUntil = (then, now) => Math.max(0, Math.ceil((then - now) / 1000));

const twoDigits = (value) => String(value).padStart(2, '0');

/** 90 is "1:30" and 4500 is "1:15:00". */
export function formatDuration(totalSeconds, { withHours = false } = {}) {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours || withHours ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

const CLOCK_FORM = /^\d+(:[0-5]?\d){0,2}(\.\d+)?$/;
const WORD_FORM =
  /^(?:([\d.]+)(?:hours?|hrs?|h))?(?:([\d.]+)(?:minutes?|mins?|m|'))?(?:([\d.]+)(?:seconds?|secs?|s|"))?$/;

/** Reads "90", "1:30", "0:01:30" or "1m 30s" as whole seconds. Blank is null; unreadable is NaN. */
export function parseDuration(typed) {
  const compact = typed.replace(/\s+/g, '').toLowerCase();
  if (compact === '') return null;
  const parts = CLOCK_FORM.test(compact) ? compact.split(':') : WORD_FORM.exec(compact)?.slice(1);
  if (!parts) return NaN;
  return Math.round(parts.reduce((total, part) => total * 60 + Number(part ?? 0), 0));
}
