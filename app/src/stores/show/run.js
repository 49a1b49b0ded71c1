import { NOTHING_HEARD } from '@wingcall/rules/show/following.js';
import { applyEvent } from '@wingcall/rules/show/showState.js';

/**
 * One session as this device knows it. `session` is `{ id, productionId, runsheetId, kind }`,
 * `heard` is what the server has said, and `calls` is all that this device has called.
 */
export const newRun = (session) => ({
  session,
  heard: NOTHING_HEARD,
  calls: [],
  answeredNumber: 0,
  needsStart: false,
});

/** The last of this device's calls that the server is known to have. */
export const deliveredNumber = ({ heard: { confirmed }, answeredNumber }, deviceId) =>
  Math.max(answeredNumber, confirmed?.callerDeviceId === deviceId ? confirmed.lastNumber : 0);

/** Adds `unsent` calls, and the `show` to draw: the confirmed one with those calls on top. */
export function withShow(run, deviceId) {
  const { confirmed } = run.heard;
  const delivered = deliveredNumber(run, deviceId);
  const unsent = run.calls.filter(({ n }) => n > delivered);
  const holdsCall = confirmed?.callerDeviceId === deviceId;
  const applyOwn = (show, { fromBeatId, ...call }) =>
    show.endedAt ? show : applyEvent(show, call);
  return {
    ...run,
    unsent,
    isStalled: Boolean(run.isStalled) && owesServer({ ...run, unsent }),
    holdsCall,
    show: holdsCall ? unsent.reduce(applyOwn, confirmed) : confirmed,
  };
}

export const owesServer = (run) => run.needsStart || run.unsent.length > 0;
