/** A runsheet's acts and intervals in order, as `{ title, isInterval, durationSec }`. */
export function runningOrder(steps) {
  const parts = [];
  for (const { beat, section } of steps) {
    const { isInterval } = beat;
    const title = isInterval ? beat.title : section.act;
    const last = parts.at(-1);
    if (last?.title !== title || last.isInterval !== isInterval)
      parts.push({ title, isInterval, durationSec: 0 });
    parts.at(-1).durationSec += beat.durationSec ?? 0;
  }
  return parts.filter(({ durationSec }) => durationSec > 0);
}
