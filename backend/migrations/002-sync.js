import { syncedTable } from './syncedTable.js';

const production = '"productionId" uuid NOT NULL REFERENCES production_counters ON DELETE CASCADE';

export const sql = `
  CREATE TABLE production_counters (
    id uuid PRIMARY KEY,
    seq integer NOT NULL DEFAULT 0,
    epoch text NOT NULL DEFAULT left(md5(random()::text), 8)
  );

  CREATE TABLE departures (
    id bigserial PRIMARY KEY,
    ${production},
    seq integer NOT NULL,
    kind text NOT NULL,
    "rowId" uuid NOT NULL,
    audience jsonb NOT NULL
  );
  CREATE INDEX ON departures ("productionId", seq);

  CREATE TABLE shifts (
    id bigserial PRIMARY KEY,
    ${production},
    seq integer NOT NULL,
    kind text NOT NULL,
    "parentId" uuid,
    ranges jsonb NOT NULL
  );
  CREATE INDEX ON shifts ("productionId", seq);

  CREATE TABLE vacancies (
    id uuid PRIMARY KEY,
    ${production},
    seq integer NOT NULL,
    "parentId" uuid NOT NULL,
    "afterId" uuid
  );
  CREATE INDEX ON vacancies ("productionId", seq);
  CREATE INDEX ON vacancies ("afterId");

  CREATE TABLE history_entries (
    id uuid PRIMARY KEY,
    ${production},
    seq integer NOT NULL,
    kind text NOT NULL,
    "rowId" uuid NOT NULL,
    "parentId" uuid,
    reason text NOT NULL,
    "values" jsonb NOT NULL,
    audience jsonb NOT NULL,
    "authorId" uuid,
    at timestamptz NOT NULL
  );
  CREATE INDEX ON history_entries ("productionId", seq);
  CREATE INDEX ON history_entries ("rowId");
  CREATE INDEX ON history_entries ("parentId");

  CREATE TABLE receipts (
    "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key text NOT NULL,
    "rowId" uuid,
    "createdAt" timestamptz NOT NULL,
    PRIMARY KEY ("userId", key)
  );

  ${syncedTable('conflicts', '"userId" uuid NOT NULL, "rowKind" text NOT NULL, "rowId" uuid NOT NULL')}
`;
