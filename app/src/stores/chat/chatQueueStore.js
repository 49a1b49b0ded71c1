import { createStore } from 'zustand/vanilla';
import { together } from '../../utils/emitter.js';

const TRY_AGAIN_SEC = 3;
// A refusal can come hours later, on any screen, so it names what was refused.
const FRAME_NOUNS = { message: 'Your message', react: 'Your reaction', report: 'Your report' };

const keyOf = ({ number }) => String(number).padStart(10, '0');
const isReadMark = ({ frame }) => frame.type === 'read';

/** Whether a new frame makes a waiting one pointless. */
const replaces = (next, { frame }) =>
  next.type === frame.type &&
  ((next.type === 'read' && next.roomId === frame.roomId) ||
    (next.type === 'edit-message' && next.messageId === frame.messageId));

/**
 * Chat frames on their way to the server, sent one at a time in order and kept across restarts.
 * Refused words stay, marked `isRefused` with their `problem`, until the person deals with them.
 */
export function createChatQueueStore({ services: { socket, clock }, stores, storage }) {
  const disk = storage.within('chatQueue');
  const fail = (error) => stores.feedback.getState().fail(error);
  let lastNumber = 0;
  let isRunning = false;
  let isSending = false;
  let pause = null;

  return createStore((set, get) => {
    const keep = (entry) => disk.set(keyOf(entry), entry).catch(fail);

    function amend({ number }, patch) {
      const entries = get().entries.map((old) =>
        old.number === number ? { ...old, ...patch } : old
      );
      set({ entries });
      entries.filter((entry) => entry.number === number).forEach(keep);
    }

    function dropWhere(isUnwanted) {
      const { entries } = get();
      set({ entries: entries.filter((entry) => !isUnwanted(entry)) });
      disk.remove(...entries.filter(isUnwanted).map(keyOf)).catch(() => {});
    }

    const discard = ({ number }) => dropWhere((entry) => entry.number === number);

    /** Resolves to whether the queue can go on. */
    async function deliver(entry) {
      try {
        await stores.chat.getState().confirm(await socket.request(entry.frame));
        discard(entry);
      } catch (refusal) {
        if (refusal.code === 'unreachable') return false;
        if (refusal.isTemporary) {
          amend(entry, { problem: `${refusal.message} This will go by itself.` });
          pause = setTimeout(resume, (refusal.details.retryAfterSec ?? TRY_AGAIN_SEC) * 1000);
          return false;
        }
        if ('text' in entry.frame) amend(entry, { problem: refusal.message, isRefused: true });
        else discard(entry);
        const what = FRAME_NOUNS[entry.frame.type] ?? 'A change in chat';
        if (!isReadMark(entry))
          stores.feedback
            .getState()
            .say(`${what} was not sent. ${refusal.message}`, { tone: 'danger' });
      }
      return true;
    }

    async function drain() {
      if (isSending || pause) return;
      isSending = true;
      const next = () => isRunning && get().entries.find((entry) => !entry.isRefused);
      let mayGoOn = true;
      while (mayGoOn && next()) mayGoOn = await deliver(next());
      isSending = false;
    }

    function resume() {
      clearTimeout(pause);
      pause = null;
      drain();
    }

    return {
      entries: [],
      discard,
      countUnsent: () => get().entries.filter((entry) => !isReadMark(entry)).length,
      forgetProduction: (id) => dropWhere((entry) => entry.productionId === id),

      async load() {
        const entries = (await disk.entries()).map(([, entry]) => entry);
        lastNumber = entries.at(-1)?.number ?? 0;
        set({ entries });
      },

      start() {
        isRunning = true;
        return together(socket.on('open', resume), () => {
          isRunning = false;
          clearTimeout(pause);
        });
      },

      /** `place` is the frame's `{ productionId, roomId }`. A block has none. */
      add(frame, place) {
        const entry = {
          ...place,
          frame,
          number: ++lastNumber,
          at: new Date(clock.now()).toISOString(),
        };
        dropWhere((old) => replaces(frame, old));
        set({ entries: [...get().entries, entry] });
        keep(entry);
        drain();
      },

      retry(entry) {
        amend(entry, { problem: null, isRefused: false });
        resume();
      },
    };
  });
}
