import { useStore } from '../useStore.js';

/**
 * How far a show on this device can be trusted. It `isCurrent` while the server is heard,
 * `hearsCaller` if the server hears the caller too, and `knowsPlace` then or if it is the caller.
 */
export function useShowLink(sessionId) {
  const isLive = useStore('link', (link) => link.isLive);
  const isSeated = useStore('seat', (seat) => seat.sessionId === sessionId);
  const callerHere = useStore('seat', (seat) => seat.callerHere);
  const linkLost = useStore('runs', ({ runs }) => runs[sessionId]?.show?.linkLost);
  const holdsCall = useStore('runs', ({ runs }) => Boolean(runs[sessionId]?.holdsCall));
  const isCurrent = isLive && isSeated;
  const hearsCaller = isCurrent && callerHere && !linkLost;
  return { isCurrent, hearsCaller, knowsPlace: holdsCall || hearsCaller };
}
