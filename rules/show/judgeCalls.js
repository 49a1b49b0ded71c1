import { Refusal } from '../errors.js';
import { applyEvent } from './showState.js';

/** Applies events in turn. The log gets those that changed something, and marks. */
export function applyEvents(before, events) {
  let show = before;
  const log = events.filter((event) => {
    const previous = show;
    show = applyEvent(show, event);
    return show !== previous || event.type === 'mark';
  });
  return { show, log };
}

/** What happens when the caller's device is heard from: it claims a call handed to its owner. */
export function arrivalEvents(show, { userId, deviceId }, at) {
  if (show.endedAt || show.callerId !== userId) return [];
  if (!show.callerDeviceId)
    return [{ type: 'handover', at, callerId: userId, callerDeviceId: deviceId }];
  return show.linkLost && show.callerDeviceId === deviceId ? [{ type: 'linkBack', at }] : [];
}

/**
 * Fits a batch between `since` and `now`. A device's clock can be set while it is offline, and the
 * gaps between its calls are then truer than their times.
 */
function retimed(calls, since, now) {
  const earliest = Date.parse(since) || 0;
  let [previous, setBackMs] = [earliest, 0];
  const times = calls.map(({ at }) => {
    setBackMs += Math.max(0, previous - Date.parse(at));
    previous = Date.parse(at);
    return previous + setBackMs;
  });
  const aheadMs = Math.max(0, times.at(-1) - Date.parse(now));
  return calls.map((call, index) => ({
    ...call,
    at: new Date(Math.max(earliest, times[index] - aheadMs)).toISOString(),
  }));
}

/** A show that was ended without its caller stays ended, but takes what they really called. */
function applyToEnded(ended, calls) {
  const { endedAt } = ended;
  if (calls[0].type === 'end' && calls[0].at > endedAt) return { show: ended, log: [] };
  const { show, log } = applyEvents({ ...ended, endedAt: null }, calls);
  const { at } = calls.at(-1);
  return { show: applyEvent(show, { type: 'end', at: at > endedAt ? at : endedAt }), log };
}

/**
 * Judges one device's calls as a whole. Numbers seen before are skipped. Numbered calls that cannot
 * apply were still made, so they stay in the log as `ignored`, beside the `refusal`.
 *
 * @param session `{ show, numbers }`, where `numbers` has the last one heard from each device.
 * @returns `{ show, numbers, log, refusal? }`
 */
export function judgeCalls(session, { actor, calls, now, isBatch }) {
  const { deviceId, userId } = actor;
  const heard = session.numbers[deviceId] ?? 0;
  const unheard = calls.filter(({ n }) => !(n <= heard)).map((call) => ({ ...call, userId }));
  const { callerDeviceId, movedAt, endedAt } = session.show;
  const fresh = isBatch
    ? retimed(unheard, callerDeviceId === deviceId ? movedAt : null, now)
    : unheard.map((call) => ({ ...call, at: call.at < now ? call.at : now }));
  if (fresh.length === 0) return { ...session, log: [] };
  // A batch is all that its device still has, so only single calls wait for a missing one.
  if (!isBatch && fresh[0].n > heard + 1) throw new Refusal('out_of_step');
  const lastNumber = fresh.at(-1).n ?? heard;
  const numbers = { ...session.numbers, [deviceId]: lastNumber };

  // Someone who took the call only to end the show has moved nothing since this device did.
  const calledLast = callerDeviceId === deviceId || (heard > 0 && movedAt <= fresh[0].at);

  try {
    if (isBatch && endedAt && calledLast) return { ...applyToEnded(session.show, fresh), numbers };
    const arrived = applyEvents(session.show, arrivalEvents(session.show, actor, now));
    if (arrived.show.callerDeviceId !== deviceId) throw new Refusal('not_caller');
    const { show, log } = applyEvents(arrived.show, fresh);
    return { show: { ...show, lastNumber }, numbers, log: [...arrived.log, ...log] };
  } catch (refusal) {
    if (lastNumber === heard || !(refusal instanceof Refusal)) throw refusal;
    return {
      show: session.show,
      numbers,
      log: fresh.map((call) => ({ ...call, deviceId, ignored: true })),
      refusal,
    };
  }
}
