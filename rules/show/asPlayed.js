import { groupBy } from '../collections.js';

/** A mark moves nobody, so it stands even if its device had lost the call by then. */
export const counts = ({ type, ignored }) => !ignored || type === 'mark';

/** The handover that ended the turn in which a call was made, if that turn was its own device's. */
function handoverAfter({ at, deviceId }, handovers) {
  const index = handovers.findIndex((handover) => handover.at > at);
  return (index === 0 || handovers[index - 1]?.callerDeviceId === deviceId) && handovers[index];
}

/**
 * A log as it happened on stage. What an offline caller called before the call was taken reached no
 * screen, but it was played. Their successor's steps over the same beats are only catching up.
 */
export function asPlayed(log) {
  const handovers = log.filter(({ type }) => type === 'handover');
  const unheardBefore = groupBy(
    log.filter((event) => !counts(event)),
    (call) => handoverAfter(call, handovers)
  );
  let playedUnheard = [];

  return log.filter(counts).flatMap((event) => {
    if (event.type === 'next') {
      if (playedUnheard.some(({ beatId }) => beatId === event.beatId)) return [];
      playedUnheard = [];
    }
    const unheard = unheardBefore.get(event) ?? [];
    playedUnheard.push(...unheard);
    return [...unheard, event];
  });
}
