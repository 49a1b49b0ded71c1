import { useEffect, useEffectEvent, useState } from 'react';
import { useActions, useServices } from '../useStore.js';

/** Like `useRequest`, for a file that must be wholly on the device. What it fetches goes with the screen. */
export function useLocalAddress(file) {
  const { transfers } = useServices();
  const copies = useActions('copies');
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  const find = useEffectEvent(
    async (signal) =>
      (await copies.addressOf(file.id)) ??
      transfers.borrow(`/files/${file.id}/content`, file, { signal })
  );

  useEffect(() => {
    const stop = new AbortController();
    const settle = (result) => stop.signal.aborted || setOutcome(result);
    find(stop.signal).then(
      (data) => settle({ data }),
      (failure) => settle({ failure })
    );
    return () => stop.abort();
  }, [file.id, attempt]);

  function reload() {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { ...outcome, reload };
}
