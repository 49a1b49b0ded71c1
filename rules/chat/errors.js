export const chatErrors = {
  silenced: [403, 'An admin has silenced you in chat for now.'],
  own_case: [403, 'This concerns you, so another admin has to decide it.'],
  room_closed: [409, 'This conversation is closed, so nothing can be added to it.'],
  you_blocked: [409, 'You have blocked this person. Unblock them to write to them.'],
  message_withdrawn: [409, 'That message has been deleted, removed or hidden.'],
  photo_not_cleaned: [
    422,
    'Wingcall could not remove the location from that picture. Save it as a JPEG or PNG, and add it again.',
  ],
  photo_in_chat: [409, 'This photo was sent in chat. It goes when its message is deleted.'],
};
