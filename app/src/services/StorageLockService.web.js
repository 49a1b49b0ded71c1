const NAME = 'wingcall.storage';
const RELOAD_GRACE_MS = 400;

let waiting = null;

/** One tab at a time owns the cache and outbox. `onChange` hears whether this one does. */
export const storageLock = {
  claim(onChange, { steal = false } = {}) {
    if (!navigator.locks) return onChange(true);
    waiting?.abort();
    const own = (waiting = new AbortController());
    // After a reload the old page's lock takes a moment to go.
    const timer = setTimeout(onChange, RELOAD_GRACE_MS, false);

    function hold() {
      clearTimeout(timer);
      onChange(true);
      return new Promise(() => {});
    }
    navigator.locks.request(NAME, steal ? { steal } : { signal: own.signal }, hold).catch(() => {
      if (own.signal.aborted) return;
      onChange(false);
      storageLock.claim(onChange);
    });
  },
};
