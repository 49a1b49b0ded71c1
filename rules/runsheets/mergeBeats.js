import { LONGEST_BEAT_SEC } from './resources.js';

/** What a beat takes from one that is merged into it. The show's running time stays the same. */
export const mergedFields = (kept, merged) => ({
  trigger: kept.trigger || merged.trigger,
  isInterval: kept.isInterval || merged.isInterval,
  durationSec:
    merged.durationSec === null
      ? kept.durationSec
      : Math.min(LONGEST_BEAT_SEC, (kept.durationSec ?? 0) + merged.durationSec),
});

/** The act and scene that a beat starts once the beat before it has gone. */
export const inheritedHeading = (beat, gone) =>
  beat.act ? {} : { act: gone.act, scene: beat.scene || gone.scene };
