const SAMPLES_KEPT = 8;

/** The server's time, whatever this device's clock says. */
export function createClockService({ deviceNow = Date.now } = {}) {
  let samples = [];
  const clock = {
    offsetMs: 0,
    now: () => Math.round(deviceNow() + clock.offsetMs),

    /** The quickest recent round trip gives the truest offset. */
    observe({ serverNow, roundTripMs }) {
      const offsetMs = serverNow + roundTripMs / 2 - deviceNow();
      // Samples that cannot both be right mean that someone set the device's clock.
      const agrees = (old) =>
        Math.abs(old.offsetMs - offsetMs) <= old.roundTripMs + roundTripMs + 50;
      samples = [...samples.filter(agrees), { offsetMs, roundTripMs }].slice(-SAMPLES_KEPT);
      clock.offsetMs = samples.reduce((a, b) => (a.roundTripMs < b.roundTripMs ? a : b)).offsetMs;
    },
  };
  return clock;
}
