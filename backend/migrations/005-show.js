import { syncedTable } from './syncedTable.js';

// Nothing here has a foreign key to beats: with one, a renumbering would delay a GO.
const sessions = syncedTable(
  'sessions',
  `"runsheetId" uuid NOT NULL,
   title text NOT NULL,
   kind text NOT NULL,
   "callerId" uuid NOT NULL,
   "currentBeatId" uuid,
   state text NOT NULL,
   revision integer NOT NULL,
   "startedAt" timestamptz,
   "endedAt" timestamptz,
   show jsonb,
   numbers jsonb NOT NULL DEFAULT '{}',
   version integer NOT NULL DEFAULT 0,
   plot jsonb`
);

export const sql = `
  ${sessions}
  CREATE UNIQUE INDEX ON sessions ("runsheetId") WHERE "endedAt" IS NULL;

  CREATE TABLE session_log (
    "sessionId" uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    version integer NOT NULL,
    events jsonb NOT NULL,
    PRIMARY KEY ("sessionId", version)
  );

  CREATE UNLOGGED TABLE last_joins (
    "deviceId" uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    "sessionId" uuid NOT NULL
  );

  CREATE TABLE caller_heartbeats (
    "sessionId" uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    "heardAt" timestamptz NOT NULL
  );

  ${syncedTable('company_calls', 'text text NOT NULL, "authorId" uuid NOT NULL')}
`;
