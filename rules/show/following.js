import { SHOW_TIMING } from './timing.js';

/** What a device knows of a show: its last `confirmed` state, the latest `go`, and `lapsed` standbys. */
export const NOTHING_HEARD = { confirmed: null, go: null, lapsed: [] };

/** Whether a frame holds only changes, on top of a revision that this device does not have. */
export const leavesGap = ({ confirmed }, { since, revision }) =>
  since !== undefined && since !== confirmed?.revision && !(revision <= confirmed?.revision);

/** Takes in a `beat` frame. Only a higher revision applies. */
export function hearBeat(heard, { type, sessionId, since, caughtUp, ...fields }, now) {
  const before = heard.confirmed;
  if (fields.revision <= before?.revision || leavesGap(heard, { since, ...fields })) return heard;
  const confirmed = { ...before, ...fields };
  const { currentBeatId, moveKind, movedAt, standby } = confirmed;

  const hasMoved = currentBeatId !== before?.currentBeatId;
  const isLive =
    since !== undefined && !caughtUp && now - Date.parse(movedAt) < SHOW_TIMING.goFreshMs;
  const isGo = hasMoved && moveKind === 'next' && isLive;
  const go = isGo ? { beatId: currentBeatId, fromBeatId: before.currentBeatId, at: now } : null;

  const stillStands = (beatId) => standby?.beatIds.includes(beatId);
  const justLapsed = (before?.standby?.beatIds ?? [])
    .filter((beatId) => !stillStands(beatId))
    .map((beatId) => ({ beatId, wentGo: go?.beatId === beatId, placeId: currentBeatId, at: now }));
  const recent = heard.lapsed.filter(
    ({ at, beatId }) => now - at < SHOW_TIMING.standbyOutcomeMs && !stillStands(beatId)
  );

  return { confirmed, go: hasMoved ? go : heard.go, lapsed: [...justLapsed, ...recent] };
}
