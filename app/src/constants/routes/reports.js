export const REPORT_ROUTES = { list: 'Reports', report: 'Report', edit: 'EditReport' };
export const NOTE_ROUTES = { list: 'Notes', note: 'Note' };
