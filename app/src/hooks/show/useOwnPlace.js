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

  const placeAt = (chosen) => (chosen ? placeOf(outline, {}, chosen.beatId) : place);
  const shown = placeAt(step && own);
  // From the latest choice, since a quick second tap can come before its button is redrawn.
  const stepTo = (neighbour) =>
    setOwn((latest) => {
      const target = placeAt(latest)[neighbour];
      return target ? { beatId: target.beat.id, byHand: !hearsCaller } : latest;
    });
  return {
    shown,
    isAway: Boolean(step),
    stepBack: shown.previous && (() => stepTo('previous')),
    stepOn: shown.next && (() => stepTo('next')),
    rejoin: () => setOwn(null),
  };
}
