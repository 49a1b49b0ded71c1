export const CHAT_ROUTES = {
  tab: 'Chat',
  room: 'ChatRoom',
  moderation: 'Moderation',
  blocked: 'BlockedPeople',
};
