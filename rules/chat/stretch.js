// A stretch is an unbroken run of one room's messages, oldest first: `{ messages, hasOlder, hasNewer }`.
import { CHAT_LIMITS } from './limits.js';
import { isVisible } from './messages.js';

export const EMPTY_STRETCH = { messages: [], hasOlder: false, hasNewer: false };

/** Adds messages that are known to adjoin the stretch. Of two copies, the later revision stays. */
export function extendStretch(stretch, incoming, ends) {
  const byId = new Map(stretch.messages.map((message) => [message.id, message]));
  for (const message of incoming) {
    if (message.revision > (byId.get(message.id)?.revision ?? 0)) byId.set(message.id, message);
  }
  const messages = [...byId.values()].sort((a, b) => a.position - b.position);
  return { ...stretch, ...ends, messages };
}

/** Takes in new and changed messages, in any order, except those that would leave a gap. */
export function updateStretch(stretch, incoming) {
  const { messages, hasOlder, hasNewer } = stretch;
  const within = incoming.filter(
    ({ position }) =>
      (!hasOlder || position >= messages[0].position) &&
      (!hasNewer || position <= messages.at(-1).position)
  );
  return within.length > 0 ? extendStretch(stretch, within) : stretch;
}

export const keepLatest = (stretch) =>
  stretch.messages.length > CHAT_LIMITS.keptPerRoom
    ? { ...stretch, messages: stretch.messages.slice(-CHAT_LIMITS.keptPerRoom), hasOlder: true }
    : stretch;

export const unreadIn = (messages, { userId, readPosition }) =>
  messages.filter(
    (message) =>
      message.position > readPosition && message.authorId !== userId && isVisible(message)
  );
