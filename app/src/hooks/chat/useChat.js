import { EMPTY_CHAT, NO_MARK } from '@wingcall/rules/chat/kept.js';
import { markWithQueued } from '@wingcall/rules/chat/queued.js';
import { peopleIn } from '@wingcall/rules/chat/rooms.js';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { roomTitle } from '../../utils/chat/chatWording.js';
import { useMembers } from '../members/useMembers.js';
import { useProductionId, useTable, useViewer } from '../useProduction.js';
import { useActions, useStore } from '../useStore.js';

/** Selects from what the device keeps of this production's chat. */
export function useChat(selector) {
  const productionId = useProductionId();
  return useStore('chat', ({ chats }) => selector(chats[productionId] ?? EMPTY_CHAT));
}

export const useQueuedIn = (roomId) =>
  useStore(
    'chatQueue',
    useShallow(({ entries }) => entries.filter((entry) => entry.roomId === roomId))
  );

/** The queue's entries that the server refused, in this production. */
export function useRefused() {
  const productionId = useProductionId();
  return useStore('chatQueue', (state) => state.entries).filter(
    (entry) => entry.isRefused && entry.productionId === productionId
  );
}

/** `{ readPosition, isMuted }`. */
export function useRoomMark(roomId) {
  const confirmed = useChat(({ marks }) => marks[roomId] ?? NO_MARK);
  return markWithQueued(confirmed, useQueuedIn(roomId));
}

/** Queues a frame about a room. It shows at once, online or not. */
export function useSendIn(roomId) {
  const productionId = useProductionId();
  const { add } = useActions('chatQueue');
  return useCallback((frame) => add(frame, { productionId, roomId }), [add, productionId, roomId]);
}

export function usePeopleIn(room) {
  const members = useMembers();
  return useMemo(() => peopleIn(room, members), [room, members]);
}

export const useRoomTitle = (room) => roomTitle(room, useTable('members'), useViewer().userId);
