import { counts } from '@wingcall/rules/show/asPlayed.js';

/** A run's log in order of time. Words given later to a hold or a mark join the tap that made it. */
export function logLines(log) {
  const lines = [];
  const open = new Map();
  for (const event of log) {
    const subject = counts(event) && { hold: 'hold', mark: event.markedAt }[event.type];
    if (event.type === 'resume') open.delete('hold');
    const begun = open.get(subject);
    if (begun) Object.assign(begun, event, { at: begun.at });
    else lines.push({ ...event });
    if (subject && !begun) open.set(subject, lines.at(-1));
  }
  return lines.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
