// What a device shows while frames wait in its queue. An entry is
// `{ frame, roomId, at, problem?, isRefused? }`.
import { mergeMarks } from './kept.js';
import { isVisible, NO_CONTENT, quoteOf, withReaction } from './messages.js';

const EFFECTS = {
  'edit-message': (entry) => ({ text: entry.frame.text, editedAt: entry.at, queued: entry }),
  'delete-message': () => ({ state: 'deleted' }),
  react: ({ frame }, { reactions }, userId) => ({
    reactions: withReaction(reactions, userId, frame),
  }),
};

function unsentMessage(entry, authorId, answered) {
  const { frame, at: createdAt } = entry;
  const { id = `edit:${frame.messageId}`, roomId = entry.roomId, text, fileId = null } = frame;
  const content = { ...NO_CONTENT, text, fileId, quote: answered ? quoteOf(answered) : null };
  return { ...content, id, roomId, authorId, createdAt, state: 'visible', queued: entry };
}

/**
 * A stretch's messages with its room's entries applied. Unsent words carry their entry as `queued`.
 * A refused edit with no message to sit on goes last, where it can still be copied or discarded.
 */
export function messagesWithQueued({ messages, hasNewer }, entries, userId) {
  if (entries.length === 0) return messages;
  const byId = new Map(messages.map((message) => [message.id, message]));
  for (const entry of entries) {
    const { type, id, messageId, replyToId } = entry.frame;
    const target = byId.get(messageId);
    const standsAlone = type === 'message' ? !byId.has(id) : entry.isRefused;
    if (EFFECTS[type] && target && isVisible(target)) {
      byId.set(messageId, { ...target, ...EFFECTS[type](entry, target, userId) });
    } else if (standsAlone && !hasNewer) {
      const unsent = unsentMessage(entry, userId, byId.get(replyToId));
      byId.set(unsent.id, unsent);
    }
  }
  return [...byId.values()];
}

export const markWithQueued = (mark, entries) =>
  entries.map(({ frame }) => frame).reduce(mergeMarks, mark);

export function blocksWithQueued(blocks, entries) {
  return entries.reduce((list, { frame: { type, ...block }, at: createdAt }) => {
    if (!block.blockedId) return list;
    const others = list.filter(({ blockedId }) => blockedId !== block.blockedId);
    return type === 'block' ? [...others, { ...block, createdAt }] : others;
  }, blocks);
}
