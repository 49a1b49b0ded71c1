import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOffline } from './useStore.js';

/**
 * `{ data, failure, reload }` for something that is not kept on the device. It loads again when
 * `key` changes or the connection returns, and shows the previous data meanwhile.
 */
export function useRequest(load, key) {
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});
  const start = useEffectEvent(load);

  useEffect(() => {
    let isWanted = true;
    start().then(
      (data) => isWanted && setOutcome({ data }),
      (failure) =>
        isWanted &&
        setOutcome(({ data }) => ({ data: failure.isTemporary ? data : undefined, failure }))
    );
    return () => void (isWanted = false);
  }, [key, attempt, isOffline]);

  function reload() {
    setOutcome(({ data }) => ({ data }));
    setAttempt((count) => count + 1);
  }
  return { ...outcome, reload };
}
