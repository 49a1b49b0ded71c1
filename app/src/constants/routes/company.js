export const COMPANY_ROUTES = { tab: 'Company', calls: 'CallTimes', call: 'Call' };
