import { isVisible } from '@wingcall/rules/chat/messages.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { dateInZone } from '@wingcall/rules/zones.js';
import { memoByIdentity } from '../tableViews.js';

const RUN_GAP_MS = 5 * MINUTE_MS;

const dayOf = memoByIdentity((message, zone) => dateInZone(message.createdAt, zone));
const isPlain = (message) => isVisible(message) && !message.queued;

const followsOn = (message, previous) =>
  message.authorId === previous.authorId &&
  isPlain(message) &&
  isPlain(previous) &&
  Date.parse(message.createdAt) - Date.parse(previous.createdAt) < RUN_GAP_MS;

/**
 * A room's list: each message with the dividers above it and its place in a run by one sender.
 * While there are older ones, the first is held back, since its dividers depend on the one before
 * it and a row that changed height would make the list jump.
 */
export function conversationRows(messages, { hasOlder, zone, firstUnreadId }) {
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = !previous || dayOf(previous, zone) !== dayOf(message, zone);
    const isFirstUnread = message.id === firstUnreadId;
    const startsRun = startsDay || isFirstUnread || !followsOn(message, previous);
    return { id: message.id, message, startsDay, isFirstUnread, startsRun };
  });
  return rows
    .map((row, index) => ({ ...row, endsRun: rows[index + 1]?.startsRun ?? true }))
    .slice(hasOlder ? 1 : 0);
}
