import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useActions, useServices } from '../useStore.js';

/** What the caller can do from the current place, by touch or by pedal. */
export function useCalls({ session, show, place }) {
  const { haptics, pedal, clock } = useServices();
  const runs = useActions('runs');

  function call(type, fields) {
    const made = runs.call(session.id, { type, ...fields });
    if (made) (type === 'next' ? haptics.thump : haptics.tick)();
    return made;
  }

  const move = (kind, beatId) => call('next', { kind, beatId, fromBeatId: show.currentBeatId });

  function back() {
    if (!show.currentBeatId || place.isUnknown) return;
    if (place.previous) move('back', place.previous.beat.id);
    // A rehearsal that goes from the top again is still the same rehearsal, so its clock runs on.
    else move(session.kind === 'rehearsal' ? 'jump' : 'back', null);
  }

  const calls = {
    next: () => place.next && move('next', place.next.beat.id),
    back,
    jump: (beatId) => move('jump', beatId),
    standby: (steps) => call('standby', { beatIds: steps.map(({ beat }) => beat.id) }),
    hold: (reason = '') => call('hold', { reason }),
    resume: () => call('resume'),
    mark: (text = '', markedAt = new Date(clock.now()).toISOString()) =>
      call('mark', { text, markedAt }),
    end: () => call('end'),
  };

  const handlePedal = useEffectEvent((action) => calls[action]());
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? pedal.listen(handlePedal) : undefined), [pedal, isFocused]);
  return calls;
}
