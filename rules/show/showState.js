import { pick, sameValue } from '../collections.js';
import { Refusal } from '../errors.js';
import { leftRunningSince } from './timing.js';

const AT_THE_TOP = { currentBeatId: null, firstBeatId: null, startedAt: null, pickUp: null };

/** A show before its first beat. `lastNumber` is the last call heard from the calling device. */
export const newShow = ({ userId, deviceId }) => ({
  ...AT_THE_TOP,
  revision: 0,
  state: 'ready',
  callerId: userId,
  callerDeviceId: deviceId,
  lastNumber: 0,
  moveKind: null,
  movedAt: null,
  priorMovedAt: null,
  standby: null,
  hold: null,
  linkLost: false,
  endedAt: null,
});

/** Going back to the top undoes a false start. A jump there, as a rehearsal makes, keeps the clock. */
export const resetsClock = ({ beatId, kind }) => beatId === null && kind !== 'jump';

function standbyAfter(standby, { kind, beatId }) {
  const called = kind === 'next' && standby ? standby.beatIds.indexOf(beatId) : -1;
  const beatIds = called < 0 ? [] : standby.beatIds.slice(called + 1);
  return beatIds.length > 0 ? { ...standby, beatIds } : null;
}

function move(show, call) {
  const { beatId, fromBeatId, kind, at } = call;
  if (beatId === show.currentBeatId) return {};
  if (fromBeatId !== undefined && fromBeatId !== show.currentBeatId)
    throw new Refusal('wrong_place');
  // Taking back a slip of the thumb must not restart an interval's countdown.
  const undoesNext = kind === 'back' && show.moveKind === 'next' && show.priorMovedAt;
  return {
    currentBeatId: beatId,
    moveKind: kind,
    movedAt: undoesNext ? show.priorMovedAt : at,
    priorMovedAt: show.movedAt,
    startedAt: show.startedAt ?? at,
    firstBeatId: show.firstBeatId ?? beatId,
    pickUp: kind === 'jump' || !show.pickUp ? { beatId, at } : show.pickUp,
    standby: standbyAfter(show.standby, call),
    ...(beatId === null && { pickUp: null }),
    ...(resetsClock(call) && AT_THE_TOP),
  };
}

const EFFECTS = {
  next: move,
  standby: (show, { beatIds, at }) => ({
    standby: beatIds.length > 0 ? { beatIds, at, ready: [] } : null,
  }),
  ready: ({ standby }, { standbyAt, departments }) =>
    standby?.at === standbyAt
      ? { standby: { ...standby, ready: [...new Set([...standby.ready, ...departments])] } }
      : {},
  hold: ({ hold }, { reason, at }) => ({ hold: { at: hold?.at ?? at, reason } }),
  resume: () => ({ hold: null }),
  mark: () => ({}),
  end: (show, { at }) => ({
    endedAt: leftRunningSince(show, at) ?? at,
    standby: null,
    hold: null,
    linkLost: false,
  }),
  handover: (show, { callerId, callerDeviceId }) => ({ callerId, callerDeviceId, linkLost: false }),
  linkLost: () => ({ linkLost: true }),
  linkBack: () => ({ linkLost: false }),
};

function stateOf({ endedAt, hold, linkLost, startedAt }) {
  if (endedAt) return 'ended';
  if (hold || linkLost) return 'paused';
  return startedAt ? 'running' : 'ready';
}

/** The show after one event, or the same object if the event changes nothing. */
export function applyEvent(show, event) {
  if (show.endedAt && event.type === 'end') return show;
  if (show.endedAt) throw new Refusal('show_ended');
  const changed = { ...show, ...EFFECTS[event.type](show, event) };
  return sameValue(changed, show)
    ? show
    : { ...changed, state: stateOf(changed), revision: show.revision + 1 };
}

const ALWAYS_SENT = ['currentBeatId', 'revision', 'state'];

/** The whole show, or with `before` only what changed `since` that revision. */
export function beatFrame(sessionId, show, before) {
  if (!before) return { type: 'beat', sessionId, ...show };
  const changed = Object.keys(show).filter((field) => !sameValue(show[field], before[field]));
  return {
    type: 'beat',
    sessionId,
    since: before.revision,
    ...pick(show, [...ALWAYS_SENT, ...changed]),
  };
}
