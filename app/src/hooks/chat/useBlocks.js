import { blocksWithQueued } from '@wingcall/rules/chat/queued.js';
import { useMemo } from 'react';
import { useConfirmedAction } from '../useConfirmedAction.js';
import { useActions, useFeedback, useStore } from '../useStore.js';
import { useQueuedIn } from './useChat.js';

/** The person's `{ blockedId, displayName, createdAt }` rows, with any still on their way. */
export function useBlocks() {
  const confirmed = useStore('chat', (state) => state.blocks);
  const outsideRooms = useQueuedIn(undefined);
  return useMemo(() => blocksWithQueued(confirmed ?? [], outsideRooms), [confirmed, outsideRooms]);
}

export function useBlockedIds() {
  const blocks = useBlocks();
  return useMemo(() => blocks.map(({ blockedId }) => blockedId), [blocks]);
}

export function useBlocking() {
  const { add } = useActions('chatQueue');
  const { say } = useFeedback();
  const ask = useConfirmedAction();

  const block = (blockedId, displayName) => add({ type: 'block', blockedId, displayName });

  return {
    block,

    askToBlock(blockedId, name) {
      const question = {
        title: `Block ${name}?`,
        message:
          'You will not see their messages in any room, and they will not be told. Calls, notes and reports from them still reach you.',
        confirmLabel: 'Block',
      };
      ask(question, () => {
        block(blockedId, name);
        say(`${name} is blocked`);
      });
    },

    unblock(blockedId, name) {
      add({ type: 'unblock', blockedId });
      say(`${name} is unblocked`);
    },
  };
}
