import { excerpt } from '../excerpt.js';
import { LIMITS } from '../limits.js';
import { dateInZone, timeInZone } from '../zones.js';

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** A report's values and incidents from a run's summary. It is filed under the day that it began. */
export function reportFromRun(summary, zone) {
  const { sessionId, kind, startedAt, endedAt, acts, intervals, holds, marks } = summary;
  const holdLabel = ({ beatTitle, reason }) =>
    joined(': ', joined(' at ', 'Hold', beatTitle), reason);
  const spans = [
    ...acts.map((act) => ({ ...act, kind: 'act' })),
    ...intervals.map((interval) => ({ ...interval, kind: 'interval' })),
    ...holds.map((hold) => ({ ...hold, kind: 'hold', title: holdLabel(hold) })),
  ].sort((a, b) => new Date(a.startedAt) - new Date(b.startedAt));

  return {
    report: {
      sessionId,
      template: kind,
      date: dateInZone(startedAt ?? endedAt, zone),
      timings: spans.map((span) => ({
        kind: span.kind,
        label: excerpt(span.title, LIMITS.titleChars),
        start: timeInZone(span.startedAt, zone),
        end: timeInZone(span.endedAt, zone),
        durationSec: Math.max(0, span.durationSec),
      })),
    },
    incidents: marks.map(({ at, beatTitle, text }) => ({
      type: 'mark',
      time: timeInZone(at, zone),
      text: excerpt(joined(': ', beatTitle, text), LIMITS.textChars) || 'Marked',
    })),
  };
}
