import { NO_MARK } from '@wingcall/rules/chat/kept.js';
import { presentMessages } from '@wingcall/rules/chat/messages.js';
import { markWithQueued, messagesWithQueued } from '@wingcall/rules/chat/queued.js';
import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import { EMPTY_STRETCH, unreadIn } from '@wingcall/rules/chat/stretch.js';
import { useMemo } from 'react';
import { useRows, useViewer } from '../useProduction.js';
import { useStore } from '../useStore.js';
import { useBlockedIds } from './useBlocks.js';
import { useChat, useRefused } from './useChat.js';
import { useMayJudge, useOpenCases, useUnseenOutcomes } from './useModeration.js';

function summarise(room, { chat, entries, blockedIds, userId }) {
  const queued = entries.filter(({ roomId }) => roomId === room.id);
  const stretch = chat.stretches[room.id] ?? EMPTY_STRETCH;
  const messages = presentMessages(messagesWithQueued(stretch, queued, userId), blockedIds);
  const { readPosition, isMuted } = markWithQueued(chat.marks[room.id] ?? NO_MARK, queued);
  const unread = unreadIn(messages, { userId, readPosition });
  return {
    id: room.id,
    room,
    isMuted,
    last: messages.at(-1),
    unreadCount: unread.length,
    mentionCount: unread.filter(({ mentionIds }) => mentionIds.includes(userId)).length,
    hasRefused: queued.some(({ isRefused }) => isRefused),
  };
}

/** Each room with its last message and counts. A conversation with a blocked person is left out. */
export function useRoomSummaries() {
  const rooms = useRows('rooms');
  const chat = useChat((kept) => kept);
  const entries = useStore('chatQueue', (state) => state.entries);
  const blockedIds = useBlockedIds();
  const { userId } = useViewer();
  return useMemo(
    () =>
      rooms
        .filter((room) => !blockedIds.includes(partnerIdIn(room, userId)))
        .map((room) => summarise(room, { chat, entries, blockedIds, userId })),
    [rooms, chat, entries, blockedIds, userId]
  );
}

/**
 * The tab's count: unread messages (in a muted room, only mentions), the person's own that were
 * refused, reports to decide, and outcomes.
 */
export function useChatBadge() {
  const refused = useRefused();
  const mayJudge = useMayJudge();
  const cases = useOpenCases().filter(({ reports }) => mayJudge(reports[0].authorId));
  return useRoomSummaries().reduce(
    (sum, { isMuted, unreadCount, mentionCount }) => sum + (isMuted ? mentionCount : unreadCount),
    refused.length + cases.length + useUnseenOutcomes().length
  );
}
