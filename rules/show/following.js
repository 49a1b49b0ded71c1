import { SHOW_TIMING } from './timing.js';

/**
 * What a device knows of a show: its last `confirmed` state, the recent `gos` (latest first), and
 * the beats that have `lapsed`, because their standby ended or their Next came late.
 */
export const NOTHING_HEARD = { confirmed: null, gos: [], lapsed: [] };

/** Whether a frame holds only changes, on top of a revision that this device does not have. */
export const leavesGap = ({ confirmed }, { since, revision }) =>
  since !== undefined && since !== confirmed?.revision && !(revision <= confirmed?.revision);

/** Takes in a `beat` frame. Only a higher revision applies. */
export function hearBeat(heard, { type, sessionId, since, caughtUp, ...fields }, now) {
  const before = heard.confirmed;
  if (fields.revision <= before?.revision || leavesGap(heard, { since, ...fields })) return heard;
  const confirmed = { ...before, ...fields };
  if (!before) return { ...NOTHING_HEARD, confirmed };
  const { currentBeatId, moveKind, movedAt, standby } = confirmed;
  const isRecent = ({ at }) => now - at < SHOW_TIMING.standbyOutcomeMs;
  const stands = ({ beatId }) => standby?.beatIds.includes(beatId);

  const isNext = moveKind === 'next' && currentBeatId !== before.currentBeatId;
  const isLive =
    since !== undefined && !caughtUp && now - Date.parse(movedAt) < SHOW_TIMING.goFreshMs;
  const isCalledAgain = (go) => stands(go) || (isNext && go.beatId === currentBeatId);
  const gos = heard.gos.filter((go) => isRecent(go) && !isCalledAgain(go));
  if (isNext && isLive)
    gos.unshift({ beatId: currentBeatId, fromBeatId: before.currentBeatId, movedAt, at: now });

  const stoodBy = before.standby?.beatIds ?? [];
  const lapsed = [...stoodBy, ...(isNext && !isLive ? [currentBeatId] : [])]
    .map((beatId) => ({ beatId, at: now }))
    .concat(heard.lapsed.filter(isRecent))
    .filter((beat) => !stands(beat));

  const hasLeft = !isNext && currentBeatId !== before.currentBeatId;
  return { confirmed, lapsed, gos: hasLeft ? gos.map((go) => ({ ...go, isOver: true })) : gos };
}
