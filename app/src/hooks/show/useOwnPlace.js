import { placeOf } from '@wingcall/rules/show/place.js';
import { useState } from 'react';

/**
 * Where a follower is looking: at the caller's place, or at a beat of their own choosing. A place
 * reached by hand while out of touch is given up as soon as the caller is heard again.
 */
export function useOwnPlace({ outline, place, hearsCaller }) {
  const [own, setOwn] = useState(null);
  const step = own && outline.stepByBeatId.get(own.beatId);
  if (own && (!step || step === place.step || (own.byHand && hearsCaller))) setOwn(null);

  const shown = step ? placeOf(outline, {}, own.beatId) : place;
  const lookAt = (target) =>
    target && (() => setOwn({ beatId: target.beat.id, byHand: !hearsCaller }));
  return {
    shown,
    isAway: Boolean(step),
    stepBack: lookAt(shown.previous),
    stepOn: lookAt(shown.next),
    rejoin: () => setOwn(null),
  };
}
