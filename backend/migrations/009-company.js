import { syncedTable } from './syncedTable.js';

const callTimes = syncedTable(
  'call_times',
  `title text NOT NULL,
   at timestamptz NOT NULL,
   "endsAt" timestamptz,
   place text NOT NULL,
   note text NOT NULL,
   "memberIds" jsonb NOT NULL,
   departments jsonb NOT NULL,
   roles jsonb NOT NULL,
   "isCancelled" boolean NOT NULL,
   "seriesId" uuid,
   version integer NOT NULL,
   previous jsonb NOT NULL,
   "confirmedIds" jsonb NOT NULL`
);

const personInProduction = `
  "productionId" uuid NOT NULL REFERENCES production_counters ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE`;

export const sql = `
  ${callTimes}

  CREATE TABLE call_notices (
    ${personInProduction},
    channel text NOT NULL,
    "callId" uuid NOT NULL,
    was jsonb,
    "dueBy" timestamptz NOT NULL,
    PRIMARY KEY ("productionId", channel, "userId", "callId")
  );
  CREATE INDEX ON call_notices ("productionId", channel, "dueBy");

  CREATE TABLE calendar_feeds (
    id uuid PRIMARY KEY,
    ${personInProduction},
    UNIQUE ("productionId", "userId")
  );

  CREATE TABLE declined_invitations (
    id uuid PRIMARY KEY,
    "productionId" uuid NOT NULL,
    FOREIGN KEY (id, "productionId") REFERENCES memberships ON DELETE CASCADE
  );
  CREATE INDEX ON memberships (email) WHERE status = 'invited';
`;
