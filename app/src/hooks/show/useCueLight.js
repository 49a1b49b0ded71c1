import { cueLightOf } from '@wingcall/rules/show/cueLight.js';
import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../useStore.js';
import { useIsWithin } from './useIsWithin.js';

const { goShownMs, goGlimpseMs } = SHOW_TIMING;

/** Buzzes once for each new `moment`, however often it comes and goes. */
function useBuzz(buzz, moment) {
  const felt = useRef(null);
  useEffect(() => {
    if (!moment || moment === felt.current) return;
    felt.current = moment;
    buzz();
  }, [buzz, moment]);
}

/**
 * A follower's cue light, as cards: `standing`, `going` now, `gone` too shortly before to have been
 * read, `passed` and `cancelled`. It buzzes for each standby and GO.
 */
export function useCueLight({ outline, vacated, heard, show }, departments) {
  const { haptics } = useServices();
  const [stoodBy, setStoodBy] = useState([]);
  const [givenAt, setGivenAt] = useState(null);
  const { gos, ...light } = cueLightOf({ outline, vacated, heard, stoodBy, givenAt }, departments);
  const { standing } = light;
  if (standing.some((card) => !stoodBy.includes(card)))
    setStoodBy([...standing, ...light.cancelled]);
  // Otherwise a cut cue would be cancelled afresh each time that its sequence is rehearsed.
  const isDark = [gos, standing, light.cancelled].every(({ length }) => length === 0);
  if (isDark && stoodBy.length > 0) setStoodBy([]);

  // What was called before this screen opened is old news.
  const [heardBefore] = useState(heard.gos);
  const [go, ...earlier] = gos.filter(({ at }) => !heardBefore.some((old) => old.at === at));

  // Green beside a fresh standby could be read as that cue's GO, so it ends early and stays out.
  const standbyAt = standing.length > 0 && show.standby.at;
  const [cutShortAt, setCutShortAt] = useState(null);
  if (go && standbyAt && standbyAt > go.movedAt && cutShortAt !== go.at) setCutShortAt(go.at);
  const isGoing = useIsWithin(go?.at, cutShortAt === go?.at ? goGlimpseMs : goShownMs);
  if (go && !isGoing && givenAt !== go.at) setGivenAt(go.at);
  const bunched = isGoing ? earlier.filter(({ at }) => go.at - at < goGlimpseMs) : [];

  useBuzz(haptics.thump, isGoing && go.at);
  useBuzz(haptics.alert, standbyAt);
  return {
    ...light,
    going: isGoing ? go.cards : [],
    gone: bunched.reverse().flatMap(({ cards }) => cards),
  };
}
