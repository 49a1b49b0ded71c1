import { MOST_STANDBY_BEATS } from './calls.js';

const CLOSE_BEATS_SEC = 30;

export const shownCards = (step) => step.cards.filter((card) => !card.isCut);

/** A follow-on runs by itself, so nobody is stood by for it or given a GO. */
export const calledCards = (step, departments) =>
  shownCards(step).filter(
    (card) => !card.isFollowOn && (!departments || departments.includes(card.department))
  );

/**
 * Where a beat stands in an outline: its `step`, and the `previous` and `next` ones. A deleted beat
 * has no step but keeps its place. `isUnknown` is a beat that has not reached this device.
 */
export function placeOf({ steps, stepByBeatId }, vacated, beatId) {
  const step = stepByBeatId.get(beatId);
  if (step)
    return {
      step,
      index: step.index,
      previous: steps[step.index - 1],
      next: steps[step.index + 1],
    };
  if (beatId !== null && !(beatId in vacated)) return { isUnknown: true, index: -1 };
  const previous = stepByBeatId.get(vacated[beatId]);
  const index = previous?.index ?? -1;
  return { isDeleted: beatId !== null, index, previous, next: steps[index + 1] };
}

/** The steps of those beats that exist, once each and in show order. */
export const stepsOf = ({ stepByBeatId }, beatIds) =>
  [...new Set(beatIds)]
    .flatMap((id) => stepByBeatId.get(id) ?? [])
    .sort((a, b) => a.index - b.index);

/** The next beat, and those that follow too closely for a standby of their own. */
export function closeRun({ steps }, first) {
  const run = [first];
  const isBrief = ({ beat }) => beat.durationSec !== null && beat.durationSec <= CLOSE_BEATS_SEC;
  while (
    run.length < MOST_STANDBY_BEATS &&
    isBrief(run.at(-1)) &&
    steps[first.index + run.length]
  ) {
    run.push(steps[first.index + run.length]);
  }
  return run;
}

/** These departments' next cues after a place, each with how many beats `away` it is. */
export function comingCues({ steps }, { index }, departments, most) {
  const cues = [];
  for (let at = index + 1; at < steps.length && cues.length < most; at += 1) {
    for (const card of steps[at].cards) {
      if (!card.isCut && departments.includes(card.department))
        cues.push({ card, away: at - index });
    }
  }
  return cues.slice(0, most);
}

/** The state to be in at a place: each department's last cue so far. Blocking leaves no state. */
export function cuesToRestore({ steps }, { index }) {
  const latest = new Map();
  for (const card of steps.slice(0, index + 1).flatMap(shownCards)) {
    if (card.type !== 'blocking') latest.set(card.department, card);
  }
  return [...latest.values()];
}
