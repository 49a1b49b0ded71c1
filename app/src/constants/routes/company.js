export const COMPANY_ROUTES = { tab: 'Company' };
