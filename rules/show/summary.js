import { groupBy } from '../collections.js';
import { secondsBetween } from './timing.js';

const sum = (spans) =>
  spans.reduce((total, span) => total + secondsBetween(span.startedAt, span.endedAt), 0);
const timed = (span) => ({ ...span, durationSec: Math.round(sum([span])) });

/** What a summary needs of each beat. A finished run keeps it, so later edits do not rewrite the past. */
export const plotOf = ({ steps }) =>
  Object.fromEntries(
    steps.map(({ beat, section }) => [
      beat.id,
      { title: beat.title, act: section.act, isInterval: beat.isInterval },
    ])
  );

/** A mark moves nobody, so it stands even if its device had lost the call by then. */
export const counts = ({ type, ignored }) => !ignored || type === 'mark';

// Calls that were ignored reach the log late, so the place then is not the latest one.
function placeAt(log, plot, moment) {
  const { beatId = null } = log.findLast(({ type, at }) => type === 'next' && at <= moment) ?? {};
  return { beatId, beatTitle: plot[beatId]?.title ?? '' };
}

function replay(log, plot, until) {
  let stays = [];
  const holds = [];
  const marks = new Map();
  const closeHold = (at) =>
    holds.at(-1)?.isOpen && Object.assign(holds.at(-1), { endedAt: at, isOpen: false });

  for (const { type, at, ...event } of log.filter(counts)) {
    const { beatId = null, title: beatTitle = '', act = '', isInterval } = stays.at(-1) ?? {};
    if (type === 'next') {
      if (stays.length > 0) stays.at(-1).endedAt = at;
      if (event.beatId === null) stays = [];
      else
        stays.push({
          act,
          ...plot[event.beatId],
          beatId: event.beatId,
          startedAt: at,
          endedAt: until,
        });
    }
    if (type === 'hold' && !holds.at(-1)?.isOpen)
      holds.push({ beatTitle, isInterval, startedAt: at, endedAt: until, isOpen: true });
    if (type === 'hold') holds.at(-1).reason = event.reason;
    if (type === 'resume') closeHold(at);
    if (type === 'mark') {
      const key = event.markedAt ?? at;
      const place = event.ignored ? placeAt(log, plot, at) : { beatId, beatTitle };
      marks.set(key, { at, ...place, ...marks.get(key), text: event.text });
    }
  }
  return { stays, holds, marks: [...marks.values()].sort((a, b) => secondsBetween(b.at, a.at)) };
}

const totals = (stays, keyOf, titleOf) =>
  [...groupBy(stays, keyOf).values()].map((group) => ({
    title: titleOf(group[0]),
    startedAt: group[0].startedAt,
    endedAt: group.at(-1).endedAt,
    durationSec: Math.round(sum(group)),
  }));

/** Act, interval and hold times and the marks of a run, from its log up to the instant `until`. */
export function summariseRun(log, plot, until) {
  const { stays, holds, marks } = replay(log, plot, until);
  const playing = stays.filter((stay) => !stay.isInterval);
  return {
    startedAt: stays[0]?.startedAt ?? null,
    totalSec: Math.round(sum(stays)),
    playingSec: Math.max(
      0,
      Math.round(sum(playing) - sum(holds.filter((hold) => hold.isInterval === false)))
    ),
    acts: totals(
      playing,
      ({ act }) => act,
      ({ act }) => act || 'Show'
    ),
    intervals: totals(
      stays.filter((stay) => stay.isInterval),
      ({ beatId }) => beatId,
      ({ title }) => title
    ),
    holds: holds.map(({ isOpen, isInterval, ...hold }) => timed(hold)),
    marks,
  };
}
