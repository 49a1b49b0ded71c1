/** A stretch is the part of a track that A–B repeats: `{ startSec, endSec }`. */
export const SHORTEST_STRETCH_SEC = 0.5;
const FIRST_STRETCH_SEC = 10;

const between = (low, value, high) => Math.max(low, Math.min(value, high));

/** Puts A here. If that reaches B, B moves on with it. */
export function withStart({ endSec }, seconds, durationSec) {
  const startSec = between(0, seconds, durationSec - SHORTEST_STRETCH_SEC);
  return {
    startSec,
    endSec: Math.min(durationSec, Math.max(endSec, startSec + SHORTEST_STRETCH_SEC)),
  };
}

/** Puts B here. If that reaches A, A moves back with it. */
export function withEnd({ startSec }, seconds, durationSec) {
  const endSec = Math.min(durationSec, Math.max(seconds, SHORTEST_STRETCH_SEC));
  return { startSec: between(0, startSec, endSec - SHORTEST_STRETCH_SEC), endSec };
}

export const stretchFrom = (seconds, durationSec) =>
  withStart({ endSec: seconds + FIRST_STRETCH_SEC }, seconds, durationSec);

/** What is left of a remembered stretch, since the audio may have been replaced by something shorter. */
export function fitStretch(kept, listedSec) {
  if (!kept || kept.startSec > listedSec - SHORTEST_STRETCH_SEC) return null;
  // A listed duration is rounded.
  return { ...kept, ...withEnd(kept, kept.endSec, listedSec + 0.5) };
}
