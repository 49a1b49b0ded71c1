import { useEffect, useState } from 'react';
import { useServices } from './useStore.js';

/** The server's time, renewed on each whole `everyMs` since `from`, so that devices tick together. */
export function useNow(everyMs = 1000, from = 0) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let timer;
    function tick() {
      setNow(clock.now());
      const sinceLast = (((clock.now() - from) % everyMs) + everyMs) % everyMs;
      timer = setTimeout(tick, everyMs - sinceLast);
    }
    tick();
    return () => clearTimeout(timer);
  }, [clock, everyMs, from]);
  return now;
}
