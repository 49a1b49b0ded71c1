import { createStore } from 'zustand/vanilla';

const FEELS_SLOW_MS = 700;

/** The toast and the confirmation dialog. The topmost open sheet hosts them. */
export const createFeedbackStore = () =>
  createStore((set, get) => ({
    toast: null,
    question: null,
    hosts: [],
    /** In performance mode nothing may cover Next, so its status strip shows the toast instead. */
    isPerforming: false,

    /** Options are `tone`, `stays` and `action: { label, run }`. */
    say: (message, options) => set({ toast: { message, tone: 'live', ...options } }),

    /** Shows a failure, with Retry if trying again may help. */
    fail(error, retry) {
      if (error.name === 'AbortError') return;
      if (!error.toJSON) console.error(error);
      const action = retry && error.isTemporary ? { label: 'Retry', run: retry } : undefined;
      get().say(error.toJSON ? error.message : 'That did not work. Try again.', {
        tone: 'danger',
        action,
      });
    },

    /** Settles as `work` does, and says meanwhile if it is slow. For work with no button to spin. */
    async waitFor(work) {
      const toast = { message: 'Waiting for the server…', tone: 'warning', stays: true };
      const timer = setTimeout(set, FEELS_SLOW_MS, { toast });
      try {
        return await work;
      } finally {
        clearTimeout(timer);
        get().dismiss(toast);
      }
    },

    dismiss: (toast = get().toast) => get().toast === toast && set({ toast: null }),

    /** Takes `{ title, message, confirmLabel, isDestructive }` and resolves to the answer. */
    confirm: (question) =>
      new Promise((resolve) => {
        get().question?.answer(false);
        function answer(isConfirmed) {
          set({ question: null });
          resolve(isConfirmed);
        }
        set({ question: { ...question, answer } });
      }),

    clear() {
      get().question?.answer(false);
      set({ toast: null });
    },

    addHost(id) {
      set({ hosts: [...get().hosts, id] });
      return () => set({ hosts: get().hosts.filter((host) => host !== id) });
    },
  }));
