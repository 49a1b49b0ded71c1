import { sameValue } from '@wingcall/rules/collections.js';
import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';

const UNSEATED = { sessionId: null, callerHere: true, following: {} };
const RETRY_MS = 1_000;

/**
 * The one session that the socket is in, and who else is there. It is the show on screen, or else
 * the one that this device calls, or else one that a screen wants the place of.
 */
export function createSeatStore({ services: { socket }, stores, userId }) {
  let wishes = [];
  let asked = null;
  let retryTimer = null;

  function wanted() {
    const { runs } = stores.runs.getState();
    const called = Object.values(runs).findLast(
      ({ holdsCall, show, refusal }) => holdsCall && !show.endedAt && !refusal
    );
    const wish =
      wishes.findLast(({ background }) => !background) ??
      (called ? { sessionId: called.session.id, background: true } : wishes.at(-1));
    const run = runs[wish?.sessionId];
    // A caller whose calls are stuck stays out, so that followers are told not to trust their screens.
    if (!run || run.needsStart || (run.isStalled && run.holdsCall)) return null;
    // Joining again is how the screen claims a call that was handed to its owner.
    const isOffered = run.show?.callerId === userId && !run.show.callerDeviceId;
    return isOffered && !wish.background ? { ...wish, claims: true } : wish;
  }

  return createStore((set, get) => {
    async function takeSeat() {
      const request = wanted();
      if (sameValue(request, asked)) return;
      asked = request;
      if (request?.sessionId !== get().sessionId) set(UNSEATED);
      try {
        await socket.request(request ? { type: 'join', ...request } : { type: 'leave' });
        if (request && asked === request) set({ sessionId: request.sessionId });
      } catch (error) {
        if (error.code === 'server_error') retryTimer = setTimeout(startAgain, RETRY_MS);
      }
    }

    function startAgain() {
      asked = null;
      takeSeat();
    }

    return {
      ...UNSEATED,

      start: () =>
        together(
          socket.on('open', () => {
            stores.runs.getState().catchUp();
            startAgain();
          }),
          socket.on('link', (link) => link === 'down' && set(UNSEATED)),
          socket.on(
            'presence',
            ({ sessionId, ...news }) => sessionId === asked?.sessionId && set(news)
          ),
          stores.runs.subscribe(takeSeat),
          () => clearTimeout(retryTimer)
        ),

      /** Options are `departments` or `background`. Returns the function that withdraws the wish. */
      wish(session, options) {
        const wish = { sessionId: session.id, ...options };
        wishes = [...wishes, wish];
        stores.runs.getState().open(session);
        return () => {
          wishes = wishes.filter((other) => other !== wish);
          // A wish that is replaced at once should not leave the session in between.
          queueMicrotask(takeSeat);
        };
      },

      answerStandby: ({ at }, departments) =>
        socket.request({ type: 'ready', standbyAt: at, departments }),
    };
  });
}
