import account from './features/account.js';
import book from './features/book.js';
import chat from './features/chat.js';
import company from './features/company.js';
import files from './features/files.js';
import members from './features/members.js';
import music from './features/music.js';
import productions from './features/productions.js';
import reports from './features/reports.js';
import runsheets from './features/runsheets.js';
import scripts from './features/scripts.js';
import show from './features/show.js';
import sync from './features/sync.js';

/**
 * Each feature gives its `routes`, and may give components: `aboveTabs` sit on the tab bar, and
 * `overlays` are mounted over every signed-in screen.
 *
 * A route is `{ name, path, component, title?, parent? }`. Back falls back on `parent` after a link.
 * `inProduction` puts its path under `/p/:productionId`. `tab: { label, icon, useBadge?, landsFor? }`
 * makes it a tab, and `keepsTabs` shows it above the tab bar, under its parent's tab.
 */
const FEATURES = [
  productions,
  account,
  sync,
  runsheets,
  show,
  book,
  scripts,
  music,
  company,
  members,
  reports,
  files,
  chat,
];

const fromAll = (part) => FEATURES.flatMap((feature) => feature[part] ?? []);

const ROUTES = fromAll('routes');
export const ABOVE_TABS = fromAll('aboveTabs');
export const OVERLAYS = fromAll('overlays');

export const isInTabs = (route) => Boolean(route.tab || route.keepsTabs);
export const TAB_ROUTES = ROUTES.filter(isInTabs);
export const STACK_ROUTES = ROUTES.filter((route) => !isInTabs(route));
export const routeNamed = (name) => ROUTES.find((route) => route.name === name);
