import { fitStretch } from '@wingcall/rules/music/stretch.js';
import { useEffect, useEffectEvent } from 'react';
import { stretchKey } from '../../utils/recordings.js';
import { useProductionId } from '../useProduction.js';
import { useStore, useStores } from '../useStore.js';

/**
 * The player as one recording's controls see it. While something else is open it is at rest, and
 * `take()` makes it the open one before returning the player's actions.
 */
export function usePlayback(id, durationSec) {
  const productionId = useProductionId();
  const { player } = useStores();
  const live = useStore('player', (state) => (state.id === id ? state : null));
  const kept = useStore('drafts', ({ values }) => values[stretchKey(productionId, id)]);

  function take() {
    if (player.getState().id !== id) player.getState().open(productionId, id, { isPlaying: false });
    return player.getState();
  }
  const stretch = fitStretch(kept, durationSec);
  const atRest = { durationSec, stretch, positionSec: stretch?.isOn ? stretch.startSec : 0 };
  return { ...(live ?? atRest), id, take };
}

/** The track that is open in the player, if it is a track. */
export const useOpenTrack = () => useStore('player', ({ recording }) => recording?.track);

/** Calls `onMoved(numberId)` when the player goes from this number on to another. */
export function useFollowPlayer(numberId, onMoved) {
  const { player } = useStores();
  const follow = useEffectEvent((now, before) => {
    const [to, from] = [now, before].map(({ recording }) => recording?.track?.numberId);
    if (from === numberId && to && to !== from) onMoved(to);
  });
  useEffect(() => player.subscribe((now, before) => follow(now, before)), [player]);
}
