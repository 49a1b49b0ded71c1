import { CHAT_LIMITS } from '@wingcall/rules/chat/limits.js';
import { presentMessages } from '@wingcall/rules/chat/messages.js';
import { holdsWords, searchWords } from '@wingcall/rules/searchWords.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useProductionApi } from '../useProduction.js';
import { useBlockedIds } from './useBlocks.js';
import { useChat } from './useChat.js';

const TYPING_PAUSE_MS = 200;

function searchKept(stretches, words, roomId) {
  return Object.values(stretches)
    .flatMap(({ messages }) => messages)
    .filter((message) => !roomId || message.roomId === roomId)
    .filter(({ text }) => holdsWords([text], words))
    .sort((a, b) => b.position - a.position);
}

/** Finds at once in what the device keeps, then in the whole history when the server answers. */
export function useMessageSearch(query, roomId) {
  const api = useProductionApi();
  const stretches = useChat((chat) => chat.stretches);
  const blockedIds = useBlockedIds();
  const [answers, setAnswers] = useState({});
  const words = searchWords(query);
  const path =
    words.length > 0 && `/messages?${new URLSearchParams({ q: query, ...(roomId && { roomId }) })}`;
  const { found, hasMore, failure } = answers[path] ?? {};

  async function fetchMore() {
    setAnswers((known) => ({ ...known, [path]: { found } }));
    const outcome = await api.get(found ? `${path}&before=${found.at(-1).position}` : path).then(
      (page) => ({
        found: [...(found ?? []), ...page],
        hasMore: page.length === CHAT_LIMITS.pageSize,
      }),
      (error) => ({ found, failure: error })
    );
    setAnswers((known) => ({ ...known, [path]: outcome }));
  }

  const begin = useEffectEvent(() => path && !found && fetchMore());
  useEffect(() => {
    const timer = setTimeout(() => begin(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [path]);

  return {
    results: path
      ? presentMessages(found ?? searchKept(stretches, words, roomId), blockedIds)
      : null,
    isSearching: !found && !failure,
    failure,
    retry: fetchMore,
    loadMore: () => hasMore && fetchMore(),
  };
}
