/** Doubles from a quarter of a second, with jitter so that a company does not retry in step. */
export const backoffMs = (failures, longestMs) =>
  Math.min(longestMs, 250 * 2 ** failures) * (0.5 + Math.random() / 2);
