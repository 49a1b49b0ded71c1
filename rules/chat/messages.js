import { pick } from '../collections.js';
import { Refusal, refuseField } from '../errors.js';
import { excerpt } from '../excerpt.js';
import { mediaKindOf } from '../files/media.js';
import { CHAT_LIMITS } from './limits.js';

export const REACTION_NAMES = {
  like: 'Thumbs up',
  love: 'Love',
  laugh: 'Laugh',
  bravo: 'Bravo',
  done: 'Done',
  seen: 'Seen',
};

/** A message's `state` is `visible`, `hidden` for review, `removed` by an admin or `deleted`. */
export const isVisible = (message) => message.state === 'visible';

export function assertVisible(message) {
  if (!isVisible(message)) throw new Refusal('message_withdrawn');
}

/** Only a picture that the server could read has a thumbnail, and has lost its location. */
export function assertIsPhoto(file) {
  if (mediaKindOf(file) !== 'image')
    throw refuseField('fileId', 'Only photos can be sent in chat. Put other things in Files.');
  if (!file.hasThumbnail) throw new Refusal('photo_not_cleaned');
}

const OUTLINE = [
  'id',
  'productionId',
  'roomId',
  'authorId',
  'position',
  'revision',
  'state',
  'createdAt',
];

export const NO_CONTENT = {
  text: '',
  fileId: null,
  fileMime: null,
  quote: null,
  mentionIds: [],
  reactions: [],
  editedAt: null,
};

const WITHHELD_QUOTE = { state: 'withheld' };

/** One line that stands for a message in a quote, a list or a notification. */
export const previewOf = ({ text, fileId }) =>
  excerpt(text, CHAT_LIMITS.quoteChars) || (fileId ? 'Photo' : '');

export const quoteOf = (message) => ({
  ...pick(message, ['id', 'authorId', 'position', 'state']),
  text: previewOf(message),
});

/**
 * The one rule for what a room's member gets of its messages. Blocked people's are left out, along
 * with quotes of them and their reactions. One that is not visible keeps only its place.
 */
export function presentMessages(messages, blockedIds) {
  const blocked = new Set(blockedIds);
  const mayQuote = (quote) => isVisible(quote) && !blocked.has(quote.authorId);

  function present(message) {
    if (!isVisible(message)) return { ...pick(message, OUTLINE), ...NO_CONTENT };
    const quote = !message.quote || mayQuote(message.quote) ? message.quote : WITHHELD_QUOTE;
    const reactions = message.reactions.filter(({ userId }) => !blocked.has(userId));
    const isWhole = quote === message.quote && reactions.length === message.reactions.length;
    return isWhole ? message : { ...message, quote, reactions };
  }
  return messages.filter(({ authorId }) => !blocked.has(authorId)).map(present);
}

export function withReaction(reactions, userId, { reaction, isOn }) {
  const others = reactions.filter((old) => old.userId !== userId || old.reaction !== reaction);
  return isOn ? [...others, { userId, reaction }] : others;
}
