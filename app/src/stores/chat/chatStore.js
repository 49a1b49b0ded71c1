import { applyNews, EMPTY_CHAT } from '@wingcall/rules/chat/kept.js';
import { omit, sameValue } from '@wingcall/rules/collections.js';
import { createStore } from 'zustand/vanilla';
import { createEmitter, together } from '../../utils/emitter.js';
import { createChatCache } from './chatCache.js';

const CATCH_UP_AGAIN_MS = 3_000;

/** What the server has confirmed of each open production's chat, and the person's blocks. */
export function createChatStore({ services: { api, socket }, stores, storage, userId }) {
  const events = createEmitter();
  const followed = new Map();

  return createStore((set, get) => {
    const cache = createChatCache(storage.within('chats'), () => get().chats);

    function apply(productionId, news) {
      const chat = get().chats[productionId] ?? (news.reset && EMPTY_CHAT);
      if (chat) set({ chats: { ...get().chats, [productionId]: applyNews(chat, news) } });
      events.emit(productionId, news);
      return cache.save();
    }

    const takeMessage = (message) => apply(message.productionId, { messages: [message] });
    const takeMark = (mark) => apply(mark.productionId, { marks: [mark] });

    function takeBlocks(blocks) {
      if (sameValue(blocks, get().blocks)) return null;
      set({ blocks });
      catchUpEverywhere();
      return storage.set('blocks', blocks).catch(() => {});
    }

    /** An answer may be older than frames that overtook it, so those come too, to apply after it. */
    async function fetchWithNews(productionId, paths) {
      const meanwhile = [];
      const stop = events.on(productionId, (news) => meanwhile.push(news));
      const requests = paths.map((path) => api.get(`/productions/${productionId}${path}`));
      return { answers: await Promise.all(requests).finally(stop), meanwhile };
    }

    const clearFailure = (productionId) => set({ failures: omit(get().failures, [productionId]) });

    async function catchUp(productionId) {
      const entry = followed.get(productionId);
      if (!entry) return;
      clearTimeout(entry.retry);
      const attempt = ++entry.attempts;
      const isLatest = () => followed.get(productionId) === entry && entry.attempts === attempt;
      // Listening first leaves no moment in which a message is neither heard nor fetched.
      await socket.request({ type: 'watch', productionId }).catch(() => {});
      try {
        const since = get().chats[productionId]?.cursor ?? '';
        const { answers, meanwhile } = await fetchWithNews(productionId, [`/chat?since=${since}`]);
        if (!isLatest()) return;
        clearFailure(productionId);
        for (const news of [...answers, ...meanwhile]) apply(productionId, news);
      } catch (failure) {
        if (!isLatest()) return;
        set({ failures: { ...get().failures, [productionId]: failure } });
        if (failure.isTemporary && stores.link.getState().isLive)
          entry.retry = setTimeout(catchUp, CATCH_UP_AGAIN_MS, productionId);
      }
    }

    function catchUpEverywhere() {
      for (const productionId of followed.keys()) catchUp(productionId);
    }

    async function refreshBlocks() {
      const known = get().blocks;
      const blocks = await api.get('/blocks');
      if (get().blocks === known) takeBlocks(blocks);
    }

    function forget(productionId) {
      clearTimeout(followed.get(productionId)?.retry);
      followed.delete(productionId);
      set({ chats: omit(get().chats, [productionId]) });
      stores.chatQueue.getState().forgetProduction(productionId);
      cache.save();
    }

    /** Chat goes where the production's other rows go, and starts afresh when the person's role does. */
    function followReplicas({ replicas }, previous) {
      for (const id of Object.keys(previous.replicas)) if (!replicas[id]) forget(id);
      for (const [id, { tables }] of Object.entries(replicas)) {
        const accessSeq = tables.members.get(userId)?.accessSeq;
        if (followed.has(id) && followed.get(id).accessSeq === accessSeq) continue;
        if (!tables.members.has(userId)) continue;
        followed.set(id, { accessSeq, attempts: 0 });
        catchUp(id);
      }
    }

    function followDirectory({ productions }, previous) {
      for (const { id } of previous.productions ?? [])
        if (!productions.some((production) => production.id === id)) forget(id);
    }

    return {
      chats: {},
      failures: {},
      /** Null until the server has first been heard. */
      blocks: null,
      refreshBlocks,
      fetchWithNews,
      onNews: events.on,

      load: async () =>
        set({ chats: await cache.read(), blocks: (await storage.get('blocks')) ?? null }),

      start: () =>
        together(
          stores.replicas.subscribe(followReplicas),
          stores.directory.subscribe(followDirectory),
          socket.on('open', catchUpEverywhere),
          socket.on('open', () => refreshBlocks().catch(() => {})),
          socket.on('message', takeMessage),
          socket.on('message-changed', takeMessage),
          socket.on('room-mark', takeMark),
          socket.on('blocks', ({ blocks }) => takeBlocks(blocks)),
          socket.on('chat-reset', ({ productionId }) => catchUp(productionId)),
          () => followed.forEach((entry) => clearTimeout(entry.retry)),
          () => followed.clear()
        ),

      retry(productionId) {
        clearFailure(productionId);
        catchUp(productionId);
      },

      /** Takes the result that an `ack` carries, and resolves once it is on disk. */
      confirm: ({ message, mark, blocks }) =>
        Promise.all([
          message && takeMessage(message),
          mark && takeMark(mark),
          blocks && takeBlocks(blocks),
        ]),
    };
  });
}
