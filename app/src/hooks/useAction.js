import { useRef, useState } from 'react';
import { useFeedback } from './useStore.js';

/** `[run, isBusy]`. A failure shows a toast, with Retry if it was the network. Double taps run once. */
export function useAction(action) {
  const { fail } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      fail(error, () => run(...args));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }
  return [run, isBusy];
}
