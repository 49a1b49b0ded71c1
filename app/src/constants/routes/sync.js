export const SYNC_ROUTES = { unsent: 'UnsentEdits', history: 'History' };
