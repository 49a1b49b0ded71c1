/** Hints that the server may be reachable again. Nothing is ever held back because of them. */
export const createNetworkService = () => ({
  onMaybeBack(listener) {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    window.addEventListener('online', () => listener(), options);
    document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
    return () => listening.abort();
  },
});
