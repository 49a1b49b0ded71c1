export const SHOW_ROUTES = { performance: 'Performance', run: 'Run', runs: 'Runs' };
