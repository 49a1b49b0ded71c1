import { z } from 'zod';
import { id, line, text } from '../schemas.js';
import { CHAT_LIMITS } from './limits.js';
import { REACTION_NAMES } from './messages.js';
import { REASON_NAMES } from './moderation.js';

export const SAY_SOMETHING = 'Write a message, or add a photo.';
export const saysSomething = (message) => Boolean(message.text.trim() || message.fileId);

const position = z.int32().min(0);
const reference = id.nullable().default(null);

export const newMessage = z
  .object({
    id: id.optional(),
    text: text().default(''),
    replyToId: reference,
    fileId: reference,
  })
  .refine(saysSomething, { path: ['text'], error: SAY_SOMETHING });

export const reportForm = z.object({
  reason: z.enum(Object.keys(REASON_NAMES), 'Choose a reason.'),
  comment: text(CHAT_LIMITS.commentChars).default(''),
});

const blocked = z.object({ blockedId: id });

/** The fields of each chat frame that a client sends. */
export const CHAT_FRAMES = {
  message: newMessage.safeExtend({ roomId: id }),
  'edit-message': z.object({ messageId: id, text: text() }),
  'delete-message': z.object({ messageId: id }),
  react: z.object({
    messageId: id,
    reaction: z.enum(Object.keys(REACTION_NAMES), 'Choose a reaction.'),
    isOn: z.boolean().default(true),
  }),
  read: z.object({ roomId: id, readPosition: position }),
  mute: z.object({ roomId: id, isMuted: z.boolean() }),
  report: reportForm.extend({ messageId: id }),
  block: blocked,
  unblock: blocked,
};

const typedPosition = z.string().regex(/^\d+$/).transform(Number).pipe(position);
const place = z.union([id, typedPosition], "Give a message's id or position.").optional();

export const pageQuery = z.object({
  before: z.preprocess((value) => value || undefined, place),
  after: place,
});

export const searchQuery = z.object({
  q: line(CHAT_LIMITS.searchChars, { required: true }),
  roomId: id.optional(),
  before: typedPosition.optional(),
});

export const newSilence = z.object({
  userId: id,
  minutes: z
    .int('Give a whole number of minutes.')
    .min(1, 'A silence lasts at least a minute.')
    .max(CHAT_LIMITS.longestSilenceMinutes, 'A silence lasts 30 days at most.'),
});
