import { Refusal } from '@wingcall/rules/errors.js';
import { SHOW_TIMING } from '@wingcall/rules/show/timing.js';
import { deliveredNumber } from './run.js';

const ANSWER_WITHIN_MS = 10_000;
const RETRY_MS = 1_500;

/**
 * Gets calls to the server: one by one on a live socket, and as one batch after any gap. A run
 * `isStalled` from when a batch fails or is overdue until one is answered.
 */
export function createCallSender({ services: { api, socket }, stores }, { runs, change, hear }) {
  const { deviceId } = stores.auth.getState();
  let streamed = {};
  let catchingUp = null;
  let inFlight = null;
  let retryTimer = null;
  let isRunning = false;

  const markAnswered = (id, number, rest) =>
    change(id, (run) => ({
      answeredNumber: Math.max(run.answeredNumber, number),
      isStalled: false,
      ...rest,
    }));
  const markStalled = (id) => change(id, () => ({ isStalled: true }));

  // An archived production has no view until it is opened.
  const productionOf = ({ productionId }) =>
    stores.views.getState()[productionId]?.tables.productions.get(productionId) ??
    stores.directory.getState().productions?.find(({ id }) => id === productionId);
  /** A show that was begun offline waits on the device while its production is archived. */
  const canStart = (run) => run.needsStart && !productionOf(run.session)?.archived;
  const isDue = (run) => (run.needsStart ? canStart(run) : run.unsent.length > 0);

  async function sendBatch({
    session: { id, productionId, runsheetId, kind },
    needsStart,
    unsent,
  }) {
    const lastNumber = unsent.at(-1)?.n ?? 0;
    const body = { calls: unsent, ...(needsStart && { start: { runsheetId, kind } }) };
    const mayBeInOutbox =
      needsStart && stores.outbox.getState().waiting.some(({ rowId }) => rowId === runsheetId);
    inFlight = new AbortController();
    const overdue = setTimeout(markStalled, SHOW_TIMING.callerAwayMs, id);
    try {
      const options = { signal: inFlight.signal, timeoutMs: ANSWER_WITHIN_MS };
      const { show, ignoredBecause } = await api.post(
        `/productions/${productionId}/sessions/${id}/calls`,
        body,
        options
      );
      hear({ sessionId: id, ...show });
      markAnswered(id, lastNumber, { needsStart: false });
      // The call went away and came back meanwhile, so the screen is about to jump.
      if (ignoredBecause === 'wrong_place')
        stores.feedback.getState().fail(new Refusal(ignoredBecause));
    } catch (error) {
      if (error.isTemporary !== false || mayBeInOutbox || error.code === 'archived') throw error;
      markAnswered(id, lastNumber, {
        needsStart: false,
        ...(needsStart && { refusal: error.message }),
      });
      stores.feedback
        .getState()
        .say(`Your calls were not accepted. ${error.message}`, { tone: 'danger' });
    } finally {
      clearTimeout(overdue);
    }
  }

  async function sendAllBatches() {
    // Oldest first, so that last night's End frees the runsheet for tonight's start.
    const nextRun = () => isRunning && Object.values(runs()).find(isDue);
    // `catchingUp` must be set before this can clear it.
    await Promise.resolve();
    for (let run = nextRun(); run; run = nextRun()) {
      try {
        await sendBatch(run);
      } catch (error) {
        if (error.name === 'AbortError') continue;
        if (!isRunning) break;
        markStalled(run.session.id);
        retryTimer = setTimeout(catchUp, RETRY_MS);
        break;
      }
    }
    catchingUp = null;
  }

  function catchUp() {
    clearTimeout(retryTimer);
    streamed = {};
    return (catchingUp ??= sendAllBatches());
  }

  return {
    /** Does not wait for a request that may be stuck on a dead link. */
    catchUpNow() {
      inFlight?.abort();
      return catchUp();
    },

    send(run, call) {
      const { id } = run.session;
      const isInStep = Math.max(streamed[id] ?? 0, deliveredNumber(run, deviceId)) === call.n - 1;
      const isSeated = stores.link.getState().isLive && stores.seat.getState().sessionId === id;
      if (catchingUp || !isInStep || !isSeated) return void catchUp();
      streamed[id] = call.n;
      socket.request(call).then(() => markAnswered(id, call.n), catchUp);
    },

    start() {
      isRunning = true;
      catchUp();
      const stopWatching = stores.views.subscribe(
        () => Object.values(runs()).some(canStart) && catchUp()
      );
      return () => {
        stopWatching();
        isRunning = false;
        inFlight?.abort();
        clearTimeout(retryTimer);
      };
    },
  };
}
