/** Real time, until a test moves it on. */
export function createTestClock() {
  let aheadMs = 0;
  return {
    now: () => Date.now() + aheadMs,
    advance: (ms) => void (aheadMs += ms),
    set: (instant) => void (aheadMs = new Date(instant) - Date.now()),
  };
}
