// What a device keeps of one production's chat: each room's latest stretch and the person's mark in it.
import { groupBy } from '../collections.js';
import { CHAT_LIMITS } from './limits.js';
import { EMPTY_STRETCH, extendStretch, keepLatest, updateStretch } from './stretch.js';

export const EMPTY_CHAT = { cursor: null, stretches: {}, marks: {} };
export const NO_MARK = { readPosition: 0, isMuted: false };

/** Reading only moves forwards, whichever device reports it first. */
export const mergeMarks = (mark, { readPosition = 0, isMuted = mark.isMuted }) => ({
  readPosition: Math.max(mark.readPosition, readPosition),
  isMuted,
});

/** Applies a catch-up or a live frame. Only a catch-up has a cursor, so no missed frame is skipped. */
export function applyNews(chat, { cursor = chat.cursor, reset, messages = [], marks = [] }) {
  const base = reset ? EMPTY_CHAT : chat;
  const next = { cursor, stretches: { ...base.stretches }, marks: { ...base.marks } };
  for (const [roomId, own] of groupBy(messages, (message) => message.roomId)) {
    next.stretches[roomId] = reset
      ? extendStretch(EMPTY_STRETCH, own, { hasOlder: own.length >= CHAT_LIMITS.keptPerRoom })
      : keepLatest(updateStretch(next.stretches[roomId] ?? EMPTY_STRETCH, own));
  }
  for (const mark of marks)
    next.marks[mark.roomId] = mergeMarks(next.marks[mark.roomId] ?? NO_MARK, mark);
  return next;
}
