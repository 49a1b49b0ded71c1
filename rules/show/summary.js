import { groupBy } from '../collections.js';
import { asPlayed } from './asPlayed.js';
import { resetsClock } from './showState.js';
import { secondsBetween } from './timing.js';

const LONGEST_SLIP_SEC = 60;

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

// Calls that were ignored reach the log late, so the place then is not the latest one.
function placeAt(log, plot, moment) {
  const { beatId = null } = log.findLast(({ type, at }) => type === 'next' && at <= moment) ?? {};
  return { beatId, beatTitle: plot[beatId]?.title ?? '' };
}

/** The stays on each beat after one more move. A slip that is taken straight back leaves none. */
function addMove(stays, move, plot, until) {
  const { kind, beatId, at } = move;
  const [before, current] = [stays.at(-2), stays.at(-1)];
  if (
    kind === 'back' &&
    before?.beatId === beatId &&
    secondsBetween(current.startedAt, at) < LONGEST_SLIP_SEC
  ) {
    stays.pop();
    before.endedAt = until;
    return;
  }
  if (current) current.endedAt = at;
  stays.push({ act: current?.act ?? '', ...plot[beatId], beatId, startedAt: at, endedAt: until });
}

function replay(log, plot, until) {
  let stays = [];
  const holds = [];
  const marks = new Map();
  let openedBy = null;

  for (const event of asPlayed(log)) {
    const { type, at } = event;
    const { beatId = null, title: beatTitle = '', isInterval } = stays.at(-1) ?? {};
    if (type === 'next' && event.beatId) addMove(stays, event, plot, until);
    if (type === 'next' && resetsClock(event)) {
      stays = [];
      for (const hold of holds) hold.stopsPlay = false;
    }
    if (type === 'hold' && !openedBy) {
      openedBy = event;
      const stopsPlay = Boolean(beatId) && !isInterval;
      holds.push({ beatTitle, stopsPlay, startedAt: at, endedAt: until });
    }
    if (type === 'hold') holds.at(-1).reason = event.reason;
    // A new caller cannot resume a hold that never reached them.
    if (openedBy && (type === 'resume' || (type === 'handover' && openedBy.ignored))) {
      openedBy = null;
      holds.at(-1).endedAt = at < until ? at : until;
    }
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
    playingSec: Math.max(0, Math.round(sum(playing) - sum(holds.filter((hold) => hold.stopsPlay)))),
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
    holds: holds.map(({ stopsPlay, ...hold }) => timed(hold)),
    marks,
  };
}
