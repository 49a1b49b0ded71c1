import { CHAT_LIMITS } from '@wingcall/rules/chat/limits.js';
import { EMPTY_STRETCH, extendStretch, updateStretch } from '@wingcall/rules/chat/stretch.js';
import { createStore } from 'zustand/vanilla';

const THE_END = Infinity;
const isFull = (page) => page.length === CHAT_LIMITS.pageSize;

/**
 * The part of a room that is on screen. It starts as what the device keeps, grows by pages, and can
 * move to anywhere in the history. `visit` counts those moves, and `target` is where the last one led.
 */
export function createReader({ chat, productionId, roomId }) {
  const latest = () => chat.getState().chats[productionId]?.stretches[roomId] ?? EMPTY_STRETCH;
  const loading = new Set();

  const withNews = (stretch, { reset, messages = [] }) =>
    reset
      ? latest()
      : updateStretch(
          stretch,
          messages.filter((message) => message.roomId === roomId)
        );

  function fetchPages(...queries) {
    const paths = queries.map((query) => `/rooms/${roomId}/messages?${query}`);
    return chat.getState().fetchWithNews(productionId, paths);
  }

  return createStore((set, get) => {
    const moveTo = (stretch, target) =>
      set({ stretch, target, visit: get().visit + 1, failure: null });

    function takeNews(news) {
      const { stretch } = get();
      const isInHistory = stretch.hasNewer || stretch.messages.length > CHAT_LIMITS.keptPerRoom;
      if (news.reset && isInHistory) moveTo(latest(), THE_END);
      else set({ stretch: withNews(stretch, news) });
    }

    async function grow(end, queryFor) {
      const edge = () => get().stretch[end] && queryFor(get().stretch.messages);
      const query = edge();
      if (!query || loading.has(query)) return;
      loading.add(query);
      set({ failure: null });
      try {
        const { answers, meanwhile } = await fetchPages(query);
        if (edge() !== query) return;
        const grown = extendStretch(get().stretch, answers[0], { [end]: isFull(answers[0]) });
        set({ stretch: meanwhile.reduce(withNews, grown) });
      } catch (failure) {
        set({ failure });
      } finally {
        loading.delete(query);
      }
    }

    return {
      stretch: latest(),
      visit: 0,
      target: null,
      failure: null,

      start() {
        set({ stretch: latest() });
        return chat.getState().onNews(productionId, takeNews);
      },

      loadOlder: () => grow('hasOlder', (messages) => `before=${messages[0].position}`),
      loadNewer: () => grow('hasNewer', (messages) => `after=${messages.at(-1).position}`),
      showLatest: () => moveTo(latest(), THE_END),

      async jumpTo(position) {
        const { stretch } = get();
        const index = stretch.messages.findIndex((message) => message.position === position);
        const isAtHand = !stretch.hasNewer && index >= (stretch.hasOlder ? 1 : 0);
        if (isAtHand) return moveTo(stretch, position);
        const { answers, meanwhile } = await fetchPages(
          `before=${position + 1}`,
          `after=${position}`
        );
        const [hasOlder, hasNewer] = answers.map(isFull);
        const around = { messages: answers.flat(), hasOlder, hasNewer };
        return moveTo(meanwhile.reduce(withNews, around), position);
      },
    };
  });
}
