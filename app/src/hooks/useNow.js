import { useEffect, useState } from 'react';
import { useServices } from './useStore.js';

/** The server's time, renewed on each whole `everyMs` since `from`, so that devices tick together. */
export function useNow(everyMs = 1000, from = 0) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let timer;
    const periodOf = (moment) => Math.floor((moment - from) / everyMs);
    function tick() {
      const moment = clock.now();
      // A time from the same period is kept, or a screen would draw twice as it opens.
      setNow((shown) => (periodOf(shown) === periodOf(moment) ? shown : moment));
      timer = setTimeout(tick, from + (periodOf(moment) + 1) * everyMs - moment);
    }
    tick();
    return () => clearTimeout(timer);
  }, [clock, everyMs, from]);
  return now;
}
