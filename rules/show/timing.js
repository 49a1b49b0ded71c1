import { HOUR_MS, MINUTE_MS } from '../time.js';

export const SHOW_TIMING = {
  doubleTapMs: 250,
  /** Next is dead for this long when the desk appears, under a thumb that meant something else. */
  armingMs: 400,
  /** An older Next is shown as the place, never as a GO. */
  goFreshMs: 2_000,
  goShownMs: 3_000,
  /** The least time in which a GO can be read. */
  goGlimpseMs: 1_000,
  standbyOutcomeMs: 5_000,
  callerAwayMs: 3_400,
  linkLostMs: 30_000,
  companyCallMs: 10 * MINUTE_MS,
  /** Longer than any act goes without a cue. */
  leftRunningMs: 3 * HOUR_MS,
};

export const secondsBetween = (from, to) => (new Date(to) - new Date(from)) / 1000;

/** The show clock. Neither a hold nor a lost link stops it. */
export const elapsedSec = ({ startedAt, endedAt }, now) =>
  startedAt ? Math.max(0, secondsBetween(startedAt, endedAt ?? now)) : 0;

/** When the last call was made in a show that somebody forgot to end, or null for any other show. */
export function leftRunningSince({ movedAt, priorMovedAt, hold, standby }, now) {
  const lastCallAt = [movedAt, priorMovedAt, hold?.at, standby?.at].filter(Boolean).sort().at(-1);
  return new Date(now) - new Date(lastCallAt) > SHOW_TIMING.leftRunningMs ? lastCallAt : null;
}

/** Negative once the interval has overrun. */
export const intervalLeftSec = ({ movedAt }, beat, now) =>
  Math.ceil((beat.durationSec ?? 0) - secondsBetween(movedAt, now));

/** Seconds over plan, or null with nothing to compare. A rehearsal counts from its last pick-up. */
export function secondsOverPlan({ show, kind, outline, now }) {
  const origin =
    kind === 'rehearsal' ? show.pickUp : { beatId: show.firstBeatId, at: show.startedAt };
  const first = outline.stepByBeatId.get(origin?.beatId);
  const current = outline.stepByBeatId.get(show.currentBeatId);
  if (!first || !current || outline.durationSec === 0) return null;
  const onEntry =
    secondsBetween(origin.at, show.movedAt) - (current.startsAtSec - first.startsAtSec);
  const overstay = Math.max(0, secondsBetween(show.movedAt, now) - (current.beat.durationSec ?? 0));
  return Math.round(onEntry + overstay);
}
