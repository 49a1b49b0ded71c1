import { groupBy } from '@wingcall/rules/collections.js';
import { useViewer } from '../useProduction.js';
import { useSendIn } from './useChat.js';

/** A message's reactions as `[reaction, given]` groups, and this person's part in them. */
export function useReactions({ id: messageId, roomId, reactions }) {
  const { userId } = useViewer();
  const send = useSendIn(roomId);
  const isOwn = (reaction) =>
    reactions.some((given) => given.userId === userId && given.reaction === reaction);

  return {
    groups: [...groupBy(reactions, ({ reaction }) => reaction)],
    isOwn,
    toggle: (reaction) => send({ type: 'react', messageId, reaction, isOn: !isOwn(reaction) }),
  };
}
