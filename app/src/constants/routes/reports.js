export const REPORT_ROUTES = { list: 'Reports' };
export const NOTE_ROUTES = { list: 'Notes' };
