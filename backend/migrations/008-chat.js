import { syncedTable } from './syncedTable.js';

const rooms = syncedTable(
  'chat_rooms',
  `name text NOT NULL,
   "remoteSid" text NOT NULL,
   kind text NOT NULL,
   department text,
   "memberIds" uuid[] NOT NULL,
   closed boolean NOT NULL`
);

const reports = syncedTable(
  'content_reports',
  `"messageId" uuid NOT NULL,
   "roomId" uuid NOT NULL,
   "authorId" uuid NOT NULL,
   text text NOT NULL,
   "fileId" uuid,
   "sentAt" timestamptz NOT NULL,
   "reporterId" uuid,
   reason text NOT NULL,
   comment text NOT NULL,
   status text NOT NULL,
   "decidedBy" uuid,
   "outcomeSeen" boolean NOT NULL DEFAULT false`
);

const silences = syncedTable('silences', '"userId" uuid NOT NULL, until timestamptz NOT NULL');

const log = syncedTable(
  'moderation_entries',
  `action text NOT NULL,
   "adminId" uuid NOT NULL,
   "subjectId" uuid NOT NULL,
   "messageId" uuid,
   until timestamptz`
);

export const sql = `
  ${rooms}
  ${reports}
  CREATE INDEX ON content_reports ("messageId");
  ${silences}
  ${log}

  CREATE TABLE chat_counters (
    id uuid PRIMARY KEY REFERENCES production_counters ON DELETE CASCADE,
    revision integer NOT NULL DEFAULT 0,
    erasures integer NOT NULL DEFAULT 0
  );

  CREATE TABLE messages (
    id uuid PRIMARY KEY,
    "productionId" uuid NOT NULL,
    "roomId" uuid NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
    "authorId" uuid NOT NULL,
    position integer NOT NULL,
    revision integer NOT NULL,
    state text NOT NULL DEFAULT 'visible',
    text text NOT NULL,
    "searchText" text NOT NULL,
    "fileId" uuid,
    "fileMime" text,
    "replyToId" uuid,
    "mentionIds" uuid[] NOT NULL DEFAULT '{}',
    reactions jsonb NOT NULL DEFAULT '[]',
    "createdAt" timestamptz NOT NULL,
    "editedAt" timestamptz
  );
  CREATE UNIQUE INDEX ON messages ("roomId", position);
  CREATE INDEX ON messages ("productionId", position);
  CREATE INDEX ON messages ("productionId", revision);
  CREATE INDEX ON messages ("replyToId") WHERE "replyToId" IS NOT NULL;
  CREATE UNIQUE INDEX ON messages ("fileId") WHERE "fileId" IS NOT NULL;

  CREATE TABLE room_marks (
    "roomId" uuid NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
    "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    "readPosition" integer NOT NULL,
    "isMuted" boolean NOT NULL,
    PRIMARY KEY ("roomId", "userId")
  );

  CREATE TABLE blocks (
    "blockerId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    "blockedId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    "createdAt" timestamptz NOT NULL,
    PRIMARY KEY ("blockerId", "blockedId")
  );
`;
