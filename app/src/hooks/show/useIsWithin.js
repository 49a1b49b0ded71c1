import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../useStore.js';

/** True for a while after a moment in server time, and redraws when that runs out. */
export function useIsWithin(moment, durationMs) {
  const { clock } = useServices();
  const until = moment ? moment + durationMs : 0;
  const subscribe = useCallback(
    (onEnd) => {
      const timer = setTimeout(onEnd, Math.max(0, until - clock.now()) + 100);
      return () => clearTimeout(timer);
    },
    [clock, until]
  );
  return useSyncExternalStore(subscribe, () => clock.now() < until);
}
