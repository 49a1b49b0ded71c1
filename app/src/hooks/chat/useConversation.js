import { presentMessages } from '@wingcall/rules/chat/messages.js';
import { messagesWithQueued } from '@wingcall/rules/chat/queued.js';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createReader } from '../../stores/chat/createReader.js';
import { conversationRows } from '../../utils/chat/conversationRows.js';
import { useProduction, useViewer } from '../useProduction.js';
import { useStores } from '../useStore.js';
import { useBlockedIds } from './useBlocks.js';
import { useQueuedIn } from './useChat.js';
import { useReading } from './useReading.js';

/** One room's reader, with its `messages` as this person sees them and the list's `rows`. */
export function useConversation(roomId) {
  const { chat } = useStores();
  const { id: productionId, timeZone: zone } = useProduction();
  const { userId } = useViewer();
  const queued = useQueuedIn(roomId);
  const blockedIds = useBlockedIds();
  const [reader] = useState(() => createReader({ chat, productionId, roomId }));
  const { stretch, start, ...reading } = useStore(reader);
  const { hasOlder, hasNewer } = stretch;

  useEffect(() => start(), [start]);

  const messages = useMemo(
    () => presentMessages(messagesWithQueued(stretch, queued, userId), blockedIds),
    [stretch, queued, userId, blockedIds]
  );
  const firstUnreadId = useReading(roomId, messages, stretch);
  const rows = useMemo(
    () => conversationRows(messages, { hasOlder, zone, firstUnreadId }),
    [messages, hasOlder, zone, firstUnreadId]
  );
  return { ...reading, messages, rows, hasOlder, hasNewer };
}
