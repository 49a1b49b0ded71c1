import { isVisible, previewOf } from '@wingcall/rules/chat/messages.js';
import { partnerIdIn } from '@wingcall/rules/chat/rooms.js';
import { memberName } from '../wording.js';

export const STATE_WORDS = {
  hidden: 'Hidden while an admin reviews it',
  removed: 'Removed by an admin',
  deleted: 'Message deleted',
};

export const gistOf = (message) =>
  isVisible(message) ? previewOf(message) : STATE_WORDS[message.state];

export const roomTitle = (room, members, userId) =>
  room.kind === 'direct' ? memberName(members.get(partnerIdIn(room, userId))) : room.name;

export const DISCARDING = {
  title: 'Discard this message?',
  message: 'What you wrote will be lost.',
  confirmLabel: 'Discard',
};
