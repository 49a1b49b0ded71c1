import { syncedTable } from './syncedTable.js';

const production = '"productionId" uuid NOT NULL REFERENCES production_counters ON DELETE CASCADE';
const person = '"userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE';

const notes = syncedTable(
  'notes',
  `"authorId" uuid NOT NULL,
   "toUserIds" uuid[] NOT NULL,
   "toDepartments" text[] NOT NULL,
   text text NOT NULL,
   status text NOT NULL,
   responses jsonb NOT NULL,
   "askedSeq" integer NOT NULL,
   "beatId" uuid,
   "cardId" uuid,
   "pageId" uuid,
   quote text NOT NULL,
   "reportId" uuid`
);

const reports = syncedTable(
  'reports',
  `"authorId" uuid NOT NULL,
   "sessionId" uuid,
   template text NOT NULL,
   title text NOT NULL,
   date date NOT NULL,
   body text NOT NULL,
   timings jsonb NOT NULL,
   "recipientIds" uuid[] NOT NULL,
   "toDepartments" text[] NOT NULL,
   status text NOT NULL,
   "publishedAt" timestamptz,
   "correctedAt" timestamptz,
   "readerIds" uuid[] NOT NULL,
   delivery jsonb`
);

const partOfReport = `"reportId" uuid NOT NULL REFERENCES reports DEFERRABLE INITIALLY DEFERRED,
   "readerIds" uuid[] NOT NULL DEFAULT '{}',
   text text NOT NULL`;

const sections = syncedTable(
  'report_sections',
  `${partOfReport}, department text NOT NULL, "sentPoints" text[] NOT NULL`
);

const incidents = syncedTable(
  'incidents',
  `${partOfReport}, type text NOT NULL, time text NOT NULL, "isConfidential" boolean NOT NULL`
);

export const sql = `
  ${notes}
  CREATE TABLE note_reminders (
    ${production},
    "noteId" uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    ${person},
    seq integer NOT NULL,
    PRIMARY KEY ("noteId", "userId")
  );
  CREATE INDEX ON note_reminders ("productionId");

  ${reports}
  ${sections}
  CREATE INDEX ON report_sections ("reportId");
  ${incidents}
  CREATE INDEX ON incidents ("reportId");

  CREATE TABLE report_mails (
    ${production},
    "reportId" uuid NOT NULL,
    ${person},
    state text NOT NULL,
    PRIMARY KEY ("reportId", "userId")
  );
  CREATE INDEX ON report_mails ("productionId");
`;
