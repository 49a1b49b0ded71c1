export const CHAT_ROUTES = { tab: 'Chat', blocked: 'BlockedPeople' };
