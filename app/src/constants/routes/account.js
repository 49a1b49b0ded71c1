export const ACCOUNT_ROUTES = { account: 'Account' };
