import { syncedTable } from './syncedTable.js';

const production = '"productionId" uuid NOT NULL REFERENCES production_counters ON DELETE CASCADE';

const pages = syncedTable(
  'pages',
  `"order" integer NOT NULL,
   scene text NOT NULL,
   text text NOT NULL,
   version text NOT NULL DEFAULT '',
   UNIQUE ("productionId", "order") DEFERRABLE INITIALLY DEFERRED`
);

// No foreign keys: an anchor outlives its page, beat and card, and rejoins them if they return.
const anchors = syncedTable(
  'anchors',
  `"pageId" uuid NOT NULL,
   "pageVersion" text,
   "startOffset" integer NOT NULL,
   "endOffset" integer NOT NULL,
   quote text NOT NULL,
   detached boolean NOT NULL,
   kind text NOT NULL,
   body text NOT NULL,
   visibility text NOT NULL,
   department text,
   "authorId" uuid NOT NULL,
   "beatId" uuid,
   "cardId" uuid,
   "runsheetId" uuid,
   "cueName" text NOT NULL DEFAULT ''`
);

export const sql = `
  ${pages}
  ${anchors}
  CREATE INDEX ON anchors ("pageId");
  CREATE INDEX ON anchors ("beatId");
  CREATE INDEX ON anchors ("cardId");

  CREATE TABLE page_versions (
    id uuid PRIMARY KEY,
    ${production},
    "pageId" uuid NOT NULL,
    version text NOT NULL,
    scene text NOT NULL,
    "order" integer NOT NULL,
    text text NOT NULL,
    length integer NOT NULL,
    "fromSeq" integer NOT NULL,
    "untilSeq" integer,
    "authorId" uuid,
    "createdAt" timestamptz NOT NULL
  );
  CREATE INDEX ON page_versions ("pageId", version);
  CREATE INDEX ON page_versions ("productionId", "untilSeq");

  CREATE TABLE book_drafts (
    ${production} PRIMARY KEY,
    version text NOT NULL,
    "pagesBefore" jsonb NOT NULL,
    "authorId" uuid,
    "createdAt" timestamptz NOT NULL
  );

  CREATE TABLE draft_moves (
    "anchorId" uuid PRIMARY KEY REFERENCES anchors ON DELETE CASCADE,
    "productionId" uuid NOT NULL REFERENCES book_drafts ON DELETE CASCADE,
    before jsonb NOT NULL,
    after jsonb NOT NULL
  );
  CREATE INDEX ON draft_moves ("productionId");
`;
