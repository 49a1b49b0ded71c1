import createAccountFeature from './account/index.js';
import createBookFeature from './book/index.js';
import createCallTimesFeature from './callTimes/index.js';
import createChatFeature from './chat/index.js';
import createCueSheetsFeature from './cueSheets/index.js';
import createFilesFeature from './files/index.js';
import createHealthFeature from './health/index.js';
import createHistoryFeature from './history/index.js';
import createMembersFeature from './members/index.js';
import createMusicFeature from './music/index.js';
import createNotesFeature from './notes/index.js';
import createProductionsFeature from './productions/index.js';
import createReportsFeature from './reports/index.js';
import createResourcesFeature from './resources/index.js';
import createRunsheetsFeature from './runsheets/index.js';
import createScriptsFeature from './scripts/index.js';
import createShowFeature from './show/index.js';
import createSignInFeature from './signIn/index.js';

/** Each takes the server's context and returns its `{ routes, frames, stop }`. */
export const FEATURES = [
  createHealthFeature,
  createSignInFeature,
  createAccountFeature,
  createProductionsFeature,
  createMembersFeature,
  createRunsheetsFeature,
  createShowFeature,
  createCueSheetsFeature,
  createScriptsFeature,
  createBookFeature,
  createChatFeature,
  createCallTimesFeature,
  createReportsFeature,
  createNotesFeature,
  createFilesFeature,
  createMusicFeature,
  createHistoryFeature,
  // Last, so that its `/:id` routes do not swallow the others' fixed paths.
  createResourcesFeature,
];
